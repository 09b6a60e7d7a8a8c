import type {ChangedRow} from './changedRows';

/** Changed rows by the value of one field of their records. */
export class FieldIndex {
  private readonly rowsByValue = new Map<unknown, Set<ChangedRow>>();

  constructor(private readonly field: string, rows: readonly ChangedRow[]) {
    rows.forEach(row => this.addRow(row));
  }

  addRow(row: ChangedRow): void {
    const value = row.record[this.field];
    const rows = this.rowsByValue.get(value) ?? new Set();
    this.rowsByValue.set(value, rows.add(row));
  }

  removeRow(row: ChangedRow): void {
    this.rowsByValue.get(row.record[this.field])?.delete(row);
  }

  /** In no particular order. */
  findRows(values: readonly string[]): ChangedRow[] {
    return values.flatMap(value => [...(this.rowsByValue.get(value) ?? [])]);
  }
}
