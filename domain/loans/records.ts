import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';

export const loanSchema = z.object({
  ...recordShape,
  customerId: idSchema,
  productId: idSchema,
  /** Copied from the product, which other stock groups cannot read. */
  productName: z.string(),
  sku: z.string(),
  /** Empty for a product without serials. */
  serial: z.string(),
  serialKey: z.string().nullable(),
  state: z.enum(['loaned', 'returned']),
  loanedAt: instantSchema,
  returnedAt: instantSchema.nullable(),
  /** True when the item was marked faulty on its return. */
  faulty: z.boolean(),
});
export type Loan = z.output<typeof loanSchema>;

export const loanCollection = defineCollection({
  schema: loanSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['customerId', 'serialKey'],
});
