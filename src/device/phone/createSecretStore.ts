import {Mutex} from 'async-mutex';
import * as Keychain from 'react-native-keychain';
import type {SecretStore} from '../Device';
import type {KeyValueStorage} from '../KeyValueStorage';

const INSTALL_MARKER_KEY = 'isInstalled';

/** Android rejects an empty username. */
const USERNAME = 'lastspan';

async function readSecret(service: string): Promise<string | null> {
  try {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  } catch (error) {
    // A locked keychain is temporary: null would make the caller replace the secret.
    const {code} = error as {code?: string};
    if (code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) {
      throw error;
    }
    return null;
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
