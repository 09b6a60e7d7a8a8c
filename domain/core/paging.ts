import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

const DEFAULT_PAGE_SIZE = 200;
const MAX_PAGE_SIZE = 5000;

/** The query fields that every list accepts. */
export const pagingSchema = z.strictObject({
  updatedSince: instantSchema.optional(),
  /** The `next` value of the previous page. */
  after: idSchema.optional(),
  limit: z.int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
