import { alarmRuntime } from '@/modules/alarm-runtime';
import type { ClockPort } from '@/services/ports';

export function createClockAdapter(): ClockPort {
  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    // Hermes keeps the time zone of the process start, so the offset comes from Android.
    getUtcOffsetMinutes: (timestampMs) => alarmRuntime.getUtcOffsetMinutes(timestampMs),
  };
}
