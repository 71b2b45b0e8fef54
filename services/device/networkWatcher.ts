import NetInfo from '@react-native-community/netinfo';

import type { NetworkWatcher } from '../appServices';

export const networkWatcher = (apiUrl: string): NetworkWatcher => {
  // Left alone it asks a Google address. What matters here is whether our server answers.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return { onChange: (listener) => NetInfo.addEventListener(listener) };
};
