import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {latitudeSchema, longitudeSchema, recordShape} from '../core/fields';
import {buildCustomerSearchKey} from './search';

export const CUSTOMER_STATUSES = ['active', 'suspended', 'cancelled'] as const;
export type CustomerStatus = (typeof CUSTOMER_STATUSES)[number];

export const customerSchema = z.object({
  ...recordShape,
  name: z.string(),
  document: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  status: z.enum(CUSTOMER_STATUSES),
});
export type Customer = z.output<typeof customerSchema>;

export const customerCollection = defineCollection({
  schema: customerSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['status'],
  buildSearchKey: buildCustomerSearchKey,
});
