import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { createAudioAdapter } from '@/adapters/audio';
import { BUILT_IN_TRACKS } from '@/constants/built-in-tracks';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('@/assets/audio/first-light.ogg', () => 1);
jest.mock('@/assets/audio/still-water.ogg', () => 2);
jest.mock('@/assets/audio/open-meadow.ogg', () => 3);
jest.mock('@/assets/audio/daybreak.ogg', () => 4);

const FILE_URI = 'file:///media/track.mp3';

function createTestPlayer(uri = FILE_URI) {
  const calls: string[] = [];
  const nativePlayer = {
    loop: false,
    volume: 1,
    playing: true,
    currentTime: 2.5,
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
    remove: () => calls.push('remove'),
    release: () => calls.push('release'),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const listener = { onLoaded: jest.fn(), onError: jest.fn() };
  const player = createAudioAdapter().createPlayer(uri, listener);
  async function emitStatus(status: Partial<AudioStatus>): Promise<void> {
    nativePlayer.addListener.mock.calls[0][1]({ error: null, ...status });
    await new Promise(setImmediate);
  }
  return { player, nativePlayer, listener, calls, emitStatus };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setAudioModeAsync).mockResolvedValue();
});

it('plays in the background and in silent mode, without yielding to other apps', () => {
  createAudioAdapter();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('resolves each built-in track to its own asset, and a file to its URI', () => {
  for (const uri of [...BUILT_IN_TRACKS.map((track) => track.id), FILE_URI]) createTestPlayer(uri);

  expect(jest.mocked(createAudioPlayer).mock.calls.flat()).toEqual([1, 2, 3, 4, { uri: FILE_URI }]);
});

it('creates a looping player that waits for play', () => {
  const { nativePlayer, calls } = createTestPlayer();

  expect(nativePlayer.loop).toBe(true);
  expect(calls).toEqual([]);
});

it('starts the native player on play', () => {
  const { player, calls } = createTestPlayer();

  player.play();

  expect(calls).toEqual(['play']);
});

it('reports the playback state and position', () => {
  const { player } = createTestPlayer();

  expect(player.isPlaying()).toBe(true);
  expect(player.getPositionSec()).toBe(2.5);
});

it.each([
  [0, 0],
  [12.5, 0.125],
  [-1, 0],
  [101, 1],
])('converts volume=%d to gain=%d', (volume, expectedGain) => {
  const { player, nativePlayer } = createTestPlayer();

  player.setVolume(volume);

  expect(nativePlayer.volume).toBe(expectedGain);
});

it.each([
  [48.5, 48.5],
  [NaN, 0],
  [Infinity, 0],
  [-1, 0],
])('reports duration=%d once, as %d', async (duration, expectedDurationSec) => {
  const { listener, emitStatus } = createTestPlayer();

  for (const isLoaded of [false, true, true]) await emitStatus({ isLoaded, duration });

  expect(listener.onLoaded.mock.calls).toEqual([[expectedDurationSec]]);
});

it('does not report a track as loaded before the audio mode is in effect', async () => {
  jest.mocked(setAudioModeAsync).mockReturnValue(new Promise(jest.fn()));
  const { listener, emitStatus } = createTestPlayer();

  await emitStatus({ isLoaded: true, duration: 1 });

  expect(listener.onLoaded).not.toHaveBeenCalled();
});

it('reports a loaded file without a playable audio track as one error', async () => {
  const { listener, emitStatus } = createTestPlayer();

  await emitStatus({ isLoaded: true, error: 'No playable audio track' });
  await emitStatus({ isLoaded: true, error: 'No playable audio track' });

  expect(listener.onLoaded).not.toHaveBeenCalled();
  expect(listener.onError.mock.calls).toEqual([
    [new Error(`Cannot play uri=${FILE_URI}: No playable audio track`)],
  ]);
});

it('reports an error during playback', async () => {
  const { listener, emitStatus } = createTestPlayer();
  await emitStatus({ isLoaded: true, duration: 1 });

  await emitStatus({ error: 'Source error' });

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('pauses the player before it frees it', () => {
  const { player, calls } = createTestPlayer();

  player.release();

  expect(calls).toEqual(['pause', 'remove', 'release']);
});

it('calls no listener after the release', async () => {
  const { player, listener, emitStatus } = createTestPlayer();

  const loaded = emitStatus({ isLoaded: true, duration: 1 });
  player.release();
  await Promise.all([loaded, emitStatus({ error: 'Released' })]);

  expect(listener.onLoaded).not.toHaveBeenCalled();
  expect(listener.onError).not.toHaveBeenCalled();
});
