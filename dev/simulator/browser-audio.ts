/** The real audio adapter, with the audio elements behind it made observable. */
import { createAudioAdapter } from '@/adapters/audio';
import { SECOND_MS } from '@/domain/durations';
import { isBuiltInTrack } from '@/domain/track';
import type { AudioPlayer, AudioPlayerListener, AudioPort } from '@/services/ports';

export interface Playback {
  uri: string;
  /** 0-100, read from the audio element. */
  volume: number;
  positionSec: number;
  /** True while the browser's autoplay policy blocks the sound until the user clicks. */
  isBlocked: boolean;
}

export interface BrowserAudio extends AudioPort {
  /** Returns what is playing, or null. */
  getPlayback(): Playback | null;
  isLoading(): boolean;
}

class ObservedAudio extends Audio {
  static latest: ObservedAudio;
  isBlocked = false;

  constructor(source?: string) {
    super(source);
    ObservedAudio.latest = this;
  }

  /** expo-audio drops this promise. Failures of the file itself reach it as `error` events. */
  override async play(): Promise<void> {
    try {
      await super.play();
      this.isBlocked = false;
    } catch (error) {
      this.isBlocked = error instanceof DOMException && error.name === 'NotAllowedError';
    }
  }
}

export function createBrowserAudio(): BrowserAudio {
  window.Audio = ObservedAudio;
  const adapter = createAudioAdapter();
  const urisByElement = new Map<ObservedAudio, string>();

  function createPlayer(uri: string, listener: AudioPlayerListener): AudioPlayer {
    // Chromium replays a known URL from memory, even after its file has been deleted.
    const uncachedUri = isBuiltInTrack(uri) ? uri : `${uri}?${crypto.randomUUID()}`;
    const player = adapter.createPlayer(uncachedUri, listener);
    const element = ObservedAudio.latest;
    urisByElement.set(element, uri);
    return {
      ...player,
      // A blocked player reports a pause, so that each tick retries it, and a moving position, so
      // that its track is not flagged as missing.
      isPlaying: () => !element.isBlocked && player.isPlaying(),
      getPositionSec: () =>
        element.isBlocked ? performance.now() / SECOND_MS : player.getPositionSec(),
      release: () => {
        urisByElement.delete(element);
        player.release();
      },
    };
  }

  function getPlayback(): Playback | null {
    for (const [{ paused, isBlocked, volume, currentTime }, uri] of urisByElement) {
      if (paused && !isBlocked) continue;
      return { uri, volume: volume * 100, positionSec: currentTime, isBlocked };
    }
    return null;
  }

  return {
    createPlayer,
    getPlayback,
    isLoading: () =>
      [...urisByElement.keys()].some(
        (element) => !element.error && element.readyState < element.HAVE_CURRENT_DATA,
      ),
  };
}
