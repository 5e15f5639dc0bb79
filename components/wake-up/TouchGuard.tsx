import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SECOND_MS } from '@/domain/durations';
import { useHasElapsed } from '@/hooks/use-has-elapsed';

const GUARD_DURATION_MS = SECOND_MS;

/** Ignores touches for 1 s after it mounts: they were aimed at the control that was here before. */
export function TouchGuard({ gap, children }: { gap?: number; children: ReactNode }): ReactElement {
  const isTouchable = useHasElapsed(GUARD_DURATION_MS);
  return (
    <View collapsable={false} style={{ gap, pointerEvents: isTouchable ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}
