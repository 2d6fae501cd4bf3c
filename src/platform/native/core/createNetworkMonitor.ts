import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor, NetworkState } from '../../device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe contacts a third party. The sync engine's own requests measure reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const network = createStore<NetworkState>(() => ({ isConnected: true, isWifi: false }));
  NetInfo.addEventListener(({ isConnected, type }) => {
    network.setState({
      isConnected: isConnected !== false,
      isWifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
    });
  });
  return network;
}
