import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../Device';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe contacts Google. Sync finds out whether the server answers.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false; // Null means not yet known.
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
