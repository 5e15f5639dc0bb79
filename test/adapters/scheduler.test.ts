import { alarmRuntime, emitRuntimeEvent } from './support/alarm-runtime-mock';
import {
  CANCEL_TYPE,
  createRingNotification,
  notifeeNative,
  resetNotifeeNative,
} from './support/notifee-native';

import { AlarmType } from '@notifee/react-native';

import { createSchedulerAdapter } from '@/adapters/scheduler';
import type { RingTrigger, TriggerPlan } from '@/domain/trigger-plan';

jest.mock('@/modules/alarm-runtime', () => jest.requireActual('./support/alarm-runtime-mock'));

const FUTURE_MS = Date.now() + 3_600_000;

function createTrigger(id: string, body = '07:00'): RingTrigger {
  return { triggerAtMs: FUTURE_MS, notification: createRingNotification({ id, body }) };
}

function createPlan(...ringTriggers: RingTrigger[]): TriggerPlan {
  return { ringTriggers, startTimesMs: [], fallbackEntries: [] };
}

function getCreatedIds(): string[] {
  return notifeeNative.createTriggerNotification.mock.calls.map(([content]) => content.id);
}

beforeEach(resetNotifeeNative);

describe('rescheduleAll', () => {
  it('creates an alarm-clock trigger with a full-screen intent', async () => {
    await createSchedulerAdapter().rescheduleAll(createPlan(createTrigger('a')));

    const [content, trigger] = notifeeNative.createTriggerNotification.mock.calls[0];
    expect(trigger).toMatchObject({
      timestamp: FUTURE_MS,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
    expect(content.android.fullScreenAction.launchActivity).toBe('default');
  });

  it('hands the start times and the fallback entries to the module', async () => {
    const entry = { occurrenceId: 'a', triggerAtMs: 2, expiresAtMs: 3, volume: 80, vibrate: true };
    const schedule = { startTimesMs: [1], fallbackEntries: [entry] };

    await createSchedulerAdapter().rescheduleAll({ ringTriggers: [], ...schedule });

    expect(JSON.parse(alarmRuntime.setWakeUpSchedule.mock.calls[0][0])).toEqual(schedule);
  });

  it('recreates a trigger that Notifee lists from an earlier process', async () => {
    notifeeNative.getTriggerNotificationIds.mockResolvedValue(['a']);

    await createSchedulerAdapter().rescheduleAll(createPlan(createTrigger('a')));

    expect(getCreatedIds()).toEqual(['a']);
    expect(notifeeNative.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
  });

  it('recreates only the triggers whose content changed', async () => {
    const scheduler = createSchedulerAdapter();
    await scheduler.rescheduleAll(createPlan(createTrigger('a'), createTrigger('b')));

    await scheduler.rescheduleAll(createPlan(createTrigger('a'), createTrigger('b', 'Gym')));

    expect(getCreatedIds()).toEqual(['a', 'b', 'b']);
  });

  it('recreates a trigger that returns to the plan', async () => {
    const scheduler = createSchedulerAdapter();
    await scheduler.rescheduleAll(createPlan(createTrigger('a')));
    await scheduler.rescheduleAll(createPlan());

    await scheduler.rescheduleAll(createPlan(createTrigger('a')));

    expect(getCreatedIds()).toEqual(['a', 'a']);
  });

  it('cancels an obsolete trigger after creating the new one', async () => {
    notifeeNative.getTriggerNotificationIds.mockResolvedValue(['old', 'new']);

    await createSchedulerAdapter().rescheduleAll(createPlan(createTrigger('new')));

    const cancelMock = notifeeNative.cancelAllNotificationsWithIds.mock;
    const [createOrder = Infinity] =
      notifeeNative.createTriggerNotification.mock.invocationCallOrder;
    expect(cancelMock.calls).toEqual([[['old'], CANCEL_TYPE.trigger, null]]);
    expect(cancelMock.invocationCallOrder[0]).toBeGreaterThan(createOrder);
  });

  it('skips a trigger whose time has passed', async () => {
    const pastTrigger = { ...createTrigger('past'), triggerAtMs: Date.now() - 1 };

    await createSchedulerAdapter().rescheduleAll(createPlan(pastTrigger, createTrigger('a')));

    expect(getCreatedIds()).toEqual(['a']);
  });

  it('rejects only after attempting every part', async () => {
    alarmRuntime.setWakeUpSchedule.mockRejectedValue(new Error('ENOSPC'));
    notifeeNative.createTriggerNotification.mockRejectedValueOnce(new Error('Database locked'));
    notifeeNative.getTriggerNotificationIds.mockResolvedValue(['old']);
    const plan = createPlan(createTrigger('a'), createTrigger('b'));

    await expect(createSchedulerAdapter().rescheduleAll(plan)).rejects.toThrow('ENOSPC');

    expect(getCreatedIds()).toEqual(['a', 'b']);
    expect(notifeeNative.cancelAllNotificationsWithIds).toHaveBeenCalledTimes(1);
  });

  it('retries a failed trigger on the next call', async () => {
    const scheduler = createSchedulerAdapter();
    const plan = createPlan(createTrigger('a'));
    notifeeNative.createTriggerNotification.mockRejectedValueOnce(new Error('Database locked'));
    await expect(scheduler.rescheduleAll(plan)).rejects.toThrow('Database locked');

    await scheduler.rescheduleAll(plan);

    expect(getCreatedIds()).toEqual(['a', 'a']);
  });
});

describe('system events', () => {
  it('reports a repeated event once, and a new event again', async () => {
    const listener = jest.fn();
    createSchedulerAdapter().addSystemEventListener(listener);

    for (const eventId of [1, 1, 2]) await emitRuntimeEvent('onSystemEvent', { eventId });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('acknowledges an event only after the listener has finished', async () => {
    let finishListener = (): void => undefined;
    createSchedulerAdapter().addSystemEventListener(
      () => new Promise((resolve) => (finishListener = resolve)),
    );

    const handled = emitRuntimeEvent('onSystemEvent', { eventId: 7 });
    await new Promise(setImmediate);
    expect(alarmRuntime.acknowledgeSystemEvent).not.toHaveBeenCalled();
    finishListener();
    await handled;

    expect(alarmRuntime.acknowledgeSystemEvent).toHaveBeenCalledWith(7);
  });

  it('recreates every trigger, in case the exact-alarm permission was just granted', async () => {
    const scheduler = createSchedulerAdapter();
    const plan = createPlan(createTrigger('a'));
    await scheduler.rescheduleAll(plan);
    scheduler.addSystemEventListener(() => scheduler.rescheduleAll(plan));

    await emitRuntimeEvent('onSystemEvent', { eventId: 1 });

    expect(getCreatedIds()).toEqual(['a', 'a']);
  });
});

it('reads the stopped occurrences from the module', async () => {
  alarmRuntime.getStoppedOccurrenceIds.mockResolvedValue(['a']);

  await expect(createSchedulerAdapter().getStoppedOccurrenceIds()).resolves.toEqual(['a']);
});
