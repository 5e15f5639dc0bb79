export const PERMISSION_NAMES = [
  'exactAlarms',
  'notifications',
  'lockScreen',
  'camera',
  'batteryExemption',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The permissions without which an alarm is saved as disabled, in the order they are requested. */
export const REQUIRED_PERMISSION_NAMES = ['notifications', 'exactAlarms'] as const;

export interface PermissionStatus {
  granted: Record<PermissionName, boolean>;
  /** True if the user refused the camera prompt, as opposed to never having seen it. */
  isCameraRefused: boolean;
  isAlarmChannelBlocked: boolean;
  isDoNotDisturbBlockingAlarms: boolean;
}

export type SystemSettingsPage = PermissionName | 'alarmChannel' | 'doNotDisturb';

export function hasRequiredPermissions(status: PermissionStatus): boolean {
  return REQUIRED_PERMISSION_NAMES.every((name) => status.granted[name]);
}
