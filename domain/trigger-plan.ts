/** What the system must do for the app while no JavaScript runs. */
import { getNextTransitionAtMs } from './advance-ring-sessions';
import { listPhaseTimesMs } from './alarm-schedule';
import type { AlarmState } from './alarm-state';
import { RING_TIMEOUT_MS, SECOND_MS } from './durations';
import type { TimeContext } from './local-time';
import { createMainNotification, type RingNotification } from './notifications';
import { listRings, listSameMinuteAlarms, mergeMainSounds } from './ring-selection';
import { isWaiting } from './ring-session';
import { listUpcomingRings } from './upcoming-rings';

/** The platform caps pending triggers, so only this many rings are scheduled ahead. */
const SCHEDULED_RING_COUNT = 8;
/** How long JavaScript has, after a start, to confirm playback before the fallback tone rings. */
const FALLBACK_DELAY_MS = 15 * SECOND_MS;
/** How long after the last confirmation of playback the process is started again. */
const RESTART_DELAY_MS = 45 * SECOND_MS;
/** How often playback is confirmed. It is shorter than `RESTART_DELAY_MS`. */
export const CONFIRMATION_INTERVAL_MS = 30 * SECOND_MS;

/** A notification that the system displays at `triggerAtMs`. Its id contains that timestamp. */
export interface RingTrigger {
  triggerAtMs: number;
  notification: RingNotification;
}

/** Rings the bundled tone natively from `triggerAtMs` until `expiresAtMs`, unless it is removed. */
export interface FallbackEntry {
  occurrenceId: string;
  triggerAtMs: number;
  expiresAtMs: number;
  /** 0-100. */
  volume: number;
  vibrate: boolean;
}

export interface TriggerPlan {
  ringTriggers: RingTrigger[];
  /** The future times, in ascending order, at which the system starts the ticker service. */
  startTimesMs: number[];
  fallbackEntries: FallbackEntry[];
}

/** Returns the entries of the ringing occurrence and of those that wait for it to end. */
function planDueFallbackEntries(
  state: AlarmState,
  nowMs: number,
  confirmedAtMs: number | null,
): FallbackEntry[] {
  const rings = listRings(state);
  const ringingRing = rings.find(({ session }) => session.state === 'main');
  const waitingRings = rings.filter(({ session }) => isWaiting(session, nowMs));

  return [...(ringingRing ? [ringingRing] : []), ...waitingRings].map((ring) => {
    const startAtMs =
      ring === ringingRing && confirmedAtMs !== null
        ? confirmedAtMs + RESTART_DELAY_MS
        : ring.session.expiresAt - RING_TIMEOUT_MS;
    return {
      occurrenceId: ring.session.occurrenceId,
      triggerAtMs: startAtMs + FALLBACK_DELAY_MS,
      expiresAtMs: ring.session.expiresAt,
      ...mergeMainSounds(listSameMinuteAlarms(state, ring)),
    };
  });
}

/** `confirmedAtMs` is when the ringing main sound was last confirmed audible, or null if never. */
export function planTriggers(
  state: AlarmState,
  time: TimeContext,
  confirmedAtMs: number | null,
): TriggerPlan {
  const upcomingRings = listUpcomingRings(state, time, SCHEDULED_RING_COUNT);
  const fallbackEntries = [
    ...planDueFallbackEntries(state, time.nowMs, confirmedAtMs),
    ...upcomingRings.map(({ occurrenceId, atMs, sameMinuteAlarms }) => ({
      occurrenceId,
      triggerAtMs: atMs + FALLBACK_DELAY_MS,
      expiresAtMs: atMs + RING_TIMEOUT_MS,
      ...mergeMainSounds(sameMinuteAlarms),
    })),
  ].filter((entry) => entry.triggerAtMs < entry.expiresAtMs);

  const startTimesMs = new Set([
    getNextTransitionAtMs(state, time),
    ...upcomingRings.flatMap((ring) =>
      ring.snoozeCount === 0 ? listPhaseTimesMs(ring.alarm, ring.atMs) : [],
    ),
    // JavaScript is started before each fallback tone, and reports the miss after it.
    ...fallbackEntries.flatMap((entry) => [
      entry.triggerAtMs - FALLBACK_DELAY_MS,
      entry.expiresAtMs,
    ]),
  ]);

  return {
    ringTriggers: upcomingRings.map((ring) => ({
      triggerAtMs: ring.atMs,
      notification: createMainNotification(ring, 'trigger', time, state.settings.use24h),
    })),
    startTimesMs: [...startTimesMs]
      .filter((atMs) => atMs > time.nowMs && Number.isFinite(atMs))
      .sort((first, second) => first - second),
    fallbackEntries,
  };
}
