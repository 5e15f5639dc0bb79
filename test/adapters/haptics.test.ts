import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createHapticsAdapter } from '@/adapters/haptics';

jest.mock('expo-haptics');

it.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['error', notificationAsync, ['error']],
] as const)('plays effect=%s', async (effect, libraryFunction, expectedArguments) => {
  await createHapticsAdapter().play(effect);

  expect(libraryFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
