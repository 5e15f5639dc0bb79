import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { alarmRuntime } from '@/modules/alarm-runtime';
import type { SystemPort } from '@/services/ports';

export function createSystemAdapter(): SystemPort {
  return {
    createUuid: () => randomUUID(),
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    is24HourFormat: () => alarmRuntime.is24HourFormat(),
    logError: (operation, error) => console.error(`Cannot ${operation}:`, error),
  };
}
