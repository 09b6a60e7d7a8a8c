import {z} from 'zod';
import {idSchema} from '../../domain/core/fields';
import {
  findReplacedOnu,
  getProvisioningOltId,
} from '../../domain/ftth/provisioning';
import type {FtthData, Olt} from '../../domain/ftth/records';
import {findOtherHolderName} from '../../domain/ftth/splitterBox';
import type {ServerContext} from '../context';
import {matchField} from '../database/conditions';
import {defineTask, type JobAttempt} from '../jobs/tasks';
import {OltError} from '../olt/OltError';
import {provisionOnu, type ProvisionOrder} from '../olt/provisionOnu';
import {runOltSession} from './oltSession';
import {
  isAwaitingResult,
  recordFailure,
  recordRetry,
  recordStep,
  recordSuccess,
  type RequestedFtth,
} from './provisionStatus';

const SESSION_TIMEOUTS = {waitTimeoutMs: 60_000, timeoutMs: 300_000};

/** With the job queue's backoff, a busy OLT is retried for about four minutes. */
const MAX_ATTEMPTS = 6;

async function findSerialHolderName(
  {records}: ServerContext,
  ftth: FtthData,
  field: 'onuSerial' | 'provisionedSerial',
  serial: string,
): Promise<string | null> {
  const lines = await records.select('ftth', {
    where: [matchField(field, serial)],
  });
  return findOtherHolderName(records, lines, ftth.id);
}

/** Repeats the checks whose answers can change while a request waits in the queue. */
async function assertRequestIsValid(
  context: ServerContext,
  ftth: RequestedFtth,
  olt: Olt,
): Promise<void> {
  if (!olt.writeEnabled) {
    throw new OltError('olt_read_only');
  }
  const replacedSerial = findReplacedOnu(ftth)?.serial;
  if (replacedSerial && replacedSerial !== ftth.provisionJob.replacedSerial) {
    throw new OltError('swap_confirmation_required', replacedSerial);
  }
  const ownerName = await findSerialHolderName(
    context,
    ftth,
    'provisionedSerial',
    ftth.onuSerial,
  );
  if (ownerName !== null) {
    throw new OltError('onu_owned_by_other_service', ownerName);
  }
}

/** Builds the part of a request that concerns `olt`. */
async function buildOrder(
  context: ServerContext,
  ftth: FtthData,
  {id: oltId, gemIndex}: Olt,
): Promise<ProvisionOrder> {
  const {onuSerial: serial, vlan} = ftth;
  const replacedOnu = findReplacedOnu(ftth);
  const replacedSerial =
    replacedOnu?.oltId === oltId ? replacedOnu.serial : null;
  const hasTargetOnu = ftth.olt === oltId && serial !== '' && vlan !== null;
  return {
    serviceId: ftth.serviceId,
    onu: hasTargetOnu
      ? {serial, vlan, gemIndex, isOnRecord: serial === ftth.provisionedSerial}
      : null,
    replacedSerial,
    isReplacedOnuReassigned:
      replacedSerial !== null &&
      (await findSerialHolderName(
        context,
        ftth,
        'onuSerial',
        replacedSerial,
      )) !== null,
  };
}

/** A previous OLT that is manual or read-only, such as a retired one, is left as it is. */
async function clearPreviousOlt(
  ftth: RequestedFtth,
  {context, signal}: JobAttempt,
) {
  const oltId = findReplacedOnu(ftth)?.oltId;
  if (!oltId || oltId === getProvisioningOltId(ftth)) {
    return;
  }
  const olt = await context.records.get('olts', oltId);
  if (!olt?.writeEnabled || olt.vendor === 'manual') {
    return;
  }
  await recordStep(context, ftth, 'clear_old_olt');
  const order = await buildOrder(context, ftth, olt);
  await runOltSession(context, {...SESSION_TIMEOUTS, oltId, signal}, driver =>
    provisionOnu(driver, order, async () => {}),
  );
}

async function executeRequest(ftth: RequestedFtth, attempt: JobAttempt) {
  const {context, signal} = attempt;
  const oltId = getProvisioningOltId(ftth);
  await runOltSession(
    context,
    {...SESSION_TIMEOUTS, oltId, signal},
    async (driver, olt) => {
      await assertRequestIsValid(context, ftth, olt);
      const order = await buildOrder(context, ftth, olt);
      await provisionOnu(driver, order, step =>
        recordStep(context, ftth, step),
      );
    },
  );
  await clearPreviousOlt(ftth, attempt);
  await recordSuccess(context, ftth);
}

/** Rethrows, so that the queue retries, for a busy OLT, a shutdown or an unexpected error. */
async function handleFailure(
  error: unknown,
  ftth: RequestedFtth,
  {context, signal, isLastAttempt}: JobAttempt,
) {
  const failure =
    error instanceof OltError && !signal.aborted
      ? error
      : new OltError('provision_interrupted');
  const isTemporary = ['olt_busy', 'provision_interrupted'].includes(
    failure.code,
  );
  if (isLastAttempt || !isTemporary) {
    context.logger.warn(
      {err: error, serviceId: ftth.id},
      'Provisioning failed',
    );
    await recordFailure(context, ftth, failure);
    return;
  }
  if (failure.code === 'olt_busy') {
    await recordRetry(context, ftth, failure);
  }
  throw error;
}

/** Jobs of one OLT share a queue, so a request never runs twice at the same time. */
export const provisionTask = defineTask({
  name: 'provision_service',
  payload: z.object({serviceId: idSchema, requestId: idSchema}),
  maxAttempts: MAX_ATTEMPTS,
  async run({serviceId, requestId}, attempt) {
    const ftth = await attempt.context.records.get('ftth', serviceId);
    if (isAwaitingResult(ftth, requestId)) {
      await executeRequest(ftth, attempt).catch(error =>
        handleFailure(error, ftth, attempt),
      );
    }
  },
});
