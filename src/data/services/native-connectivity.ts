import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './online';

/** An unknown state counts as online, so that the request is tried. */
const isOnline = ({ isConnected }: NetworkState): boolean => isConnected !== false;

export const nativeConnectivity: Connectivity = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
