import { MINUTE_MS } from '@/domain/durations';
import type { ClockPort } from '@/services/ports';

export interface FakeClock extends ClockPort {
  nowMs: number;
  monotonicMs: number;
  timeZone: string;
}

const OFFSET_CACHE_STEP_MS = 15 * MINUTE_MS;
const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByZone = new Map<string, Map<number, number>>();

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

/** Every present-day zone changes its offset on a quarter hour, and `Intl` is slow. */
function getCachedOffsetMinutes(timeZone: string, timestampMs: number): number {
  const offsets = offsetsByZone.get(timeZone) ?? new Map<number, number>();
  offsetsByZone.set(timeZone, offsets);
  const index = Math.floor(timestampMs / OFFSET_CACHE_STEP_MS);
  const offset = offsets.get(index) ?? getZoneOffsetMinutes(timeZone, timestampMs);
  offsets.set(index, offset);
  return offset;
}

export function createFakeClock(nowMs: number, timeZone: string): FakeClock {
  const clock: FakeClock = {
    nowMs,
    monotonicMs: 0,
    timeZone,
    getNowMs: () => clock.nowMs,
    getMonotonicMs: () => clock.monotonicMs,
    getUtcOffsetMinutes: (timestampMs) => getCachedOffsetMinutes(clock.timeZone, timestampMs),
  };
  return clock;
}
