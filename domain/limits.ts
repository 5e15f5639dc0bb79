/** An inclusive integer range, shared by the schemas and the sliders. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: IntegerRange): number {
  return Math.min(Math.max(value, min), max);
}

export const VOLUME_RANGE: IntegerRange = { min: 0, max: 100 };
export const INTERVAL_MIN_RANGE: IntegerRange = { min: 1, max: 60 };
export const MAX_BRIGHTNESS_RANGE: IntegerRange = { min: 10, max: 100 };
export const SNOOZE_MIN_RANGE: IntegerRange = { min: 1, max: 30 };
/** A `maxSnoozes` of 0 means unlimited. */
export const MAX_SNOOZES_RANGE: IntegerRange = { min: 0, max: 10 };
export const BATTERY_THRESHOLD_RANGE: IntegerRange = { min: 5, max: 50 };

export const MAX_LABEL_LENGTH = 40;
export const MAX_ALARM_COUNT = 200;
export const MAX_TRACKS_PER_LIST = 100;
export const MAX_TRACK_SIZE_BYTES = 200_000_000;
export const MAX_IMAGE_SIZE_BYTES = 30_000_000;
