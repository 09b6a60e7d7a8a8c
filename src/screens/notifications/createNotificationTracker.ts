import {z} from 'zod';
import type {Notification} from '../../../domain/notifications/records';
import type {Workspace} from '../../sync/Workspace';

/** An older notification appears in the inbox only. */
const MAX_AGE_MS = 24 * 60 * 60_000;

const STORAGE_KEY = 'claimed-notifications';

/** `createdAt` by notification id. */
const claimsSchema = z.record(z.string(), z.string());

/** Remembers, across restarts and sign-outs, which notifications this device has handled. */
export function createNotificationTracker(
  values: Pick<Workspace['localValues'], 'get' | 'set'>,
) {
  const loadedClaims = values
    .get(STORAGE_KEY, claimsSchema)
    .then(claims => new Map(Object.entries(claims ?? {})));

  /** Resolves to the recent, unread notifications that no earlier call returned. */
  async function claimNewNotifications(
    notifications: readonly Notification[],
    nowMs: number,
  ): Promise<Notification[]> {
    const claims = await loadedClaims;
    const isRecent = (createdAt: string) =>
      nowMs - Date.parse(createdAt) < MAX_AGE_MS;
    const newNotifications = notifications.filter(
      ({id, readAt, createdAt}) =>
        !readAt && isRecent(createdAt) && !claims.has(id),
    );
    if (newNotifications.length > 0) {
      newNotifications.forEach(({id, createdAt}) => claims.set(id, createdAt));
      const recentClaims = Array.from(claims).filter(([, createdAt]) =>
        isRecent(createdAt),
      );
      await values.set(STORAGE_KEY, Object.fromEntries(recentClaims));
    }
    return newNotifications;
  }

  return {claimNewNotifications};
}
