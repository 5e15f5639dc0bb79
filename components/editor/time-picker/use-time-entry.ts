import { useState } from 'react';

import type { TimeOfDay } from '@/domain/local-time';

import {
  formatField,
  getFieldRange,
  parseField,
  setFieldValue,
  type TimeField,
} from './time-fields';

const FIELDS = ['hour', 'minute'] as const;

export interface TimeEntry {
  /** The latest valid time. */
  timeOfDay: TimeOfDay;
  activeField: TimeField;
  /** The text of the two inputs, or null while the dial is shown. */
  typedText: Record<TimeField, string> | null;
  /** Tells the user what to type while an input is invalid. */
  errorMessage: string | null;
  setTimeOfDay: (timeOfDay: TimeOfDay) => void;
  setActiveField: (field: TimeField) => void;
  typeText: (field: TimeField, text: string) => void;
  toggleKeyboardEntry: () => void;
}

export function useTimeEntry({ hour, minute }: TimeOfDay, use24h: boolean): TimeEntry {
  const [timeOfDay, setTimeOfDay] = useState({ hour, minute });
  const [activeField, setActiveField] = useState<TimeField>('hour');
  const [typedText, setTypedText] = useState<TimeEntry['typedText']>(null);

  function typeText(field: TimeField, text: string) {
    setTypedText((current) => current && { ...current, [field]: text });
    const value = parseField(text, field, use24h);
    if (value !== null) setTimeOfDay((current) => setFieldValue(current, field, value, use24h));
  }

  function toggleKeyboardEntry() {
    const formatText = (field: TimeField) => formatField(timeOfDay, field, use24h);
    setTypedText(typedText ? null : { hour: formatText('hour'), minute: formatText('minute') });
    setActiveField('hour');
  }

  function describeError(): string | null {
    const invalidField =
      typedText && FIELDS.find((field) => parseField(typedText[field], field, use24h) === null);
    if (!invalidField) return null;
    const { min, max } = getFieldRange(invalidField, use24h);
    return `Enter ${invalidField === 'hour' ? 'an hour' : 'a minute'} from ${min} to ${max}`;
  }

  return {
    timeOfDay,
    activeField,
    typedText,
    errorMessage: describeError(),
    setTimeOfDay,
    setActiveField,
    typeText,
    toggleKeyboardEntry,
  };
}
