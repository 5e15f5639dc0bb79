import { SECOND_MS } from '@/domain/durations';
import type { Track } from '@/domain/track';

import type { AudioPlayer, Ports } from './ports';

/** How long a track may take to load, or stall while playing, before it counts as failed. */
const TRACK_TIMEOUT_MS = 3 * SECOND_MS;
/** How long tracks may keep failing before the remaining ones are skipped for the default. */
const SILENCE_TIMEOUT_MS = 10 * SECOND_MS;

export interface SoundChannelListener {
  onTrackLoaded(track: Track): void;
  onTrackStarted(track: Track): void;
  onTrackFailed(track: Track): void;
}

/** One sound: loads `tracks` in order until one works, and ends with `defaultTrack`. */
export interface SoundChannel {
  /** Plays at `volume` (0-100) if a track has loaded. Until the first call, it only preloads. */
  play(volume: number): void;
  /** Follows an edit of the list. A track that is already playing continues. */
  replaceTracks(tracks: readonly Track[]): void;
  /** Checks the timeouts. Returns true if the playback position advanced since the last call. */
  poll(): boolean;
  release(): void;
}

interface Attempt {
  track: Track;
  player: AudioPlayer;
  status: 'loading' | 'loaded' | 'playing';
  positionSec: number;
  /** The monotonic time of the latest progress: load start, play start or a new position. */
  activeAtMs: number;
}

export function createSoundChannel(
  { audio, clock, system }: Ports,
  tracks: readonly Track[],
  defaultTrack: Track,
  listener: SoundChannelListener,
): SoundChannel {
  let remainingTracks = [...tracks];
  let attempt: Attempt | null = null;
  let silentSinceMs = clock.getMonotonicMs();

  function release(): void {
    const player = attempt?.player;
    attempt = null;
    try {
      player?.release();
    } catch (error) {
      system.logError('release player', error);
    }
  }

  function failTrack(track: Track, error: unknown): void {
    system.logError(`play trackId=${track.id}`, error);
    release();
    listener.onTrackFailed(track);
    // A failed default is retried by the next poll, so that instant failures cannot loop.
    if (track !== defaultTrack || remainingTracks.length > 0) loadNextTrack();
  }

  function loadNextTrack(): void {
    const track = remainingTracks.shift() ?? defaultTrack;
    try {
      const player = audio.createPlayer(track.uri, {
        onLoaded: () => {
          if (attempt) attempt.status = 'loaded';
          listener.onTrackLoaded(track);
        },
        onError: (error) => failTrack(track, error),
      });
      const activeAtMs = clock.getMonotonicMs();
      attempt = { track, player, status: 'loading', positionSec: 0, activeAtMs };
    } catch (error) {
      failTrack(track, error);
    }
  }

  function play(volume: number): void {
    if (!attempt || attempt.status === 'loading') return;
    const { track, player } = attempt;
    try {
      // The gain is set first, so that the first sample is never louder than `volume`.
      player.setVolume(volume);
      // Removing earbuds pauses the player.
      if (!player.isPlaying()) player.play();
    } catch (error) {
      failTrack(track, error);
      return;
    }
    if (attempt.status === 'loaded') {
      attempt.status = 'playing';
      attempt.activeAtMs = clock.getMonotonicMs();
      listener.onTrackStarted(track);
    }
  }

  function replaceTracks(editedTracks: readonly Track[]): void {
    const playingTrack = attempt?.status === 'playing' ? attempt.track : null;
    remainingTracks = editedTracks.filter((track) => track.id !== playingTrack?.id);
    if (playingTrack) return;
    release();
    loadNextTrack();
  }

  function pollAttempt(current: Attempt, nowMs: number): boolean {
    const positionSec = current.status === 'playing' ? current.player.getPositionSec() : 0;
    const hasAdvanced = positionSec !== current.positionSec;
    if (hasAdvanced || current.status === 'loaded') {
      current.positionSec = positionSec;
      current.activeAtMs = nowMs;
      silentSinceMs = nowMs;
    } else if (nowMs - current.activeAtMs >= TRACK_TIMEOUT_MS) {
      throw new Error(`No progress in status=${current.status} for ${TRACK_TIMEOUT_MS} ms`);
    } else if (nowMs - silentSinceMs >= SILENCE_TIMEOUT_MS && current.track !== defaultTrack) {
      remainingTracks = [];
      release();
      loadNextTrack();
    }
    return hasAdvanced;
  }

  function poll(): boolean {
    if (!attempt) {
      loadNextTrack();
      return false;
    }
    const { track } = attempt;
    try {
      return pollAttempt(attempt, clock.getMonotonicMs());
    } catch (error) {
      failTrack(track, error);
      return false;
    }
  }

  loadNextTrack();
  return { play, replaceTracks, poll, release };
}
