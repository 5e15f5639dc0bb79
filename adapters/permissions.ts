import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Camera, PermissionStatus as CameraPermissionStatus } from 'expo-camera';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState } from 'react-native';

import type { PermissionStatus, SystemSettingsPage } from '@/domain/permissions';
import { alarmRuntime } from '@/modules/alarm-runtime';
import type { PermissionsPort } from '@/services/ports';

import { CHANNEL_IDS } from './notifee-content';

const PAGE_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  notifications: () => notifee.openNotificationSettings(),
  lockScreen: () => alarmRuntime.openFullScreenIntentSettings(),
  camera: () => openSettings(),
  batteryExemption: () => notifee.openBatteryOptimizationSettings(),
  alarmChannel: () => notifee.openNotificationSettings(CHANNEL_IDS.alarm),
  doNotDisturb: () => sendIntent('android.settings.ZEN_MODE_PRIORITY_SETTINGS'),
};

const REQUESTERS = {
  notifications: () => notifee.requestPermission(),
  exactAlarms: requestExactAlarms,
  camera: () => Camera.requestCameraPermissionsAsync(),
};

export function createPermissionsAdapter(): PermissionsPort {
  return {
    getStatus,
    async request(name) {
      await REQUESTERS[name]();
    },
    openSystemSettings: (page) => PAGE_OPENERS[page](),
  };
}

async function getStatus(): Promise<PermissionStatus> {
  const [settings, camera, isBatteryOptimized, isAlarmChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    Camera.getCameraPermissionsAsync(),
    notifee.isBatteryOptimizationEnabled(),
    notifee.isChannelBlocked(CHANNEL_IDS.alarm),
  ]);
  return {
    granted: {
      exactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      notifications: settings.authorizationStatus === AuthorizationStatus.AUTHORIZED,
      lockScreen: alarmRuntime.canUseFullScreenIntent(),
      camera: camera.granted,
      batteryExemption: !isBatteryOptimized,
    },
    isCameraRefused: camera.status === CameraPermissionStatus.DENIED,
    isAlarmChannelBlocked,
    isDoNotDisturbBlockingAlarms: alarmRuntime.isDoNotDisturbBlockingAlarms(),
  };
}

/** Android has no prompt for this permission, only a settings page that returns no result. */
async function requestExactAlarms(): Promise<void> {
  if ((await getStatus()).granted.exactAlarms) return;
  await Promise.all([waitForReturnToApp(), notifee.openAlarmPermissionSettings()]);
}

/** Resolves when the app has been in the background and is active again. */
function waitForReturnToApp(): Promise<void> {
  return new Promise((resolve) => {
    let hasLeft = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        hasLeft = true;
      } else if (hasLeft) {
        subscription.remove();
        resolve();
      }
    });
  });
}
