/**
 * Runs a write up to the point of saving it: load, check bases, decide.
 * The server saves the plan in its transaction, the app lays it over the
 * cache, and the in-memory API stores it in maps.
 */
import type {Company} from '../admin/records';
import {canReadRecord, omitHiddenFields} from './access';
import {
  flattenRecordSet,
  parseRecordKey,
  toRecordKey,
  type AnyRecord,
  type RecordKey,
  type RecordSet,
} from './collections';
import type {RecordVersions, WriteContext} from './defineWrite';
import {deriveId} from './ids';
import type {WriteRequest} from './parseWriteRequest';
import {stampVersion, type RecordChange} from './recordChanges';
import type {RecordReader} from './RecordReader';
import {accept, refuse, type Refusal, type Result} from './result';
import {MissingRecordError, trackReads} from './trackReads';

export interface WriteEnvironment {
  reader: RecordReader;
  company: Company;
  now: string;
}

export interface WritePlan {
  /** In an order that satisfies foreign keys. */
  changes: RecordChange[];
  /** The records that are checked against a base. */
  editedKeys: RecordKey[];
  /** The records that the write depends on. */
  referencedKeys: RecordKey[];
  /** The new versions of the created and the base-checked records. */
  versions: RecordVersions;
}

function createContext(
  {actor, changeId, at}: WriteRequest,
  {company, now}: WriteEnvironment,
): WriteContext {
  return {
    actor,
    company,
    at: at && at < now ? at : now,
    receivedAt: now,
    deriveId: label => deriveId(actor.operatorId, changeId, label),
  };
}

function findConflict(
  {actor, bases}: WriteRequest,
  editedKeys: RecordKey[],
  loadedRecords: Map<RecordKey, AnyRecord>,
): Refusal | undefined {
  for (const key of editedKeys) {
    const base = bases[key];
    const record = loadedRecords.get(key);
    if (base && record && record.updatedAt > base) {
      const {collection} = parseRecordKey(key);
      const current = canReadRecord(actor, collection, record)
        ? omitHiddenFields(actor, collection, record)
        : undefined;
      return {
        ok: false,
        problem: {code: 'conflict', params: {collection}, current},
      };
    }
  }
  return undefined;
}

function refuseMissingRecord(
  {write, input}: WriteRequest,
  {collection, id}: MissingRecordError,
): Refusal {
  if (collection === write.collection && id === input.id) {
    return refuse('not_found');
  }
  const field = Object.keys(input).find(name => input[name] === id);
  return refuse('reference_not_found', {field});
}

async function runRule(
  request: WriteRequest,
  environment: WriteEnvironment,
): Promise<Result<WritePlan>> {
  const {write, actor, input} = request;
  const context = createContext(request, environment);
  const {reader, requestedKeys, loadedRecords} = trackReads(environment.reader);
  const targetKey = toRecordKey(write.collection, input.id);

  if (write.operation === 'create') {
    if (await reader.get(write.collection, input.id)) {
      return refuse('id_taken', {field: 'id'});
    }
  } else {
    const target = await reader.getRequired(write.collection, input.id);
    if (!canReadRecord(actor, write.collection, target)) {
      return refuse('forbidden');
    }
  }

  const loaded = await write.load(reader, input, context);
  const editedKeys = [
    ...(write.operation === 'update' ? [targetKey] : []),
    ...(write.listOtherEdits?.(loaded, input) ?? []),
  ];
  const decision =
    findConflict(request, editedKeys, loadedRecords) ??
    write.decide(loaded, input, context);
  if (!decision.ok) {
    return decision;
  }

  const changes: RecordChange[] = [];
  const versions: RecordVersions = {};
  for (const draft of flattenRecordSet(decision.value as RecordSet)) {
    const key = toRecordKey(draft.collection, draft.record.id);
    const previous = loadedRecords.get(key) ?? null;
    // A record that the rule never loaded is new, and must not replace another.
    const isUnchecked = !previous && !requestedKeys.has(key);
    if (
      isUnchecked &&
      (await environment.reader.get(draft.collection, draft.record.id))
    ) {
      return refuse('id_taken');
    }
    const isBaseChecked = editedKeys.includes(key);
    const change = stampVersion({...draft, previous}, environment.now, {
      isBaseChecked,
    });
    changes.push(change);
    if (isBaseChecked || !previous) {
      versions[key] = change.record.updatedAt;
    }
  }
  const referencedKeys = [
    ...requestedKeys,
    ...editedKeys,
    ...(write.listDependencies?.(loaded, input) ?? []),
  ];
  return accept({
    changes,
    editedKeys,
    referencedKeys: Array.from(new Set(referencedKeys)),
    versions,
  });
}

export async function planWrite(
  request: WriteRequest,
  environment: WriteEnvironment,
): Promise<Result<WritePlan>> {
  try {
    return await runRule(request, environment);
  } catch (error) {
    if (error instanceof MissingRecordError) {
      return refuseMissingRecord(request, error);
    }
    throw error;
  }
}
