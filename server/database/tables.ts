/** Table types for Kysely, in camelCase. The SQL names are in snake_case. */
import type {Generated, JSONColumnType, Kysely} from 'kysely';
import type {CollectionName, RecordOf} from '../../domain/core/collections';
import type {WriteReceipt} from '../../domain/core/writeReceipt';
import type {ImportProgress} from '../../domain/imports/reports';

type CamelCase<Name extends string> = Name extends `${infer Head}-${infer Tail}`
  ? `${Head}${Capitalize<CamelCase<Tail>>}`
  : Name;

/** For reading only: secret fields hold ciphertext, and `saveChanges` does the writing. */
type RecordTables = {
  [Name in CollectionName as CamelCase<Name>]: Required<RecordOf<Name>>;
};

export type AuditValues = Record<string, unknown>;

export interface Tables extends RecordTables {
  sessions: {
    id: Generated<string>;
    tokenHash: string;
    operatorId: string;
    deviceName: string;
    createdAt: Generated<string>;
    lastUsedAt: Generated<string>;
    lastSyncAt: string | null;
  };
  signInChallenges: {
    id: Generated<number>;
    email: string;
    codeHash: string;
    tokenHash: string;
    attemptCount: Generated<number>;
    expiresAt: string;
  };
  writeReceipts: {
    operatorId: string;
    idempotencyKey: string;
    writeName: string;
    /** Null only inside the transaction that has claimed the key. */
    receipt: JSONColumnType<WriteReceipt | null, undefined>;
  };
  auditEntries: {
    id: Generated<number>;
    at: Generated<string>;
    /** Null for a change that the server made by itself. */
    operatorId: string | null;
    /** The name of the write, job or command. */
    action: string;
    collection: CollectionName;
    recordId: string;
    /** The previous values of the changed fields. Null for a new record. */
    before: JSONColumnType<AuditValues | null, string | null>;
    after: JSONColumnType<AuditValues>;
  };
  files: {key: string; contentType: string; content: Buffer};
  importProgress: ImportProgress & {id: string; startedAt: Generated<string>};
  jobRunners: {id: string; seenAt: Generated<string>};
  secretKeyCheck: {signature: string};
}

/** The connection pool, or one transaction. */
export type Database = Kysely<Tables>;
