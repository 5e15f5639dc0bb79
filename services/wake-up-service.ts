import type { AlarmDraft } from '@/domain/alarm';
import { dismissRing, snoozeRing, stopPreActions } from '@/domain/ring-transitions';
import { startTestRun } from '@/domain/test-run';
import { applyVolumeKey } from '@/domain/volume-key';

import type { AlarmEngine } from './alarm-engine';

/** The actions of the wake-up screen. One with an `occurrenceId` that has ended does nothing. */
export interface WakeUpService {
  dismiss(occurrenceId: string): Promise<void>;
  snooze(occurrenceId: string): Promise<void>;
  /** "Stop music and light": the alarm still rings at its main time. */
  stopPreActions(occurrenceId: string): Promise<void>;
  /** Shows the wake-up screen for a ring that does not force it: snoozed, or music only. */
  open(occurrenceId: string): Promise<void>;
  /** Leaves a wake-up screen whose view `isClosable`. */
  close(): Promise<void>;
  /** Rejects while a real alarm is producing sound or light. */
  startTest(draft: AlarmDraft): Promise<void>;
  stopTest(): Promise<void>;
  handleVolumeKey(): Promise<void>;
  /** Called when the wake-up screen mounts, because a new activity has lost its brightness. */
  refreshScreen(): void;
}

export function createWakeUpService({
  applyTransition,
  refreshScreen,
}: AlarmEngine): WakeUpService {
  return {
    dismiss: (occurrenceId) =>
      applyTransition((state, time) => dismissRing(state, occurrenceId, time)),
    snooze: (occurrenceId) =>
      applyTransition((state, time) => snoozeRing(state, occurrenceId, time)),
    stopPreActions: (occurrenceId) =>
      applyTransition((state, time) => stopPreActions(state, occurrenceId, time)),
    open: (openedOccurrenceId) => applyTransition((state) => ({ ...state, openedOccurrenceId })),
    close: () => applyTransition((state) => ({ ...state, openedOccurrenceId: null })),
    startTest: (draft) => applyTransition((state, time) => startTestRun(state, draft, time.nowMs)),
    stopTest: () => applyTransition((state) => ({ ...state, testRun: null })),
    handleVolumeKey: () => applyTransition(applyVolumeKey),
    refreshScreen,
  };
}
