import * as SplashScreen from 'expo-splash-screen';

export { RootLayout as default } from '@/components/root/RootLayout';

/** A deep link opens above the list, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();
