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
  state: z.enum(['loaned', 'returned']),
  loanedAt: instantSchema,
  returnedAt: instantSchema.nullable(),
});
export type Loan = z.output<typeof loanSchema>;

export const loanCollection = defineCollection({
  schema: loanSchema,
  getReadScope: allowWith('customer.view'),
  filterFields: ['customerId', 'serial'],
});
