/** The session on disk, from which the app opens without a connection. */
import {z} from 'zod';
import {
  COMPANY_ID,
  type Company,
  type Operator,
  type PermissionGroup,
} from '../../domain/admin/records';
import type {RecordReader} from '../../domain/core/RecordReader';
import {createCipher, generateCipherKey, type Cipher} from './cache/cipher';
import type {SyncEnvironment} from './environment';
import {
  CACHE_PREFIX,
  getAccountKeys,
  SESSION_KEY,
  type AccountKeys,
} from './storageKeys';

/** Not checked field by field, so that a new field does not sign everybody out. */
function createStoredRecordSchema<Item>() {
  return z.custom<Item>(value => typeof value === 'object' && value !== null);
}

const profileSchema = z.object({
  operator: createStoredRecordSchema<Operator>(),
  group: createStoredRecordSchema<PermissionGroup>(),
  company: createStoredRecordSchema<Company>(),
});
export type Profile = z.output<typeof profileSchema>;

export const sessionSchema = z.object({
  serverUrl: z.string(),
  profile: profileSchema,
});
export type Session = z.output<typeof sessionSchema>;

export const lastSignInSchema = z.object({
  serverUrl: z.string(),
  email: z.string(),
});
export type LastSignIn = z.output<typeof lastSignInSchema>;

export function getSessionKeys({serverUrl, profile}: Session) {
  return getAccountKeys(serverUrl, profile.operator.id);
}

/** The account's cipher. Its key is generated on first use. */
export async function loadCipher(
  {secrets}: SyncEnvironment,
  {cipherKeyName}: AccountKeys,
): Promise<Cipher> {
  let key = await secrets.get(cipherKeyName);
  if (!key) {
    key = generateCipherKey();
    await secrets.set(cipherKeyName, key);
  }
  return createCipher(key);
}

/** The synced records of `profile`, or `profile` itself if they are the same or not pulled yet. */
export async function refreshProfile(
  profile: Profile,
  reader: RecordReader,
): Promise<Profile> {
  const operator = await reader.get('operators', profile.operator.id);
  const group =
    operator && (await reader.get('permission-groups', operator.groupId));
  const company = await reader.get('company', COMPANY_ID);
  if (!operator || !group || !company) {
    return profile;
  }
  const synced = {operator, group, company};
  return JSON.stringify(synced) === JSON.stringify(profile) ? profile : synced;
}

/** Removes every copy of server data. It writes nothing, so it works on a full disk. */
export async function removeServerData({storage, transfer}: SyncEnvironment) {
  const keys = await storage.getAllKeys();
  const cacheKeys = keys.filter(key => key.startsWith(CACHE_PREFIX));
  if (cacheKeys.length > 0 || keys.includes(SESSION_KEY)) {
    await storage.removeMany([SESSION_KEY, ...cacheKeys]);
  }
  await transfer.clearDownloads();
}

export async function saveSession(
  environment: SyncEnvironment,
  session: Session,
  token: string,
): Promise<void> {
  await Promise.all([
    removeServerData(environment),
    environment.secrets.set(getSessionKeys(session).tokenName, token),
  ]);
  await environment.storage.setMany({[SESSION_KEY]: JSON.stringify(session)});
}

/** Keeps the queue and its cipher key for the operator's return. */
export async function removeSession(
  environment: SyncEnvironment,
  session: Session,
): Promise<void> {
  try {
    await environment.secrets.remove(getSessionKeys(session).tokenName);
  } finally {
    await removeServerData(environment);
  }
}
