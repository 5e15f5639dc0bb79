import { isRepeating, type Alarm } from './alarm';
import { getFollowingOccurrence } from './alarm-schedule';
import { findRingSession, type StoredState } from './alarm-state';
import type { TimeContext, TimeZone } from './local-time';
import { createOccurrenceId } from './occurrence';
import { compareSameMinuteAlarms } from './ring-selection';
import { hasRung } from './ring-session';

/** A future start of one alarm's main sound. */
export interface AlarmRingTime {
  alarm: Alarm;
  atMs: number;
  occurrenceId: string;
  /** Above 0 if this is the end of a snooze. */
  snoozeCount: number;
}

/** A future start of the main sound. `alarm` is the one that plays. */
export interface UpcomingRing extends AlarmRingTime {
  /** Every alarm set for `atMs`, including `alarm`. */
  sameMinuteAlarms: Alarm[];
}

function findFollowingRingTime(
  alarm: Alarm,
  afterMs: number,
  zone: TimeZone,
): AlarmRingTime | null {
  if (!isRepeating(alarm)) return null;
  const { atMs, localDate } = getFollowingOccurrence(alarm, afterMs, zone);
  return { alarm, atMs, occurrenceId: createOccurrenceId(alarm, localDate), snoozeCount: 0 };
}

/** Returns when `alarm` next starts ringing after now, counting a snooze, or null if never. */
export function findNextRingTime(
  state: StoredState,
  alarm: Alarm,
  time: TimeContext,
): AlarmRingTime | null {
  if (alarm.nextFireAt === null || alarm.nextFireDate === null) return null;
  const occurrenceId = createOccurrenceId(alarm, alarm.nextFireDate);
  const session = findRingSession(state, alarm.id);

  if (session?.state === 'snoozed' && session.scheduledMainAt > time.nowMs) {
    return { alarm, atMs: session.scheduledMainAt, occurrenceId, snoozeCount: session.snoozeCount };
  }
  if (!hasRung(session) && alarm.nextFireAt > time.nowMs) {
    return { alarm, atMs: alarm.nextFireAt, occurrenceId, snoozeCount: 0 };
  }
  return findFollowingRingTime(alarm, time.nowMs, time);
}

/** Returns the next `maxCount` rings across all alarms, in time order. */
export function listUpcomingRings(
  state: StoredState,
  time: TimeContext,
  maxCount: number,
): UpcomingRing[] {
  const rings: UpcomingRing[] = [];
  let candidates = state.alarms.flatMap((alarm) => findNextRingTime(state, alarm, time) ?? []);

  while (rings.length < maxCount) {
    const [first] = candidates.sort(
      (left, right) => left.atMs - right.atMs || compareSameMinuteAlarms(left.alarm, right.alarm),
    );
    if (!first) break;
    const sameMinuteAlarms = candidates
      .filter(({ atMs }) => atMs === first.atMs)
      .map(({ alarm }) => alarm);
    rings.push({ ...first, sameMinuteAlarms });
    candidates = [
      ...candidates.slice(sameMinuteAlarms.length),
      ...sameMinuteAlarms.flatMap((alarm) => findFollowingRingTime(alarm, first.atMs, time) ?? []),
    ];
  }
  return rings;
}

export function findNextRing(state: StoredState, time: TimeContext): UpcomingRing | undefined {
  return listUpcomingRings(state, time, 1)[0];
}
