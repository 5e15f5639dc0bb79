import { alarmRuntime } from './support/alarm-runtime-mock';
import { notifeeNative, resetNotifeeNative } from './support/notifee-native';

import { Camera } from 'expo-camera';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, type AppStateStatus } from 'react-native';

import { createPermissionsAdapter } from '@/adapters/permissions';

jest.mock('@/modules/alarm-runtime', () => jest.requireActual('./support/alarm-runtime-mock'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  PermissionStatus: { DENIED: 'denied' },
}));

const permissions = createPermissionsAdapter();

function setCameraStatus(status: string): void {
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({
    status,
    granted: status === 'granted',
  });
}

function setAllGranted(isGranted: boolean): void {
  notifeeNative.getNotificationSettings.mockResolvedValue({
    authorizationStatus: Number(isGranted),
    android: { alarm: Number(isGranted) },
  });
  notifeeNative.isBatteryOptimizationEnabled.mockResolvedValue(!isGranted);
  notifeeNative.isChannelBlocked.mockResolvedValue(!isGranted);
  alarmRuntime.canUseFullScreenIntent.mockReturnValue(isGranted);
  alarmRuntime.isDoNotDisturbBlockingAlarms.mockReturnValue(!isGranted);
  setCameraStatus(isGranted ? 'granted' : 'denied');
}

beforeEach(() => {
  resetNotifeeNative();
  setAllGranted(true);
});

it.each([true, false])('reads every status with isGranted=%s', async (isGranted) => {
  setAllGranted(isGranted);

  expect(await permissions.getStatus()).toEqual({
    granted: {
      exactAlarms: isGranted,
      notifications: isGranted,
      lockScreen: isGranted,
      camera: isGranted,
      batteryExemption: isGranted,
    },
    isCameraRefused: !isGranted,
    isAlarmChannelBlocked: !isGranted,
    isDoNotDisturbBlockingAlarms: !isGranted,
  });
});

it('does not count a camera prompt that was never shown as refused', async () => {
  setCameraStatus('undetermined');

  expect(await permissions.getStatus()).toMatchObject({
    granted: { camera: false },
    isCameraRefused: false,
  });
});

it.each([
  ['exactAlarms', notifeeNative.openAlarmPermissionSettings, []],
  ['notifications', notifeeNative.openNotificationSettings, [null]],
  ['alarmChannel', notifeeNative.openNotificationSettings, ['alarm']],
  ['batteryExemption', notifeeNative.openBatteryOptimizationSettings, []],
  ['lockScreen', alarmRuntime.openFullScreenIntentSettings, []],
  ['camera', openSettings, []],
  ['doNotDisturb', sendIntent, ['android.settings.ZEN_MODE_PRIORITY_SETTINGS']],
] as const)('opens the settings page for %s', async (page, openPage, expectedArguments) => {
  await permissions.openSystemSettings(page);

  expect(openPage).toHaveBeenCalledWith(...expectedArguments);
});

it('shows the notification prompt', async () => {
  notifeeNative.requestPermission.mockResolvedValue({ authorizationStatus: 0, android: {} });

  await permissions.request('notifications');

  expect(notifeeNative.requestPermission).toHaveBeenCalled();
});

it('shows the camera prompt', async () => {
  await permissions.request('camera');

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled();
});

it('opens no page for exact alarms that are already allowed', async () => {
  await permissions.request('exactAlarms');

  expect(notifeeNative.openAlarmPermissionSettings).not.toHaveBeenCalled();
});

it('resolves the exact-alarm request when the user returns from the page', async () => {
  setAllGranted(false);
  const addListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const onResolved = jest.fn();
  async function changeAppState(state: AppStateStatus): Promise<void> {
    addListener.mock.calls[0]?.[1](state);
    await new Promise(setImmediate);
  }
  void permissions.request('exactAlarms').then(onResolved);
  await new Promise(setImmediate);

  // The notification prompt that precedes the page can end with this event.
  await changeAppState('active');
  await changeAppState('background');
  expect(onResolved).not.toHaveBeenCalled();
  await changeAppState('active');

  expect(onResolved).toHaveBeenCalled();
});
