import {toRecordKey} from '../../../../domain/core/collections';
import {deriveId} from '../../../../domain/core/ids';
import type {RoutePoint} from '../../../../domain/routes/records';
import {appendRoutePoints, createRoute} from '../../../../domain/routes/writes';
import {SUCCESS, type Outcome} from '../../../api/failures';
import type {Workspace} from '../../../sync/Workspace';
import type {PointStore} from './PointStore';
import type {Recording} from './Recording';

/** Small enough to upload within the request timeout on a weak connection. */
const BATCH_SIZE = 500;

async function sendBatch(
  workspace: Workspace,
  {id, startedAt, endedAt}: Recording,
  points: RoutePoint[],
) {
  const batchKey = [id, points[0]?.at, points.length].join();
  const outcome = await workspace.sendWrite(
    appendRoutePoints,
    {id, points},
    {changeId: deriveId('append', batchKey)},
  );
  const isRouteLost =
    !outcome.ok &&
    outcome.problem.code === 'not_found' &&
    !workspace.hasUnsettledChanges([toRecordKey('routes', id)]);
  // A server that was restored from a backup may have lost the route.
  return isRouteLost
    ? workspace.sendWrite(
        createRoute,
        {id, startedAt, endedAt, points},
        {changeId: deriveId('create', batchKey)},
      )
    : outcome;
}

/** Sends the unsent points of `recording`, oldest first, until a batch fails. */
export async function uploadPoints(
  workspace: Workspace,
  store: PointStore,
  recording: Recording,
): Promise<Outcome<unknown>> {
  let points = await store.listUnsentPoints(recording.id, BATCH_SIZE);
  while (points.length > 0) {
    const upload = await sendBatch(workspace, recording, points);
    const outcome = upload.ok
      ? await store.markSent(recording.id, points)
      : upload;
    if (!outcome.ok || points.length < BATCH_SIZE) {
      return outcome;
    }
    points = await store.listUnsentPoints(recording.id, BATCH_SIZE);
  }
  return SUCCESS;
}
