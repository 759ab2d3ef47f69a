import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/device/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('reads the system clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('$450, 2 weeks');

  expect(await clipboard.readText()).toBe('$450, 2 weeks');
});

test('writes to the system clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboard.writeText('https://pay.example/robin');

  expect(setStringAsync).toHaveBeenLastCalledWith('https://pay.example/robin');
});

test('rejects when the text was not copied', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(clipboard.writeText('text')).rejects.toThrow('setStringAsync');
});
