/** Which occurrence of each alarm is pending, and how one ends. */
import { findNextDay, findTimestampMs } from './calendar';
import { getLeadMs, hasRung, isPreActionDue, listSameMinuteAlarms } from './queries';
import {
  createOccurrence,
  PRE_ACTION_NAMES,
  PRELOAD_LEAD_MS,
  RING_TIMEOUT_MS,
  type EnabledAlarm,
  type Model,
  type ModelAlarm,
  type Occurrence,
} from './state';

/** Returns the first occurrence after `afterMs` that has not rung and is not skipped. */
export function findOccurrenceAfter(model: Model, alarm: ModelAlarm, afterMs: number): Occurrence {
  const rungDay = alarm.occurrence?.phase === 'upcoming' ? null : (alarm.occurrence?.day ?? null);
  const excludedDays = [...alarm.endedDays, alarm.skippedDay, rungDay];
  const day = findNextDay(model.timeZone, alarm, afterMs, excludedDays);
  return createOccurrence(day, findTimestampMs(model.timeZone, day, alarm.minuteOfDay));
}

function clearPassedSkip(model: Model, alarm: ModelAlarm): void {
  if (alarm.skippedDay === null) return;
  if (findTimestampMs(model.timeZone, alarm.skippedDay, alarm.minuteOfDay) > model.nowMs) return;
  alarm.endedDays.push(alarm.skippedDay);
  alarm.skippedDay = null;
}

/** A clock that is set back lengthens neither the ring timeout nor a snooze. */
function limitRungOccurrence(occurrence: Occurrence, nowMs: number): void {
  if (occurrence.phase === 'ringing') {
    occurrence.expiresAtMs = Math.min(occurrence.expiresAtMs, nowMs + RING_TIMEOUT_MS);
  } else if (occurrence.snoozedAtMs !== null && occurrence.snoozedAtMs > nowMs) {
    occurrence.mainAtMs -= occurrence.snoozedAtMs - nowMs;
    occurrence.expiresAtMs = occurrence.mainAtMs + RING_TIMEOUT_MS;
    occurrence.snoozedAtMs = nowMs;
  }
}

/** An occurrence that has not rung follows the local wall clock, and stays pending once due. */
function followWallClock(model: Model, alarm: EnabledAlarm): void {
  const { day, isFallbackStopped } = alarm.occurrence;
  const atMs = findTimestampMs(model.timeZone, day, alarm.minuteOfDay);
  const next =
    atMs <= model.nowMs
      ? createOccurrence(day, atMs)
      : findOccurrenceAfter(model, alarm, model.nowMs);

  if (next.day !== day || model.nowMs < next.atMs - Math.max(getLeadMs(alarm), PRELOAD_LEAD_MS)) {
    alarm.occurrence = { ...next, isFallbackStopped: isFallbackStopped && next.day === day };
  } else if (next.atMs !== alarm.occurrence.atMs) {
    const { mainAtMs, expiresAtMs } = next;
    Object.assign(alarm.occurrence, { atMs, mainAtMs, expiresAtMs });
  }
}

export function scheduleAlarm(model: Model, alarm: EnabledAlarm): void {
  clearPassedSkip(model, alarm);
  if (hasRung(alarm)) return limitRungOccurrence(alarm.occurrence, model.nowMs);

  followWallClock(model, alarm);
  const { occurrence } = alarm;
  if (model.nowMs >= occurrence.atMs - Math.max(getLeadMs(alarm), PRELOAD_LEAD_MS)) {
    occurrence.openedAtMs ??= model.nowMs;
  }
  for (const name of PRE_ACTION_NAMES) {
    const progress = occurrence.preActions[name];
    if (!isPreActionDue(model, alarm, name)) occurrence.preActions[name] = 'pending';
    else if (typeof progress === 'number' && progress > model.nowMs) {
      occurrence.preActions[name] = model.nowMs;
    }
  }
}

export function disableAlarm(alarm: ModelAlarm): void {
  Object.assign(alarm, { occurrence: null, skippedDay: null, endedDays: [] });
}

/** Ends the occurrence of `alarm` and of its same-minute alarms. */
export function endOccurrence(model: Model, alarm: EnabledAlarm): void {
  for (const member of listSameMinuteAlarms(model, alarm)) {
    if (member.repeatDays.length === 0) {
      disableAlarm(member);
      continue;
    }
    const { day, atMs } = member.occurrence;
    member.endedDays.push(day);
    // An occurrence that came due during an outage still rings if it is under 10 min old.
    const afterMs = Math.max(model.nowMs - RING_TIMEOUT_MS, Math.min(atMs, model.nowMs));
    member.occurrence = findOccurrenceAfter(model, member, afterMs);
    scheduleAlarm(model, member);
  }
}
