import {z} from 'zod';
import {defineEndpoint, defineFileEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';
import {mapFeatureFields} from '../map/fields';
import {IMPORT_FIELDS} from './columns';
import {MAX_IMPORT_BYTES} from './limits';
import {
  customerReportSchema,
  FOLDER_TARGETS,
  importProgressSchema,
  mapReportSchema,
} from './reports';

export const DEFAULT_PORT_COUNT = 16;

export const portCountSchema = mapFeatureFields.ports.unwrap();

const importOptionsSchema = z.strictObject({
  dryRun: z.boolean().default(false),
  /** Imports the other rows of a file that has refused rows. */
  skipRefused: z.boolean().default(false),
  /** Chosen by a caller that polls `getImportProgress` while it waits. */
  progressId: idSchema.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export const importCustomers = defineEndpoint({
  name: 'importCustomers',
  route: 'POST /imports/customers',
  summary: 'Import customers and their services from CSV, XLSX or XLS',
  permission: 'admin.manage',
  readPermissions: ['customer.view', 'map.view'],
  maxFileBytes: MAX_IMPORT_BYTES,
  input: importOptionsSchema.extend({
    /** Overrides the column of a field: a header, a 0-based index, or null for none. */
    mapping: z
      .partialRecord(
        z.enum(IMPORT_FIELDS),
        z.union([z.string(), z.int().min(0), z.null()]),
      )
      .default({}),
    sheet: z.string().optional(),
    hasHeader: z.boolean().default(true),
  }),
  output: customerReportSchema,
});
export type CustomerImportInput = z.output<typeof importCustomers.input>;

export const importMap = defineEndpoint({
  name: 'importMap',
  route: 'POST /imports/map',
  summary: 'Import poles, splitter boxes and markers from KML or KMZ',
  permission: 'admin.manage',
  readPermissions: ['map.view'],
  maxFileBytes: MAX_IMPORT_BYTES,
  input: importOptionsSchema.extend({
    /** Overrides the kind of a folder, given by its path or its name. */
    mapping: z.record(z.string(), z.enum(FOLDER_TARGETS)).default({}),
    defaultPorts: portCountSchema.default(DEFAULT_PORT_COUNT),
  }),
  output: mapReportSchema,
});
export type MapImportInput = z.output<typeof importMap.input>;

export const getImportProgress = defineEndpoint({
  name: 'getImportProgress',
  route: 'GET /imports/:id/progress',
  summary: 'Read the progress of the running import with this progressId',
  permission: 'admin.manage',
  input: z.object({id: idSchema}),
  output: z.object({progress: importProgressSchema.nullable()}),
});

export const exportCustomers = defineFileEndpoint({
  name: 'exportCustomers',
  route: 'GET /exports/customers',
  summary: 'Download every customer as CSV, one row per service',
  permission: 'admin.manage',
  readPermissions: ['customer.view', 'map.view'],
  input: z.object({}),
  contentType: 'text/csv',
});

export const exportInvoices = defineFileEndpoint({
  name: 'exportInvoices',
  route: 'GET /exports/invoices',
  summary: 'Download every invoice as CSV',
  permission: 'admin.manage',
  readPermissions: ['customer.view', 'invoice.view'],
  input: z.object({}),
  contentType: 'text/csv',
});
