// Whether the device has a network. The server may be on the local one, so reaching the internet is not asked for.
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnectivity(listener: (online: boolean) => void): void {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  addNetworkStateListener(report);
  void getNetworkStateAsync().then(report);
}
