import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // On iOS the default reachability probe polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isConnected() {
      // `fetch` returns a cached state, which is stale after a change in the background.
      const { isConnected } = await NetInfo.refresh();
      return isConnected === true;
    },
  };
}
