import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_SOURCES } from '@/components/ui/fonts';
import { ToastProvider } from '@/components/ui/Toast';
import { useSettings } from '@/hooks/use-snapshot';
import { ThemeProvider } from '@/hooks/use-theme';

export default function RootLayout(): ReactElement {
  useFonts(FONT_SOURCES);
  const { themeMode } = useSettings();
  return (
    <GestureHandlerRootView>
      <ThemeProvider themeMode={themeMode}>
        <ToastProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
