import type { FallbackEntry, RingTrigger } from '@/domain/trigger-plan';
import type { AsyncListener, ClockPort, SchedulerPort } from '@/services/ports';

export interface FakeScheduler extends SchedulerPort {
  /** The pending triggers, by notification id. */
  ringTriggers: Map<string, RingTrigger>;
  startTimesMs: number[];
  fallbackEntries: FallbackEntry[];
  stoppedOccurrenceIds: string[];
  rescheduleCount: number;
  isFailing: boolean;
  listener: AsyncListener | null;
  /** Returns the entry whose tone the native fallback service is playing now. */
  findSoundingFallback(): FallbackEntry | undefined;
}

export function createFakeScheduler(clock: ClockPort): FakeScheduler {
  const scheduler: FakeScheduler = {
    ringTriggers: new Map(),
    startTimesMs: [],
    fallbackEntries: [],
    stoppedOccurrenceIds: [],
    rescheduleCount: 0,
    isFailing: false,
    listener: null,
    schedule: async (trigger) => {
      if (trigger.triggerAtMs <= clock.getNowMs()) {
        throw new Error(`triggerAtMs=${trigger.triggerAtMs} is not in the future`);
      }
      scheduler.ringTriggers.set(trigger.notification.id, trigger);
    },
    cancel: async (triggerId) => {
      scheduler.ringTriggers.delete(triggerId);
    },
    rescheduleAll: async (plan) => {
      scheduler.rescheduleCount += 1;
      if (scheduler.isFailing) throw new Error('The alarm manager refused the plan');
      scheduler.startTimesMs = plan.startTimesMs;
      scheduler.fallbackEntries = plan.fallbackEntries;
      scheduler.stoppedOccurrenceIds = scheduler.stoppedOccurrenceIds.filter((occurrenceId) =>
        plan.fallbackEntries.some((entry) => entry.occurrenceId === occurrenceId),
      );
      scheduler.ringTriggers.clear();
      await Promise.all(plan.ringTriggers.map(scheduler.schedule));
    },
    getStoppedOccurrenceIds: async () => scheduler.stoppedOccurrenceIds,
    addSystemEventListener: (listener) => {
      scheduler.listener = listener;
    },
    findSoundingFallback: () =>
      scheduler.fallbackEntries.find(
        ({ occurrenceId, triggerAtMs, expiresAtMs }) =>
          triggerAtMs <= clock.getNowMs() &&
          clock.getNowMs() < expiresAtMs &&
          !scheduler.stoppedOccurrenceIds.includes(occurrenceId),
      ),
  };
  return scheduler;
}
