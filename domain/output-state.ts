import type { SoundName, TrackList } from './alarm';
import type { AlarmState } from './alarm-state';
import { PRELOAD_LEAD_MS } from './durations';
import {
  computeBrightness,
  computePreAlarmVolume,
  isRingPerceptible,
  isTorchOn,
} from './ring-outputs';
import { findActiveRing, listRings, mergeMainSounds } from './ring-selection';
import type { Ring } from './ring-session';
import { createTestRing } from './test-run';
import { getWakeUpView, isScreenRequired } from './wake-up-view';

export interface SoundRequest {
  /** Stays the same for as long as one uninterrupted sound is expected. */
  id: string;
  occurrenceId: string;
  soundName: SoundName;
  list: TrackList;
}

/** What the device should be doing at one instant. */
export interface OutputState {
  sound: (SoundRequest & { volume: number }) | null;
  /** The main sound that starts next. It is loaded early, so that it starts without a gap. */
  preloadedSound: SoundRequest | null;
  isVibrating: boolean;
  isTorchOn: boolean;
  /** 1-100, or null for the system's brightness. */
  brightness: number | null;
  isScreenKeptAwake: boolean;
  isShownOverLockScreen: boolean;
  isPortraitLocked: boolean;
  areVolumeKeysCaptured: boolean;
  /** True while the foreground service must run. */
  isTickerRequired: boolean;
}

function createSoundRequest({ alarm, session }: Ring, soundName: SoundName): SoundRequest {
  const { occurrenceId, snoozeCount } = session;
  const id = `${occurrenceId}/${soundName}/${snoozeCount}`;
  return { id, occurrenceId, soundName, list: alarm[soundName] };
}

function computeSound(
  ring: Ring,
  mainVolume: number | undefined,
  nowMs: number,
): OutputState['sound'] {
  if (mainVolume !== undefined) {
    return { ...createSoundRequest(ring, 'mainSound'), volume: mainVolume };
  }
  const volume = computePreAlarmVolume(ring, nowMs);
  return volume === null ? null : { ...createSoundRequest(ring, 'preAlarm'), volume };
}

/** Returns the outputs at `nowMs` for a state that `advanceRingSessions` has brought up to date. */
export function computeOutputState(state: AlarmState, nowMs: number): OutputState {
  const testRing = state.testRun && createTestRing(state.testRun, nowMs);
  const rings = testRing ? [testRing] : listRings(state);
  const ring = testRing ?? findActiveRing(rings, nowMs);

  const ringingAlarms = rings
    .filter(({ session }) => session.state === 'main')
    .map(({ alarm }) => alarm);
  const mainSound = ringingAlarms.length > 0 ? mergeMainSounds(ringingAlarms) : null;
  const nextRing = rings.find(
    ({ session }) => session.state !== 'main' && session.scheduledMainAt - nowMs <= PRELOAD_LEAD_MS,
  );
  const view = getWakeUpView(state, nowMs);

  return {
    sound: ring ? computeSound(ring, mainSound?.volume, nowMs) : null,
    preloadedSound: nextRing ? createSoundRequest(nextRing, 'mainSound') : null,
    isVibrating: mainSound?.vibrate ?? false,
    isTorchOn: ring !== undefined && isTorchOn(ring, nowMs),
    brightness: ring ? computeBrightness(ring, nowMs) : null,
    isScreenKeptAwake: view !== null && (view.isTest || isScreenRequired(view)),
    isShownOverLockScreen: view !== null && !view.isTest,
    isPortraitLocked: view !== null,
    areVolumeKeysCaptured: mainSound !== null,
    isTickerRequired: nextRing !== undefined || (ring !== undefined && isRingPerceptible(ring)),
  };
}
