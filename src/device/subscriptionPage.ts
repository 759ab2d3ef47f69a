import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

export async function openSubscriptionPage(): Promise<void> {
  await openBrowserAsync(Platform.OS === 'ios' ? APP_STORE_URL : GOOGLE_PLAY_URL);
}
