/** Maintains an alarm's pending occurrence, its skipped occurrence and its ended ones. */
import { isRepeating, PRE_ACTION_NAMES, type Alarm, type AlarmConfig } from './alarm';
import { MINUTE_MS, PRELOAD_LEAD_MS, RING_TIMEOUT_MS } from './durations';
import { convertLocalTimeToTimestamp, type TimeContext, type TimeZone } from './local-time';
import { getNextOccurrence, type Occurrence } from './occurrence';

/** How many ended occurrences an alarm remembers, in case the clock is set back over them. */
const ENDED_DATE_COUNT = 14;

/** The schedule fields of an alarm that is disabled, or that must be scheduled from scratch. */
export const EMPTY_SCHEDULE = {
  nextFireAt: null,
  nextFireDate: null,
  skippedDate: null,
  endedDates: [],
} satisfies Partial<Alarm>;

/** Returns how long before the main time the first enabled pre-action starts, or 0. */
export function getPreActionLeadMs(config: AlarmConfig): number {
  const intervalsMin = PRE_ACTION_NAMES.map((name) =>
    config[name].enabled ? config[name].intervalMin : 0,
  );
  return Math.max(...intervalsMin) * MINUTE_MS;
}

/** Returns the start of each enabled pre-action, the preload time and `mainAtMs` itself. */
export function listPhaseTimesMs(config: AlarmConfig, mainAtMs: number): number[] {
  const preActionTimesMs = PRE_ACTION_NAMES.filter((name) => config[name].enabled).map(
    (name) => mainAtMs - config[name].intervalMin * MINUTE_MS,
  );
  return [...preActionTimesMs, mainAtMs - PRELOAD_LEAD_MS, mainAtMs];
}

/** Returns the main time of the occurrence that `alarm` skips, or null. */
export function getSkippedAtMs(alarm: Alarm, zone: TimeZone): number | null {
  return alarm.skippedDate === null
    ? null
    : convertLocalTimeToTimestamp(alarm.skippedDate, alarm, zone);
}

/** Returns the first occurrence after `afterMs` that is not pending, ended or skipped. */
export function getFollowingOccurrence(alarm: Alarm, afterMs: number, zone: TimeZone): Occurrence {
  const excludedDates = [...alarm.endedDates, alarm.skippedDate, alarm.nextFireDate];
  return getNextOccurrence(alarm, afterMs, zone, excludedDates);
}

function appendEndedDate(alarm: Alarm, localDate: string | null): string[] {
  return [...alarm.endedDates, localDate].filter((date) => date !== null).slice(-ENDED_DATE_COUNT);
}

function setPendingOccurrence(alarm: Alarm, occurrence: Occurrence): Alarm {
  return { ...alarm, nextFireDate: occurrence.localDate, nextFireAt: occurrence.atMs };
}

/** Chooses the occurrence to skip once `skipNext` is set, and clears the flag when it has passed. */
function updateSkippedOccurrence(alarm: Alarm, time: TimeContext, hasRung: boolean): Alarm {
  if (!alarm.skipNext || !isRepeating(alarm)) {
    return { ...alarm, skipNext: false, skippedDate: null };
  }
  const skippedAtMs = getSkippedAtMs(alarm, time);
  if (skippedAtMs === null) {
    const excludedDates = [...alarm.endedDates, hasRung ? alarm.nextFireDate : null];
    const skipped = getNextOccurrence(alarm, time.nowMs, time, excludedDates);
    return { ...alarm, skippedDate: skipped.localDate };
  }
  if (skippedAtMs > time.nowMs) return alarm;
  const endedDates = appendEndedDate(alarm, alarm.skippedDate);
  return { ...alarm, skipNext: false, skippedDate: null, endedDates };
}

/**
 * Returns `alarm` with its pending occurrence correct for `time`. An occurrence that is due, or
 * that has rung (`hasRung`), stays pending until `endPendingOccurrence` ends it.
 */
export function updateAlarmSchedule(
  storedAlarm: Alarm,
  time: TimeContext,
  hasRung: boolean,
): Alarm {
  if (!storedAlarm.enabled) return { ...storedAlarm, ...EMPTY_SCHEDULE, skipNext: false };

  const alarm = updateSkippedOccurrence(storedAlarm, time, hasRung);
  if (hasRung) return alarm;

  if (alarm.nextFireDate !== null) {
    const atMs = convertLocalTimeToTimestamp(alarm.nextFireDate, alarm, time);
    if (atMs <= time.nowMs) return { ...alarm, nextFireAt: atMs };
  }
  const excludedDates = [...alarm.endedDates, alarm.skippedDate];
  return setPendingOccurrence(alarm, getNextOccurrence(alarm, time.nowMs, time, excludedDates));
}

/** Switches a one-time alarm off, or moves a repeating alarm on to its next occurrence. */
export function endPendingOccurrence(alarm: Alarm, time: TimeContext): Alarm {
  if (!isRepeating(alarm)) return { ...alarm, ...EMPTY_SCHEDULE, enabled: false };

  // After days without power, the latest occurrence may still be recent enough to ring.
  const afterMs = Math.max(
    time.nowMs - RING_TIMEOUT_MS,
    Math.min(alarm.nextFireAt ?? time.nowMs, time.nowMs),
  );
  return setPendingOccurrence(
    { ...alarm, endedDates: appendEndedDate(alarm, alarm.nextFireDate) },
    getFollowingOccurrence(alarm, afterMs, time),
  );
}
