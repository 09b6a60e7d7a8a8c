import {isDeepStrictEqual} from 'node:util';
import type {
  RecordVersions,
  WriteResponse,
} from '../../domain/core/defineWrite';
import type {Outcome} from '../../src/api/failures';
import {
  getTargetKey,
  type PendingChange,
  type Queue,
} from '../../src/sync/outbox/PendingChange';
import type {DemoRole} from '../demo/logins';

export interface LedgerEntry {
  role: DemoRole;
  /** As it was saved or last reapplied, before any base moved. */
  change: PendingChange;
  /** The `versions` that the server answered, once per application. */
  results: RecordVersions[];
  wasForbidden: boolean;
  /** `requested` when the app was killed before it answered. */
  discard?: 'requested' | 'confirmed';
}

/** A response omits unreadable records, so only the records in both are compared. */
function isSameApplication(left: RecordVersions, right: RecordVersions) {
  return isDeepStrictEqual({...left, ...right}, {...right, ...left});
}

/**
 * What the operators saved and what the server really answered, lost replies
 * included. It is kept outside the devices, so no fault can alter it.
 */
export class Ledger {
  readonly entries = new Map<string, LedgerEntry>();
  readonly violations: string[] = [];
  private readonly edits: {key: string; version: string; role: DemoRole}[] = [];

  recordQueue(role: DemoRole, previous: Queue, queue: Queue): void {
    for (const change of queue) {
      const entry = this.entries.get(change.id);
      const wasConflict = previous.some(
        ({id, status}) => id === change.id && status === 'conflict',
      );
      if (!entry) {
        this.entries.set(change.id, {
          role,
          change,
          results: [],
          wasForbidden: false,
        });
      } else if (wasConflict && change.status === 'pending') {
        entry.change = change;
      }
    }
  }

  recordResponse(changeId: string, outcome: Outcome<WriteResponse>): void {
    const entry = this.entries.get(changeId);
    if (!entry) {
      this.violations.push(`Change ${changeId} was sent but never saved`);
    } else if (outcome.ok) {
      this.recordAcceptance(entry, outcome.value);
    } else if (outcome.problem.code === 'conflict') {
      this.checkConflict(entry);
    } else if (outcome.problem.code === 'forbidden') {
      entry.wasForbidden = true;
    } else if (
      ['internal_error', 'file_missing', 'invalid_input'].includes(
        outcome.problem.code,
      )
    ) {
      this.reportViolation(
        entry,
        `failed with ${JSON.stringify(outcome.problem)}`,
      );
    }
  }

  reportViolation({role, change}: LedgerEntry, description: string): void {
    this.violations.push(`${change.writeName} of ${role} ${description}`);
  }

  /** True when another device edited a record of `entry` after its form opened. */
  private hasForeignEdit({role, change}: LedgerEntry): boolean {
    const base = change.baseUpdatedAt;
    const key = getTargetKey(change);
    return (
      base !== null &&
      this.edits.some(
        edit => edit.key === key && edit.role !== role && edit.version > base,
      )
    );
  }

  private checkConflict(entry: LedgerEntry): void {
    if (!this.hasForeignEdit(entry)) {
      this.reportViolation(entry, 'conflicted with its own device');
    }
  }

  private recordAcceptance(entry: LedgerEntry, {versions}: WriteResponse) {
    if (entry.results.length === 0 && this.hasForeignEdit(entry)) {
      this.reportViolation(entry, "overwrote another device's edit");
    }
    if (!entry.results.some(result => isSameApplication(result, versions))) {
      entry.results.push(versions);
    }
    for (const [key, version] of Object.entries(versions)) {
      this.edits.push({key, version: version!, role: entry.role});
    }
  }
}
