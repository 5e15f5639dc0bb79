/** What the user can do to the active alarm. */
import { MINUTE_MS } from '../wall-clock';
import {
  getOccurrenceId,
  hasRung,
  isPreActionDue,
  listOpenAlarms,
  listSameMinuteAlarms,
} from './queries';
import { endOccurrence } from './schedule';
import { PRE_ACTION_NAMES, RING_TIMEOUT_MS, type EnabledAlarm, type Model } from './state';

/** Silencing one alarm drops the due pre-actions of the others, which still ring at their T. */
export function dropDuePreActions(model: Model): void {
  for (const alarm of listOpenAlarms(model)) {
    if (hasRung(alarm) || alarm.occurrence.atMs <= model.nowMs) continue;
    for (const name of PRE_ACTION_NAMES) {
      if (isPreActionDue(model, alarm, name)) alarm.occurrence.preActions[name] = 'dropped';
    }
  }
}

export function dismissAlarm(model: Model, alarm: EnabledAlarm): void {
  const list = alarm.lists.mainSound;
  const occurrenceId = getOccurrenceId(alarm);
  if (list.lastPlayed?.occurrenceId !== occurrenceId) {
    list.lastPlayed = { occurrenceId, title: list.titles[list.nextIndex] ?? null };
    list.nextIndex = (list.nextIndex + 1) % list.titles.length;
  }
  endOccurrence(model, alarm);
  dropDuePreActions(model);
}

export function snoozeAlarm(model: Model, alarm: EnabledAlarm): void {
  const { maxSnoozes, snoozeMin } = alarm.options;
  const { phase, snoozeCount } = alarm.occurrence;
  if (phase !== 'ringing' || (maxSnoozes > 0 && snoozeCount >= maxSnoozes)) return;

  for (const { occurrence } of listSameMinuteAlarms(model, alarm)) {
    occurrence.phase = 'snoozed';
    occurrence.snoozeCount = snoozeCount + 1;
    occurrence.snoozedAtMs = model.nowMs;
    occurrence.mainAtMs = model.nowMs + snoozeMin * MINUTE_MS;
    occurrence.expiresAtMs = occurrence.mainAtMs + RING_TIMEOUT_MS;
  }
  dropDuePreActions(model);
}

export function stopPreActions(model: Model, alarm: EnabledAlarm): void {
  if (hasRung(alarm)) return;
  alarm.occurrence.isStoppedEarly = true;
  dropDuePreActions(model);
}

/** Stop on the fallback tone's notification ends the occurrence as soon as the app next runs. */
export function recordFallbackStop(model: Model, alarm: EnabledAlarm): void {
  for (const { occurrence } of listSameMinuteAlarms(model, alarm)) {
    occurrence.isFallbackStopped = true;
  }
}

export function pressVolumeKey(model: Model, alarm: EnabledAlarm): void {
  if (alarm.options.volumeKeyAction === 'snooze') snoozeAlarm(model, alarm);
  if (alarm.options.volumeKeyAction === 'dismiss') dismissAlarm(model, alarm);
}
