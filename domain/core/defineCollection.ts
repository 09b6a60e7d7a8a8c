import type {z} from 'zod';
import {
  hasPermission,
  type Actor,
  type PermissionRequirement,
} from './permissions';

/** Finished records stay on the device for this many days. */
export const RETENTION_DAYS = 60;

/** The rows that an actor may read: all, none, or those whose `field` is in `values`. */
export type ReadScope<Field extends string = string> =
  | 'all'
  | 'none'
  | {field: Field; values: readonly string[]};

/**
 * When a record leaves the device: `days` after the instant in `field`,
 * together with its parent, or `server-only` for one that is never synced.
 */
export type Retention<Field extends string = string> =
  | {field: Field; days: number}
  | 'with-parent'
  | 'server-only';

type FieldOf<Schema extends z.ZodObject> = keyof z.output<Schema> & string;

/** A record type. Tables, lists, sync, the cache and OpenAPI follow from it. */
export interface CollectionDefinition<
  Schema extends z.ZodObject = z.ZodObject,
  FilterField extends string = string,
  SummaryField extends string = string,
> {
  schema: Schema;
  getReadScope(actor: Actor): ReadScope<FieldOf<Schema>>;
  /** Fields that are absent from every response to `actor`. */
  listHiddenFields?(actor: Actor): readonly FieldOf<Schema>[];
  /** Indexed fields, accepted by `RecordReader.find` and as list filters. */
  filterFields?: readonly FilterField[];
  /** Further fields that the device can scan without decoding whole records. */
  summaryFields?: readonly SummaryField[];
  /** Fields that change as a side effect, without advancing `updatedAt`. */
  machineFields?: readonly FieldOf<Schema>[];
  /** Fields that are encrypted at rest and masked in the audit trail. */
  secretFields?: readonly FieldOf<Schema>[];
  retention?: Retention<FieldOf<Schema>>;
  /** Folded text that device search scans. Results are ordered by it. */
  buildSearchKey?(record: z.output<Schema>): string;
}

export function defineCollection<
  Schema extends z.ZodObject,
  FilterField extends FieldOf<Schema> = never,
  SummaryField extends FieldOf<Schema> = never,
>(definition: CollectionDefinition<Schema, FilterField, SummaryField>) {
  return definition;
}

/** A read scope of every row for actors that meet `requirement`. */
export function allowWith(requirement: PermissionRequirement) {
  return (actor: Actor): 'all' | 'none' =>
    hasPermission(actor, requirement) ? 'all' : 'none';
}
