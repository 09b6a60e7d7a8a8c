import {
  VALUE_SEPARATOR,
  type ShardLayout,
} from '../../../domain/sync/encodeShards';
import {DelimitedText} from './DelimitedText';

export type AnySummary = {id: string; [field: string]: unknown};

/** Reads the `index` text of a shard, parsing each column on first use. */
export class ShardIndex {
  readonly layout: ShardLayout;
  readonly searchKeys: DelimitedText;
  readonly ids: DelimitedText;
  private readonly columnTexts: string[];
  private readonly columns: unknown[][] = [];
  private readonly rowIndexesById = new Map<string, number>();
  private summaries: AnySummary[] | undefined;

  constructor(text: string, private readonly rowCount: number) {
    const [layout = '', ids = '', searchKeys = '', ...columnTexts] =
      text.split('\n');
    this.layout = JSON.parse(layout);
    this.ids = new DelimitedText(ids, VALUE_SEPARATOR, rowCount);
    this.searchKeys = new DelimitedText(searchKeys, VALUE_SEPARATOR, rowCount);
    this.columnTexts = columnTexts;
  }

  /** The row that holds `id`, or -1. */
  findRowIndex(id: string): number {
    let rowIndex = this.rowIndexesById.get(id);
    if (rowIndex === undefined) {
      const candidate = this.ids.findIndex(id);
      rowIndex =
        candidate >= 0 && this.ids.get(candidate) === id ? candidate : -1;
      this.rowIndexesById.set(id, rowIndex);
    }
    return rowIndex;
  }

  /** The rows whose summary field `field` equals `value`. */
  findRowIndexes(field: string, value: unknown): number[] {
    const columnIndex = this.layout.summaryFields.indexOf(field);
    // Most shards lack the value, and a text scan is cheaper than parsing.
    if (!this.columnTexts[columnIndex]?.includes(JSON.stringify(value))) {
      return [];
    }
    const column = this.getColumn(columnIndex);
    const rowIndexes = [];
    for (
      let row = column.indexOf(value);
      row >= 0;
      row = column.indexOf(value, row + 1)
    ) {
      rowIndexes.push(row);
    }
    return rowIndexes;
  }

  listSummaryValues(rowIndex: number): unknown[] {
    return this.layout.summaryFields.map(
      (_, columnIndex) => this.getColumn(columnIndex)[rowIndex],
    );
  }

  createSummary(rowIndex: number): AnySummary {
    const summary: AnySummary = {id: this.ids.get(rowIndex)};
    this.layout.summaryFields.forEach((field, columnIndex) => {
      summary[field] = this.getColumn(columnIndex)[rowIndex];
    });
    return summary;
  }

  listSummaries(): AnySummary[] {
    this.summaries ??= Array.from({length: this.rowCount}, (_, rowIndex) =>
      this.createSummary(rowIndex),
    );
    return this.summaries;
  }

  private getColumn(columnIndex: number): unknown[] {
    return (this.columns[columnIndex] ??= JSON.parse(
      this.columnTexts[columnIndex] ?? '[]',
    ));
  }
}
