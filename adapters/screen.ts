import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';

import { alarmRuntime } from '@/modules/alarm-runtime';
import type { ScreenPort } from '@/services/ports';

const KEEP_AWAKE_TAG = 'wake-up';

export function createScreenAdapter(): ScreenPort {
  return {
    setBrightness: applyBrightness,
    setKeptAwake: applyKeptAwake,
    setPortraitLocked: applyPortraitLock,
    setShownOverLockScreen: (isShown) => alarmRuntime.setShownOverLockScreen(isShown),
  };
}

function applyBrightness(brightness: number | null): Promise<void> {
  return brightness === null
    ? restoreSystemBrightnessAsync()
    : setBrightnessAsync(brightness / 100);
}

async function applyKeptAwake(isKeptAwake: boolean): Promise<void> {
  // A tag outlives its activity, and activating a known tag does not flag the new window. Both
  // calls are queued at once, so that a later call cannot come between them.
  await Promise.all([
    deactivateKeepAwake(KEEP_AWAKE_TAG),
    isKeptAwake && activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  ]);
}

function applyPortraitLock(isLocked: boolean): Promise<void> {
  return isLocked ? lockAsync(OrientationLock.PORTRAIT_UP) : unlockAsync();
}
