import { z } from 'zod/v3';

import { DEFAULT_TRACK_IDS, GENTLE_TRACK_IDS } from '@/constants/built-in-tracks';
import { LIGHT_PRESETS } from '@/constants/colors';

import { alarmConfigSchema, createIntegerSchema, type AlarmConfig } from './alarm';
import { BATTERY_THRESHOLD_RANGE } from './limits';

export const COLLECTION_NAMES = ['settings', 'tracks', 'alarms', 'ringSessions'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

const storageProblemSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  cause: z.enum(['unreadable', 'invalidRecords', 'newerVersion']),
});

export const settingsSchema = z.object({
  batteryGuardEnabled: z.boolean(),
  batteryThresholdPct: createIntegerSchema(BATTERY_THRESHOLD_RANGE),
  use24h: z.boolean(),
  themeMode: z.enum(['system', 'light', 'dark']),
  defaults: alarmConfigSchema,
  /** Stored until acknowledged, because a background start can be the one that finds them. */
  storageProblems: z.array(storageProblemSchema),
});

export type Settings = z.infer<typeof settingsSchema>;
export type StorageProblem = z.infer<typeof storageProblemSchema>;

const DEFAULT_ALARM_CONFIG: AlarmConfig = {
  mainSound: {
    trackIds: [DEFAULT_TRACK_IDS.mainSound],
    nextTrackIndex: 0,
    lastPlayed: null,
    volume: 80,
    vibrate: true,
  },
  preAlarm: {
    enabled: true,
    intervalMin: 20,
    trackIds: [...GENTLE_TRACK_IDS],
    nextTrackIndex: 0,
    lastPlayed: null,
    startVolume: 0,
    endVolume: 40,
  },
  screenLight: {
    enabled: true,
    intervalMin: 15,
    mode: 'color',
    colorHex: LIGHT_PRESETS[0].colorHex,
    imageUri: null,
    maxBrightness: 100,
  },
  flashLight: { enabled: false, intervalMin: 2, pattern: 'steady' },
  dismissConfig: {
    method: 'slide',
    snoozeEnabled: true,
    snoozeMin: 5,
    maxSnoozes: 3,
    volumeKeyAction: 'none',
  },
};

export function createDefaultSettings(use24h: boolean): Settings {
  return {
    batteryGuardEnabled: true,
    batteryThresholdPct: 20,
    use24h,
    themeMode: 'system',
    defaults: DEFAULT_ALARM_CONFIG,
    storageProblems: [],
  };
}
