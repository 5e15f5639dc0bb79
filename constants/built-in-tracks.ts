/** The ids are stored in alarms, so they never change. */
export const BUILT_IN_TRACKS = [
  { id: 'builtin:first-light', title: 'First Light', durationSec: 48 },
  { id: 'builtin:still-water', title: 'Still Water', durationSec: 48 },
  { id: 'builtin:open-meadow', title: 'Open Meadow', durationSec: 48 },
  { id: 'builtin:daybreak', title: 'Daybreak', durationSec: 16 },
] as const;

export type BuiltInTrackId = (typeof BUILT_IN_TRACKS)[number]['id'];

export const GENTLE_TRACK_IDS: readonly BuiltInTrackId[] = [
  'builtin:first-light',
  'builtin:still-water',
  'builtin:open-meadow',
];

/** The track that plays when no entry of a list is playable. */
export const DEFAULT_TRACK_IDS = {
  preAlarm: 'builtin:first-light',
  mainSound: 'builtin:daybreak',
} as const satisfies Record<string, BuiltInTrackId>;
