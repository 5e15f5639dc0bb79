import { router, Stack, usePathname } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { memo, useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CoverableScreen } from '@/components/root/CoverableScreen';
import { CrashBoundary } from '@/components/root/CrashBoundary';
import { CoveredProvider } from '@/components/ui/CoveredProvider';
import { ToastProvider } from '@/components/ui/Toast';
import { BLACK } from '@/domain/color-contrast';
import { useWakeUpView } from '@/hooks/use-snapshot';
import { useTheme } from '@/hooks/use-theme';

const WAKE_UP_ROUTE_NAME = 'wake-up';
const WAKE_UP_PATHNAME = `/${WAKE_UP_ROUTE_NAME}`;

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Each route has its own boundary, so that the wake-up screen outlives a crash of another. */
function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const content = <CrashBoundary>{children}</CrashBoundary>;
  if (route.name !== WAKE_UP_ROUTE_NAME) return <CoverableScreen>{content}</CoverableScreen>;
  return <CoveredProvider isCovered={false}>{content}</CoveredProvider>;
}

/** The navigator. While there is a wake-up view, its route stays on top and covers the others. */
export const RootStack = memo(function RootStack(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pathname = usePathname();
  const hasWakeUpView = useWakeUpView() !== null;
  const backgroundColor = hasWakeUpView ? BLACK : colors.surface;

  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  // This also runs after a deep link or a covered screen has navigated away from the route.
  useEffect(() => {
    if (!hasWakeUpView || pathname === WAKE_UP_PATHNAME) return;
    Keyboard.dismiss();
    router.navigate(WAKE_UP_PATHNAME, { dangerouslySingular: true });
  }, [hasWakeUpView, pathname]);

  return (
    <CoveredProvider isCovered={hasWakeUpView}>
      <ToastProvider>
        <Stack
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            contentStyle: { backgroundColor },
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Protected guard={hasWakeUpView}>
            <Stack.Screen name={WAKE_UP_ROUTE_NAME} options={{ animation: 'none' }} />
          </Stack.Protected>
        </Stack>
      </ToastProvider>
    </CoveredProvider>
  );
});
