export { AlarmListScreen as default } from '@/components/alarm-list/AlarmListScreen';
