import {compareText} from '../core/text';
import {HISTORY_KINDS, type HistoryEntry} from './records';

/** Returns `entries` newest first. */
export function sortHistory(entries: readonly HistoryEntry[]): HistoryEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareText(right.at, left.at) ||
      compareText(right.receivedAt, left.receivedAt) ||
      HISTORY_KINDS.indexOf(right.kind) - HISTORY_KINDS.indexOf(left.kind),
  );
}
