import { z } from 'zod/v3';

import {
  INTERVAL_MIN_RANGE,
  MAX_BRIGHTNESS_RANGE,
  MAX_LABEL_LENGTH,
  MAX_SNOOZES_RANGE,
  MAX_TRACKS_PER_LIST,
  SNOOZE_MIN_RANGE,
  VOLUME_RANGE,
  type IntegerRange,
} from './limits';

/** Returns the schema of an integer within `range`. */
export function createIntegerSchema(range: IntegerRange): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

/** Milliseconds since the Unix epoch. Every stored field whose name ends in `At` is one. */
export const timestampSchema = z.number().min(0).max(Date.UTC(9000, 0));

/** A calendar date in the phone's time zone, as `yyyy-MM-dd`. */
const localDateSchema = z.string().date();

/** `z.array` would allocate a parse context per id, which slows a cold start with full lists. */
const trackIdsSchema = z.custom<string[]>(
  (value) =>
    Array.isArray(value) &&
    value.length <= MAX_TRACKS_PER_LIST &&
    value.every((trackId) => typeof trackId === 'string'),
  `trackIds must be at most ${MAX_TRACKS_PER_LIST} strings`,
);

const trackListSchema = z.object({
  trackIds: trackIdsSchema,
  nextTrackIndex: z.number().int().min(0),
  /** Stored beside the index, so that one write both advances the list and records why. */
  lastPlayed: z.object({ occurrenceId: z.string(), trackId: z.string() }).nullable(),
});

const preActionShape = {
  enabled: z.boolean(),
  intervalMin: createIntegerSchema(INTERVAL_MIN_RANGE),
};

export const alarmConfigSchema = z.object({
  mainSound: trackListSchema.extend({
    volume: createIntegerSchema(VOLUME_RANGE),
    vibrate: z.boolean(),
  }),
  preAlarm: trackListSchema.extend({
    ...preActionShape,
    startVolume: createIntegerSchema(VOLUME_RANGE),
    endVolume: createIntegerSchema(VOLUME_RANGE),
  }),
  screenLight: z.object({
    ...preActionShape,
    mode: z.enum(['color', 'image']),
    colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
    imageUri: z.string().nullable(),
    maxBrightness: createIntegerSchema(MAX_BRIGHTNESS_RANGE),
  }),
  flashLight: z.object({ ...preActionShape, pattern: z.enum(['steady', 'blink']) }),
  dismissConfig: z.object({
    method: z.enum(['tap', 'slide', 'hold', 'math']),
    snoozeEnabled: z.boolean(),
    snoozeMin: createIntegerSchema(SNOOZE_MIN_RANGE),
    maxSnoozes: createIntegerSchema(MAX_SNOOZES_RANGE),
    volumeKeyAction: z.enum(['none', 'snooze', 'dismiss']),
  }),
});

/** The fields that the editor changes. */
export const alarmDraftSchema = alarmConfigSchema.extend({
  id: z.string().min(1),
  label: z.string().max(MAX_LABEL_LENGTH),
  hour: createIntegerSchema({ min: 0, max: 23 }),
  minute: createIntegerSchema({ min: 0, max: 59 }),
  /** 0 is Monday and 6 is Sunday. An empty list means a one-time alarm. */
  repeatDays: z.array(createIntegerSchema({ min: 0, max: 6 })),
  /** Undefined keeps the stored value, which can clear while the editor is open. */
  skipNext: z.boolean().optional(),
});

export const alarmSchema = alarmDraftSchema.extend({
  enabled: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The main time of the pending occurrence. It is in the past while that occurrence rings. */
  nextFireAt: timestampSchema.nullable(),
  /** The date of the pending occurrence, from which a time-zone change recomputes `nextFireAt`. */
  nextFireDate: localDateSchema.nullable(),
  skipNext: z.boolean(),
  skippedDate: localDateSchema.nullable(),
  /** The dates of the latest ended occurrences, which must not ring again. */
  endedDates: z.array(localDateSchema),
  /** True if the alarm was saved as disabled because a required permission was refused. */
  isAwaitingPermission: z.boolean(),
});

export type TrackList = z.infer<typeof trackListSchema>;
export type AlarmConfig = z.infer<typeof alarmConfigSchema>;
export type AlarmDraft = z.infer<typeof alarmDraftSchema>;
export type Alarm = z.infer<typeof alarmSchema>;
export type DismissMethod = AlarmConfig['dismissConfig']['method'];

export type SoundName = 'preAlarm' | 'mainSound';

export const PRE_ACTION_NAMES = ['preAlarm', 'screenLight', 'flashLight'] as const;
export type PreActionName = (typeof PRE_ACTION_NAMES)[number];

export function isRepeating(alarm: Pick<Alarm, 'repeatDays'>): boolean {
  return alarm.repeatDays.length > 0;
}

export function isSilent({ mainSound }: Pick<AlarmConfig, 'mainSound'>): boolean {
  return mainSound.volume === 0 && !mainSound.vibrate;
}

/** Returns a copy of `alarms` ordered by time of day, then by age. */
export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) =>
      first.hour - second.hour ||
      first.minute - second.minute ||
      first.createdAt - second.createdAt,
  );
}
