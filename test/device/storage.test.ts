import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('reads a written value', async () => {
  await storage.setItem('key', 'value');

  expect(await storage.getItem('key')).toBe('value');
});

test('removes only the given keys', async () => {
  await Promise.all(['first', 'second', 'third'].map((key) => storage.setItem(key, 'value')));

  await storage.removeItems(['first', 'third']);

  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('propagates a write error', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(storage.setItem('key', 'value')).rejects.toThrow('SQLITE_FULL');
});

test('returns the result of an exclusive task', async () => {
  expect(await storage.runExclusive(async () => 'result')).toBe('result');
});
