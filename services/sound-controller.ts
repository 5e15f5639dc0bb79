import type { OutputState, SoundRequest } from '@/domain/output-state';
import { listTrackIdsInPlayOrder } from '@/domain/rotation';
import { findTrack, getDefaultTrack, type Track } from '@/domain/track';

import type { Ports } from './ports';
import { createSoundChannel, type SoundChannel } from './sound-channel';

export interface SoundListener {
  onTrackLoaded(track: Track): void;
  onTrackStarted(track: Track, request: SoundRequest): void;
  onTrackFailed(track: Track): void;
}

export interface SoundController {
  /** Plays `sound`, keeps `preloadedSound` loaded and releases every other player. */
  apply(output: OutputState, importedTracks: readonly Track[]): void;
  /** Checks each player's timeouts, and returns the id of the sound that is audibly advancing. */
  poll(): string | null;
}

export function createSoundController(ports: Ports, listener: SoundListener): SoundController {
  const channelsById = new Map<string, SoundChannel>();

  function openChannel(request: SoundRequest, importedTracks: readonly Track[]): SoundChannel {
    const openedChannel = channelsById.get(request.id);
    if (openedChannel) return openedChannel;

    const tracks = listTrackIdsInPlayOrder(request.list, request.occurrenceId).flatMap(
      (trackId) => findTrack(importedTracks, trackId) ?? [],
    );
    const channel = createSoundChannel(ports, tracks, getDefaultTrack(request.soundName), {
      ...listener,
      onTrackStarted: (track) => listener.onTrackStarted(track, request),
    });
    channelsById.set(request.id, channel);
    return channel;
  }

  function apply({ sound, preloadedSound }: OutputState, importedTracks: readonly Track[]): void {
    // The new sound starts before the old one stops, in one synchronous step, so no gap is heard.
    if (sound) openChannel(sound, importedTracks).play(sound.volume);
    if (preloadedSound) openChannel(preloadedSound, importedTracks);
    for (const [id, channel] of channelsById) {
      if (id === sound?.id || id === preloadedSound?.id) continue;
      channel.release();
      channelsById.delete(id);
    }
  }

  function poll(): string | null {
    let advancingId: string | null = null;
    for (const [id, channel] of channelsById) {
      if (channel.poll()) advancingId = id;
    }
    return advancingId;
  }

  return { apply, poll };
}
