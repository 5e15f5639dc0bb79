/** A track list as the editor shows and changes it. */
import { findTrack, type Track } from './track';

/** Returns one track for each of `trackIds`. An id whose record is lost gives a missing track. */
export function resolveTracks(
  trackIds: readonly string[],
  importedTracks: readonly Track[],
): Track[] {
  return trackIds.map(
    (id) =>
      findTrack(importedTracks, id) ?? {
        id,
        title: 'Unknown track',
        uri: id,
        durationSec: 0,
        missing: true,
      },
  );
}

/** Returns the first track at or after `nextTrackIndex`, wrapping around, that is not missing. */
export function findNextPlayableTrack(
  tracks: readonly Track[],
  nextTrackIndex: number,
): Track | undefined {
  return [...tracks.slice(nextTrackIndex), ...tracks].find((track) => !track.missing);
}

/** Returns `trackIds` with `trackId` moved by `offset` positions, clamped to the list. */
export function moveTrackId(
  trackIds: readonly string[],
  trackId: string,
  offset: number,
): string[] {
  const targetIndex = Math.max(0, trackIds.indexOf(trackId) + offset);
  const otherIds = trackIds.filter((id) => id !== trackId);
  return [...otherIds.slice(0, targetIndex), trackId, ...otherIds.slice(targetIndex)];
}
