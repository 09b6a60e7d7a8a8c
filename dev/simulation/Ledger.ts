import type {WriteResponse} from '../../domain/core/defineWrite';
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
  /** The distinct `versions` that the server answered. Each is one application. */
  results: Set<string>;
  wasForbidden: boolean;
  /** `requested` when the app was killed before it answered. */
  discard?: 'requested' | 'confirmed';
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
          results: new Set(),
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
    if (entry.results.size === 0 && this.hasForeignEdit(entry)) {
      this.reportViolation(entry, "overwrote another device's edit");
    }
    const versionEntries = Object.entries(versions).sort();
    entry.results.add(JSON.stringify(versionEntries));
    for (const [key, version] of versionEntries) {
      this.edits.push({key, version: version!, role: entry.role});
    }
  }
}
