import {z} from 'zod';
import {
  allowWith,
  defineCollection,
  RETENTION_DAYS,
} from '../core/defineCollection';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
} from '../core/fields';

export const FEASIBILITY_STATES = [
  'open',
  'in_progress',
  'feasible',
  'not_feasible',
  'cancelled',
] as const;
export type FeasibilityState = (typeof FEASIBILITY_STATES)[number];

export const feasibilitySchema = z.object({
  ...recordShape,
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  state: z.enum(FEASIBILITY_STATES),
  assigneeId: idSchema.nullable(),
  /** The customer that the request was converted into. */
  customerId: idSchema.nullable(),
  createdAt: instantSchema,
  /** When the server received the final state. */
  finishedAt: instantSchema.nullable(),
});
export type Feasibility = z.output<typeof feasibilitySchema>;

export const feasibilityCollection = defineCollection({
  schema: feasibilitySchema,
  getReadScope: allowWith('feasibility.view'),
  filterFields: ['assigneeId', 'state'],
  summaryFields: ['createdAt', 'finishedAt'],
  retention: {field: 'finishedAt', days: RETENTION_DAYS},
});
