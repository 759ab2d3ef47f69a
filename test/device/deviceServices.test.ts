import { uuid } from 'expo-modules-core';

import { createDeviceServices } from '../../src/device/deviceServices';
import { NOW } from '../support/builders';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('../../src/device/locale', () => ({ getDeviceLocale: () => 'de-DE' }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('has no billing adapter', () => {
  expect(createDeviceServices().billing).toBeNull();
});

test('reads the system time as an ISO timestamp', () => {
  jest.useFakeTimers({ now: new Date(NOW) });

  expect(createDeviceServices().clock.getNow()).toBe(NOW);
});

test('uses the device locale', () => {
  expect(createDeviceServices().locale).toBe('de-DE');
});

test('creates ids with the native UUID generator', () => {
  jest.spyOn(uuid, 'v4').mockReturnValue('native-uuid');

  expect(createDeviceServices().createId()).toBe('native-uuid');
});
