import type { WakeUpView } from '@/domain/wake-up-view';

import { useServices } from './use-services';

export interface WakeUpActions {
  dismiss(): void;
  snooze(): void;
  stopPreActions(): void;
}

/** Binds the actions to the ring of `view`. In a test, dismissing and snoozing end the test. */
export function useWakeUpActions({ session, isTest }: WakeUpView): WakeUpActions {
  const { wakeUp, playHaptic } = useServices();
  return {
    dismiss: () => {
      playHaptic('success');
      void (isTest ? wakeUp.stopTest() : wakeUp.dismiss(session.occurrenceId));
    },
    snooze: () => {
      playHaptic('impact');
      void (isTest ? wakeUp.stopTest() : wakeUp.snooze(session.occurrenceId));
    },
    stopPreActions: () => {
      playHaptic('impact');
      void wakeUp.stopPreActions(session.occurrenceId);
    },
  };
}
