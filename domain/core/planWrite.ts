/**
 * Runs a write up to the point of saving it: check the target, load, decide.
 * The server saves the plan in its transaction, the app lays it over the
 * cache, and the in-memory API stores it in maps.
 */
import type {Company} from '../admin/records';
import {canReadRecord, omitHiddenFields} from './access';
import {
  flattenRecordSet,
  toRecordKey,
  type RecordKey,
  type RecordSet,
} from './collections';
import type {RecordVersions, WriteContext} from './defineWrite';
import {deriveId} from './ids';
import type {WriteRequest} from './parseWriteRequest';
import {stampVersion, type RecordChange} from './recordChanges';
import type {RecordReader, RuleReader} from './RecordReader';
import {accept, refuse, type Refusal, type Result} from './result';
import {MissingRecordError, trackReads} from './trackReads';

export interface WriteEnvironment {
  reader: RecordReader;
  company: Company;
  now: string;
  /** Leaves it to the store to refuse a new record, other than the target, whose id is taken. */
  skipsIdChecks?: boolean;
}

export interface WritePlan {
  /** In an order that satisfies foreign keys. */
  changes: RecordChange[];
  /** The records that the write depends on. */
  referencedKeys: RecordKey[];
  /** The new versions of the created records and of an update's target. */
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

async function checkTarget(
  {write, actor, input, baseUpdatedAt}: WriteRequest,
  reader: RuleReader,
): Promise<Refusal | undefined> {
  const {collection} = write;
  if (write.operation === 'create') {
    const existing = await reader.get(collection, input.id);
    return existing && refuse('id_taken', {field: 'id'});
  }
  const target = await reader.getRequired(collection, input.id);
  if (!canReadRecord(actor, collection, target)) {
    return refuse('forbidden');
  }
  if (baseUpdatedAt && target.updatedAt > baseUpdatedAt) {
    const current = omitHiddenFields(actor, collection, target);
    return {
      ok: false,
      problem: {code: 'conflict', params: {collection}, current},
    };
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
  const {write, input} = request;
  const context = createContext(request, environment);
  const {reader, requestedKeys, loadedRecords} = trackReads(environment.reader);
  const targetKey = toRecordKey(write.collection, input.id);

  const targetRefusal = await checkTarget(request, reader);
  if (targetRefusal) {
    return targetRefusal;
  }
  const loaded = await write.load(reader, input, context);
  const decision = write.decide(loaded, input, context);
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
      !environment.skipsIdChecks &&
      (await environment.reader.get(draft.collection, draft.record.id))
    ) {
      return refuse('id_taken');
    }
    const isBaseChecked = write.operation === 'update' && key === targetKey;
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
    ...(write.listDependencies?.(loaded, input) ?? []),
  ];
  return accept({
    changes,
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
