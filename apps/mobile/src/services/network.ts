import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from './server-url';

// Left alone, NetInfo would poll a Google host on iOS.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api/health`,
  reachabilityTest: async (response) => response.status === 204,
});

export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
