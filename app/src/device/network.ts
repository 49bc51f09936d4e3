import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells whether the device has a link, now and at each change. A link does not prove that the server answers. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}

export function watchForeground(onChange: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
