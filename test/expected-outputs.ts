import { getDefaultTrack } from '@/domain/track';

export const MAIN_TONE_TITLE = getDefaultTrack('mainSound').title;
export const DEFAULT_MUSIC_TITLE = getDefaultTrack('preAlarm').title;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [0, 1, 2, 3, 4];

/** `phone.getOutputs()` while nothing runs. */
export const NO_OUTPUTS = {
  trackTitle: null,
  volume: 0,
  isVibrating: false,
  brightness: null,
  isTorchOn: false,
};

/** `phone.getHeldResources()` between alarms. */
export const NO_RESOURCES = {
  hasWakeLock: false,
  isSystemVolumeRaised: false,
  isShownOverLockScreen: false,
  isScreenKeptAwake: false,
  areVolumeKeysCaptured: false,
  playerCount: 0,
};
