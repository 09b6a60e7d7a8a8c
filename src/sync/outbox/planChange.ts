/** Runs a write's rule on the device and describes the result as a queue entry. */
import {createActor} from '../../../domain/admin/records';
import {canReadRecord, omitHiddenFields} from '../../../domain/core/access';
import {toRecordKey} from '../../../domain/core/collections';
import type {AnyWrite} from '../../../domain/core/defineWrite';
import {parseWriteRequest} from '../../../domain/core/parseWriteRequest';
import {planWrite} from '../../../domain/core/planWrite';
import {
  listChangedFields,
  type RecordChange,
} from '../../../domain/core/recordChanges';
import type {RecordReader} from '../../../domain/core/RecordReader';
import {accept, type Result} from '../../../domain/core/result';
import type {Profile} from '../session';
import {getEntryKey, type Layer} from './overlay';
import {
  UNSYNCED_VERSION,
  type PendingChange,
  type Queue,
} from './PendingChange';

export interface ChangeRequest
  extends Pick<PendingChange, 'id' | 'payload' | 'fileName' | 'at'> {
  write: AnyWrite;
  /** The base of an update. Defaults to the target's current version. */
  base?: string;
}

interface LocalPlan extends Layer {
  targetId: string;
  entries: RecordChange[];
}

/** Runs the rule without a base, since only the server decides on conflicts. */
export async function runRule(
  {id, write, payload, at}: ChangeRequest,
  reader: RecordReader,
  {operator, group, company}: Profile,
): Promise<Result<LocalPlan>> {
  const actor = createActor(operator, group);
  const body = {...payload, at, baseUpdatedAt: UNSYNCED_VERSION};
  const request = parseWriteRequest(write, actor, id, body);
  if (!request.ok) {
    return request;
  }
  const plan = await planWrite(
    {...request.value, baseUpdatedAt: undefined},
    {reader, company, now: at},
  );
  if (!plan.ok) {
    return plan;
  }
  const {changes, referencedKeys} = plan.value;
  const entries = changes
    .filter(({collection, record}) => canReadRecord(actor, collection, record))
    .map(({collection, record, previous}) => ({
      collection,
      previous,
      record: {
        ...omitHiddenFields(actor, collection, record),
        // Forms take their base from this record, so it keeps the server's version.
        updatedAt: previous?.updatedAt ?? UNSYNCED_VERSION,
      },
    }));
  const targetId = request.value.input.id;
  return accept({changeId: id, targetId, entries, referencedKeys});
}

/** The `baseUpdatedAt` of a write to `targetId`. Only an update has one. */
export async function resolveBase(
  {write, base}: Pick<ChangeRequest, 'write' | 'base'>,
  targetId: string,
  reader: RecordReader,
): Promise<string | null> {
  if (write.operation !== 'update') {
    return null;
  }
  return (
    base ?? (await reader.get(write.collection, targetId))?.updatedAt ?? null
  );
}

function listDependencyIds(queue: Queue, write: AnyWrite, plan: LocalPlan) {
  const namedKeys = new Set([
    ...plan.referencedKeys,
    ...plan.entries.map(getEntryKey),
  ]);
  return queue
    .filter(({status, createdKeys, changedKeys}) => {
      const keys = write.dependsOnExistenceOnly ? createdKeys : changedKeys;
      // A conflict is not in the overlay, so the new change did not build on it.
      return status !== 'conflict' && keys.some(key => namedKeys.has(key));
    })
    .map(change => change.id);
}

function listEdits({entries}: LocalPlan): PendingChange['edits'] {
  return entries.flatMap(({collection, previous, record}) => {
    if (!previous) {
      return [];
    }
    const fields = Object.fromEntries(
      listChangedFields(previous, record).map(field => [field, record[field]]),
    );
    return {key: toRecordKey(collection, record.id), fields};
  });
}

/** Plans `request` as the next entry of `queue`. `reader` includes the queue's overlay. */
export async function planChange(
  request: ChangeRequest,
  queue: Queue,
  reader: RecordReader,
  profile: Profile,
): Promise<Result<{change: PendingChange; layer: Layer}>> {
  const result = await runRule(request, reader, profile);
  if (!result.ok) {
    return result;
  }
  const plan = result.value;
  const {id, write, payload, fileName, at} = request;
  const targetKey = toRecordKey(write.collection, plan.targetId);
  const change: PendingChange = {
    id,
    sequence: (queue[queue.length - 1]?.sequence ?? 0) + 1,
    writeName: write.name,
    entity: write.collection,
    entityId: plan.targetId,
    op: write.operation === 'create' ? 'create' : 'update',
    payload: {...payload, id: plan.targetId},
    fileName,
    at,
    baseUpdatedAt: await resolveBase(request, plan.targetId, reader),
    dependsOn: listDependencyIds(queue, write, plan),
    referencedKeys: plan.referencedKeys,
    changedKeys: [...new Set([targetKey, ...plan.entries.map(getEntryKey)])],
    createdKeys: plan.entries.filter(entry => !entry.previous).map(getEntryKey),
    edits: listEdits(plan),
    status: 'pending',
    attempts: 0,
    error: null,
    problem: null,
    isPossiblyApplied: false,
  };
  return accept({change, layer: plan});
}
