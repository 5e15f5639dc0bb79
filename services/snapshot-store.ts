import { createAlarmState, type AlarmState } from '@/domain/alarm-state';
import { createDefaultSettings } from '@/domain/settings';
import type { WakeUpView } from '@/domain/wake-up-view';

/** What the screens render. A tick never replaces it. */
export interface AlarmSnapshot {
  /** `unavailable` means that reading storage threw. `state` is empty unless `ready`. */
  status: 'loading' | 'ready' | 'unavailable';
  state: AlarmState;
  wakeUpView: WakeUpView | null;
  /** True if the system refused the latest trigger plan. */
  hasSchedulingFailed: boolean;
}

export interface SnapshotStore {
  getSnapshot(): AlarmSnapshot;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (snapshot: AlarmSnapshot) => void): () => void;
  update(changes: Partial<AlarmSnapshot>): void;
}

export function createSnapshotStore(use24h: boolean): SnapshotStore {
  const listeners = new Set<(snapshot: AlarmSnapshot) => void>();
  const settings = createDefaultSettings(use24h);
  let snapshot: AlarmSnapshot = {
    status: 'loading',
    state: createAlarmState({ alarms: [], tracks: [], ringSessions: [], settings }),
    wakeUpView: null,
    hasSchedulingFailed: false,
  };

  return {
    getSnapshot: () => snapshot,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update: (changes) => {
      snapshot = { ...snapshot, ...changes };
      for (const listener of listeners) listener(snapshot);
    },
  };
}
