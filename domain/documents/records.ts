import {z} from 'zod';
import {LANGUAGES, MAX_CONTRACT_LENGTH} from '../admin/records';
import {isTimeZone} from '../core/dates';
import {allowWith, defineCollection} from '../core/defineCollection';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  recordShape,
} from '../core/fields';
import {hasPermission, type Permission} from '../core/permissions';

/** A document's id is that of its invoice, contract signature or ticket. */
export const DOCUMENT_TYPES = ['invoice', 'contract', 'visit_report'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_READ_PERMISSIONS: Record<DocumentType, Permission> = {
  invoice: 'invoice.view',
  contract: 'ticket.view',
  visit_report: 'ticket.view',
};

/** Needed for the PDF itself, because every document prints its customer. */
export const DOCUMENT_CONTENT_PERMISSION: Permission = 'customer.view';

export const DOCUMENT_SEND_PERMISSIONS: Record<DocumentType, Permission> = {
  invoice: 'invoice.send',
  contract: 'ticket.state',
  visit_report: 'ticket.state',
};

/** Exactly what the customer was shown before signing. */
export const contractTermsSchema = z.strictObject({
  companyName: createLineSchema(),
  companyAddress: createTextSchema(),
  text: createTextSchema(MAX_CONTRACT_LENGTH),
  customerName: createLineSchema(),
  customerDocument: createLineSchema(),
  customerAddress: createTextSchema(),
  plan: createTextSchema(),
  equipment: z
    .array(
      z.strictObject({name: createLineSchema(), serial: createLineSchema()}),
    )
    .max(100),
  /** The company's settings at signing, which the PDF keeps using. */
  language: z.enum(LANGUAGES).default('en'),
  timeZone: createLineSchema().refine(isTimeZone).default('UTC'),
});
export type ContractTerms = z.output<typeof contractTermsSchema>;

/** The immutable terms of a contract signature, under that attachment's id. */
export const contractSchema = z.object({
  ...recordShape,
  terms: contractTermsSchema,
});

export const contractCollection = defineCollection({
  schema: contractSchema,
  getReadScope: allowWith('ticket.view'),
  retention: 'server-only',
});

/** One request to e-mail a document, and its outcome. */
export const emailRecordSchema = z.object({
  ...recordShape,
  documentType: z.enum(DOCUMENT_TYPES),
  documentId: idSchema,
  to: z.string(),
  state: z.enum(['waiting', 'sent', 'failed']),
  /** The SMTP reply to the last failed attempt, empty if there was none. Null before any failure. */
  error: z.string().nullable(),
  operatorId: idSchema,
  requestedAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type EmailRecord = z.output<typeof emailRecordSchema>;

export type DocumentReference = Pick<
  EmailRecord,
  'documentType' | 'documentId'
>;

export const emailCollection = defineCollection({
  schema: emailRecordSchema,
  getReadScope: actor => ({
    field: 'documentType',
    values: DOCUMENT_TYPES.filter(type =>
      hasPermission(actor, DOCUMENT_READ_PERMISSIONS[type]),
    ),
  }),
  filterFields: ['documentId'],
});
