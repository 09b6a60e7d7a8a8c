import {AppState} from 'react-native';
import {listNotifications} from '../../domain/notifications/endpoints';
import type {
  PushMessage,
  PushService,
  PushSession,
} from '../../src/device/PushService';

export const POLL_INTERVAL_MS = 5000;

/** Stands in for a push vendor by polling the server in the foreground and on each sync. */
export function createPollingPushService(): PushService {
  const handlers = new Set<(message: PushMessage) => void>();

  function register(session: PushSession) {
    let since = new Date().toISOString();

    async function pollNotifications() {
      const outcome = await session.request(listNotifications, {since});
      // An overlapping poll may have advanced `since` during the request.
      const newItems = outcome.ok
        ? outcome.value.items.filter(item => item.createdAt > since)
        : [];
      for (const {id, createdAt} of newItems) {
        since = createdAt > since ? createdAt : since;
        handlers.forEach(handler => handler({notificationId: id}));
      }
    }

    const removeSyncTask = session.addSyncTask(pollNotifications);
    const interval = setInterval(() => {
      if (AppState.currentState === 'active') {
        void pollNotifications();
      }
    }, POLL_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      removeSyncTask();
    };
  }

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
