import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/types/network';

export function createNetwork(): Network {
  // On iOS the reachability check would otherwise poll a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (input, init) => fetch(input, init),
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
