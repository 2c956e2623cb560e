import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../connectivity';

export const connectivity: Connectivity = {
  watch(report) {
    // Not `isInternetReachable`: the server may be on a local network with no way out.
    const onChange = (state: NetworkState): void => report(state.isConnected !== false);
    const subscription = addNetworkStateListener(onChange);
    void getNetworkStateAsync().then(onChange);
    return () => subscription.remove();
  },
};
