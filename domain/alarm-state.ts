import type { Alarm } from './alarm';
import type { RingSession } from './ring-session';
import type { Settings } from './settings';
import type { Track } from './track';

/** The four stored collections. */
export interface StoredState {
  alarms: Alarm[];
  /** The imported tracks. Built-in tracks are not stored. */
  tracks: Track[];
  /** At most one per alarm: its open session, or else one that ended in the last day. */
  ringSessions: RingSession[];
  settings: Settings;
}

export interface TestRun {
  alarm: Alarm;
  startedAt: number;
}

/** Everything the outputs depend on, besides the clock. The two extra fields are not stored. */
export interface AlarmState extends StoredState {
  testRun: TestRun | null;
  /** The occurrence whose wake-up screen is open by choice: snoozed, or playing music only. */
  openedOccurrenceId: string | null;
}

export function createAlarmState(stored: StoredState): AlarmState {
  return { ...stored, testRun: null, openedOccurrenceId: null };
}

/** Returns true if damaged storage left no alarm, and the user has not acknowledged that yet. */
export function hasLostAllAlarms({ alarms, settings }: StoredState): boolean {
  return (
    alarms.length === 0 &&
    settings.storageProblems.some(({ collection }) => collection === 'alarms')
  );
}

export function findAlarm(state: StoredState, alarmId: string): Alarm | undefined {
  return state.alarms.find((alarm) => alarm.id === alarmId);
}

export function findRingSession(state: StoredState, alarmId: string): RingSession | undefined {
  return state.ringSessions.find((session) => session.alarmId === alarmId);
}

/** Replaces the alarm with the same id, or appends `alarm`. */
export function putAlarm(state: AlarmState, alarm: Alarm): AlarmState {
  const alarms = findAlarm(state, alarm.id)
    ? state.alarms.map((other) => (other.id === alarm.id ? alarm : other))
    : [...state.alarms, alarm];
  return { ...state, alarms };
}

/** Replaces the session of the same alarm, or appends `session`. */
export function putRingSession(state: AlarmState, session: RingSession): AlarmState {
  const ringSessions = findRingSession(state, session.alarmId)
    ? state.ringSessions.map((other) => (other.alarmId === session.alarmId ? session : other))
    : [...state.ringSessions, session];
  return { ...state, ringSessions };
}

export function removeRingSession(state: AlarmState, alarmId: string): AlarmState {
  const ringSessions = state.ringSessions.filter((session) => session.alarmId !== alarmId);
  return { ...state, ringSessions };
}
