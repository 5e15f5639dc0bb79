/** Times, dates and durations in the user's words. */
import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { DAY_MS, MINUTE_MS } from './durations';
import { convertTimestampToWallClock, type TimeOfDay, type TimeZone } from './local-time';

/** Indexed like `repeatDays`. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export const WEEKDAY_ABBREVIATIONS = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

const DATE_PATTERNS = { weekday: 'EEEE', short: 'EEE d MMM', long: 'EEEE d MMMM' };

export function getTimeOfDay(timestampMs: number, zone: TimeZone): TimeOfDay {
  const wallClock = convertTimestampToWallClock(timestampMs, zone);
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/** Returns "07:00" and no period, or "7:00" and "AM", for layouts that size the two differently. */
export function formatTimeParts(
  { hour, minute }: TimeOfDay,
  use24h: boolean,
): { digits: string; period: string | null } {
  const date = new UTCDate(2000, 0, 1, hour, minute);
  return use24h
    ? { digits: format(date, 'HH:mm'), period: null }
    : { digits: format(date, 'h:mm'), period: format(date, 'a') };
}

/** Returns "07:00" or "7:00 AM". */
export function formatTimeOfDay(timeOfDay: TimeOfDay, use24h: boolean): string {
  const { digits, period } = formatTimeParts(timeOfDay, use24h);
  return period === null ? digits : `${digits} ${period}`;
}

export function formatTime(timestampMs: number, zone: TimeZone, use24h: boolean): string {
  return formatTimeOfDay(getTimeOfDay(timestampMs, zone), use24h);
}

/** Returns "Wednesday" (`weekday`), "Wed 13 Jan" (`short`) or "Wednesday 13 January" (`long`). */
export function formatDate(
  timestampMs: number,
  zone: TimeZone,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(convertTimestampToWallClock(timestampMs, zone), DATE_PATTERNS[style]);
}

/** Returns "Wednesday 07:00". */
export function formatWeekdayAndTime(timestampMs: number, zone: TimeZone, use24h: boolean): string {
  return `${formatDate(timestampMs, zone, 'weekday')} ${formatTime(timestampMs, zone, use24h)}`;
}

/** Returns "7 h 12 min", rounded up to a minute so that a future time never reads "0 min". */
export function formatCountdown(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const minutesPerDay = DAY_MS / MINUTE_MS;
  const parts = [
    { count: Math.floor(totalMinutes / minutesPerDay), unit: 'd' },
    { count: Math.floor((totalMinutes % minutesPerDay) / 60), unit: 'h' },
    { count: totalMinutes % 60, unit: 'min' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

/** Returns "One time", "Every day", "Mon–Fri" or "Sat, Sun". `repeatDays` is in ascending order. */
export function formatRepeatDays(repeatDays: readonly number[]): string {
  const firstDay = repeatDays[0];
  if (firstDay === undefined) return 'One time';
  if (repeatDays.length === WEEKDAY_ABBREVIATIONS.length) return 'Every day';

  const names = repeatDays.map((day) => WEEKDAY_ABBREVIATIONS[day]);
  const isRange =
    repeatDays.length > 2 && repeatDays.every((day, index) => day === firstDay + index);
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
