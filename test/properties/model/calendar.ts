/** The model's calendar. A day is a count of local days since 1970-01-01. */
import { DAY_MS, getWeekdayIndex, HOUR_MS, MINUTE_MS, readWallClockMs } from '../wall-clock';

/** Every present-day offset, and every change of one, is on a quarter hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const offsetsByZone = new Map<string, Map<number, number>>();

function getOffsetMs(timeZone: string, timestampMs: number): number {
  const offsets = offsetsByZone.get(timeZone) ?? new Map<number, number>();
  offsetsByZone.set(timeZone, offsets);
  const index = Math.floor(timestampMs / QUARTER_HOUR_MS);
  const startMs = index * QUARTER_HOUR_MS;
  const offsetMs = offsets.get(index) ?? readWallClockMs(timeZone, startMs) - startMs;
  offsets.set(index, offsetMs);
  return offsetMs;
}

export function getWallClockMs(timeZone: string, timestampMs: number): number {
  return timestampMs + getOffsetMs(timeZone, timestampMs);
}

export function parseDay(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Returns when the wall clock first shows `minuteOfDay` on `day`, or would have without a gap. */
export function findTimestampMs(timeZone: string, day: number, minuteOfDay: number): number {
  const wallClockMs = day * DAY_MS + minuteOfDay * MINUTE_MS;
  const isBeforeTarget = (atMs: number) => getWallClockMs(timeZone, atMs) < wallClockMs;
  let timestampMs = wallClockMs - getOffsetMs(timeZone, wallClockMs) - 2 * HOUR_MS;
  while (isBeforeTarget(timestampMs + QUARTER_HOUR_MS)) timestampMs += QUARTER_HOUR_MS;
  const nextMs = timestampMs + QUARTER_HOUR_MS;
  if (getWallClockMs(timeZone, nextMs) === wallClockMs) return nextMs;
  return wallClockMs - getOffsetMs(timeZone, timestampMs);
}

/** Returns the first day outside `excludedDays` on which the alarm is due after `afterMs`. */
export function findNextDay(
  timeZone: string,
  { minuteOfDay, repeatDays }: { minuteOfDay: number; repeatDays: number[] },
  afterMs: number,
  excludedDays: (number | null)[],
): number {
  for (let day = Math.floor(afterMs / DAY_MS) - 2; ; day += 1) {
    const isAlarmDay =
      repeatDays.length === 0 || repeatDays.includes(getWeekdayIndex(day * DAY_MS));
    if (!isAlarmDay || excludedDays.includes(day)) continue;
    if (findTimestampMs(timeZone, day, minuteOfDay) > afterMs) return day;
  }
}
