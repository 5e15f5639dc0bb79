import type { StoragePort } from '@/services/ports';

export interface FakeStorage extends StoragePort {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** The key of every successful write, in order. */
  writtenKeys: string[];
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    writtenKeys: [],
    getItem: async (key) => {
      if (storage.isReadFailing) throw new Error(`Cannot read key=${key}`);
      return storage.values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      if (storage.isWriteFailing) throw new Error(`Cannot write key=${key}`);
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
  };
  return storage;
}
