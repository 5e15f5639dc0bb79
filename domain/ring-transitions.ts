/** What the user and the player can do to a ring. A stale `occurrenceId` changes nothing. */
import type { SoundName } from './alarm';
import { endPendingOccurrence } from './alarm-schedule';
import { putAlarm, putRingSession, type AlarmState } from './alarm-state';
import { MINUTE_MS, RING_TIMEOUT_MS } from './durations';
import type { TimeContext } from './local-time';
import { findRing, listRings, listSameMinuteAlarms } from './ring-selection';
import {
  countRemainingSnoozes,
  hasRung,
  isPreActionDue,
  isWaiting,
  mapPreActions,
  type Ring,
  type RingSession,
} from './ring-session';
import { listTrackIdsInPlayOrder, recordPlayedTrack } from './rotation';
import { setPreActions, syncAlarm, updateAlarms } from './session-sync';

/** Applies `changes` to the session of `ring` and to those of its same-minute alarms. */
export function updateSameMinuteSessions(
  state: AlarmState,
  ring: Ring,
  changes: Partial<RingSession>,
): AlarmState {
  const alarmIds = listSameMinuteAlarms(state, ring).map((alarm) => alarm.id);
  const ringSessions = state.ringSessions.map((session) =>
    alarmIds.includes(session.alarmId) ? { ...session, ...changes } : session,
  );
  return { ...state, ringSessions };
}

/** Ends the occurrence of `ring` and of its same-minute alarms. */
export function endRing(
  state: AlarmState,
  ring: Ring,
  outcome: 'dismissed' | 'missed',
  time: TimeContext,
): AlarmState {
  const endingAlarms = listSameMinuteAlarms(state, ring);
  return updateAlarms(state, (alarm, session) =>
    endingAlarms.includes(alarm)
      ? syncAlarm(
          endPendingOccurrence(alarm, time),
          session && { ...session, state: outcome },
          time,
        )
      : { alarm, session },
  );
}

/** Cancels every pre-action that is due at `nowMs`. The alarms still ring at their main time. */
export function dropDuePreActions(state: AlarmState, nowMs: number): AlarmState {
  let nextState = state;
  for (const ring of listRings(state)) {
    if (hasRung(ring.session) || isWaiting(ring.session, nowMs)) continue;
    const preActions = mapPreActions((name) =>
      isPreActionDue(ring, name, nowMs) ? { status: 'dropped' } : ring.session.preActions[name],
    );
    nextState = putRingSession(nextState, setPreActions(ring.session, preActions));
  }
  return nextState;
}

/** Advances the list of `soundName`, if `occurrenceId` is still open. */
export function recordTrackStart(
  state: AlarmState,
  occurrenceId: string,
  soundName: SoundName,
  trackId: string,
): AlarmState {
  const alarm = findRing(state, occurrenceId)?.alarm;
  if (!alarm) return state;
  const list = recordPlayedTrack(alarm[soundName], occurrenceId, trackId);
  return putAlarm(state, { ...alarm, [soundName]: list });
}

/** Advances the main list of a ring that is dismissed before its main sound has played. */
function advanceUnplayedMainList(state: AlarmState, { alarm, session }: Ring): AlarmState {
  if (alarm.mainSound.lastPlayed?.occurrenceId === session.occurrenceId) return state;
  const [trackId] = listTrackIdsInPlayOrder(alarm.mainSound, session.occurrenceId);
  if (trackId === undefined) return state;
  return recordTrackStart(state, session.occurrenceId, 'mainSound', trackId);
}

export function dismissRing(
  state: AlarmState,
  occurrenceId: string,
  time: TimeContext,
): AlarmState {
  const ring = findRing(state, occurrenceId);
  if (!ring) return state;
  const endedState = endRing(advanceUnplayedMainList(state, ring), ring, 'dismissed', time);
  return dropDuePreActions(endedState, time.nowMs);
}

export function snoozeRing(state: AlarmState, occurrenceId: string, time: TimeContext): AlarmState {
  const ring = findRing(state, occurrenceId);
  if (ring?.session.state !== 'main') return state;
  if (countRemainingSnoozes(ring.alarm, ring.session.snoozeCount) === 0) return state;

  const scheduledMainAt = time.nowMs + ring.alarm.dismissConfig.snoozeMin * MINUTE_MS;
  const snoozedState = updateSameMinuteSessions(state, ring, {
    state: 'snoozed',
    snoozeCount: ring.session.snoozeCount + 1,
    snoozedAt: time.nowMs,
    scheduledMainAt,
    expiresAt: scheduledMainAt + RING_TIMEOUT_MS,
  });
  return { ...dropDuePreActions(snoozedState, time.nowMs), openedOccurrenceId: occurrenceId };
}

/** Stops the music, light and flash of `occurrenceId` permanently. It still rings at its main time. */
export function stopPreActions(
  state: AlarmState,
  occurrenceId: string,
  time: TimeContext,
): AlarmState {
  const ring = findRing(state, occurrenceId);
  if (!ring || hasRung(ring.session)) return state;
  const stoppedState = putRingSession(state, { ...ring.session, isStoppedEarly: true });
  return { ...dropDuePreActions(stoppedState, time.nowMs), openedOccurrenceId: null };
}
