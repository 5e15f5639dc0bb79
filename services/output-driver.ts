import type { AlarmState } from '@/domain/alarm-state';
import { setTrackMissing } from '@/domain/media-usage';
import { computeOutputState, type OutputState } from '@/domain/output-state';
import { recordTrackStart } from '@/domain/ring-transitions';
import { isBuiltInTrack, type Track } from '@/domain/track';
import { CONFIRMATION_INTERVAL_MS } from '@/domain/trigger-plan';

import { attemptAction } from './attempt';
import { createDeviceOutputs } from './device-outputs';
import type { Ports } from './ports';
import { createSoundController } from './sound-controller';

/** Keeps the device's outputs equal to `computeOutputState` of the latest state. */
export interface OutputDriver {
  /** Switches to `state`, after starting the ticker if its outputs need one. */
  setState(state: AlarmState): Promise<void>;
  /** Updates the outputs for the current time. Returns true if playback was newly confirmed. */
  handleTick(): boolean;
  /** Sends the screen's values again, for a new activity. */
  refreshScreen(): void;
  /** Stops the ticker, and with it the wake lock, unless an output needs it. */
  stopIdleTicker(): void;
  /** Returns when the ringing main sound was last confirmed audible, or null if never. */
  getConfirmedAtMs(): number | null;
}

/** `dispatch` queues a transition that reports what a player did. */
export function createOutputDriver(
  ports: Ports,
  dispatch: (transition: (state: AlarmState) => AlarmState) => void,
): OutputDriver {
  const { clock, ticker } = ports;
  let state: AlarmState | null = null;
  let output: OutputState | null = null;
  let confirmation: { soundId: string; atMs: number } | null = null;

  function reportMissing(track: Track, missing: boolean): void {
    if (isBuiltInTrack(track.id)) return;
    dispatch((current) => setTrackMissing(current, track.id, missing));
  }

  const deviceOutputs = createDeviceOutputs(ports);
  const sounds = createSoundController(ports, {
    onTrackLoaded: (track) => {
      if (track.missing) reportMissing(track, false);
      applyOutputState();
    },
    onTrackStarted: (track, { occurrenceId, soundName }) =>
      dispatch((current) => recordTrackStart(current, occurrenceId, soundName, track.id)),
    onTrackFailed: (track) => reportMissing(track, true),
  });

  function applyOutputState(): void {
    if (!state) return;
    output = computeOutputState(state, clock.getNowMs());
    if (confirmation?.soundId !== output.sound?.id) confirmation = null;
    deviceOutputs.apply(output);
    sounds.apply(output, state.tracks);
  }

  function getConfirmedAtMs(): number | null {
    if (!confirmation) return null;
    // A confirmation from the future was made before the clock was set back.
    return Math.min(confirmation.atMs, clock.getNowMs());
  }

  function handleTick(): boolean {
    const advancingSoundId = sounds.poll();
    applyOutputState();
    if (output?.isTickerRequired) ticker.acknowledgeTick();

    const sound = output?.sound;
    if (sound?.soundName !== 'mainSound' || sound.id !== advancingSoundId) return false;
    const nowMs = clock.getNowMs();
    const isRecentlyConfirmed =
      confirmation !== null && Math.abs(nowMs - confirmation.atMs) < CONFIRMATION_INTERVAL_MS;
    if (isRecentlyConfirmed) return false;
    confirmation = { soundId: sound.id, atMs: nowMs };
    return true;
  }

  async function setState(nextState: AlarmState): Promise<void> {
    // Android mutes background audio that starts before the foreground service does.
    if (computeOutputState(nextState, clock.getNowMs()).isTickerRequired) {
      await attemptAction(ports.system, 'start ticker', ticker.start);
    }
    state = nextState;
    applyOutputState();
  }

  return {
    setState,
    handleTick,
    getConfirmedAtMs,
    refreshScreen: () => {
      deviceOutputs.invalidateScreen();
      applyOutputState();
    },
    stopIdleTicker: () => {
      if (!output?.isTickerRequired) ticker.stop();
    },
  };
}
