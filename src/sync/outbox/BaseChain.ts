/**
 * Base chaining keeps a device from conflicting with itself. When the server
 * accepts this device's write on base B and gives the record version V, nobody
 * else edited the record in between, so every other local base B becomes V.
 * A version from a pull never moves a base.
 */
import {
  toRecordKey,
  type CollectionName,
  type RecordKey,
} from '../../../domain/core/collections';
import type {WriteResponse} from '../../../domain/core/defineWrite';
import {
  getTargetKey,
  UNSYNCED_VERSION,
  type PendingChange,
} from './PendingChange';

/** A write of this device that the server has applied. */
export interface AcceptedWrite {
  changeId: string;
  collection: CollectionName;
  targetId: string;
  baseUpdatedAt: string | null;
  response: WriteResponse;
}

/** Immutable. It also serves forms that were opened before a write was accepted. */
export class BaseChain {
  constructor(
    private readonly successors: ReadonlyMap<string, string> = new Map(),
  ) {}

  /** The chain with the versions that `writes` produced. */
  addAcceptedWrites(writes: readonly AcceptedWrite[]): BaseChain {
    const successors = new Map(this.successors);
    for (const {collection, targetId, baseUpdatedAt, response} of writes) {
      const targetKey = toRecordKey(collection, targetId);
      for (const [key, version] of Object.entries(response.versions)) {
        // Any other record in `versions` was created by the write.
        const base =
          key === targetKey && baseUpdatedAt ? baseUpdatedAt : UNSYNCED_VERSION;
        if (version && version > base) {
          successors.set(`${key}@${base}`, version);
        }
      }
    }
    return new BaseChain(successors);
  }

  advanceBase(key: RecordKey, base: string): string {
    const successor = this.successors.get(`${key}@${base}`);
    return successor ? this.advanceBase(key, successor) : base;
  }

  /** Returns `change` itself when its base does not move. */
  advanceChange(change: PendingChange): PendingChange {
    const baseUpdatedAt =
      change.baseUpdatedAt &&
      this.advanceBase(getTargetKey(change), change.baseUpdatedAt);
    return baseUpdatedAt === change.baseUpdatedAt
      ? change
      : {...change, baseUpdatedAt};
  }
}
