/** Keeps each alarm's schedule and ring session consistent with its settings and the clock. */
import type { Alarm } from './alarm';
import { getPreActionLeadMs, updateAlarmSchedule } from './alarm-schedule';
import { findRingSession, type AlarmState } from './alarm-state';
import { DAY_MS, PRELOAD_LEAD_MS, RING_TIMEOUT_MS } from './durations';
import type { TimeContext } from './local-time';
import { createOccurrenceId } from './occurrence';
import {
  createRingSession,
  hasRung,
  isOpen,
  isPreActionDue,
  mapPreActions,
  type PreActionProgress,
  type Ring,
  type RingSession,
} from './ring-session';

export interface SyncedAlarm {
  alarm: Alarm;
  session: RingSession | undefined;
}

function getPendingOccurrenceId(alarm: Alarm): string | null {
  return alarm.enabled && alarm.nextFireDate !== null
    ? createOccurrenceId(alarm, alarm.nextFireDate)
    : null;
}

/** Stores `preActions` together with the two session fields that follow from them. */
export function setPreActions(
  session: RingSession,
  preActions: RingSession['preActions'],
): RingSession {
  const isLightOn = preActions.screenLight.status === 'running' && !session.isStoppedEarly;
  return {
    ...session,
    preActions,
    state: isLightOn ? 'light' : 'scheduled',
    batteryDeferred: Object.values(preActions).some(({ status }) => status === 'deferred'),
  };
}

/** Follows a changed main time, and resets the pre-actions that are no longer due. */
function syncPreActionSession(
  { alarm, session }: Ring,
  mainAtMs: number,
  nowMs: number,
): RingSession {
  const movedSession =
    session.scheduledMainAt === mainAtMs
      ? session
      : { ...session, scheduledMainAt: mainAtMs, expiresAt: mainAtMs + RING_TIMEOUT_MS };

  const preActions = mapPreActions((name): PreActionProgress => {
    if (!isPreActionDue({ alarm, session: movedSession }, name, nowMs))
      return { status: 'pending' };
    const progress = session.preActions[name];
    return progress.status === 'running'
      ? { status: 'running', startedAt: Math.min(progress.startedAt, nowMs) }
      : progress;
  });
  return setPreActions(movedSession, preActions);
}

/** Restarts the ring timeout or the snooze if the clock was set back to before its start. */
function syncRungSession(session: RingSession, nowMs: number): RingSession {
  if (session.state === 'main') {
    return { ...session, expiresAt: Math.min(session.expiresAt, nowMs + RING_TIMEOUT_MS) };
  }
  if (session.snoozedAt === null || session.snoozedAt <= nowMs) return session;
  const scheduledMainAt = nowMs + session.scheduledMainAt - session.snoozedAt;
  const expiresAt = scheduledMainAt + RING_TIMEOUT_MS;
  return { ...session, snoozedAt: nowMs, scheduledMainAt, expiresAt };
}

/** Schedules `storedAlarm`, and opens, updates or discards its ring session to match. */
export function syncAlarm(
  storedAlarm: Alarm,
  session: RingSession | undefined,
  time: TimeContext,
): SyncedAlarm {
  const { nowMs } = time;
  if (session && hasRung(session) && session.occurrenceId === getPendingOccurrenceId(storedAlarm)) {
    return {
      alarm: updateAlarmSchedule(storedAlarm, time, true),
      session: syncRungSession(session, nowMs),
    };
  }

  const alarm = updateAlarmSchedule(storedAlarm, time, false);
  const occurrenceId = getPendingOccurrenceId(alarm);
  const mainAtMs = alarm.nextFireAt;
  const leadMs = Math.max(getPreActionLeadMs(alarm), PRELOAD_LEAD_MS);
  if (occurrenceId === null || mainAtMs === null || nowMs < mainAtMs - leadMs) {
    const isRecentlyEnded = session && !isOpen(session) && nowMs - session.scheduledMainAt < DAY_MS;
    return { alarm, session: isRecentlyEnded ? session : undefined };
  }

  if (session && isOpen(session) && session.occurrenceId === occurrenceId) {
    return { alarm, session: syncPreActionSession({ alarm, session }, mainAtMs, nowMs) };
  }
  const fields = { alarmId: alarm.id, occurrenceId, startedAt: nowMs, scheduledMainAt: mainAtMs };
  return { alarm, session: createRingSession(fields) };
}

/** Replaces every alarm and its session with the result of `update`. */
export function updateAlarms(
  state: AlarmState,
  update: (alarm: Alarm, session: RingSession | undefined) => SyncedAlarm,
): AlarmState {
  const results = state.alarms.map((alarm) => update(alarm, findRingSession(state, alarm.id)));
  return {
    ...state,
    alarms: results.map(({ alarm }) => alarm),
    ringSessions: results.flatMap(({ session }) => session ?? []),
  };
}
