/** The hour and minute as the picker shows them, in 12-hour and 24-hour display. */
import type { IntegerRange } from '@/domain/limits';
import type { TimeOfDay } from '@/domain/local-time';

export type TimeField = keyof TimeOfDay;

export const TIME_FIELD_LABELS = { hour: 'Hour', minute: 'Minute' } as const;

export function getFieldRange(field: TimeField, use24h: boolean): IntegerRange {
  if (field === 'minute') return { min: 0, max: 59 };
  return use24h ? { min: 0, max: 23 } : { min: 1, max: 12 };
}

export function getFieldValue(timeOfDay: TimeOfDay, field: TimeField, use24h: boolean): number {
  return field === 'hour' && !use24h ? timeOfDay.hour % 12 || 12 : timeOfDay[field];
}

/** A 12-hour `value` keeps the AM or PM of `timeOfDay`. */
export function setFieldValue(
  timeOfDay: TimeOfDay,
  field: TimeField,
  value: number,
  use24h: boolean,
): TimeOfDay {
  if (field === 'minute' || use24h) return { ...timeOfDay, [field]: value };
  return { ...timeOfDay, hour: (value % 12) + (timeOfDay.hour < 12 ? 0 : 12) };
}

export function formatField(timeOfDay: TimeOfDay, field: TimeField, use24h: boolean): string {
  const digitCount = field === 'hour' && !use24h ? 1 : 2;
  return String(getFieldValue(timeOfDay, field, use24h)).padStart(digitCount, '0');
}

/** Returns null unless `text` is an integer in the range of `field`. */
export function parseField(text: string, field: TimeField, use24h: boolean): number | null {
  const { min, max } = getFieldRange(field, use24h);
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max ? value : null;
}
