/** The ports in which the preview differs from the fakes of the tests. */
import { createStorageAdapter } from '@/adapters/storage';
import type { BatteryPort, PermissionsPort, StoragePort, SystemPort } from '@/services/ports';
import type { FakePermissions } from '@/test/fakes/permissions';
import type { FakeStorage } from '@/test/fakes/storage';
import type { FakeSystem } from '@/test/fakes/system';

/** Sends the `AppState` event with which a phone reports a return to the app. */
export function simulateReturnToApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** The real adapter, which fails whenever `fake` is set to fail. */
export function createBrowserStorage(fake: FakeStorage): StoragePort {
  const adapter = createStorageAdapter();
  return {
    getItem: (key) => (fake.isReadFailing ? fake : adapter).getItem(key),
    setItem: (key, value) => (fake.isWriteFailing ? fake : adapter).setItem(key, value),
  };
}

/** Answers in a later task, as a native call does, so that the screen can paint in between. */
export function createBrowserBattery(fake: BatteryPort): BatteryPort {
  return {
    getStatus: async () => {
      // A message, because a native call also answers while JavaScript timers are stopped.
      const { port1, port2 } = new MessageChannel();
      await new Promise((resolve) => {
        port1.onmessage = resolve;
        port2.postMessage(null);
      });
      port1.close();
      return fake.getStatus();
    },
  };
}

export function createBrowserSystem(fake: FakeSystem): SystemPort {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    ...fake,
    createUuid: () => crypto.randomUUID(),
    is24HourFormat: () => !hour12,
    logError: (operation, error) => {
      fake.logError(operation, error);
      console.info(`Recovered from a failure of operation="${operation}"`, error);
    },
  };
}

/** A visit to a system settings page ends as a prompt does, according to `promptAnswer`. */
export function createBrowserPermissions(fake: FakePermissions): PermissionsPort {
  return {
    ...fake,
    openSystemSettings: async (page) => {
      await fake.openSystemSettings(page);
      if (fake.promptAnswer === 'refuse') return;
      if (page === 'alarmChannel') fake.status.isAlarmChannelBlocked = false;
      else if (page === 'doNotDisturb') fake.status.isDoNotDisturbBlockingAlarms = false;
      else fake.status.granted[page] = true;
      fake.status.isCameraRefused &&= !fake.status.granted.camera;
      simulateReturnToApp();
    },
  };
}
