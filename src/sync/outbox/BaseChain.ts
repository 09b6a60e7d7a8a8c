/**
 * Base chaining keeps a device from conflicting with itself. When the server
 * accepts this device's write on base B and gives the record version V, nobody
 * else edited the record in between, so every other local base B becomes V.
 * A version from a pull never moves a base.
 */
import type {RecordKey} from '../../../domain/core/collections';
import type {RecordVersions} from '../../../domain/core/defineWrite';
import {
  getBases,
  getTargetKey,
  splitBases,
  UNSYNCED_VERSION,
  type PendingChange,
} from './PendingChange';

export class BaseChain {
  /** Also serves forms that were opened before the write was accepted. */
  private readonly successors = new Map<string, string>();

  /** Records that the write sent with `bases` produced `versions`. */
  addAcceptedWrite(bases: RecordVersions, versions: RecordVersions): void {
    for (const [key, version] of Object.entries(versions)) {
      const base = bases[key as RecordKey] ?? UNSYNCED_VERSION;
      if (version && version > base) {
        this.successors.set(`${key}@${base}`, version);
      }
    }
  }

  advanceBases(bases: RecordVersions): RecordVersions {
    return Object.fromEntries(
      Object.entries(bases).map(([key, base]) => [
        key,
        this.advanceBase(key, base),
      ]),
    );
  }

  /** Returns `change` itself when none of its bases moves. */
  advanceChange(change: PendingChange): PendingChange {
    const bases = getBases(change);
    const isBehind = Object.entries(bases).some(
      ([key, base]) => this.advanceBase(key, base) !== base,
    );
    if (!isBehind) {
      return change;
    }
    const advancedBases = this.advanceBases(bases);
    return {...change, ...splitBases(getTargetKey(change), advancedBases)};
  }

  private advanceBase(key: string, base?: string): string | undefined {
    const successor = this.successors.get(`${key}@${base}`);
    return successor ? this.advanceBase(key, successor) : base;
  }
}
