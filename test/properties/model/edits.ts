/** What an edit of the alarm list does, once it is stored. */
import { hasRung, isEnabled, listOpenAlarms, listSameMinuteAlarms } from './queries';
import { disableAlarm, endOccurrence, findOccurrenceAfter } from './schedule';
import type { Model, ModelAlarm, ModelTrackList } from './state';

export type AlarmEdit = Partial<Pick<ModelAlarm, 'minuteOfDay' | 'repeatDays' | 'options'>>;

/** Switching off the alarm that has sounded ends its same-minute alarms; before T they ring. */
export function switchOff(model: Model, alarm: ModelAlarm): void {
  if (isEnabled(alarm) && hasRung(alarm)) {
    const group = listSameMinuteAlarms(model, alarm);
    const soundingAlarm = listOpenAlarms(model).find((other) => group.includes(other));
    if (soundingAlarm === alarm) endOccurrence(model, alarm);
  }
  disableAlarm(alarm);
}

export function switchOn(model: Model, alarm: ModelAlarm): void {
  alarm.occurrence ??= findOccurrenceAfter(model, alarm, model.nowMs);
}

export function setSkipNext(model: Model, alarm: ModelAlarm, skipNext: boolean): void {
  if (!skipNext || !isEnabled(alarm) || alarm.repeatDays.length === 0) alarm.skippedDay = null;
  else alarm.skippedDay ??= findOccurrenceAfter(model, alarm, model.nowMs).day;
}

/** Save switches the alarm on. Only a new time of day ends its ring session. */
export function saveAlarm(model: Model, alarm: ModelAlarm, edit: AlarmEdit): void {
  const skipNext = alarm.skippedDay !== null;
  const { minuteOfDay = alarm.minuteOfDay, repeatDays = alarm.repeatDays } = edit;
  if (minuteOfDay !== alarm.minuteOfDay) switchOff(model, alarm);
  if (repeatDays.join() !== alarm.repeatDays.join()) alarm.skippedDay = null;
  Object.assign(alarm, edit);
  switchOn(model, alarm);
  setSkipNext(model, alarm, skipNext);
}

/** Returns the alarm as Undo restores it, with its snooze. */
export function deleteAlarm(model: Model, alarm: ModelAlarm): ModelAlarm {
  const deletedAlarm = structuredClone(alarm);
  switchOff(model, alarm);
  model.alarms = model.alarms.filter((other) => other !== alarm);
  return deletedAlarm;
}

/** An alarm that was ringing waits for its turn if another has started ringing since. */
export function restoreAlarm(model: Model, alarm: ModelAlarm): void {
  const { occurrence } = alarm;
  const isOtherAlarmRinging = listOpenAlarms(model).some(
    (other) => other.occurrence.phase === 'ringing' && other.occurrence.atMs !== occurrence?.atMs,
  );
  if (occurrence?.phase === 'ringing' && isOtherAlarmRinging) {
    occurrence.phase = occurrence.snoozeCount > 0 ? 'snoozed' : 'upcoming';
  }
  model.alarms.push(alarm);
}

/** "Next" stays on its track, or moves to its successor if that track was removed. */
export function replaceTitles(list: ModelTrackList, titles: string[]): void {
  const candidates = [...list.titles.slice(list.nextIndex), ...list.titles];
  list.nextIndex = titles.indexOf(candidates.find((title) => titles.includes(title)) ?? '');
  list.titles = titles;
}
