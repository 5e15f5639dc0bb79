import { MINUTE_MS } from '@/domain/durations';
import type { ClockPort } from '@/services/ports';

export interface FakeClock extends ClockPort {
  nowMs: number;
  monotonicMs: number;
  timeZone: string;
}

const OFFSET_CACHE_STEP_MS = 15 * MINUTE_MS;
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the UTC offset of the IANA zone `timeZone` at `timestampMs`, in minutes. */
export function getZoneOffsetMinutes(timeZone: string, timestampMs: number): number {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formattersByZone.set(timeZone, formatter);

  const match = /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(timestampMs));
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function createFakeClock(nowMs: number, timeZone: string): FakeClock {
  // Every present-day zone changes its offset on a quarter hour, and `Intl` is slow.
  const offsetCache = new Map<string, number>();

  const clock: FakeClock = {
    nowMs,
    monotonicMs: 0,
    timeZone,
    getNowMs: () => clock.nowMs,
    getMonotonicMs: () => clock.monotonicMs,
    getUtcOffsetMinutes: (timestampMs) => {
      const key = `${clock.timeZone}/${Math.floor(timestampMs / OFFSET_CACHE_STEP_MS)}`;
      const offset = offsetCache.get(key) ?? getZoneOffsetMinutes(clock.timeZone, timestampMs);
      offsetCache.set(key, offset);
      return offset;
    },
  };
  return clock;
}
