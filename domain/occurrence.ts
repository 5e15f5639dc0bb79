import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';

import { isRepeating, type Alarm } from './alarm';
import { DAY_MS } from './durations';
import {
  convertLocalTimeToTimestamp,
  convertTimestampToWallClock,
  formatLocalDate,
  type TimeZone,
} from './local-time';

const DAYS_PER_WEEK = 7;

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
  const firstDay = convertTimestampToWallClock(afterMs - DAY_MS, zone);
  const firstWeekdayIndex = getISODay(firstDay) - 1;
  for (let dayCount = 0; ; dayCount++) {
    const weekdayIndex = (firstWeekdayIndex + dayCount) % DAYS_PER_WEEK;
    if (isRepeating(alarm) && !alarm.repeatDays.includes(weekdayIndex)) continue;

    const localDate = formatLocalDate(addDays(firstDay, dayCount));
    const atMs = convertLocalTimeToTimestamp(localDate, alarm, zone);
    if (atMs > afterMs && !excludedDates.includes(localDate)) return { localDate, atMs };
  }
}
