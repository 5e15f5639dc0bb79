import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageAdapter } from '@/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorageAdapter();

it('reads what it wrote', async () => {
  await storage.setItem('alarms', '[]');

  expect(await storage.getItem('alarms')).toBe('[]');
});

it('reads null for an unknown key', async () => {
  expect(await storage.getItem('other')).toBeNull();
});

it('rejects a failed read instead of reporting an empty store', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database locked'));

  await expect(storage.getItem('alarms')).rejects.toThrow('Database locked');
});

it('rejects a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(storage.setItem('alarms', '[]')).rejects.toThrow('Disk full');
});
