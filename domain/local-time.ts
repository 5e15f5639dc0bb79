import { UTCDate } from '@date-fns/utc';
import { formatISO } from 'date-fns/formatISO';

import { DAY_MS, MINUTE_MS } from './durations';

export interface TimeZone {
  /** Returns the minutes by which local time is ahead of UTC at `timestampMs`. */
  getUtcOffsetMinutes(timestampMs: number): number;
}

/** The current time in the phone's zone. Every rule that depends on the clock receives one. */
export interface TimeContext extends TimeZone {
  nowMs: number;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Returns a date whose UTC fields show the local wall-clock time at `timestampMs`. */
export function convertTimestampToWallClock(timestampMs: number, zone: TimeZone): UTCDate {
  return new UTCDate(timestampMs + zone.getUtcOffsetMinutes(timestampMs) * MINUTE_MS);
}

/** Returns the date of `wallClock` as `yyyy-MM-dd`. */
export function formatLocalDate(wallClock: UTCDate): string {
  return formatISO(wallClock, { representation: 'date' });
}

/**
 * Returns the timestamp at which the local clock shows `hour`:`minute` on `localDate`.
 * A time that occurs twice gives the first; a time in a DST gap moves forward by the gap.
 */
export function convertLocalTimeToTimestamp(
  localDate: string,
  { hour, minute }: TimeOfDay,
  zone: TimeZone,
): number {
  const wallClockMs = Date.parse(localDate) + (hour * 60 + minute) * MINUTE_MS;
  const applyOffsetAt = (timestampMs: number): number =>
    wallClockMs - zone.getUtcOffsetMinutes(timestampMs) * MINUTE_MS;

  const withEarlierOffsetMs = applyOffsetAt(wallClockMs - DAY_MS);
  if (applyOffsetAt(withEarlierOffsetMs) === withEarlierOffsetMs) return withEarlierOffsetMs;

  const withLaterOffsetMs = applyOffsetAt(wallClockMs + DAY_MS);
  const isInGap = applyOffsetAt(withLaterOffsetMs) !== withLaterOffsetMs;
  return isInGap ? withEarlierOffsetMs : withLaterOffsetMs;
}
