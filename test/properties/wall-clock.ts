/** Wall clocks as `Intl` formats them. Nothing here shares code with `domain/`. */
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the wall clock of `timeZone` at `timestampMs`, to the minute, encoded as a UTC time. */
export function readWallClockMs(timeZone: string, timestampMs: number): number {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formattersByZone.set(timeZone, formatter);
  return Date.parse(`${formatter.format(timestampMs).replace(' ', 'T')}Z`);
}

/** Returns 0 for Monday up to 6 for Sunday. */
export function getWeekdayIndex(wallClockMs: number): number {
  return (new Date(wallClockMs).getUTCDay() + 6) % 7;
}
