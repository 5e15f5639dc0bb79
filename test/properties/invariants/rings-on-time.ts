/** While an occurrence is due or its music should play, silence lasts no longer than its bound. */
import assert from 'node:assert/strict';

import { getOccurrenceId, listDueAlarms, listSameMinuteAlarms } from '../model/queries';
import type { EnabledAlarm } from '../model/state';
import {
  countEvent,
  isSoundDamaged,
  listPlayingPlayers,
  type Invariant,
  type Observation,
  type Simulation,
} from '../simulation/state';
import { SECOND_MS } from '../wall-clock';

const SILENCE_BOUNDS_MS = {
  noFault: SECOND_MS,
  /** The built-in default plays after 10 s of failing tracks. */
  damagedTracks: 11 * SECOND_MS,
  /** The app cannot start the sound, so the native fallback tone does. */
  appUnavailable: 20 * SECOND_MS,
  /** The sound had started, and the process or the player then died. */
  ringInterrupted: 60 * SECOND_MS,
};
type SilenceCause = keyof typeof SILENCE_BOUNDS_MS;

export function createRingsOnTimeInvariant(simulation: Simulation): Invariant {
  const { phone, model, faults } = simulation;
  const { clock, audio, scheduler, ticker } = phone.fakes;
  let silence: { sinceMs: number; cause: SilenceCause; isMusic: boolean } | null = null;
  let wasRingAudible = false;
  /** When the fallback tone of each occurrence that has sounded it times out. */
  const toneTimeoutsMs = new Map<string, number>();

  /** A late start that was killed before it told the system does not extend the tone's 10 min. */
  function isSoundRequired(alarm: EnabledAlarm): boolean {
    const hasToneTimedOut = (member: EnabledAlarm) =>
      (toneTimeoutsMs.get(getOccurrenceId(member)) ?? Infinity) <= clock.nowMs;
    return !simulation.hasFailedUpdate || !listSameMinuteAlarms(model, alarm).some(hasToneTimedOut);
  }

  /** A ring trigger exists for T and for a snooze, but not for the turn of a waiting alarm. */
  function areTriggersWithheld(): boolean {
    const kind = faults.withholding?.kind;
    const hasRingTrigger = listDueAlarms(model, clock.nowMs).some(
      ({ occurrence }) => occurrence.mainAtMs === clock.nowMs,
    );
    return !ticker.isRunning && (kind === 'all' || (kind === 'start' && !hasRingTrigger));
  }

  function getCause({ isAppRunning, wasKilled, expectedSound }: Observation): SilenceCause {
    if (wasKilled || simulation.hasFailedUpdate || audio.isFailing || areTriggersWithheld()) {
      return wasRingAudible ? 'ringInterrupted' : 'appUnavailable';
    }
    return isAppRunning && isSoundDamaged(simulation, expectedSound) ? 'damagedTracks' : 'noFault';
  }

  return (observation) => {
    if (silence) {
      const { sinceMs, cause, isMusic } = silence;
      const silenceMs = clock.monotonicMs - sinceMs;
      assert(
        silenceMs <= SILENCE_BOUNDS_MS[cause],
        `Silent for too long: silenceMs=${silenceMs} cause=${cause} isMusic=${isMusic}`,
      );
    }

    const isRingDue =
      !simulation.isPlanStale && listDueAlarms(model, clock.nowMs).some(isSoundRequired);
    const isMusicDue =
      observation.mustMatchModel &&
      observation.expectedSound?.listName === 'preAlarm' &&
      !audio.isFailing;
    const isPlayerAudible = listPlayingPlayers(simulation).some((player) => player.isAudible());
    const fallback = scheduler.findSoundingFallback();
    if (fallback) toneTimeoutsMs.set(fallback.occurrenceId, fallback.expiresAtMs);
    const isAudible = isPlayerAudible || fallback !== undefined;
    wasRingAudible = isRingDue && (wasRingAudible || isPlayerAudible);

    if (silence && (isAudible || silence.isMusic === isRingDue)) {
      if (isAudible && !silence.isMusic) countEvent(simulation, `late sound: ${silence.cause}`);
      silence = null;
    }
    if (isAudible || !(isRingDue || isMusicDue)) {
      silence = null;
      return;
    }
    const cause = getCause(observation);
    silence ??= { sinceMs: clock.monotonicMs, cause, isMusic: !isRingDue };
    if (SILENCE_BOUNDS_MS[cause] > SILENCE_BOUNDS_MS[silence.cause]) silence.cause = cause;
  };
}
