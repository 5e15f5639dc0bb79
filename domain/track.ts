import { z } from 'zod/v3';

import { BUILT_IN_TRACKS, DEFAULT_TRACK_IDS } from '@/constants/built-in-tracks';

import type { SoundName } from './alarm';

export const trackSchema = z.object({
  id: z.string().min(1),
  title: z.string(),
  /** The URI of the app's own copy of the file, or the id for a built-in track. */
  uri: z.string(),
  /** 0 if the file does not state its duration. */
  durationSec: z.number().int().min(0),
  missing: z.boolean(),
});

export type Track = z.infer<typeof trackSchema>;

export const builtInTracks: readonly Track[] = BUILT_IN_TRACKS.map((track) => ({
  ...track,
  uri: track.id,
  missing: false,
}));

export function isBuiltInTrack(trackId: string): boolean {
  return builtInTracks.some((track) => track.id === trackId);
}

/** Returns the built-in or imported track with `trackId`. */
export function findTrack(importedTracks: readonly Track[], trackId: string): Track | undefined {
  const hasTrackId = (track: Track): boolean => track.id === trackId;
  return builtInTracks.find(hasTrackId) ?? importedTracks.find(hasTrackId);
}

/** Returns the built-in track that plays when no entry of the list `soundName` is playable. */
export function getDefaultTrack(soundName: SoundName): Track {
  const track = findTrack([], DEFAULT_TRACK_IDS[soundName]);
  if (!track) throw new Error(`BUILT_IN_TRACKS has no default for soundName=${soundName}`);
  return track;
}

/** Returns `fileName` without its extension. A suffix such as the "2" of "Op. 9.2" is kept. */
export function createTrackTitle(fileName: string): string {
  return fileName.replace(/\.(?=\d*[a-z])[a-z\d]{2,4}$/i, '').trim() || fileName;
}
