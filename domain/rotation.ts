import type { TrackList } from './alarm';

function rotateTrackIds(trackIds: readonly string[], firstIndex: number): string[] {
  return [...trackIds.slice(firstIndex), ...trackIds.slice(0, firstIndex)];
}

/**
 * Returns the list's tracks in the order to try them for `occurrenceId`. An occurrence that has
 * already played a track starts from that track again, after a snooze or a restart.
 */
export function listTrackIdsInPlayOrder(list: TrackList, occurrenceId: string): string[] {
  const playedIndex =
    list.lastPlayed?.occurrenceId === occurrenceId
      ? list.trackIds.indexOf(list.lastPlayed.trackId)
      : -1;
  return rotateTrackIds(list.trackIds, playedIndex === -1 ? list.nextTrackIndex : playedIndex);
}

/** Advances `list` to the entry after `trackId`. A track outside the list leaves the index as is. */
export function recordPlayedTrack<List extends TrackList>(
  list: List,
  occurrenceId: string,
  trackId: string,
): List {
  const isRecorded =
    list.lastPlayed?.occurrenceId === occurrenceId && list.lastPlayed.trackId === trackId;
  if (isRecorded) return list;

  const playedIndex = list.trackIds.indexOf(trackId);
  const nextTrackIndex =
    playedIndex === -1 ? list.nextTrackIndex : (playedIndex + 1) % list.trackIds.length;
  return { ...list, nextTrackIndex, lastPlayed: { occurrenceId, trackId } };
}

/** Replaces the tracks of `list`. "Next" stays on its track, or on its first remaining successor. */
export function replaceTrackIds<List extends TrackList>(list: List, trackIds: string[]): List {
  const remainingIndex = rotateTrackIds(list.trackIds, list.nextTrackIndex)
    .map((trackId) => trackIds.indexOf(trackId))
    .find((index) => index !== -1);
  return { ...list, trackIds, nextTrackIndex: remainingIndex ?? 0 };
}

/** Returns `draftList`, with the rotation of `storedList` if that advanced during the edit. */
export function mergeTrackList<List extends TrackList>(draftList: List, storedList: List): List {
  const hasAdvanced =
    storedList.lastPlayed?.occurrenceId !== draftList.lastPlayed?.occurrenceId ||
    storedList.lastPlayed?.trackId !== draftList.lastPlayed?.trackId;
  if (!hasAdvanced) return draftList;

  const { nextTrackIndex, lastPlayed } = replaceTrackIds(storedList, draftList.trackIds);
  return { ...draftList, nextTrackIndex, lastPlayed };
}
