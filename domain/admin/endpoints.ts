import {z} from 'zod';
import {COLLECTION_NAMES} from '../core/collections';
import {defineEndpoint, defineFileEndpoint} from '../core/defineEndpoint';
import {idSchema, instantSchema} from '../core/fields';
import {LANGUAGES} from './records';

export const getCompanyLogo = defineFileEndpoint({
  name: 'getCompanyLogo',
  route: 'GET /company/:id/logo',
  summary: 'Download the logo',
  permission: 'authenticated',
  input: z.object({id: idSchema}),
  contentType: 'image/*',
});

/** The server supplies these, because Hermes has no `Intl` lists or display names. */
export const listRegionalOptions = defineEndpoint({
  name: 'listRegionalOptions',
  route: 'GET /regional-options',
  summary: 'List the currencies and time zones that a company may use',
  permission: 'admin.manage',
  input: z.object({language: z.enum(LANGUAGES).default('en')}),
  output: z.object({
    currencies: z.array(z.object({code: z.string(), name: z.string()})),
    timeZones: z.array(z.string()),
  }),
});

const signedInDeviceSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: instantSchema,
  lastSyncAt: instantSchema.nullable(),
  /** True for the device that made this request. */
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

export const listDevices = defineEndpoint({
  name: 'listDevices',
  route: 'GET /operators/:id/devices',
  summary: "List an operator's signed-in devices",
  permission: 'admin.manage',
  input: z.object({id: idSchema}),
  output: z.object({items: z.array(signedInDeviceSchema)}),
});

export const revokeDevice = defineEndpoint({
  name: 'revokeDevice',
  route: 'DELETE /devices/:id',
  summary: "End one device's session",
  permission: 'admin.manage',
  input: z.object({id: idSchema}),
  output: z.object({}),
});

export const AUDIT_PAGE_SIZE = 50;

const fieldValuesSchema = z.record(z.string(), z.unknown());

const auditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  /** Null for a change that the server made by itself. */
  operatorId: idSchema.nullable(),
  /** The name of the write, job or command. */
  action: z.string(),
  collection: z.enum(COLLECTION_NAMES),
  recordId: idSchema,
  /** The current values that name the record, for devices that no longer hold it. */
  labelFields: fieldValuesSchema,
  /** The previous values of the changed fields. Null for a new record. */
  before: fieldValuesSchema.nullable(),
  after: fieldValuesSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const listAuditEntries = defineEndpoint({
  name: 'listAuditEntries',
  route: 'GET /audit',
  summary: 'List who changed what and when, newest first',
  permission: 'audit.view',
  input: z.object({
    collection: z.enum(COLLECTION_NAMES).optional(),
    recordId: idSchema.optional(),
    operatorId: idSchema.optional(),
    /** The `next` value of the previous page. */
    after: z.int().min(1).optional(),
    limit: z.int().min(1).max(200).default(AUDIT_PAGE_SIZE),
  }),
  output: z.object({
    items: z.array(auditEntrySchema),
    next: z.int().nullable(),
  }),
});
