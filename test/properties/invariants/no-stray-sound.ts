/** Only the expected alarm sounds: nothing early, nothing twice and nothing after its end. */
import assert from 'node:assert/strict';

import { DEFAULT_MUSIC_TITLE, MAIN_TONE_TITLE } from '@/test/expected-outputs';

import { parseDay } from '../model/calendar';
import { getOccurrenceId, listDueAlarms } from '../model/queries';
import {
  listPlayingPlayers,
  type ExpectedSound,
  type Invariant,
  type Simulation,
} from '../simulation/state';
import { SECOND_MS } from '../wall-clock';

export const DEFAULT_TITLES = { preAlarm: DEFAULT_MUSIC_TITLE, mainSound: MAIN_TONE_TITLE };
/** How long the fallback tone may continue once a track is audible. */
const HANDOVER_MS = SECOND_MS;

/** Returns true if `title` is in the list of the expected sound, or is that list's default. */
export function isTrackOf({ alarm, listName }: ExpectedSound, title: string): boolean {
  return title === DEFAULT_TITLES[listName] || title.startsWith(`${alarm.label} ${listName}`);
}

export function createNoStraySoundInvariant(simulation: Simulation): Invariant {
  const { model, phone } = simulation;
  const { clock, scheduler } = phone.fakes;
  let overlapSinceMs: number | null = null;

  /** An app that cannot run has not moved on to the later occurrences that the system holds. */
  function isLaterOccurrence(occurrenceId: string): boolean {
    const [alarmId, localDate = ''] = occurrenceId.split('/');
    const occurrence = model.alarms.find(({ id }) => id === alarmId)?.occurrence;
    return simulation.isAppStateStale && parseDay(localDate) > (occurrence?.day ?? Infinity);
  }

  function checkFallbackTone(occurrenceId: string): void {
    const dueIds = listDueAlarms(model, clock.nowMs).map(getOccurrenceId);
    assert(
      dueIds.includes(occurrenceId) || isLaterOccurrence(occurrenceId),
      `The fallback tone sounds for occurrenceId=${occurrenceId}, which is not due`,
    );
  }

  return ({ expectedSound, isTestRunning }) => {
    const players = listPlayingPlayers(simulation);
    assert(players.length <= 1, `Several tracks play: playerCount=${players.length}`);
    const [player] = players;
    if (player && !isTestRunning) {
      assert(expectedSound, `title=${player.title} plays while silence is expected`);
      const { alarm, listName } = expectedSound;
      assert(
        isTrackOf(expectedSound, player.title),
        `title=${player.title} plays instead of listName=${listName} of ${alarm.label}`,
      );
    }

    const fallback = scheduler.findSoundingFallback();
    if (fallback && !simulation.isPlanStale) checkFallbackTone(fallback.occurrenceId);
    overlapSinceMs = fallback && player?.isAudible() ? (overlapSinceMs ?? clock.monotonicMs) : null;
    const overlapMs = clock.monotonicMs - (overlapSinceMs ?? Infinity);
    assert(overlapMs <= HANDOVER_MS, `The fallback tone covers a track: overlapMs=${overlapMs}`);
  };
}
