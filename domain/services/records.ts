import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {foldIdentifier} from '../core/text';

export const SERVICE_STATUSES = [
  'pending',
  'active',
  'suspended',
  'cancelled',
] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

export const serviceSchema = z.object({
  ...recordShape,
  customerId: idSchema,
  plan: z.string(),
  status: z.enum(SERVICE_STATUSES),
  pppoeUser: z.string(),
  /** Absent for groups without `service.credentials`. */
  pppoePass: z.string().optional(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});
export type Service = z.output<typeof serviceSchema>;

export const serviceCollection = defineCollection({
  schema: serviceSchema,
  getReadScope: allowWith('customer.view'),
  listHiddenFields: actor =>
    hasPermission(actor, 'service.credentials') ? [] : ['pppoePass'],
  filterFields: ['customerId'],
  summaryFields: ['plan'],
  secretFields: ['pppoePass'],
  buildSearchKey: service => foldIdentifier(service.pppoeUser),
});
