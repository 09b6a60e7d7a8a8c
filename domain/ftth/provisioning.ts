/** A request only records `requested`. A server job, or an operator on a manual OLT, records the result. */
import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {createTextSchema, idSchema} from '../core/fields';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import type {Service} from '../services/records';
import {onuSerialSchema} from './fields';
import {
  PROVISION_STEPS,
  type FtthData,
  type Olt,
  type ProvisionStep,
} from './records';

/** Returns the provisioned ONU that the FTTH data no longer names, if any. */
export function findReplacedOnu(ftth: FtthData) {
  const oltId = ftth.provisionedOltId ?? ftth.olt;
  const serial = ftth.provisionedSerial;
  const isReplaced = serial !== ftth.onuSerial || oltId !== ftth.olt;
  return serial !== null && isReplaced ? {serial, oltId} : null;
}

/** With the serial cleared, provisioning only removes the old ONU. */
export function isRemovalOnly(ftth: FtthData): boolean {
  return ftth.onuSerial === '' && ftth.provisionedSerial !== null;
}

/** Returns the id of the OLT that provisioning contacts first, or the empty string. */
export function getProvisioningOltId(ftth: FtthData): string {
  return isRemovalOnly(ftth) ? ftth.provisionedOltId ?? ftth.olt : ftth.olt;
}

/** The fields that record `ftth`'s ONU, or none, as the one on the OLT. */
export function getProvisionedFields(ftth: FtthData) {
  return ftth.onuSerial === ''
    ? {provisionedSerial: null, provisionedOltId: null}
    : {provisionedSerial: ftth.onuSerial, provisionedOltId: ftth.olt};
}

/** The state after a successful request: a removal leaves nothing provisioned. */
export function getSuccessState(ftth: FtthData) {
  return ftth.onuSerial === '' ? 'none' : 'ok';
}

/** A request made on a manual OLT has no steps and waits for an operator. */
export function isManualRequest(ftth: FtthData): boolean {
  return ftth.provisionJob?.steps.length === 0;
}

function listSteps(ftth: FtthData): ProvisionStep[] {
  if (isRemovalOnly(ftth)) {
    return ['connect', 'remove_old_onu', 'save_configuration'];
  }
  const oldOltId = findReplacedOnu(ftth)?.oltId;
  const isSkipped: Partial<Record<ProvisionStep, boolean>> = {
    remove_old_onu: oldOltId !== ftth.olt,
    clear_old_olt: oldOltId === undefined || oldOltId === ftth.olt,
  };
  return PROVISION_STEPS.filter(step => !isSkipped[step]);
}

function checkLineData(ftth: FtthData, service: Service): Refusal | undefined {
  if (isRemovalOnly(ftth)) {
    return undefined;
  }
  if (service.status === 'cancelled') {
    return refuse('provision_service_cancelled');
  }
  if (ftth.onuSerial === '') {
    return refuse('onu_serial_required');
  }
  return ftth.vlan === null ? refuse('vlan_required') : undefined;
}

async function loadProvisioningRecords(reader: RuleReader, {id}: {id: string}) {
  const ftth = await reader.getRequired('ftth', id);
  const olts: Olt[] = await reader.list('olts');
  return {
    ftth,
    service: await reader.getRequired('services', id),
    olt: olts.find(olt => olt.id === getProvisioningOltId(ftth)),
  };
}

export const requestProvisioning = defineWrite({
  name: 'requestProvisioning',
  route: 'POST /services/:id/provision',
  summary: "Start provisioning a service's ONU on its OLT",
  permission: 'ftth.provision',
  collection: 'ftth',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    /** After a swap: the serial of the old ONU, which confirms its removal. */
    replacedSerial: onuSerialSchema.optional(),
  }),
  load: loadProvisioningRecords,
  decide({ftth, service, olt}, input, context) {
    if (ftth.provisionState === 'requested' && ftth.provisionJob) {
      return accept({ftth: [ftth]});
    }
    if (!olt) {
      return refuse('olt_required');
    }
    if (olt.vendor !== 'manual' && !olt.writeEnabled) {
      return refuse('olt_read_only');
    }
    const replacedSerial = findReplacedOnu(ftth)?.serial ?? null;
    if (replacedSerial !== null && input.replacedSerial !== replacedSerial) {
      return refuse('swap_confirmation_required', {
        field: 'replacedSerial',
        params: {detail: replacedSerial},
      });
    }
    const requestedFtth: FtthData = {
      ...ftth,
      provisionState: 'requested',
      provisionMessage: null,
      provisionJob: {
        requestId: context.deriveId('provision'),
        replacedSerial,
        steps: olt.vendor === 'manual' ? [] : listSteps(ftth),
        currentStep: 'connect',
        failure: null,
      },
    };
    return checkLineData(ftth, service) ?? accept({ftth: [requestedFtth]});
  },
});

export const recordManualProvisioning = defineWrite({
  name: 'recordManualProvisioning',
  route: 'POST /services/:id/provision/result',
  summary: 'Confirm or fail a provisioning request on a manual OLT',
  permission: 'ftth.provision',
  collection: 'ftth',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    state: z.enum(['ok', 'failed']),
    /** Required when `state` is `failed`. */
    message: createTextSchema(500).default(''),
  }),
  load: (reader, {id}) => reader.getRequired('ftth', id),
  decide(ftth, {state, message}) {
    if (ftth.provisionState !== 'requested' || !isManualRequest(ftth)) {
      return refuse('provision_not_manual');
    }
    if (state === 'failed' && message === '') {
      return refuse('required', {field: 'message'});
    }
    const result: Partial<FtthData> =
      state === 'ok'
        ? {...getProvisionedFields(ftth), provisionState: getSuccessState(ftth)}
        : {provisionState: 'failed'};
    return accept({
      ftth: [{...ftth, ...result, provisionMessage: message || null}],
    });
  },
});
