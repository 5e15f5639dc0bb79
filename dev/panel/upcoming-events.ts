import { PRE_ACTION_NAMES, type PreActionName } from '@/domain/alarm';
import { findRingSession, type StoredState } from '@/domain/alarm-state';
import { MINUTE_MS } from '@/domain/durations';
import type { TimeContext } from '@/domain/local-time';
import { findNextRing } from '@/domain/upcoming-rings';

export interface UpcomingEvent {
  title: string;
  atMs: number;
}

const PRE_ACTION_TITLES: Record<PreActionName, string> = {
  preAlarm: 'Music starts',
  screenLight: 'Light starts',
  flashLight: 'Flash starts',
};

function listNextRingEvents(state: StoredState, time: TimeContext): UpcomingEvent[] {
  const ring = findNextRing(state, time);
  if (!ring) return [];
  const { alarm, atMs, snoozeCount } = ring;
  if (snoozeCount > 0) return [{ title: 'Snooze ends', atMs }];

  const session = findRingSession(state, alarm.id);
  const preActionNames = session?.isStoppedEarly ? [] : PRE_ACTION_NAMES;
  const preActionEvents = preActionNames
    .filter((name) => alarm[name].enabled)
    .map((name) => ({
      title: PRE_ACTION_TITLES[name],
      atMs: atMs - alarm[name].intervalMin * MINUTE_MS,
    }));
  return [...preActionEvents, { title: 'Alarm rings', atMs }];
}

/** Returns the future steps of the ringing alarm and of the next one, in time order. */
export function listUpcomingEvents(state: StoredState, time: TimeContext): UpcomingEvent[] {
  const timeoutEvents = state.ringSessions
    .filter((session) => session.state === 'main')
    .map((session) => ({ title: 'Ringing times out', atMs: session.expiresAt }));
  return [...timeoutEvents, ...listNextRingEvents(state, time)]
    .filter((event) => event.atMs > time.nowMs)
    .sort((first, second) => first.atMs - second.atMs);
}
