import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { getNextOccurrence } from '@/domain/occurrence';
import { getZoneOffsetMinutes } from '@/test/fakes/clock';

import { DAY_MS, HOUR_MS, MINUTE_MS, readWallClockMs } from '../wall-clock';
import {
  createTimeline,
  findNextOccurrenceMs,
  listOffsetChangesMs,
  MINUTES_PER_DAY,
} from './oracle';

export interface SweepOptions {
  firstYear: number;
  lastYear: number;
  casesPerChange: number;
  seed: number;
}

/** Both the alarm's time and the current time cluster around the offset change. */
const caseArbitrary = fc.record({
  minutesFromChange: fc.oneof(
    fc.integer({ min: -5, max: 5 }).map((count) => count * 30),
    fc.integer({ min: -125, max: 125 }),
    fc.nat(MINUTES_PER_DAY - 1),
  ),
  repeatDays: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4, 5, 6])),
  nowMinutesFromChange: fc.oneof(
    fc.integer({ min: -5, max: 5 }).map((count) => count * 30),
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: -1.5 * MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
  ),
  nowOffsetMs: fc.constantFrom(0, -1, 1, 30_000),
});

function checkOffsetChange(timeZone: string, changeMs: number, options: SweepOptions): void {
  const timeline = createTimeline(timeZone, changeMs - 2 * DAY_MS, 12);
  const changeWallClockMs = readWallClockMs(timeZone, changeMs - MINUTE_MS) + MINUTE_MS;
  const zone = { getUtcOffsetMinutes: (atMs: number) => getZoneOffsetMinutes(timeZone, atMs) };

  const property = fc.property(caseArbitrary, (input) => {
    const timeOfDayMs = (changeWallClockMs + input.minutesFromChange * MINUTE_MS) % DAY_MS;
    const alarm = {
      hour: Math.floor(timeOfDayMs / HOUR_MS),
      minute: (timeOfDayMs % HOUR_MS) / MINUTE_MS,
      repeatDays: [...input.repeatDays],
    };
    const afterMs = changeMs + input.nowMinutesFromChange * MINUTE_MS + input.nowOffsetMs;
    assert.equal(
      getNextOccurrence(alarm, afterMs, zone).atMs,
      findNextOccurrenceMs(timeline, alarm, afterMs),
      `Wrong occurrence: timeZone=${timeZone} afterMs=${afterMs} alarm=${JSON.stringify(alarm)}`,
    );
  });
  const seed = options.seed + changeMs / MINUTE_MS + timeZone.length;
  fc.assert(property, { seed, numRuns: options.casesPerChange });
}

/** Compares `getNextOccurrence` with the oracle at each offset change, and at the first New Year. */
export function sweepZones(options: SweepOptions) {
  const startMs = Date.UTC(options.firstYear, 0);
  const endMs = Date.UTC(options.lastYear + 1, 0);
  const timeZones = Intl.supportedValuesOf('timeZone');
  let changeCount = 0;
  for (const timeZone of timeZones) {
    const changesMs = listOffsetChangesMs(timeZone, startMs, endMs);
    changeCount += changesMs.length;
    for (const atMs of [startMs, ...changesMs]) checkOffsetChange(timeZone, atMs, options);
  }
  const caseCount = (changeCount + timeZones.length) * options.casesPerChange;
  return { zoneCount: timeZones.length, changeCount, caseCount };
}
