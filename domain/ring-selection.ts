/** Decides which of several simultaneous ring sessions goes first. */
import { PRE_ACTION_NAMES, type Alarm } from './alarm';
import { getPreActionLeadMs } from './alarm-schedule';
import { findAlarm, findRingSession, type StoredState } from './alarm-state';
import { hasRung, isOpen, isPreActionDue, type Ring } from './ring-session';

/** Orders alarms of the same minute: the one whose pre-actions start first, then the oldest. */
export function compareSameMinuteAlarms(first: Alarm, second: Alarm): number {
  return (
    getPreActionLeadMs(second) - getPreActionLeadMs(first) || first.createdAt - second.createdAt
  );
}

/** Returns the open rings, ordered by main time and then by precedence within a minute. */
export function listRings(state: StoredState): Ring[] {
  const rings = state.ringSessions.filter(isOpen).flatMap((session) => {
    const alarm = findAlarm(state, session.alarmId);
    return alarm ? [{ alarm, session }] : [];
  });
  return rings.sort(
    (first, second) =>
      first.session.scheduledMainAt - second.session.scheduledMainAt ||
      first.session.startedAt - second.session.startedAt ||
      compareSameMinuteAlarms(first.alarm, second.alarm),
  );
}

export function findRing(state: StoredState, occurrenceId: string | null): Ring | undefined {
  return listRings(state).find((ring) => ring.session.occurrenceId === occurrenceId);
}

/**
 * Returns the ring that drives the outputs: the ringing one, else a snoozed one (which keeps the
 * others silent), else the earliest with a due pre-action. `rings` comes from `listRings`.
 */
export function findActiveRing(rings: readonly Ring[], nowMs: number): Ring | undefined {
  return (
    rings.find((ring) => ring.session.state === 'main') ??
    rings.find((ring) => ring.session.state === 'snoozed') ??
    rings.find((ring) => PRE_ACTION_NAMES.some((name) => isPreActionDue(ring, name, nowMs)))
  );
}

/**
 * Returns the alarms that ring, snooze and end together with `ring`, its own included. An alarm
 * set for the same time after the clock went back has not rung with it, and is separate.
 */
export function listSameMinuteAlarms(state: StoredState, ring: Ring): Alarm[] {
  return state.alarms.filter(
    (alarm) =>
      alarm.nextFireAt === ring.alarm.nextFireAt &&
      hasRung(findRingSession(state, alarm.id)) === hasRung(ring.session),
  );
}

/** Returns the main sound of same-minute `alarms`: the highest volume, and any vibration. */
export function mergeMainSounds(alarms: readonly Alarm[]): { volume: number; vibrate: boolean } {
  return {
    volume: Math.max(...alarms.map((alarm) => alarm.mainSound.volume)),
    vibrate: alarms.some((alarm) => alarm.mainSound.vibrate),
  };
}
