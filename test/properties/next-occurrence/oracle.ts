/** Finds occurrences by stepping through every minute and reading the wall clock. */
import { DAY_MS, getWeekdayIndex, HOUR_MS, MINUTE_MS, readWallClockMs } from '../wall-clock';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_BLOCK = 6 * 60;

export interface AlarmTime {
  hour: number;
  minute: number;
  repeatDays: number[];
}

/** The wall clock of each minute from `startMs` on, in minutes since 1970-01-01 00:00. */
export interface Timeline {
  startMs: number;
  wallClocks: Int32Array;
}

function isOffsetConstant(timeZone: string, startMs: number, durationMs: number): boolean {
  const elapsedMs =
    readWallClockMs(timeZone, startMs + durationMs) - readWallClockMs(timeZone, startMs);
  return elapsedMs === durationMs;
}

/** Returns the first minute of each new UTC offset of `timeZone` in `startMs`..`endMs`. */
export function listOffsetChangesMs(timeZone: string, startMs: number, endMs: number): number[] {
  const changesMs: number[] = [];
  let timestampMs = startMs;
  while (timestampMs < endMs) {
    for (const stepMs of [5 * DAY_MS, HOUR_MS, MINUTE_MS]) {
      while (timestampMs < endMs && isOffsetConstant(timeZone, timestampMs, stepMs)) {
        timestampMs += stepMs;
      }
    }
    timestampMs += MINUTE_MS;
    if (timestampMs < endMs) changesMs.push(timestampMs);
  }
  return changesMs;
}

/** `Intl` is read for every minute of a block in which the offset changes, else for the first. */
export function createTimeline(timeZone: string, startMs: number, dayCount: number): Timeline {
  const readWallClock = (index: number) =>
    readWallClockMs(timeZone, startMs + index * MINUTE_MS) / MINUTE_MS;
  const wallClocks = new Int32Array(dayCount * MINUTES_PER_DAY);
  let blockWallClock = readWallClock(0);
  for (let blockIndex = 0; blockIndex < wallClocks.length; blockIndex += MINUTES_PER_BLOCK) {
    const nextBlockWallClock = readWallClock(blockIndex + MINUTES_PER_BLOCK);
    const isRegular = nextBlockWallClock - blockWallClock === MINUTES_PER_BLOCK;
    for (let elapsed = 0; elapsed < MINUTES_PER_BLOCK; elapsed += 1) {
      const index = blockIndex + elapsed;
      wallClocks[index] = isRegular ? blockWallClock + elapsed : readWallClock(index);
    }
    blockWallClock = nextBlockWallClock;
  }
  return { startMs, wallClocks };
}

/**
 * Returns the first occurrence strictly after `afterMs`. A wall clock that is shown twice counts
 * the first time; one that is never shown counts as if the offset had not changed yet.
 */
export function findNextOccurrenceMs(
  { startMs, wallClocks }: Timeline,
  { hour, minute, repeatDays }: AlarmTime,
  afterMs: number,
): number {
  const afterIndex = (afterMs - startMs) / MINUTE_MS;
  let earliestIndex = wallClocks.length;
  let firstUnseen = wallClocks[0] ?? 0;

  for (let index = 0; index < earliestIndex; index += 1) {
    const shown = wallClocks[index] ?? 0;
    for (let wallClock = firstUnseen; wallClock <= shown; wallClock += 1) {
      if (wallClock % MINUTES_PER_DAY !== hour * 60 + minute) continue;
      const weekdayIndex = getWeekdayIndex(wallClock * MINUTE_MS);
      if (repeatDays.length > 0 && !repeatDays.includes(weekdayIndex)) continue;
      const ringIndex = wallClock === shown ? index : index + wallClock - firstUnseen;
      if (ringIndex > afterIndex) earliestIndex = Math.min(earliestIndex, ringIndex);
    }
    if (shown >= firstUnseen) firstUnseen = shown + 1;
  }
  return startMs + earliestIndex * MINUTE_MS;
}
