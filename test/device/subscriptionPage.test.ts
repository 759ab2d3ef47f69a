import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { openSubscriptionPage } from '../../src/device/subscriptionPage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('opens the subscription page of the platform store', async () => {
  await openSubscriptionPage();

  expect(openBrowserAsync).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
