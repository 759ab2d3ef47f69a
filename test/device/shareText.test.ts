import { Share } from 'react-native';

import { shareText } from '../../src/device/shareText';

const shareSpy = jest.spyOn(Share, 'share');

test('passes a link as the message', async () => {
  shareSpy.mockResolvedValue({ action: 'sharedAction' });

  await shareText('https://pay.example/robin');

  expect(shareSpy).toHaveBeenLastCalledWith({ message: 'https://pay.example/robin' });
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
] as const)('maps %s to %s', async (action, expected) => {
  shareSpy.mockResolvedValue({ action });

  expect(await shareText('text')).toBe(expected);
});
