import {z} from 'zod';
import {
  allowWith,
  defineCollection,
  RETENTION_DAYS,
} from '../core/defineCollection';
import {dateSchema, idSchema, instantSchema, recordShape} from '../core/fields';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const invoiceSchema = z.object({
  ...recordShape,
  /** Null until the server assigns it. */
  number: z.int().nullable(),
  customerId: idSchema,
  /** In minor units of the company's currency. */
  amount: z.int(),
  dueDate: dateSchema,
  description: z.string(),
  paid: z.boolean(),
  paidAt: instantSchema.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  paymentReference: z.string().nullable(),
  voided: z.boolean(),
  /** Why the invoice was voided or its last payment was undone. */
  reversalReason: z.string().nullable(),
  createdAt: instantSchema,
  /** When the payment or the voiding was recorded. Null while money is owed. */
  finishedAt: instantSchema.nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceCollection = defineCollection({
  schema: invoiceSchema,
  getReadScope: allowWith('invoice.view'),
  filterFields: ['customerId', 'paid'],
  summaryFields: ['number', 'amount', 'dueDate', 'voided'],
  machineFields: ['number'],
  retention: {field: 'finishedAt', days: RETENTION_DAYS},
});
