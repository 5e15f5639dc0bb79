import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

import type { RingTrigger } from '@/domain/trigger-plan';
import { alarmRuntime } from '@/modules/alarm-runtime';
import type { AsyncListener, SchedulerPort } from '@/services/ports';

import { buildTriggerNotification, createChannels } from './notifee-content';

export function createSchedulerAdapter(): SchedulerPort {
  /**
   * The triggers that this process scheduled, serialized, by id. Notifee's own list does not show
   * that a system alarm exists, because it survives a force-stop and the alarm does not.
   */
  const scheduledTriggers = new Map<string, string>();

  async function schedule(trigger: RingTrigger): Promise<void> {
    await createChannels();
    // Notifee throws on a time that has passed since planning. The wake-up schedule covers it.
    if (trigger.triggerAtMs <= Date.now()) return;
    await notifee.createTriggerNotification(buildTriggerNotification(trigger.notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: trigger.triggerAtMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
    scheduledTriggers.set(trigger.notification.id, JSON.stringify(trigger));
  }

  async function cancel(triggerId: string): Promise<void> {
    scheduledTriggers.delete(triggerId);
    await notifee.cancelTriggerNotification(triggerId);
  }

  function isScheduled(trigger: RingTrigger): boolean {
    return scheduledTriggers.get(trigger.notification.id) === JSON.stringify(trigger);
  }

  async function cancelOtherTriggers(triggers: RingTrigger[]): Promise<void> {
    const plannedIds = new Set(triggers.map((trigger) => trigger.notification.id));
    // A delivered trigger is no longer in Notifee's list.
    for (const id of scheduledTriggers.keys()) {
      if (!plannedIds.has(id)) scheduledTriggers.delete(id);
    }
    const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
      (id) => !plannedIds.has(id),
    );
    await attemptAll(obsoleteIds.map((id) => () => cancel(id)));
  }

  return {
    schedule,
    cancel,
    rescheduleAll: ({ ringTriggers, startTimesMs, fallbackEntries }) =>
      attemptAll([
        () => alarmRuntime.setWakeUpSchedule(JSON.stringify({ startTimesMs, fallbackEntries })),
        ...ringTriggers
          .filter((trigger) => !isScheduled(trigger))
          .map((trigger) => () => schedule(trigger)),
        () => cancelOtherTriggers(ringTriggers),
      ]),
    getStoppedOccurrenceIds: () => alarmRuntime.getStoppedOccurrenceIds(),
    addSystemEventListener(listener) {
      subscribeToSystemEvents(async () => {
        // Android cancels every alarm of an app whose exact-alarm permission is revoked, and
        // Notifee drops the triggers that are created until it is granted again.
        scheduledTriggers.clear();
        await listener();
      });
    },
  };
}

/** Runs every step in order, then rejects with the first failure. */
async function attemptAll(steps: (() => Promise<void>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

/** The module repeats an event, and keeps its service running, until the event is acknowledged. */
function subscribeToSystemEvents(listener: AsyncListener): void {
  let lastEventId: number | undefined;
  alarmRuntime.addListener('onSystemEvent', async ({ eventId }) => {
    if (eventId === lastEventId) return;
    lastEventId = eventId;
    try {
      await listener();
    } finally {
      await alarmRuntime.acknowledgeSystemEvent(eventId);
    }
  });
}
