/** The user's edits of the alarm list. `advanceRingSessions` schedules the result. */
import { DEFAULT_TRACK_IDS } from '@/constants/built-in-tracks';

import type { Alarm, AlarmConfig, AlarmDraft, TrackList } from './alarm';
import { EMPTY_SCHEDULE } from './alarm-schedule';
import {
  findAlarm,
  findRingSession,
  putAlarm,
  putRingSession,
  removeRingSession,
  type AlarmState,
} from './alarm-state';
import { UserFacingError } from './errors';
import { MAX_ALARM_COUNT } from './limits';
import type { TimeContext } from './local-time';
import { listRings, listSameMinuteAlarms } from './ring-selection';
import { hasRung, isOpen, type Ring, type RingSession } from './ring-session';
import { endRing } from './ring-transitions';
import { mergeTrackList } from './rotation';

export interface DeletedAlarm {
  alarm: Alarm;
  session: RingSession | undefined;
}

/** `awaitingPermission` is off, with an offer to switch on once the permission is granted. */
export type AlarmActivation = 'on' | 'off' | 'awaitingPermission';

/** Throws if `state` has no room for another alarm. */
export function assertAlarmCapacity(state: AlarmState): void {
  if (state.alarms.length < MAX_ALARM_COUNT) return;
  throw new UserFacingError(
    `Cannot add alarm: alarmCount=${state.alarms.length} has reached MAX_ALARM_COUNT`,
    `You can keep up to ${MAX_ALARM_COUNT} alarms. Delete one to add another.`,
  );
}

function normalizeTrackList<List extends TrackList>(list: List, defaultTrackId: string): List {
  const trackIds = list.trackIds.length > 0 ? list.trackIds : [defaultTrackId];
  return { ...list, trackIds, nextTrackIndex: list.nextTrackIndex % trackIds.length };
}

/** Gives an empty track list its default track, and image mode without an image its color. */
function normalizeAlarmConfig<Config extends AlarmConfig>(config: Config): Config {
  const { screenLight } = config;
  return {
    ...config,
    mainSound: normalizeTrackList(config.mainSound, DEFAULT_TRACK_IDS.mainSound),
    preAlarm: normalizeTrackList(config.preAlarm, DEFAULT_TRACK_IDS.preAlarm),
    screenLight: screenLight.imageUri === null ? { ...screenLight, mode: 'color' } : screenLight,
  };
}

/** Returns a new, disabled and unscheduled alarm with the fields of `draft`. */
export function createAlarm(draft: AlarmDraft, nowMs: number): Alarm {
  return {
    ...normalizeAlarmConfig(draft),
    ...EMPTY_SCHEDULE,
    label: draft.label.trim(),
    repeatDays: [...new Set(draft.repeatDays)].sort(),
    skipNext: draft.skipNext ?? false,
    enabled: false,
    isAwaitingPermission: false,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}

/**
 * Discards the ring session of `alarmId`. If it is the one that has been sounding, its same-minute
 * alarms end with it; before the main time, they still ring.
 */
function cancelRing(state: AlarmState, alarmId: string, time: TimeContext): AlarmState {
  const rings = listRings(state);
  const ring = rings.find(({ alarm }) => alarm.id === alarmId);
  if (!ring || !hasRung(ring.session)) return removeRingSession(state, alarmId);

  const sameMinuteAlarms = listSameMinuteAlarms(state, ring);
  const soundingRing = rings.find(({ alarm }) => sameMinuteAlarms.includes(alarm));
  const endedState = soundingRing === ring ? endRing(state, ring, 'dismissed', time) : state;
  return removeRingSession(endedState, alarmId);
}

/** Stores `alarm` so that it is scheduled from scratch. */
function resetAlarm(
  state: AlarmState,
  alarm: Alarm,
  activation: AlarmActivation,
  time: TimeContext,
): AlarmState {
  return putAlarm(cancelRing(state, alarm.id, time), {
    ...alarm,
    ...EMPTY_SCHEDULE,
    enabled: activation === 'on',
    isAwaitingPermission: activation === 'awaitingPermission',
    updatedAt: time.nowMs,
  });
}

export function saveAlarm(
  state: AlarmState,
  draft: AlarmDraft,
  activation: AlarmActivation,
  time: TimeContext,
): AlarmState {
  const stored = findAlarm(state, draft.id);
  if (!stored) {
    assertAlarmCapacity(state);
    return resetAlarm(state, createAlarm(draft, time.nowMs), activation, time);
  }

  const mergedDraft = {
    ...draft,
    skipNext: draft.skipNext ?? stored.skipNext,
    mainSound: mergeTrackList(draft.mainSound, stored.mainSound),
    preAlarm: mergeTrackList(draft.preAlarm, stored.preAlarm),
  };
  const edited = { ...createAlarm(mergedDraft, time.nowMs), createdAt: stored.createdAt };
  const isSameTime = edited.hour === stored.hour && edited.minute === stored.minute;
  if (!isSameTime || !stored.enabled || activation !== 'on') {
    return resetAlarm(state, edited, activation, time);
  }

  const hasSameDays = edited.repeatDays.join() === stored.repeatDays.join();
  return putAlarm(state, {
    ...edited,
    enabled: true,
    nextFireAt: stored.nextFireAt,
    nextFireDate: stored.nextFireDate,
    endedDates: stored.endedDates,
    skippedDate: hasSameDays ? stored.skippedDate : null,
  });
}

export function setAlarmActivation(
  state: AlarmState,
  alarmId: string,
  activation: AlarmActivation,
  time: TimeContext,
): AlarmState {
  const alarm = findAlarm(state, alarmId);
  if (!alarm || (alarm.enabled && activation === 'on')) return state;
  return resetAlarm(state, alarm, activation, time);
}

export function setSkipNext(
  state: AlarmState,
  alarmId: string,
  skipNext: boolean,
  time: TimeContext,
): AlarmState {
  const alarm = findAlarm(state, alarmId);
  return alarm ? putAlarm(state, { ...alarm, skipNext, updatedAt: time.nowMs }) : state;
}

/** Returns what `restoreAlarm` needs to undo the deletion of `alarmId`. */
export function captureAlarm(state: AlarmState, alarmId: string): DeletedAlarm | undefined {
  const alarm = findAlarm(state, alarmId);
  const session = findRingSession(state, alarmId);
  return alarm && { alarm, session: session && isOpen(session) ? session : undefined };
}

export function deleteAlarm(state: AlarmState, alarmId: string, time: TimeContext): AlarmState {
  const cancelledState = cancelRing(state, alarmId, time);
  const alarms = cancelledState.alarms.filter((alarm) => alarm.id !== alarmId);
  return { ...cancelledState, alarms };
}

/** A session that was ringing waits for its turn if another alarm has started ringing since. */
function requeueSession(state: AlarmState, { alarm, session }: Ring): RingSession {
  const isOtherAlarmRinging = listRings(state).some(
    (other) => other.session.state === 'main' && other.alarm.nextFireAt !== alarm.nextFireAt,
  );
  if (session.state !== 'main' || !isOtherAlarmRinging) return session;
  return { ...session, state: session.snoozeCount > 0 ? 'snoozed' : 'scheduled' };
}

export function restoreAlarm(state: AlarmState, { alarm, session }: DeletedAlarm): AlarmState {
  if (findAlarm(state, alarm.id)) return state;
  assertAlarmCapacity(state);
  const restoredState = putAlarm(state, alarm);
  if (!session) return restoredState;
  return putRingSession(restoredState, requeueSession(state, { alarm, session }));
}
