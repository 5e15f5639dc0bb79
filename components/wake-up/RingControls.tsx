import type { ReactElement } from 'react';

import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { DismissControl } from '@/components/wake-up/DismissControl';
import { SnoozeButton } from '@/components/wake-up/SnoozeButton';
import { StopEarlyControls } from '@/components/wake-up/StopEarlyControls';
import { TouchGuard } from '@/components/wake-up/TouchGuard';
import { countRemainingSnoozes, hasRung } from '@/domain/ring-session';
import type { ControlColors } from '@/domain/wake-up-colors';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useWakeUpActions } from '@/hooks/use-wake-up-actions';

interface RingControlsProps {
  view: WakeUpView;
  colors: ControlColors;
}

/** The controls of one phase of a ring: before the main time, ringing or snoozed. */
export function RingControls({ view, colors }: RingControlsProps): ReactElement | null {
  const { alarm, session, isTest } = view;
  const { dismiss, snooze } = useWakeUpActions(view);
  const { gap } = useControlMetrics();

  if (!hasRung(session)) return isTest ? null : <StopEarlyControls view={view} colors={colors} />;

  const { method, snoozeMin } = alarm.dismissConfig;
  const remainingSnoozeCount = countRemainingSnoozes(alarm, session.snoozeCount);
  return (
    <TouchGuard gap={gap}>
      {session.state === 'main' && remainingSnoozeCount > 0 && (
        <SnoozeButton
          snoozeMin={snoozeMin}
          remainingCount={remainingSnoozeCount}
          colors={colors}
          onPress={snooze}
        />
      )}
      <DismissControl method={method} colors={colors} onDismiss={dismiss} />
    </TouchGuard>
  );
}
