import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoragePort } from '@/services/ports';

export function createStorageAdapter(): StoragePort {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
