import { SECOND_MS } from '@/domain/durations';
import { builtInTracks, createTrackTitle } from '@/domain/track';
import type { AudioPlayer, AudioPlayerListener, AudioPort, ClockPort } from '@/services/ports';

import { createAudioFile, type FakeFile, type FakeMediaFiles } from './media-files';

/** How far into a `truncated` file playback fails. */
const TRUNCATED_AT_SEC = 5;

interface FakePlayer extends AudioPlayer {
  title: string;
  /** 0-100. A new player is at full volume, as on a phone. */
  volume: number;
  /** Pauses as the system does when earbuds are removed. */
  pause(): void;
  /** False while paused, and for a `stalling` file, which plays without producing sound. */
  isAudible(): boolean;
}

export interface FakeAudio extends AudioPort {
  /** The players that have not been released. */
  players: Set<FakePlayer>;
  /** The first sample of every player that has played, in order. */
  playbackStarts: { title: string; volume: number; atMs: number }[];
  /** True makes every load fail, built-in tracks included. */
  isFailing: boolean;
}

export function createFakeAudio(clock: ClockPort, mediaFiles: FakeMediaFiles): FakeAudio {
  function findFile(uri: string): FakeFile | undefined {
    const builtInTrack = builtInTracks.find((track) => track.uri === uri);
    return builtInTrack
      ? createAudioFile(builtInTrack.title, { durationSec: builtInTrack.durationSec })
      : mediaFiles.storedFiles.get(uri);
  }

  function createPlayer(uri: string, listener: AudioPlayerListener): AudioPlayer {
    const file = findFile(uri);
    let playingSinceMs: number | null = null;
    let playedMs = 0;

    function notifyListener(notify: () => void): void {
      void Promise.resolve().then(() => audio.players.has(player) && notify());
    }

    function getPlayedMs(): number {
      return playedMs + (playingSinceMs === null ? 0 : clock.getMonotonicMs() - playingSinceMs);
    }

    const player: FakePlayer = {
      title: createTrackTitle(file?.name ?? uri),
      volume: 100,
      setVolume: (volume) => {
        player.volume = volume;
      },
      play: () => {
        if (playingSinceMs !== null) return;
        playingSinceMs = clock.getMonotonicMs();
        if (playedMs > 0) return;
        audio.playbackStarts.push({
          title: player.title,
          volume: player.volume,
          atMs: clock.getNowMs(),
        });
      },
      pause: () => {
        playedMs = getPlayedMs();
        playingSinceMs = null;
      },
      isPlaying: () => playingSinceMs !== null,
      isAudible: () => playingSinceMs !== null && file?.content !== 'stalling',
      getPositionSec: () => {
        const positionSec = file?.content === 'stalling' ? 0 : getPlayedMs() / SECOND_MS;
        if (file?.content === 'truncated' && positionSec >= TRUNCATED_AT_SEC) {
          notifyListener(() => listener.onError(new Error(`Unexpected end of uri=${uri}`)));
        }
        return positionSec;
      },
      release: () => {
        audio.players.delete(player);
      },
    };
    audio.players.add(player);

    if (audio.isFailing || !file || file.content === 'garbage' || file.content === 'image') {
      notifyListener(() => listener.onError(new Error(`Cannot decode uri=${uri}`)));
    } else if (file.content !== 'hanging') {
      notifyListener(() => listener.onLoaded(file.durationSec ?? 0));
    }
    return player;
  }

  const audio: FakeAudio = {
    players: new Set(),
    playbackStarts: [],
    isFailing: false,
    createPlayer,
  };
  return audio;
}
