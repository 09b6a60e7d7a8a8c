import {
  VALUE_SEPARATOR,
  type ShardLayout,
} from '../../../domain/sync/encodeShards';
import {DelimitedText} from './DelimitedText';

export type AnySummary = {id: string; [field: string]: unknown};

/** Mapping every id of a shard costs about as much as this many scans of them. */
const MAX_ID_SCANS = 100;

/** Reads the `index` text of a shard, parsing each column on first use. */
export class ShardIndex {
  readonly layout: ShardLayout;
  readonly searchKeys: DelimitedText;
  readonly ids: DelimitedText;
  private readonly columnTexts: string[];
  private readonly columns: unknown[][] = [];
  private readonly rowIndexesById = new Map<string, number>();
  private isEveryIdMapped = false;
  private summaries: AnySummary[] | undefined;

  constructor(text: string, rowCount: number) {
    const [layout = '', ids = '', searchKeys = '', ...columnTexts] =
      text.split('\n');
    this.layout = JSON.parse(layout);
    this.ids = new DelimitedText(ids, VALUE_SEPARATOR, rowCount);
    this.searchKeys = new DelimitedText(searchKeys, VALUE_SEPARATOR, rowCount);
    this.columnTexts = columnTexts;
  }

  /** The row that holds `id`, or -1. */
  findRowIndex(id: string): number {
    const {ids, rowIndexesById} = this;
    if (!this.isEveryIdMapped && rowIndexesById.size === MAX_ID_SCANS) {
      ids.listItems().forEach((rowId, row) => rowIndexesById.set(rowId, row));
      this.isEveryIdMapped = true;
    }
    let rowIndex = rowIndexesById.get(id);
    if (rowIndex === undefined && !this.isEveryIdMapped) {
      const candidate = ids.findIndex(id);
      rowIndex = candidate >= 0 && ids.get(candidate) === id ? candidate : -1;
      rowIndexesById.set(id, rowIndex);
    }
    return rowIndex ?? -1;
  }

  /** The value of summary field `field` in each row. */
  listValues(field: string): unknown[] {
    return this.getColumn(this.layout.summaryFields.indexOf(field));
  }

  /** The rows whose summary field `field` equals `value`. */
  findRowIndexes(field: string, value: unknown): number[] {
    const columnIndex = this.layout.summaryFields.indexOf(field);
    // A text scan is cheaper than parsing a column that lacks the value.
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
    return (this.summaries ??= this.createSummaries());
  }

  /** Copying a template and filling it by column takes half the time of `createSummary` per row. */
  private createSummaries(): AnySummary[] {
    const {summaryFields} = this.layout;
    const template = this.createSummary(0);
    const summaries = this.ids
      .listItems()
      .map((id): AnySummary => ({...template, id}));
    summaryFields.forEach((field, columnIndex) => {
      const column = this.getColumn(columnIndex);
      summaries.forEach((summary, rowIndex) => {
        summary[field] = column[rowIndex];
      });
    });
    return summaries;
  }

  private getColumn(columnIndex: number): unknown[] {
    return (this.columns[columnIndex] ??= JSON.parse(
      this.columnTexts[columnIndex] ?? '[]',
    ));
  }
}
