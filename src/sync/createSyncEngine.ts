/** The app without its screens: the Redux store, the session and the workspace. */
import {Mutex} from 'async-mutex';
import {
  endSession,
  requestSignIn,
  verifySignIn,
} from '../../domain/auth/endpoints';
import type {EndpointInput} from '../../domain/core/defineEndpoint';
import {fail, SUCCESS, type Outcome} from '../api/failures';
import {parseJson} from '../api/parseJson';
import type {Unsubscribe} from '../device/Unsubscribe';
import {createStore} from '../store/createStore';
import {
  lastSignInChanged,
  sessionClosed,
  sessionOpened,
  type SessionClosure,
} from '../store/sessionSlice';
import {
  parseSettings,
  settingsChanged,
  type Settings,
} from '../store/settingsSlice';
import {networkChanged} from '../store/syncSlice';
import type {SyncEnvironment} from './environment';
import {removeOrphanedFiles} from './fileCleanup';
import {
  getSessionKeys,
  lastSignInSchema,
  removeServerData,
  removeSession,
  sessionSchema,
  type Session,
} from './session';
import {LAST_SIGN_IN_KEY, SESSION_KEY, SETTINGS_KEY} from './storageKeys';
import {openWorkspace, type Workspace} from './Workspace';

export type SyncEngine = ReturnType<typeof createSyncEngine>;

function toOutcome(storageOperation: Promise<void>): Promise<Outcome<void>> {
  return storageOperation.then(
    () => SUCCESS,
    () => fail('storage_error'),
  );
}

export function createSyncEngine(environment: SyncEnvironment) {
  const {api, storage, secrets, network, instanceLock} = environment;
  const store = createStore();
  const sessionLock = new Mutex();
  let active: {session: Session; token: string; workspace: Workspace} | null =
    null;
  let isForeground = true;
  let unsubscribeFromNetwork: Unsubscribe | undefined;

  async function openSession(
    session: Session,
    token: string,
    {isSignIn = false} = {},
  ) {
    const workspace = await openWorkspace({
      environment,
      store,
      session,
      token,
      isSignIn,
      onUnauthorized: () => expireSession(token),
    });
    active = {session, token, workspace};
    store.dispatch(sessionOpened(session.profile));
    workspace.startSync(isForeground);
  }

  async function closeSession(closure: SessionClosure) {
    await active?.workspace.close();
    store.dispatch(sessionClosed(closure));
    active = null;
  }

  async function deleteSession({hasExpired}: {hasExpired: boolean}) {
    if (!active) {
      return;
    }
    const {session, token} = active;
    await closeSession({status: 'signedOut', hasExpired});
    if (!hasExpired) {
      // Not awaited, since signing out works offline. An unrevoked token expires when idle.
      void api.call({serverUrl: session.serverUrl, token}, endSession, {});
    }
    await removeSession(environment, session);
  }

  function expireSession(token: string) {
    return toOutcome(
      sessionLock.runExclusive(async () => {
        if (active?.token === token) {
          await deleteSession({hasExpired: true});
        }
      }),
    );
  }

  async function restoreSession() {
    const keys = [SETTINGS_KEY, LAST_SIGN_IN_KEY, SESSION_KEY];
    const texts = await storage.getMany(keys);
    const lastSignIn = parseJson(texts[LAST_SIGN_IN_KEY], lastSignInSchema);
    store.dispatch(settingsChanged(parseSettings(texts[SETTINGS_KEY])));
    store.dispatch(lastSignInChanged(lastSignIn ?? null));
    void removeOrphanedFiles(environment);

    const session = parseJson(texts[SESSION_KEY], sessionSchema);
    const token =
      session && (await secrets.get(getSessionKeys(session).tokenName));
    if (session && token) {
      await openSession(session, token);
    } else {
      // Completes a sign-out that a kill interrupted.
      await removeServerData(environment);
      await closeSession({status: 'signedOut'});
    }
  }

  function handleLockLost() {
    void sessionLock.runExclusive(() => closeSession({status: 'locked'}));
  }

  /** Opens the stored session, if any. It needs no connection. */
  function start({takeOver = false} = {}): Promise<void> {
    unsubscribeFromNetwork ??= network.subscribe(isOnline =>
      store.dispatch(networkChanged(isOnline)),
    );
    store.dispatch(networkChanged(network.isOnline()));
    return sessionLock.runExclusive(async () => {
      try {
        if (!(await instanceLock.acquire({takeOver, onLost: handleLockLost}))) {
          await closeSession({status: 'locked'});
        } else if (!active) {
          await restoreSession();
        }
      } catch (error) {
        console.error('Cannot open the stored session', error);
        await closeSession({status: 'failed'});
      }
    });
  }

  async function saveLastSignIn(serverUrl: string, email: string) {
    const text = JSON.stringify({serverUrl, email});
    if (text === JSON.stringify(store.getState().session.lastSignIn)) {
      return;
    }
    store.dispatch(lastSignInChanged({serverUrl, email}));
    // Sign-in proceeds even if the addresses cannot be stored.
    await toOutcome(storage.setMany({[LAST_SIGN_IN_KEY]: text}));
  }

  const sessionActions = {
    takeOver: () => start({takeOver: true}),

    async requestSignIn(serverUrl: string, email: string) {
      const outcome = await api.call({serverUrl}, requestSignIn, {email});
      if (outcome.ok) {
        await saveLastSignIn(serverUrl, email);
      }
      return outcome;
    },

    async verifySignIn(
      serverUrl: string,
      credentials: EndpointInput<typeof verifySignIn>,
    ): Promise<Outcome<void>> {
      const outcome = await api.call({serverUrl}, verifySignIn, credentials);
      if (!outcome.ok) {
        return outcome;
      }
      const {token, ...profile} = outcome.value;
      void saveLastSignIn(serverUrl, profile.operator.email);
      return toOutcome(
        sessionLock.runExclusive(async () => {
          await deleteSession({hasExpired: false});
          await openSession({serverUrl, profile}, token, {isSignIn: true});
        }),
      );
    },

    signOut: () =>
      toOutcome(
        sessionLock.runExclusive(() => deleteSession({hasExpired: false})),
      ),
  };

  return {
    store,
    sessionActions,
    start,

    stop(): Promise<void> {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      return sessionLock.runExclusive(() => closeSession({status: 'loading'}));
    },

    /** Null unless an operator is signed in. */
    getWorkspace: (): Workspace | null => active?.workspace ?? null,

    setForeground(value: boolean): void {
      isForeground = value;
      active?.workspace.setForeground(value);
    },

    updateSettings(changes: Partial<Settings>): Promise<Outcome<void>> {
      const settings = {...store.getState().settings, ...changes};
      store.dispatch(settingsChanged(settings));
      return toOutcome(
        storage.setMany({[SETTINGS_KEY]: JSON.stringify(settings)}),
      );
    },
  };
}
