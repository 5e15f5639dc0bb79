/** The expected state of the alarms. The model calls no rule of `domain/`. */
import { MINUTE_MS, SECOND_MS } from '../wall-clock';

export const RING_TIMEOUT_MS = 10 * MINUTE_MS;
/** How long before a main time the app may hold the wake lock and a paused player. */
export const PRELOAD_LEAD_MS = 15 * SECOND_MS;
export const TEST_DURATION_MS = 30 * SECOND_MS;

export const PRE_ACTION_NAMES = ['preAlarm', 'screenLight', 'flashLight'] as const;
export type PreActionName = (typeof PRE_ACTION_NAMES)[number];
export const LIST_NAMES = ['preAlarm', 'mainSound'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface AlarmOptions {
  /** 0 switches the pre-action off. */
  intervalsMin: Record<PreActionName, number>;
  startVolume: number;
  endVolume: number;
  mainVolume: number;
  vibrate: boolean;
  maxBrightness: number;
  flashPattern: 'steady' | 'blink';
  snoozeMin: number;
  maxSnoozes: number;
  volumeKeyAction: 'none' | 'snooze' | 'dismiss';
}

export interface Occurrence {
  day: number;
  /** T. A snooze leaves it as it is. */
  atMs: number;
  /** T, or the end of the snooze. */
  mainAtMs: number;
  expiresAtMs: number;
  phase: 'upcoming' | 'ringing' | 'snoozed';
  /** When its ring session opened, or null before its first phase. */
  openedAtMs: number | null;
  snoozeCount: number;
  snoozedAtMs: number | null;
  isStoppedEarly: boolean;
  isFallbackStopped: boolean;
  /** A number is the start of a running pre-action. */
  preActions: Record<PreActionName, number | 'pending' | 'deferred' | 'dropped'>;
}

export interface ModelTrackList {
  /** Each title is also the track's id, and starts with the alarm's label and the list's name. */
  titles: string[];
  nextIndex: number;
  /** A null `title` is the built-in default. */
  lastPlayed: { occurrenceId: string; title: string | null } | null;
}

export interface ModelAlarm {
  id: string;
  label: string;
  createdAtMs: number;
  minuteOfDay: number;
  repeatDays: number[];
  options: AlarmOptions;
  lists: Record<ListName, ModelTrackList>;
  skippedDay: number | null;
  endedDays: number[];
  /** Null while the alarm is off. */
  occurrence: Occurrence | null;
}

export type EnabledAlarm = ModelAlarm & { occurrence: Occurrence };

export interface Model {
  nowMs: number;
  timeZone: string;
  isBatteryLow: boolean;
  alarms: ModelAlarm[];
  testStartedAtMs: number | null;
  /** The same-minute groups that have just been missed. One report covers a group. */
  missedGroups: { alarmId: string; day: number; occurrenceId: string }[][];
}

export function createOccurrence(day: number, atMs: number): Occurrence {
  return {
    day,
    atMs,
    mainAtMs: atMs,
    expiresAtMs: atMs + RING_TIMEOUT_MS,
    phase: 'upcoming',
    openedAtMs: null,
    snoozeCount: 0,
    snoozedAtMs: null,
    isStoppedEarly: false,
    isFallbackStopped: false,
    preActions: { preAlarm: 'pending', screenLight: 'pending', flashLight: 'pending' },
  };
}
