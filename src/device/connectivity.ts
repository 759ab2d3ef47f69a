import NetInfo from '@react-native-community/netinfo';

import type { Services } from '../services/Services';

/** The returned check makes no network request. An unknown connection state counts as online. */
export function createConnectivityCheck(): Services['isOnline'] {
  // By default NetInfo polls a remote URL on iOS and the page origin on the web.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return async () => {
    // `NetInfo.fetch` returns a cached state, which iOS does not update in the background.
    const { isConnected } = await NetInfo.refresh();
    return isConnected !== false;
  };
}
