import { isRepeating, type Alarm } from './alarm';
import { DAY_MS } from './durations';
import {
  addLocalDays,
  convertLocalTimeToTimestamp,
  getLocalDate,
  getWeekdayIndex,
  type TimeZone,
} from './local-time';

export interface Occurrence {
  localDate: string;
  atMs: number;
}

/** Returns the id that an occurrence keeps across restarts, label edits and zone changes. */
export function createOccurrenceId(
  alarm: Pick<Alarm, 'id' | 'hour' | 'minute'>,
  localDate: string,
): string {
  return `${alarm.id}/${localDate}/${alarm.hour}:${alarm.minute}`;
}

/** Returns the first occurrence strictly after `afterMs` that is not on one of `excludedDates`. */
export function getNextOccurrence(
  alarm: Pick<Alarm, 'hour' | 'minute' | 'repeatDays'>,
  afterMs: number,
  zone: TimeZone,
  excludedDates: readonly (string | null)[] = [],
): Occurrence {
  // The search starts a day early, because a DST gap can move an occurrence past midnight.
  let localDate = getLocalDate(afterMs - DAY_MS, zone);
  while (true) {
    const isAlarmDay = !isRepeating(alarm) || alarm.repeatDays.includes(getWeekdayIndex(localDate));
    if (isAlarmDay && !excludedDates.includes(localDate)) {
      const atMs = convertLocalTimeToTimestamp(localDate, alarm, zone);
      if (atMs > afterMs) return { localDate, atMs };
    }
    localDate = addLocalDays(localDate, 1);
  }
}
