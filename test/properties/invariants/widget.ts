/** The widget shows the next ring, a snooze included, unless a fault keeps the app from running. */
import assert from 'node:assert/strict';

import { getWallClockMs } from '../model/calendar';
import { isEnabled } from '../model/queries';
import { findOccurrenceAfter } from '../model/schedule';
import type { EnabledAlarm, Model } from '../model/state';
import type { Invariant, Simulation } from '../simulation/state';
import { getWeekdayIndex } from '../wall-clock';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

function getNextRingMs(model: Model, alarm: EnabledAlarm): number {
  const { phase, mainAtMs } = alarm.occurrence;
  if (phase !== 'ringing' && mainAtMs > model.nowMs) return mainAtMs;
  if (alarm.repeatDays.length === 0) return Infinity;
  return findOccurrenceAfter(model, alarm, model.nowMs).atMs;
}

function formatNextRing(model: Model): string | null {
  const atMs = Math.min(
    ...model.alarms.filter(isEnabled).map((alarm) => getNextRingMs(model, alarm)),
  );
  if (atMs === Infinity) return null;
  const wallClockMs = getWallClockMs(model.timeZone, atMs);
  const time = new Date(wallClockMs).toISOString().slice(11, 16);
  return `${WEEKDAY_NAMES[getWeekdayIndex(wallClockMs)]} ${time}`;
}

export function createWidgetInvariant(simulation: Simulation): Invariant {
  return () => {
    const { isAppStateStale, isPlanStale, activity } = simulation;
    const isPlainTick =
      activity.portCallNames.has('ticker.acknowledgeTick') &&
      !activity.portCallNames.has('battery.getStatus');
    if (isAppStateStale || isPlanStale || isPlainTick) return;
    const content = simulation.phone.getWidget();
    const text = content ? `${content.weekday} ${content.time}` : null;
    const expectedText = formatNextRing(simulation.model);
    assert(text === expectedText, `The widget shows text=${text}, expectedText=${expectedText}`);
  };
}
