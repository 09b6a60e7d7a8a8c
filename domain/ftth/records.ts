import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {foldIdentifier} from '../core/text';
import {diagnosisSchema} from './diagnosis';
import {OLT_FAILURE_CODES} from './problems';
import {DOWN_CAUSES, ONU_STATES} from './signalGrade';

export const PROVISION_STATES = ['none', 'requested', 'ok', 'failed'] as const;
export type ProvisionState = (typeof PROVISION_STATES)[number];

export const PROVISION_STEPS = [
  'connect',
  'find_onu',
  'remove_old_onu',
  'authorize_onu',
  'configure_vlan',
  'save_configuration',
  'clear_old_olt',
] as const;
export type ProvisionStep = (typeof PROVISION_STEPS)[number];

export const OLT_VENDORS = ['huawei', 'zte', 'manual'] as const;

const READING_RETENTION_DAYS = 365;

/** The latest provisioning request of a service and its progress. */
const provisionJobSchema = z.object({
  requestId: idSchema,
  /** The old ONU whose removal the operator confirmed. */
  replacedSerial: z.string().nullable(),
  /** The steps of this request, in order. Empty on a manual OLT. */
  steps: z.array(z.enum(PROVISION_STEPS)),
  currentStep: z.enum(PROVISION_STEPS),
  failure: z
    .object({code: z.enum(OLT_FAILURE_CODES), detail: z.string()})
    .nullable(),
});
export type ProvisionJob = z.output<typeof provisionJobSchema>;

/** Every service has exactly one FTTH record, under the service's own id. */
export const ftthSchema = z.object({
  ...recordShape,
  serviceId: idSchema,
  /** The id of an OLT, the name of one that is not registered, or the empty string. */
  olt: z.string(),
  ctoId: idSchema.nullable(),
  port: z.int().nullable(),
  onuSerial: z.string(),
  /** The signal of the latest reading. */
  signalDbm: z.number().nullable(),
  vlan: z.int().nullable(),
  provisionState: z.enum(PROVISION_STATES),
  /** English text for API clients, or an operator's note. The app translates `provisionJob.failure`. */
  provisionMessage: z.string().nullable(),
  provisionJob: provisionJobSchema.nullable(),
  /** The serial last provisioned. It differs from `onuSerial` after a swap. */
  provisionedSerial: z.string().nullable(),
  /** The OLT that holds `provisionedSerial`. Null means `olt`. */
  provisionedOltId: idSchema.nullable(),
});
export type FtthData = z.output<typeof ftthSchema>;

export const ftthCollection = defineCollection({
  schema: ftthSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['ctoId', 'onuSerial'],
  summaryFields: ['port'],
  machineFields: [
    'signalDbm',
    'provisionState',
    'provisionMessage',
    'provisionJob',
    'provisionedSerial',
    'provisionedOltId',
  ],
  buildSearchKey: ftth => foldIdentifier(ftth.onuSerial),
});

/** Whether a value of `FtthData.olt` refers to a record of `olts`. */
export function isOltId(olt: string): boolean {
  return idSchema.safeParse(olt).success;
}

/** The FTTH record that a new service starts with. */
export function createEmptyFtth(
  serviceId: string,
): Omit<FtthData, 'updatedAt'> {
  return {
    id: serviceId,
    serviceId,
    olt: '',
    ctoId: null,
    port: null,
    onuSerial: '',
    signalDbm: null,
    vlan: null,
    provisionState: 'none',
    provisionMessage: null,
    provisionJob: null,
    provisionedSerial: null,
    provisionedOltId: null,
  };
}

const signalSampleShape = {
  /** Null when the ONU reported no signal. */
  signalDbm: z.number().nullable(),
  onuState: z.enum(ONU_STATES).nullable(),
  lastDownCause: z.enum(DOWN_CAUSES).nullable(),
};

/** The fields that only an OLT provides are null or empty in a meter reading. */
export const readingSchema = z.object({
  ...recordShape,
  ...signalSampleShape,
  serviceId: idSchema,
  ticketId: idSchema.nullable(),
  /** The service's splitter box when the reading was taken. */
  ctoId: idSchema.nullable(),
  source: z.enum(['olt', 'meter']),
  distanceMeters: z.int().nullable(),
  ponPort: z.string().nullable(),
  neighbors: z.array(
    z.object({
      ...signalSampleShape,
      serviceId: idSchema,
      port: z.int().nullable(),
    }),
  ),
  diagnosis: diagnosisSchema.nullable(),
  operatorId: idSchema,
  at: instantSchema,
});
export type Reading = z.output<typeof readingSchema>;

export const readingCollection = defineCollection({
  schema: readingSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['serviceId', 'ticketId', 'ctoId'],
  summaryFields: ['at'],
  retention: {field: 'at', days: READING_RETENTION_DAYS},
});

/** Connection settings reach administrators only; `password` reaches nobody. */
export const oltSchema = z.object({
  ...recordShape,
  name: z.string(),
  vendor: z.enum(OLT_VENDORS),
  writeEnabled: z.boolean(),
  host: z.string().optional(),
  port: z.int().optional(),
  username: z.string().optional(),
  password: z.string().optional(),
  legacyAlgorithms: z.boolean(),
  /** Pinned at the first login. */
  hostKeyFingerprint: z.string().nullable(),
  /** Huawei: line profile id or name. ZTE: T-CONT profile. */
  lineProfile: z.string(),
  /** Huawei: service profile id or name. ZTE: ONU type. */
  serviceProfile: z.string(),
  gemIndex: z.int(),
  /** The VLAN on the ONU side. Null uses each service's own VLAN. */
  userVlan: z.int().nullable(),
});
export type Olt = z.output<typeof oltSchema>;

export const oltCollection = defineCollection({
  schema: oltSchema,
  getReadScope: allowWith(['customer.view', 'map.view', 'admin.manage']),
  listHiddenFields: actor =>
    hasPermission(actor, 'admin.manage')
      ? ['password']
      : ['host', 'port', 'username', 'password'],
  machineFields: ['hostKeyFingerprint'],
  secretFields: ['password'],
});
