/** Stores a job's progress and result. All are machine fields, so none conflicts with an edit. */
import {PROBLEM_TITLES} from '../../domain/core/problems';
import {
  findReplacedOnu,
  getProvisionedFields,
  getSuccessState,
} from '../../domain/ftth/provisioning';
import type {
  FtthData,
  ProvisionJob,
  ProvisionStep,
} from '../../domain/ftth/records';
import type {ServerContext} from '../context';
import {changeRecords} from '../database/changeRecords';
import type {OltError} from '../olt/OltError';

/** FTTH data as it was when its job started. */
export type RequestedFtth = FtthData & {provisionJob: ProvisionJob};

/** False once the request has a result, or an edit or a later request has superseded it. */
export function isAwaitingResult(
  ftth: FtthData | undefined,
  requestId: string,
): ftth is RequestedFtth {
  return (
    ftth?.provisionState === 'requested' &&
    ftth.provisionJob?.requestId === requestId
  );
}

interface StatusUpdate {
  /** What the OLT holds. It is stored even if the request was superseded. */
  provisioned?: ReturnType<typeof getProvisionedFields>;
  result?: Pick<FtthData, 'provisionState' | 'provisionMessage'>;
  job?: Partial<ProvisionJob>;
}

async function updateStatus(
  context: ServerContext,
  request: RequestedFtth,
  {provisioned, result, job}: StatusUpdate,
): Promise<void> {
  await changeRecords(
    context,
    {action: 'runProvisioning', operatorId: null},
    async reader => {
      const ftth = await reader.getRequired('ftth', request.id);
      const status = isAwaitingResult(ftth, request.provisionJob.requestId)
        ? {...result, provisionJob: {...ftth.provisionJob, ...job}}
        : {};
      return {ftth: [{...ftth, ...provisioned, ...status}]};
    },
  );
}

export function recordStep(
  context: ServerContext,
  request: RequestedFtth,
  currentStep: ProvisionStep,
): Promise<void> {
  // Recorded before the write, so that an attempt that fails after it leaves
  // no untracked ONU. An ONU on a previous OLT stays recorded until its removal.
  const isAboutToAuthorize =
    currentStep === 'authorize_onu' &&
    (findReplacedOnu(request)?.oltId ?? request.olt) === request.olt;
  return updateStatus(context, request, {
    provisioned: isAboutToAuthorize ? getProvisionedFields(request) : undefined,
    job: {currentStep, failure: null},
  });
}

export function recordSuccess(context: ServerContext, request: RequestedFtth) {
  return updateStatus(context, request, {
    provisioned: getProvisionedFields(request),
    result: {
      provisionState: getSuccessState(request),
      provisionMessage: request.onuSerial
        ? `ONU ${request.onuSerial} is authorized on VLAN ${request.vlan}.`
        : null,
    },
  });
}

/** Shows why a request that is still `requested` has to wait. */
export function recordRetry(
  context: ServerContext,
  request: RequestedFtth,
  {code, detail = ''}: OltError,
) {
  return updateStatus(context, request, {job: {failure: {code, detail}}});
}

export function recordFailure(
  context: ServerContext,
  request: RequestedFtth,
  {code, detail = ''}: OltError,
) {
  const title = PROBLEM_TITLES[code];
  return updateStatus(context, request, {
    result: {
      provisionState: 'failed',
      provisionMessage: detail ? `${title} (${detail})` : title,
    },
    job: {failure: {code, detail}},
  });
}
