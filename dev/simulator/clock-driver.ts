/** Moves the fake clock with real time, and fires the triggers and ticks that fall due. */
import { Mutex } from 'async-mutex';

import { MINUTE_MS, TICK_INTERVAL_MS } from '@/domain/durations';
import type { FakeClock } from '@/test/fakes/clock';
import type { FakeOperatingSystem } from '@/test/fakes/operating-system';

const STEP_INTERVAL_MS = 50;

export interface ClockDriver {
  /** Simulated seconds per real second. At 0 the time stands still, and ticks go on. */
  speed: number;
  /** Jumps to `targetMs`: forwards through each trigger, backwards as a change of the clock. */
  jumpTo(targetMs: number): Promise<void>;
}

/** `waitUntilSettled` resolves once the app has reacted to the current time. */
export function startClockDriver(
  clock: FakeClock,
  operatingSystem: FakeOperatingSystem,
  waitUntilSettled: () => Promise<void>,
): ClockDriver {
  const jumpMutex = new Mutex();
  let steppedAtMs = performance.now();

  async function passTimeUntil(targetMs: number): Promise<void> {
    do {
      clock.nowMs = Math.min(targetMs, Math.max(clock.nowMs, operatingSystem.getNextTriggerAtMs()));
      operatingSystem.fireDueEvents();
      await waitUntilSettled();
    } while (clock.nowMs < targetMs);
  }

  function jumpTo(targetMs: number): Promise<void> {
    return jumpMutex.runExclusive(async () => {
      // The triggers of the latest edit may not be scheduled yet.
      await waitUntilSettled();
      if (targetMs >= clock.nowMs) return passTimeUntil(targetMs);
      clock.nowMs = targetMs;
      operatingSystem.sendSystemEvent();
      return waitUntilSettled();
    });
  }

  function stepClock(): void {
    const elapsedMs = Math.round(performance.now() - steppedAtMs);
    steppedAtMs += elapsedMs;
    // The load timeouts use monotonic time, and a stalled tab must not count as a stalled track.
    clock.monotonicMs += Math.min(elapsedMs, TICK_INTERVAL_MS);

    const previousMinute = Math.floor(clock.nowMs / MINUTE_MS);
    if (!jumpMutex.isLocked()) {
      const nextTriggerAtMs = Math.max(clock.nowMs, operatingSystem.getNextTriggerAtMs());
      clock.nowMs = Math.min(clock.nowMs + elapsedMs * driver.speed, nextTriggerAtMs);
    }
    operatingSystem.fireDueEvents();

    // The screens' own timers run in real time, so a faster clock has to refresh them.
    if (driver.speed > 1 && Math.floor(clock.nowMs / MINUTE_MS) !== previousMinute) {
      void operatingSystem.getServices()?.reconcile();
    }
  }

  const driver: ClockDriver = { speed: 1, jumpTo };
  setInterval(stepClock, STEP_INTERVAL_MS);
  return driver;
}
