import {z} from 'zod';
import type {Company} from '../admin/records';
import type {
  CollectionName,
  RecordKey,
  RecordOf,
  RecordSet,
} from './collections';
import {instantSchema} from './fields';
import type {HttpRoute} from './httpRoute';
import type {Actor, PermissionRequirement} from './permissions';
import type {RuleReader} from './RecordReader';
import type {Result} from './result';

export interface WriteContext {
  actor: Actor;
  company: Company;
  /** When the change was made on the device, capped at `receivedAt`. */
  at: string;
  /** The clock of whoever runs the rule. */
  receivedAt: string;
  /** An id that is the same for this change and `label` on every runner. */
  deriveId(label: string): string;
}

/** A whole record as a rule returns it. The runner sets `updatedAt`. */
export type Draft<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  'updatedAt'
>;

export type DraftSet = {[Name in CollectionName]?: readonly Draft<Name>[]};

/** A write, run unchanged by the server, the app and the in-memory API. */
export interface WriteDefinition<
  Name extends string,
  Collection extends CollectionName,
  Input extends z.ZodObject,
  Loaded,
> {
  /** Stored in device queues, so renaming a write needs a queue migration. */
  name: Name;
  route: HttpRoute;
  summary: string;
  /** Checked first. `decide` adds the checks that depend on the input. */
  permission: PermissionRequirement | 'authenticated';
  /** The collection of the target, the record that `input.id` identifies. */
  collection: Collection;
  /**
   * `create` makes the target. `update` edits it and checks `baseUpdatedAt`.
   * `action` needs the target to exist and never conflicts.
   */
  operation: 'create' | 'update' | 'action';
  /** A strict object schema that includes `id`. */
  input: Input;
  /** The request is multipart and carries a `file` part. */
  hasFile?: boolean;
  /** The app sends the write at once instead of queueing it. */
  requiresConnection?: boolean;
  /** Queued edits of the records that it loads never hold this write back. */
  dependsOnExistenceOnly?: boolean;
  load(
    reader: RuleReader,
    input: z.output<Input>,
    context: WriteContext,
  ): Promise<Loaded>;
  /** Pure. Returns every record that the write creates or changes. */
  decide(
    loaded: Loaded,
    input: z.output<Input>,
    context: WriteContext,
  ): Result<DraftSet>;
  /** Records that the write needs besides those that it loads by id. */
  listDependencies?(loaded: Loaded, input: z.output<Input>): RecordKey[];
}

export type AnyWrite = WriteDefinition<
  string,
  CollectionName,
  z.ZodObject,
  unknown
>;

export type WriteInput<Write extends AnyWrite> = z.input<Write['input']>;

export function defineWrite<
  Name extends string,
  Collection extends CollectionName,
  Input extends z.ZodObject,
  Loaded,
>(definition: WriteDefinition<Name, Collection, Input, Loaded>) {
  return definition;
}

/** `updatedAt` values by record. */
export type RecordVersions = Partial<Record<RecordKey, string>>;

/** Body fields that every write accepts beside its own input. */
export const writeEnvelopeSchema = z.object({
  baseUpdatedAt: instantSchema.nullish(),
  at: instantSchema.optional(),
});

export interface WriteResponse<Name extends CollectionName = CollectionName> {
  /** The target, or null if the operator may not read it. */
  item: RecordOf<Name> | null;
  /** Every other readable record that the write touched. */
  changed: RecordSet;
  /** The versions that this write gave the records it created or checked. */
  versions: RecordVersions;
}
