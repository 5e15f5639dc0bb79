import { alarmRuntime } from './support/alarm-runtime-mock';

import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';

import { createScreenAdapter } from '@/adapters/screen';

jest.mock('@/modules/alarm-runtime', () => jest.requireActual('./support/alarm-runtime-mock'));
jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

const screen = createScreenAdapter();

beforeEach(() => jest.resetAllMocks());

it('converts brightness to the range 0-1', async () => {
  await screen.setBrightness(12.5);

  expect(setBrightnessAsync).toHaveBeenCalledWith(0.125);
});

it('restores the system brightness for null', async () => {
  await screen.setBrightness(null);

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

it.each([
  [true, ['deactivate', 'activate']],
  [false, ['deactivate']],
])(
  'clears the tag of an earlier activity for isKeptAwake=%s',
  async (isKeptAwake, expectedCalls) => {
    const calls: string[] = [];
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => void calls.push('activate'));
    jest.mocked(deactivateKeepAwake).mockImplementation(async () => void calls.push('deactivate'));

    await screen.setKeptAwake(isKeptAwake);

    expect(calls).toEqual(expectedCalls);
  },
);

it('rejects without an activity, so that the call is repeated', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('No activity'));

  await expect(screen.setKeptAwake(true)).rejects.toThrow('No activity');
});

it('locks and unlocks the orientation', async () => {
  await screen.setPortraitLocked(true);
  await screen.setPortraitLocked(false);

  expect(jest.mocked(lockAsync).mock.calls).toEqual([[OrientationLock.PORTRAIT_UP]]);
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});

it('sets the lock-screen flags through the module', async () => {
  await screen.setShownOverLockScreen(true);

  expect(alarmRuntime.setShownOverLockScreen).toHaveBeenCalledWith(true);
});
