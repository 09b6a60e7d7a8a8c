import {MAX_LISTED_ROWS} from '../../domain/imports/limits';
import type {RowReport} from '../../domain/imports/reports';

const MAX_LABEL_LENGTH = 200;

/** Collects the row outcomes of an import report. */
export class RowLog {
  private readonly counts = {
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    refused: 0,
  };
  private readonly rows: RowReport[] = [];
  private readonly warnings: RowReport[] = [];

  add(row: RowReport): void {
    const {outcome, label, problem} = row;
    this.counts[outcome]++;
    if (this.counts[outcome] <= MAX_LISTED_ROWS) {
      this.rows.push({...row, label: label.slice(0, MAX_LABEL_LENGTH)});
    }
    const isAccepted = outcome !== 'skipped' && outcome !== 'refused';
    if (isAccepted && problem && this.warnings.length < MAX_LISTED_ROWS) {
      this.warnings.push(row);
    }
  }

  toReport() {
    const rows = [...this.rows].sort((left, right) => left.row - right.row);
    return {counts: this.counts, rows, warnings: this.warnings};
  }
}
