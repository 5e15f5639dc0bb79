import { DAY_MS, MINUTE_MS } from '../wall-clock';
import {
  PRE_ACTION_NAMES,
  PRELOAD_LEAD_MS,
  type EnabledAlarm,
  type ListName,
  type Model,
  type ModelAlarm,
  type PreActionName,
} from './state';

export function isEnabled(alarm: ModelAlarm): alarm is EnabledAlarm {
  return alarm.occurrence !== null;
}

/** An occurrence is identified by alarm id, local date and time of day. */
export function getOccurrenceId({ id, minuteOfDay, occurrence }: EnabledAlarm): string {
  const localDate = new Date(occurrence.day * DAY_MS).toISOString().slice(0, 10);
  return `${id}/${localDate}/${Math.floor(minuteOfDay / 60)}:${minuteOfDay % 60}`;
}

export function getLeadMs({ options: { intervalsMin } }: ModelAlarm): number {
  const { preAlarm, screenLight, flashLight } = intervalsMin;
  return Math.max(preAlarm, screenLight, flashLight) * MINUTE_MS;
}

/** Returns the alarms with an open session: earliest T, then earliest start, then the oldest. */
export function listOpenAlarms(model: Model): EnabledAlarm[] {
  return model.alarms
    .filter(isEnabled)
    .filter(({ occurrence }) => occurrence.openedAtMs !== null)
    .sort(
      (first, second) =>
        first.occurrence.mainAtMs - second.occurrence.mainAtMs ||
        Number(first.occurrence.openedAtMs) - Number(second.occurrence.openedAtMs) ||
        getLeadMs(second) - getLeadMs(first) ||
        first.createdAtMs - second.createdAtMs,
    );
}

export function hasRung({ occurrence }: EnabledAlarm): boolean {
  return occurrence.phase !== 'upcoming';
}

/** Returns the alarms that ring and end together with `alarm`, itself included. */
export function listSameMinuteAlarms(model: Model, alarm: EnabledAlarm): EnabledAlarm[] {
  return model.alarms
    .filter(isEnabled)
    .filter((other) => other.occurrence.atMs === alarm.occurrence.atMs)
    .filter((other) => hasRung(other) === hasRung(alarm));
}

export function isPreActionDue(model: Model, alarm: EnabledAlarm, name: PreActionName): boolean {
  const intervalMs = alarm.options.intervalsMin[name] * MINUTE_MS;
  return intervalMs > 0 && model.nowMs >= alarm.occurrence.atMs - intervalMs;
}

/** Returns the alarm that drives the outputs. A snoozed one keeps the others silent. */
export function findActiveAlarm(model: Model): EnabledAlarm | undefined {
  const alarms = listOpenAlarms(model);
  return (
    alarms.find(({ occurrence }) => occurrence.phase === 'ringing') ??
    alarms.find(({ occurrence }) => occurrence.phase === 'snoozed') ??
    alarms.find((alarm) => PRE_ACTION_NAMES.some((name) => isPreActionDue(model, alarm, name)))
  );
}

/** Returns when the pre-action `name` started, or null unless it is running. */
export function getRunningSinceMs({ occurrence }: EnabledAlarm, name: PreActionName) {
  const progress = occurrence.preActions[name];
  const isStopped = occurrence.phase !== 'upcoming' || occurrence.isStoppedEarly;
  return typeof progress === 'number' && !isStopped ? progress : null;
}

export function isPerceptible(alarm: EnabledAlarm | undefined): boolean {
  if (!alarm) return false;
  const isRunning = (name: PreActionName) => getRunningSinceMs(alarm, name) !== null;
  return alarm.occurrence.phase === 'ringing' || PRE_ACTION_NAMES.some(isRunning);
}

/** Returns the list from which `alarm`, the active one, should be playing. */
export function getSoundingListName(alarm: EnabledAlarm | undefined): ListName | null {
  if (!alarm) return null;
  if (alarm.occurrence.phase === 'ringing') return 'mainSound';
  return getRunningSinceMs(alarm, 'preAlarm') === null ? null : 'preAlarm';
}

/** Returns the alarms whose main time has come and that have not timed out or been stopped. */
export function listDueAlarms(model: Model, nowMs: number): EnabledAlarm[] {
  return model.alarms.filter(isEnabled).filter(({ occurrence }) => {
    const hasStarted = occurrence.phase === 'ringing' || occurrence.mainAtMs <= nowMs;
    return hasStarted && nowMs < occurrence.expiresAtMs && !occurrence.isFallbackStopped;
  });
}

/** Returns each time, past or future, at which a pending occurrence changes phase. */
export function listPhaseTimesMs(model: Model): number[] {
  const timesMs: number[] = [];
  for (const { occurrence, options } of model.alarms) {
    if (!occurrence) continue;
    timesMs.push(occurrence.expiresAtMs);
    if (occurrence.phase === 'ringing') continue;
    timesMs.push(occurrence.mainAtMs, occurrence.mainAtMs - PRELOAD_LEAD_MS);
    if (occurrence.phase === 'snoozed') continue;
    for (const name of PRE_ACTION_NAMES) {
      timesMs.push(occurrence.atMs - options.intervalsMin[name] * MINUTE_MS);
    }
  }
  return timesMs;
}
