import type { PreActionName } from './alarm';
import { findRingSession, type StoredState } from './alarm-state';
import { GUARDED_PRE_ACTION_NAMES } from './battery-guard';
import type { AlarmRingTime } from './upcoming-rings';

/**
 * Returns the guarded pre-actions of `ring` that have `status`: `pending` ones can still be
 * deferred by a low battery, and `deferred` ones already are.
 */
export function listGuardedPreActions(
  state: StoredState,
  ring: AlarmRingTime,
  status: 'pending' | 'deferred',
): PreActionName[] {
  const latestSession = findRingSession(state, ring.alarm.id);
  const session = latestSession?.occurrenceId === ring.occurrenceId ? latestSession : undefined;
  if (ring.snoozeCount > 0 || session?.isStoppedEarly) return [];

  return GUARDED_PRE_ACTION_NAMES.filter(
    (name) =>
      ring.alarm[name].enabled && (session?.preActions[name].status ?? 'pending') === status,
  );
}
