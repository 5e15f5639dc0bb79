/** Each list advances once per occurrence, and passes over a track only if that is unplayable. */
import assert from 'node:assert/strict';

import { getOccurrenceId, isEnabled } from '../model/queries';
import { LIST_NAMES } from '../model/state';
import {
  countEvent,
  type ExpectedSound,
  type Invariant,
  type Simulation,
} from '../simulation/state';
import { DEFAULT_TITLES, isTrackOf } from './no-stray-sound';

/** Three tracks that each take 3 s to fail use up the 10 s after which the default plays. */
const SLOW_FAILURE_COUNT = 3;

export function createRotationInvariant(simulation: Simulation): Invariant {
  const { model, phone, faults } = simulation;
  const { playbackStarts } = phone.fakes.audio;
  let previousSound: ExpectedSound | null = null;
  let wasTestRunning = false;

  function recordPlayback({ alarm, listName, occurrenceId }: ExpectedSound, title: string): void {
    if (!isEnabled(alarm) || getOccurrenceId(alarm) !== occurrenceId) return;
    const list = alarm.lists[listName];
    const playedTitle =
      list.lastPlayed?.occurrenceId === occurrenceId ? list.lastPlayed.title : null;
    const playedIndex = list.titles.indexOf(playedTitle ?? '');
    const firstIndex = playedIndex === -1 ? list.nextIndex : playedIndex;
    const order = [...list.titles.slice(firstIndex), ...list.titles.slice(0, firstIndex)];

    const isDefault = title === DEFAULT_TITLES[listName];
    assert(isDefault || order.includes(title), `title=${title} started after its removal`);
    const skippedTitles = order.slice(0, isDefault ? SLOW_FAILURE_COUNT : order.indexOf(title));
    const isSkipAllowed =
      faults.hasPlayerFailed || skippedTitles.every((skipped) => faults.damagedTitles.has(skipped));
    assert(isSkipAllowed, `title=${title} started instead of expectedTitle=${order[0]}`);

    if (skippedTitles.length > 0)
      countEvent(simulation, isDefault ? 'default track' : 'track skip');
    if (!isDefault && title !== playedTitle) {
      list.nextIndex = (list.titles.indexOf(title) + 1) % list.titles.length;
      if (list.lastPlayed && list.titles.length > 1) countEvent(simulation, 'rotation');
    }
    list.lastPlayed = { occurrenceId, title: isDefault ? null : title };
  }

  function checkNextIndexes(): void {
    for (const alarm of model.alarms) {
      for (const listName of LIST_NAMES) {
        const index = phone.getAlarm(alarm.id)?.[listName].nextTrackIndex;
        if (index === alarm.lists[listName].nextIndex) continue;
        assert.fail(`Unexpected nextTrackIndex=${index} in listName=${listName} of ${alarm.label}`);
      }
    }
  }

  return ({ expectedSound, isTestRunning, isAppRunning, wasKilled }) => {
    const starts = playbackStarts.splice(0);
    // After a kill the model's rotation is what storage holds, with or without these starts.
    for (const { title } of wasKilled || isTestRunning ? [] : starts) {
      const sound = [expectedSound, previousSound].find(
        (other) => other && isTrackOf(other, title),
      );
      assert(sound || wasTestRunning, `title=${title} started while it was not expected`);
      if (sound) recordPlayback(sound, title);
    }
    if (isAppRunning) checkNextIndexes();
    previousSound = expectedSound;
    wasTestRunning = isTestRunning;
  };
}
