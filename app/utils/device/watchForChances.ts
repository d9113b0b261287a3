import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function watchForChances(healthUrl: string, onChance: () => void): () => void {
  // Before any listener: by default NetInfo polls a Google host on iOS.
  NetInfo.configure({reachabilityUrl: healthUrl, reachabilityMethod: 'GET', reachabilityTest: async ({status}) => status === 200});
  let wasOffline = false;
  const stopNetwork = NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    const isOffline = isConnected === false || isInternetReachable === false;
    if (wasOffline && !isOffline) onChance();
    wasOffline = isOffline;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && onChance());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
