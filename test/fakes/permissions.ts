import type { PermissionName, PermissionStatus, SystemSettingsPage } from '@/domain/permissions';
import type { PermissionsPort } from '@/services/ports';

export interface FakePermissions extends PermissionsPort {
  status: PermissionStatus;
  /** How the user answers the next prompts. */
  promptAnswer: 'allow' | 'refuse';
  requestedNames: PermissionName[];
  openedPages: SystemSettingsPage[];
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    status: {
      granted: {
        exactAlarms: true,
        notifications: true,
        lockScreen: true,
        camera: true,
        batteryExemption: true,
      },
      isCameraRefused: false,
      isAlarmChannelBlocked: false,
      isDoNotDisturbBlockingAlarms: false,
    },
    promptAnswer: 'allow',
    requestedNames: [],
    openedPages: [],
    getStatus: async () => ({ ...permissions.status, granted: { ...permissions.status.granted } }),
    request: async (name) => {
      permissions.requestedNames.push(name);
      permissions.status.granted[name] ||= permissions.promptAnswer === 'allow';
      if (name === 'camera')
        permissions.status.isCameraRefused = !permissions.status.granted.camera;
    },
    openSystemSettings: async (page) => {
      permissions.openedPages.push(page);
    },
  };
  return permissions;
}
