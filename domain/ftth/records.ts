import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {foldIdentifier} from '../core/text';

export const PROVISION_STATES = ['none', 'requested', 'ok', 'failed'] as const;
export const OLT_VENDORS = ['huawei', 'zte', 'manual'] as const;

/** Every service has exactly one FTTH record, under the service's own id. */
export const ftthSchema = z.object({
  ...recordShape,
  serviceId: idSchema,
  /** The id of an OLT, or the empty string. */
  olt: z.string(),
  ctoId: idSchema.nullable(),
  port: z.int().nullable(),
  onuSerial: z.string(),
  signalDbm: z.number().nullable(),
  vlan: z.int().nullable(),
  provisionState: z.enum(PROVISION_STATES),
  provisionMessage: z.string().nullable(),
  /** The serial last provisioned. It differs from `onuSerial` after a swap. */
  provisionedSerial: z.string().nullable(),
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
    'provisionedSerial',
  ],
  buildSearchKey: ftth => foldIdentifier(ftth.onuSerial),
});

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
    provisionedSerial: null,
  };
}

export const readingSchema = z.object({
  ...recordShape,
  serviceId: idSchema,
  ticketId: idSchema.nullable(),
  source: z.enum(['olt', 'meter']),
  /** Null when the ONU reported no signal. */
  signalDbm: z.number().nullable(),
  operatorId: idSchema,
  at: instantSchema,
});
export type Reading = z.output<typeof readingSchema>;

export const readingCollection = defineCollection({
  schema: readingSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['serviceId', 'ticketId'],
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
});
export type Olt = z.output<typeof oltSchema>;

export const oltCollection = defineCollection({
  schema: oltSchema,
  getReadScope: allowWith(['customer.view', 'map.view', 'admin.manage']),
  listHiddenFields: actor =>
    hasPermission(actor, 'admin.manage')
      ? ['password']
      : ['host', 'port', 'username', 'password'],
  secretFields: ['password'],
});
