import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import { runExclusive } from './storageLock';

async function removeItems(keys: readonly string[]): Promise<void> {
  // The Android module can reject an empty `keys` array as an invalid key.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems,
  runExclusive,
};
