import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';
import { AppState } from 'react-native';

import { alarmRuntime } from '@/modules/alarm-runtime';
import type { ScreenPort } from '@/services/ports';

const KEEP_AWAKE_TAG = 'wake-up';

export function createScreenAdapter(): ScreenPort {
  return {
    setBrightness: createWindowSetter<number | null>(null, applyBrightness),
    setKeptAwake: createWindowSetter<boolean>(false, applyKeptAwake),
    setPortraitLocked: createWindowSetter<boolean>(false, applyPortraitLock),
    setShownOverLockScreen: (isShown) => alarmRuntime.setShownOverLockScreen(isShown),
  };
}

/**
 * Wraps `applyValue` for a setting that belongs to one activity. A new activity starts with
 * `defaultValue`, so any other value is applied again whenever the app becomes active.
 */
function createWindowSetter<Value>(
  defaultValue: Value,
  applyValue: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  let currentValue = defaultValue;
  AppState.addEventListener('change', async (state) => {
    if (state === 'active' && currentValue !== defaultValue) await applyValue(currentValue);
  });
  return async (value) => {
    // A background process has no activity, and nothing to restore.
    if (value === defaultValue && currentValue === defaultValue) return;
    currentValue = value;
    await applyValue(value);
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
