import type { AlarmState } from './alarm-state';
import { findActiveRing, listRings } from './ring-selection';
import type { Ring } from './ring-session';
import { createTestRing } from './test-run';

/** The ring that the wake-up screen shows. */
export interface WakeUpView extends Ring {
  isTest: boolean;
  /** True if Back may leave the screen: during a snooze, or while only music or flash runs. */
  isClosable: boolean;
}

/** Returns true while the ring takes over the screen: from the light's start until it ends. */
export function isScreenRequired({ session }: Ring): boolean {
  return session.state === 'light' || session.state === 'main';
}

/** Returns what the wake-up screen shows at `nowMs`, or null if it is closed. */
export function getWakeUpView(state: AlarmState, nowMs: number): WakeUpView | null {
  if (state.testRun) {
    return { ...createTestRing(state.testRun, nowMs), isTest: true, isClosable: false };
  }
  const rings = listRings(state);
  const activeRing = findActiveRing(rings, nowMs);
  if (activeRing && isScreenRequired(activeRing)) {
    return { ...activeRing, isTest: false, isClosable: false };
  }
  const openedRing = rings.find(({ session }) => session.occurrenceId === state.openedOccurrenceId);
  return openedRing ? { ...openedRing, isTest: false, isClosable: true } : null;
}
