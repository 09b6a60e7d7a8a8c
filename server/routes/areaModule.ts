import type {z} from 'zod';
import type {Company} from '../../domain/admin/records';
import type {
  AnyRecord,
  CollectionName,
  RecordOf,
} from '../../domain/core/collections';
import type {AnyWrite} from '../../domain/core/defineWrite';
import type {Actor} from '../../domain/core/permissions';
import type {RecordChange} from '../../domain/core/recordChanges';
import type {Refusal} from '../../domain/core/result';
import type {ServerContext} from '../context';
import type {Transaction} from '../database/transaction';
import type {Task} from '../jobs/tasks';
import type {UploadedFile} from '../middleware/readRequest';
import type {EndpointHandler} from './implementEndpoint';

/** What an area adds to the routes that follow from its declarations. */
export interface AreaModule {
  handlers?: readonly EndpointHandler[];
  effects?: readonly WriteEffect[];
  tasks?: readonly Task[];
  decorators?: readonly RecordDecorator[];
}

export interface WriteEvent<Input = unknown> {
  input: Input;
  actor: Actor;
  /** The company as the rule saw it. */
  company: Company;
  changes: readonly RecordChange[];
  file?: UploadedFile;
  transaction: Transaction;
  /** An effect must query through `transaction`, so the pool is left out. */
  context: Pick<ServerContext, 'settings' | 'logger'>;
}

export interface WriteEffect {
  writeName: string;
  run(event: WriteEvent): Promise<Refusal | void>;
}

/** `run` follows the saving of `write`, in its transaction. A refusal rolls it back. */
export function defineEffect<Write extends AnyWrite>(
  write: Write,
  run: (event: WriteEvent<z.output<Write['input']>>) => Promise<Refusal | void>,
): WriteEffect {
  return {writeName: write.name, run};
}

export interface ReadRequest {
  context: ServerContext;
  actor: Actor;
}

export interface RecordDecorator {
  collection: CollectionName;
  /** The schemas of the added fields, for OpenAPI. */
  shape: z.ZodRawShape;
  decorate(records: AnyRecord[], request: ReadRequest): Promise<AnyRecord[]>;
}

/** Adds derived fields to the records of `GET /<collection>` and `GET /<collection>/{id}`. */
export function defineDecorator<Name extends CollectionName>(
  collection: Name,
  shape: z.ZodRawShape,
  decorate: (
    records: RecordOf<Name>[],
    request: ReadRequest,
  ) => Promise<RecordOf<Name>[]>,
): RecordDecorator {
  return {collection, shape, decorate};
}
