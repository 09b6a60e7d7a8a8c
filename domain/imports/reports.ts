import {z} from 'zod';
import {MAP_FEATURE_KINDS} from '../map/records';
import {IMPORT_FIELDS} from './columns';

export const ROW_OUTCOMES = [
  'created',
  'updated',
  'unchanged',
  'skipped',
  'refused',
] as const;

/** With `auto`, the name of each point decides its kind. */
export const FOLDER_TARGETS = [...MAP_FEATURE_KINDS, 'auto', 'skip'] as const;
export type FolderTarget = (typeof FOLDER_TARGETS)[number];

const reportedFieldSchema = z.enum([...IMPORT_FIELDS, 'kind', 'note', 'ports']);
export type ReportedField = z.output<typeof reportedFieldSchema>;

const rowProblemSchema = z.object({
  /** A code from the problem catalogue. */
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  field: reportedFieldSchema.optional(),
  /** The text of the cell, unless it is a password. */
  value: z.string().optional(),
});
export type RowProblem = z.output<typeof rowProblemSchema>;

const rowReportSchema = z.object({
  /** The spreadsheet's row number, or the 1-based index of a placemark. */
  row: z.int(),
  label: z.string(),
  outcome: z.enum(ROW_OUTCOMES),
  /** The main values as they were read. */
  summary: z.string().optional(),
  changedFields: z.array(reportedFieldSchema).optional(),
  /** Why the row is refused or skipped, or which of its values is not used. */
  problem: rowProblemSchema.optional(),
});
export type RowReport = z.output<typeof rowReportSchema>;

const importReportSchema = z.object({
  /** True if nothing was saved. */
  dryRun: z.boolean(),
  counts: z.record(z.enum(ROW_OUTCOMES), z.int()),
  rows: z.array(rowReportSchema),
  /** Accepted rows with a value that is not used. */
  warnings: z.array(rowReportSchema),
});
export type ImportReport = z.output<typeof importReportSchema>;

const recordCountsSchema = z.object({created: z.int(), updated: z.int()});
export type RecordCounts = z.output<typeof recordCountsSchema>;

export const customerReportSchema = importReportSchema.extend({
  customers: recordCountsSchema,
  services: recordCountsSchema,
  /** The sheet that was read. Empty for a CSV file. */
  sheet: z.string(),
  sheets: z.array(z.string()),
  columns: z.array(
    z.object({
      header: z.string(),
      sample: z.string(),
      field: z.enum(IMPORT_FIELDS).nullable(),
    }),
  ),
});
export type CustomerReport = z.output<typeof customerReportSchema>;

export const mapReportSchema = importReportSchema.extend({
  features: z.record(z.enum(MAP_FEATURE_KINDS), recordCountsSchema),
  folders: z.array(
    z.object({
      /** Folder names joined by " / ". Empty for points outside any folder. */
      path: z.string(),
      pointCount: z.int(),
      target: z.enum(FOLDER_TARGETS),
    }),
  ),
});
export type MapReport = z.output<typeof mapReportSchema>;

export const importProgressSchema = z.object({
  phase: z.enum(['reading', 'checking', 'saving']),
  /** The completed part of `phase`, from 0 to 1. */
  fraction: z.number(),
});
export type ImportProgress = z.output<typeof importProgressSchema>;
