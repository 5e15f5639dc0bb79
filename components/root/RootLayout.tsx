import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/components/root/CrashBoundary';
import { RootStack } from '@/components/root/RootStack';
import { FONT_SOURCES } from '@/components/ui/fonts';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useServices } from '@/hooks/use-services';
import { ThemeProvider } from '@/hooks/use-theme';

/** After this time the app renders in the system font, so that no font can block an alarm. */
const FONT_TIMEOUT_MS = 2000;

function useAreFontsSettled(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const hasTimedOut = useHasElapsed(FONT_TIMEOUT_MS);
  return areFontsLoaded || fontError !== null || hasTimedOut;
}

/**
 * Renders no route until the snapshot has loaded: before that it is unknown whether an alarm is
 * ringing, and with it whether the app is displayed over the lock screen.
 */
export function RootLayout(): ReactElement | null {
  const { getSnapshot, subscribe, media } = useServices();
  const isLoaded = useSyncExternalStore(subscribe, () => getSnapshot().status !== 'loading');
  const themeMode = useSyncExternalStore(subscribe, () => getSnapshot().state.settings.themeMode);
  const isReady = useAreFontsSettled() && isLoaded;

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void media.deleteUnusedFiles();
  }, [isReady, media]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider themeMode={themeMode}>
        <CrashBoundary>
          <RootStack />
        </CrashBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
