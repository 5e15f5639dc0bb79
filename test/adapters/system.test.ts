import { alarmRuntime } from './support/alarm-runtime-mock';

import { createSystemAdapter } from '@/adapters/system';

jest.mock('@/modules/alarm-runtime', () => jest.requireActual('./support/alarm-runtime-mock'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated-uuid' }));

const system = createSystemAdapter();

it('reads the version from the app configuration', () => {
  expect(system.getAppVersion()).toBe('1.2.3');
});

it('creates ids with expo-crypto', () => {
  expect(system.createUuid()).toBe('generated-uuid');
});

it('reads the hour format from the phone', () => {
  alarmRuntime.is24HourFormat.mockReturnValue(false);

  expect(system.is24HourFormat()).toBe(false);
});

it('logs an error with its operation', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Disk full');

  system.logError('save track', error);

  expect(consoleError).toHaveBeenCalledWith('Cannot save track:', error);
});
