import {Mutex} from 'async-mutex';
import * as Keychain from 'react-native-keychain';
import type {SecretStore} from '../Device';
import type {KeyValueStorage} from '../KeyValueStorage';

const INSTALL_MARKER_KEY = 'isInstalled';

/** Android rejects an empty username. */
const USERNAME = 'lastspan';

const MAX_READ_ATTEMPTS = 3;
const RETRY_DELAY_MS = 300;

/**
 * Null makes the caller replace the secret, and with it the key of unsent work.
 * Android reports a busy keystore and a lost key alike, so a failure is retried.
 */
async function readSecret(
  service: string,
  attempt = 1,
): Promise<string | null> {
  try {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  } catch (error) {
    const {code} = error as {code?: string};
    if (code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) {
      throw error; // The keychain is locked, which is temporary.
    }
    if (attempt === MAX_READ_ATTEMPTS) {
      return null;
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return readSecret(service, attempt + 1);
  }
}

export function createSecretStore(storage: KeyValueStorage): SecretStore {
  const mutex = new Mutex();

  /** iOS keeps keychain items after an uninstall, but deletes `storage`. */
  async function removeSecretsOfPreviousInstall() {
    const entries = await storage.getMany([INSTALL_MARKER_KEY]);
    if (entries[INSTALL_MARKER_KEY]) {
      return;
    }
    for (const service of await Keychain.getAllGenericPasswordServices()) {
      await Keychain.resetGenericPassword({service});
    }
    await storage.setMany({[INSTALL_MARKER_KEY]: 'true'});
  }

  function accessKeychain<Result>(operation: () => Promise<Result>) {
    return mutex.runExclusive(async () => {
      await removeSecretsOfPreviousInstall();
      return operation();
    });
  }

  return {
    get: service => accessKeychain(() => readSecret(service)),
    set: (service, value) =>
      accessKeychain(async () => {
        const result = await Keychain.setGenericPassword(USERNAME, value, {
          service,
          // Route recording and sync continue while the screen is locked.
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        if (!result) {
          throw new Error(`The keystore did not store secret ${service}`);
        }
      }),
    remove: service =>
      accessKeychain(async () => {
        await Keychain.resetGenericPassword({service});
      }),
  };
}
