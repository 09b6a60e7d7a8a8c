import type {NetworkMonitor} from '../Device';

export const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,

  subscribe(listener) {
    const controller = new AbortController();
    const options = {signal: controller.signal};
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => controller.abort();
  },
};
