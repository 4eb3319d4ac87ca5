import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** At the start. */
  online: boolean;
  /** Each gives the function that stops watching. */
  onChange(listener: (online: boolean) => void): () => void;
  onReturnToApp(listener: () => void): () => void;
}

// `isInternetReachable` is only a hint, and the server may be on a network with no internet.
const isOnline = (state: NetInfoState): boolean => state.isConnected !== false;

export async function watchConnectivity(): Promise<Connectivity> {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    online: isOnline(await NetInfo.fetch()),
    onChange: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
    onReturnToApp(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS tells an app in the background nothing about the network.
        if (state === 'active') void NetInfo.refresh().then(listener, listener);
      });
      return () => subscription.remove();
    },
  };
}
