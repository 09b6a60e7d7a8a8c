/** Actions that need a connection and are never queued. */
import {getAttachmentFile} from '../../domain/attachments/endpoints';
import {
  flattenRecordSet,
  toRecordKey,
  type RecordKey,
} from '../../domain/core/collections';
import type {
  EndpointInput,
  FileEndpoint,
  JsonEndpoint,
} from '../../domain/core/defineEndpoint';
import {accept} from '../../domain/core/result';
import {getArchivePage} from '../../domain/sync/endpoints';
import type {CallOptions} from '../api/Api';
import {fail, SUCCESS, type Outcome} from '../api/failures';
import {getEntryKey} from './outbox/overlay';
import type {Queue} from './outbox/PendingChange';
import {pushQueue} from './push';
import {selectCacheableRecords} from './selectCacheableRecords';
import type {SyncContext} from './SyncContext';
import type {SyncRounds} from './SyncRounds';

export interface SettledKeysOption {
  /** The action is refused while a queued change affects one of these records. */
  settledKeys?: readonly RecordKey[];
}

export function hasUnsettledChanges(queue: Queue, keys: readonly RecordKey[]) {
  return queue.some(({changedKeys}) =>
    changedKeys.some(key => keys.includes(key)),
  );
}

/** The stored file of an attachment that has not been uploaded yet. */
export function findQueuedFileName(queue: Queue, attachmentId: string) {
  const key = toRecordKey('attachments', attachmentId);
  return queue.find(change => change.createdKeys.includes(key))?.fileName;
}

/** Pushes the queue, so that the server acts on what the operator sees. */
export async function prepareOnlineAction(
  context: SyncContext,
  {settledKeys = []}: SettledKeysOption,
): Promise<Outcome<void>> {
  if (!context.environment.network.isOnline()) {
    return fail('needs_connection');
  }
  const push = await pushQueue(context);
  if (!push.ok && ['timeout', 'network_error'].includes(push.problem.code)) {
    return push;
  }
  return hasUnsettledChanges(context.replica.queue, settledKeys)
    ? fail('unsettled_changes')
    : SUCCESS;
}

export function createOnlineActions(context: SyncContext, rounds: SyncRounds) {
  const {environment, replica, server} = context;
  const attachmentDownloads = new Map<string, Promise<Outcome<string>>>();

  async function runAfterPush<Value>(
    options: SettledKeysOption,
    sendRequest: () => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const preparation = await prepareOnlineAction(context, options).catch(
      rounds.handleStorageError,
    );
    const outcome = preparation.ok ? await sendRequest() : preparation;
    if (!outcome.ok && outcome.problem.code === 'forbidden') {
      // The pull brings the changed permissions, which hide the action.
      rounds.scheduler.requestSync();
    }
    return outcome;
  }

  /** Pushes, then calls an endpoint that changes nothing. */
  function fetchEndpoint<Endpoint extends JsonEndpoint>(
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    options: CallOptions & SettledKeysOption = {},
  ) {
    return runAfterPush(options, () => server.call(endpoint, input, options));
  }

  /** Pushes, calls the endpoint, then starts a pull for what it changed. */
  const callEndpoint: typeof fetchEndpoint = (endpoint, input, options) =>
    fetchEndpoint(endpoint, input, options).finally(() =>
      rounds.scheduler.requestSync(),
    );

  function downloadFile<Endpoint extends FileEndpoint>(
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    fileName: string,
    options: SettledKeysOption = {},
  ) {
    return runAfterPush(options, () =>
      server.download(endpoint, input, fileName),
    );
  }

  /** Adds one page of old records to the cache, and resolves to the next page's `after`. */
  async function loadArchivePage(
    input: EndpointInput<typeof getArchivePage>,
  ): Promise<Outcome<string | null>> {
    if (!environment.network.isOnline()) {
      return fail('needs_connection');
    }
    return server.exchangeLock
      .runExclusive(async () => {
        const page = await server.call(getArchivePage, input);
        if (!page.ok) {
          return page;
        }
        const entries = flattenRecordSet(page.value.records);
        entries.forEach(entry => rounds.retainedKeys.add(getEntryKey(entry)));
        const records = selectCacheableRecords(replica.profile, entries);
        await replica.update({records});
        return accept(page.value.next);
      })
      .catch(rounds.handleStorageError);
  }

  async function downloadAttachment(id: string): Promise<Outcome<string>> {
    const file = await server.download(getAttachmentFile, {id}, `${id}.jpg`);
    if (!file.ok) {
      attachmentDownloads.delete(id);
    }
    return file.ok ? accept(file.value.uri) : file;
  }

  /** The queued file, or else a download that is reused until the app restarts. */
  async function loadAttachmentUri(id: string): Promise<Outcome<string>> {
    const fileName = findQueuedFileName(replica.queue, id);
    if (fileName) {
      const uri = await environment.files.getUri(fileName).catch(() => null);
      return uri ? accept(uri) : fail('file_missing');
    }
    if (!attachmentDownloads.has(id) && environment.network.isOnline()) {
      attachmentDownloads.set(id, downloadAttachment(id));
    }
    return attachmentDownloads.get(id) ?? fail('needs_connection');
  }

  return {
    fetchEndpoint,
    callEndpoint,
    downloadFile,
    loadArchivePage,
    loadAttachmentUri,
  };
}
