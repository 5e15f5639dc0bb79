export { WakeUpScreen as default } from '@/components/wake-up/WakeUpScreen';
