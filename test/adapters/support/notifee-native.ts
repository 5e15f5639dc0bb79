/** Replaces only Notifee's native module, so that the library's own validation runs. */
import { NativeModules } from 'react-native';

import type { RingNotification } from '@/domain/notifications';

export const notifeeNative = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(),
  displayNotification: jest.fn(),
  createTriggerNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  getNotificationSettings: jest.fn(),
  isBatteryOptimizationEnabled: jest.fn(),
  isChannelBlocked: jest.fn(),
  requestPermission: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  openBatteryOptimizationSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
};
NativeModules.NotifeeApiModule = notifeeNative;

/** The second argument of `cancelAllNotificationsWithIds`. */
export const CANCEL_TYPE = { displayed: 1, trigger: 2 };

export function resetNotifeeNative(): void {
  jest.resetAllMocks();
  notifeeNative.createChannels.mockResolvedValue(undefined);
  notifeeNative.displayNotification.mockResolvedValue(undefined);
  notifeeNative.createTriggerNotification.mockResolvedValue(undefined);
  notifeeNative.getDisplayedNotifications.mockResolvedValue([]);
  notifeeNative.getTriggerNotificationIds.mockResolvedValue([]);
}

export function createRingNotification(
  overrides: Partial<RingNotification> = {},
): RingNotification {
  return {
    id: 'main/alarm-1/1000',
    occurrenceId: 'occurrence-1',
    isFullScreen: true,
    title: 'Time to wake up',
    body: '07:00',
    actions: [],
    ...overrides,
  };
}
