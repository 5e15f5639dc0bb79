import { TICK_INTERVAL_MS } from '@/domain/durations';
import type { AsyncListener, ClockPort, TickerPort } from '@/services/ports';

export interface FakeTicker extends TickerPort {
  /** True while the foreground service, and with it the wake lock, is held. */
  isRunning: boolean;
  /** In monotonic time. */
  nextTickAtMs: number;
  /** In monotonic time. */
  acknowledgedAtMs: number;
  listener: AsyncListener | null;
}

export function createFakeTicker(clock: ClockPort): FakeTicker {
  const ticker: FakeTicker = {
    isRunning: false,
    nextTickAtMs: 0,
    acknowledgedAtMs: 0,
    listener: null,
    start: async () => {
      if (!ticker.isRunning) ticker.nextTickAtMs = clock.getMonotonicMs() + TICK_INTERVAL_MS;
      ticker.isRunning = true;
      ticker.acknowledgeTick();
    },
    stop: () => {
      ticker.isRunning = false;
    },
    acknowledgeTick: () => {
      ticker.acknowledgedAtMs = clock.getMonotonicMs();
    },
    addTickListener: (listener) => {
      ticker.listener = listener;
    },
  };
  return ticker;
}
