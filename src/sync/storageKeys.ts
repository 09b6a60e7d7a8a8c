/** Every storage key and secret name of the sync engine. */
import {deriveId} from '../../domain/core/ids';

export const SESSION_KEY = 'session';
export const LAST_SIGN_IN_KEY = 'lastSignIn';
export const SETTINGS_KEY = 'settings';

/** Copies of server data, removed on sign-out. */
export const CACHE_PREFIX = 'cache/';

/** Work that exists only on this device, kept on sign-out. */
export const QUEUE_PREFIX = 'queue/';

/** The keys of one operator on one server. */
export function getAccountKeys(serverUrl: string, operatorId: string) {
  const accountId = deriveId(serverUrl, operatorId);
  return {
    recordPrefix: `${CACHE_PREFIX}${accountId}/records/`,
    lastSyncedAtKey: `${CACHE_PREFIX}${accountId}/lastSyncedAt`,
    lastEvictedAtKey: `${CACHE_PREFIX}${accountId}/lastEvictedAt`,
    changePrefix: `${QUEUE_PREFIX}${accountId}/change/`,
    draftPrefix: `${QUEUE_PREFIX}${accountId}/draft/`,
    unsentValuePrefix: `${QUEUE_PREFIX}${accountId}/unsent/`,
    localValuePrefix: `${QUEUE_PREFIX}${accountId}/local/`,
    tokenName: `token-${accountId}`,
    cipherKeyName: `cipher-key-${accountId}`,
  };
}

export type AccountKeys = ReturnType<typeof getAccountKeys>;
