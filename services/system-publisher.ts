/** Tells the system about the state: triggers, notifications and the widget. */
import type { AlarmState } from '@/domain/alarm-state';
import { RING_TIMEOUT_MS } from '@/domain/durations';
import { createMissedText, createRingNotification } from '@/domain/notifications';
import type { Ring } from '@/domain/ring-session';
import { planTriggers } from '@/domain/trigger-plan';
import { createWidgetContent } from '@/domain/widget-content';

import { attemptAction } from './attempt';
import type { Ports } from './ports';
import { readTimeContext } from './time-context';

/** Long enough that a new process cannot ring an occurrence whose ending was never written. */
const SAVE_RETRY_DELAY_MS = RING_TIMEOUT_MS;

/**
 * Hands the trigger plan to the scheduler, and returns false if that failed. With
 * `hasUnsavedChanges`, the plan gets an extra start, whose reconcile repeats the failed write.
 */
export async function publishTriggers(
  { scheduler, clock, system }: Ports,
  state: AlarmState,
  {
    confirmedAtMs,
    hasUnsavedChanges,
  }: { confirmedAtMs: number | null; hasUnsavedChanges: boolean },
): Promise<boolean> {
  const time = readTimeContext(clock);
  const plan = planTriggers(state, time, confirmedAtMs);
  const retryTimesMs = hasUnsavedChanges ? [time.nowMs + SAVE_RETRY_DELAY_MS] : [];
  const startTimesMs = [...plan.startTimesMs, ...retryTimesMs].sort(
    (first, second) => first - second,
  );
  const isScheduled = await attemptAction(system, 'reschedule triggers', async () => {
    await scheduler.rescheduleAll({ ...plan, startTimesMs });
    return true;
  });
  return isScheduled ?? false;
}

export async function publishDisplays(ports: Ports, state: AlarmState): Promise<void> {
  const time = readTimeContext(ports.clock);
  await Promise.all([
    attemptAction(ports.system, 'set ring notification', () =>
      ports.notifications.setRingNotification(createRingNotification(state, time)),
    ),
    attemptAction(ports.system, 'update widget', () =>
      ports.widget.update(createWidgetContent(state, time)),
    ),
  ]);
}

export async function reportMissedRings(
  { notifications, clock, system }: Ports,
  missedRings: readonly Ring[],
  use24h: boolean,
): Promise<void> {
  for (const ring of missedRings) {
    await attemptAction(system, 'show missed notification', () =>
      notifications.showMissedNotification(
        `missed/${ring.session.occurrenceId}`,
        createMissedText(ring, clock, use24h),
      ),
    );
  }
}
