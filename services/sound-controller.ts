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

interface OpenChannel {
  channel: SoundChannel;
  /** The list that the channel was last given, as joined track ids. */
  listKey: string;
}

function listTracks(request: SoundRequest, importedTracks: readonly Track[]): Track[] {
  return listTrackIdsInPlayOrder(request.list, request.occurrenceId).flatMap(
    (trackId) => findTrack(importedTracks, trackId) ?? [],
  );
}

export function createSoundController(ports: Ports, listener: SoundListener): SoundController {
  const channelsById = new Map<string, OpenChannel>();

  function openChannel(request: SoundRequest, importedTracks: readonly Track[]): SoundChannel {
    const listKey = request.list.trackIds.join();
    const opened = channelsById.get(request.id);
    if (opened?.listKey === listKey) return opened.channel;

    const tracks = listTracks(request, importedTracks);
    if (opened) {
      opened.listKey = listKey;
      opened.channel.replaceTracks(tracks);
      return opened.channel;
    }
    const channel = createSoundChannel(ports, tracks, getDefaultTrack(request.soundName), {
      ...listener,
      onTrackStarted: (track) => listener.onTrackStarted(track, request),
    });
    channelsById.set(request.id, { channel, listKey });
    return channel;
  }

  function apply({ sound, preloadedSound }: OutputState, importedTracks: readonly Track[]): void {
    // The new sound starts before the old one stops, in one synchronous step, so no gap is heard.
    if (sound) openChannel(sound, importedTracks).play(sound.volume);
    if (preloadedSound) openChannel(preloadedSound, importedTracks);
    for (const [id, { channel }] of channelsById) {
      if (id === sound?.id || id === preloadedSound?.id) continue;
      channel.release();
      channelsById.delete(id);
    }
  }

  function poll(): string | null {
    let advancingId: string | null = null;
    for (const [id, { channel }] of channelsById) {
      if (channel.poll()) advancingId = id;
    }
    return advancingId;
  }

  return { apply, poll };
}
