/**
 * Base chaining keeps a device from conflicting with itself. When the server
 * accepts this device's write on base B and gives the record version V, nobody
 * else edited the record in between, so every other local base B becomes V.
 * A version from a pull never moves a base.
 */
import type {RecordKey} from '../../../domain/core/collections';
import type {RecordVersions} from '../../../domain/core/defineWrite';
import {
  getTargetKey,
  UNSYNCED_VERSION,
  type PendingChange,
} from './PendingChange';

export class BaseChain {
  /** Also serves forms that were opened before the write was accepted. */
  private readonly successors = new Map<string, string>();

  /** Records that the write sent with `targetBase` produced `versions`. */
  addAcceptedWrite(
    targetKey: RecordKey,
    targetBase: string | null,
    versions: RecordVersions,
  ): void {
    for (const [key, version] of Object.entries(versions)) {
      // Any other record in `versions` was created by the write.
      const base =
        key === targetKey && targetBase ? targetBase : UNSYNCED_VERSION;
      if (version && version > base) {
        this.successors.set(`${key}@${base}`, version);
      }
    }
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
