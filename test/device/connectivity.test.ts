import { NativeModules } from 'react-native';

import { createConnectivityCheck } from '../../src/device/connectivity';

// The preset mocks only the native module, so the reachability logic of NetInfo runs.
const { getCurrentState } = NativeModules.RNCNetInfo;

const fetchSpy = jest.fn(() => new Promise<Response>(() => {}));
globalThis.fetch = fetchSpy;

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to online %s', async (isConnected, expected) => {
  getCurrentState.mockResolvedValue({ isConnected });
  const isOnline = createConnectivityCheck();

  expect(await isOnline()).toBe(expected);
});

test('detects a reconnection that emitted no event', async () => {
  const isOnline = createConnectivityCheck();
  getCurrentState.mockResolvedValue({ isConnected: false });
  await isOnline();

  getCurrentState.mockResolvedValue({ isConnected: true });

  expect(await isOnline()).toBe(true);
});

test('makes no reachability request', async () => {
  getCurrentState.mockResolvedValue({ isConnected: true });
  const isOnline = createConnectivityCheck();

  await isOnline();

  expect(fetchSpy).not.toHaveBeenCalled();
});
