import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { AppState, BackHandler } from 'react-native';

import { RingControls } from '@/components/wake-up/RingControls';
import { TopBar } from '@/components/wake-up/TopBar';
import { WakeUpScene } from '@/components/wake-up/WakeUpScene';
import { computeBrightness } from '@/domain/ring-outputs';
import { createControlColors, NIGHT_CONTROL_COLORS } from '@/domain/wake-up-colors';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useServices } from '@/hooks/use-services';
import { useWakeUpView } from '@/hooks/use-snapshot';
import { ThemeProvider } from '@/hooks/use-theme';

/** A new or resumed activity has lost the brightness, keep-awake flag and orientation. */
function useScreenRefresh(): void {
  const { wakeUp } = useServices();
  useEffect(() => {
    wakeUp.refreshScreen();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') wakeUp.refreshScreen();
    });
    return () => subscription.remove();
  }, [wakeUp]);
}

/** Back never reaches the navigator, which would reveal the route beneath. */
function useBackButton({ isTest, isClosable }: WakeUpView): void {
  const { wakeUp } = useServices();
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isTest) void wakeUp.stopTest();
        if (isClosable) void wakeUp.close();
        return true;
      });
      return () => subscription.remove();
    }, [wakeUp, isTest, isClosable]),
  );
}

export function WakeUpScreen(): ReactElement | null {
  const view = useWakeUpView();
  // The view ends one render before the navigator removes the route.
  if (!view) return null;
  return (
    <ThemeProvider themeMode="dark">
      <WakeUpContent view={view} />
    </ThemeProvider>
  );
}

function WakeUpContent({ view }: { view: WakeUpView }): ReactElement {
  useScreenRefresh();
  useBackButton(view);

  const { alarm, session } = view;
  const { colorHex } = alarm.screenLight;
  const isLightOn = computeBrightness(view, session.scheduledMainAt) !== null;
  const colors = useMemo(
    () => (isLightOn ? createControlColors(colorHex) : NIGHT_CONTROL_COLORS),
    [isLightOn, colorHex],
  );
  const phase = session.state === 'light' ? 'scheduled' : session.state;
  const controlsKey = `${session.occurrenceId}/${phase}/${session.snoozeCount}`;

  return (
    <WakeUpScene view={view} topBar={<TopBar view={view} colors={colors} />}>
      {/* A new key resets any half-made gesture and ignores touches again. */}
      <RingControls key={controlsKey} view={view} colors={colors} />
    </WakeUpScene>
  );
}
