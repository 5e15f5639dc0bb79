import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import daybreakAsset from '@/assets/audio/daybreak.ogg';
import firstLightAsset from '@/assets/audio/first-light.ogg';
import openMeadowAsset from '@/assets/audio/open-meadow.ogg';
import stillWaterAsset from '@/assets/audio/still-water.ogg';
import type { BuiltInTrackId } from '@/constants/built-in-tracks';
import { clampToRange, VOLUME_RANGE } from '@/domain/limits';
import type { AudioPlayer, AudioPlayerListener, AudioPort } from '@/services/ports';

const BUILT_IN_ASSETS: Partial<Record<string, number>> = {
  'builtin:first-light': firstLightAsset,
  'builtin:still-water': stillWaterAsset,
  'builtin:open-meadow': openMeadowAsset,
  'builtin:daybreak': daybreakAsset,
} satisfies Record<BuiltInTrackId, number>;

/** On Android, patches/expo-audio moves playback from the media stream to the alarm stream. */
export function createAudioAdapter(): AudioPort {
  // With `mixWithOthers`, expo-audio requests no audio focus, so it never pauses on losing it.
  const audioModeApplied = setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  return { createPlayer: (uri, listener) => createPlayer(uri, listener, audioModeApplied) };
}

function createPlayer(
  uri: string,
  listener: AudioPlayerListener,
  audioModeApplied: Promise<void>,
): AudioPlayer {
  const player = createAudioPlayer(BUILT_IN_ASSETS[uri] ?? { uri });
  let isActive = true;
  let hasLoaded = false;

  function reportError(cause: unknown): void {
    if (!isActive) return;
    isActive = false;
    listener.onError(new Error(`Cannot play uri=${uri}: ${String(cause)}`));
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      reportError(status.error);
    } else if (status.isLoaded && !hasLoaded) {
      hasLoaded = true;
      const durationSec = Number.isFinite(status.duration) ? Math.max(status.duration, 0) : 0;
      // The caller plays after `onLoaded`, and the audio mode must be in effect by then.
      audioModeApplied.then(() => isActive && listener.onLoaded(durationSec), reportError);
    }
  });
  player.loop = true;

  return {
    setVolume(volume) {
      player.volume = clampToRange(volume, VOLUME_RANGE) / VOLUME_RANGE.max;
    },
    play: () => player.play(),
    isPlaying: () => player.playing,
    getPositionSec: () => player.currentTime,
    release() {
      isActive = false;
      subscription.remove();
      player.pause();
      // `remove` only unregisters the player; `release` frees its decoder.
      player.remove();
      player.release();
    },
  };
}
