/** Everything that a signed-in operator can read and do. Hooks are thin wrappers of it. */
import type {RecordKey} from '../../domain/core/collections';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {AppStore} from '../store/createStore';
import {CorruptCacheError} from './cache/ValueStore';
import {listConflictFields} from './conflictFields';
import {createChangeActions} from './createChangeActions';
import {createClosableStorage} from './createClosableStorage';
import {createOnlineActions, hasUnsettledChanges} from './createOnlineActions';
import {createWriteActions} from './createWriteActions';
import type {SyncEnvironment} from './environment';
import {
  observeQuery,
  type QueryObserver,
  type RecordQuery,
} from './observeQuery';
import {openLocalData} from './openLocalData';
import type {PendingChange} from './outbox/PendingChange';
import {requestPage} from './pull';
import {ServerClient} from './ServerClient';
import {getSessionKeys, loadCipher, saveSession, type Session} from './session';
import type {SyncContext} from './SyncContext';
import {SyncRounds, type SyncTask} from './SyncRounds';

/** At launch, the first screen reads the cache before a round takes the thread and storage. */
export const LAUNCH_SYNC_DELAY_MS = 250;

interface WorkspaceOptions {
  environment: SyncEnvironment;
  store: AppStore;
  session: Session;
  token: string;
  /** True when `session` and `token` are new, and so must be stored first. */
  isSignIn: boolean;
  onUnauthorized(): void;
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

export async function openWorkspace(options: WorkspaceOptions) {
  const {environment, store, session, token, isSignIn, onUnauthorized} =
    options;
  let isClosed = false;
  const keys = getSessionKeys(session);
  const dispatch: SyncContext['dispatch'] = action => {
    if (!isClosed) {
      store.dispatch(action);
    }
  };
  const storage = createClosableStorage(environment.storage, () => isClosed);
  const localContext = {environment, keys, storage, dispatch};
  const server = new ServerClient(
    environment.api,
    {serverUrl: session.serverUrl, token},
    {isClosed: () => isClosed, onUnauthorized},
  );

  // The operator's jobs download while the keystore and storage are prepared.
  const firstPageRequest = isSignIn ? requestPage(server, null, []) : undefined;
  const cipher = loadCipher(environment, keys);
  if (isSignIn) {
    await Promise.all([cipher, saveSession(environment, session, token)]);
  }
  const {replica, ...values} = await openLocalData(
    localContext,
    session,
    cipher,
  );
  const context: SyncContext = {...localContext, replica, server};
  const rounds = new SyncRounds(context, firstPageRequest);
  const {scheduler} = rounds;

  /** An authenticated call with no push before it and no pull after it. */
  const request: ServerClient['call'] = (endpoint, input, callOptions) =>
    server.call(endpoint, input, callOptions);

  return {
    ...values,
    ...createWriteActions(context, rounds),
    ...createOnlineActions(context, rounds),
    changeActions: createChangeActions(context, rounds),
    request,
    startSync: (isForeground: boolean) =>
      scheduler.start(isForeground, isSignIn ? 0 : LAUNCH_SYNC_DELAY_MS),
    syncNow: () => scheduler.syncNow(),
    requestSync: () => scheduler.requestSync(),
    setForeground: (isActive: boolean) => scheduler.setForeground(isActive),
    addSyncTask: (task: SyncTask) => rounds.addTask(task),
    hasUnsettledChanges: (recordKeys: readonly RecordKey[]) =>
      hasUnsettledChanges(replica.queue, recordKeys),
    listConflictFields: (change: PendingChange) =>
      listConflictFields(change, replica.cache.createReader()),

    runQuery: <Value>(query: RecordQuery<Value>) =>
      query(replica.createReader()),

    /** A corrupt cache is not reported: it is replaced, which reruns the query. */
    observeQuery<Value>(
      query: RecordQuery<Value>,
      observer: QueryObserver<Value>,
    ): Unsubscribe {
      return observeQuery(context, query, {
        ...observer,
        onError(error) {
          if (error instanceof CorruptCacheError) {
            rounds.resetCache();
          } else if (!isClosed) {
            observer.onError(error);
          }
        },
      });
    },

    /** Lets saves in progress finish. Nothing is stored or sent afterwards. */
    async close(): Promise<void> {
      scheduler.stop();
      await values.drafts.waitUntilIdle();
      await replica.waitUntilIdle();
      isClosed = true;
    },
  };
}
