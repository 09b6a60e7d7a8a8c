import {accept, refuse, type Result} from '../../../domain/core/result';
import {isIdentifyingField} from '../../../domain/imports/columns';
import type {CustomerImportInput} from '../../../domain/imports/endpoints';
import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '../../../domain/imports/limits';
import type {CustomerReport} from '../../../domain/imports/reports';
import {MASKED_VALUE} from '../../database/audit';
import {runWorker, type Sheet, type SheetRow} from '../runWorker';
import {findHeader, selectByHeader} from './findHeader';
import {mapColumns, type SourceColumn} from './mapColumns';
import {parseCsv} from './parseCsv';

/** The first bytes of a ZIP archive (XLSX) and of a compound file (XLS). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const SAMPLE_ROW_COUNT = 200;
const MAX_SAMPLE_LENGTH = 80;

export interface Table {
  layout: Pick<CustomerReport, 'sheet' | 'sheets' | 'columns'>;
  /** The rows below the header. */
  rows: SheetRow[];
  /** In a delimited file, a surplus cell means that the row's cells have shifted. */
  isDelimited: boolean;
}

async function readCsvSheets(content: Buffer): Promise<Result<Sheet[]>> {
  const text = await runWorker('readText', content);
  const rows = text.ok ? await parseCsv(text.value) : text;
  return rows.ok ? accept([{name: '', rows: rows.value}]) : rows;
}

function selectSheet(sheets: Sheet[], name?: string): Result<Sheet> {
  if (name) {
    const sheet = sheets.find(candidate => candidate.name === name);
    return sheet
      ? accept(sheet)
      : refuse('not_in_file', {field: 'sheet', params: {name}});
  }
  const sheet = selectByHeader(sheets);
  return sheet ? accept(sheet) : refuse('no_rows');
}

function listColumns(
  headers: string[],
  rows: SheetRow[],
  columnCount: number,
): SourceColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return Array.from({length: columnCount}, (_item, index) => ({
    header: (headers[index] ?? '').trim().slice(0, MAX_SAMPLE_LENGTH),
    samples: sampleRows
      .map(({cells}) => (cells[index] ?? '').trim().slice(0, MAX_SAMPLE_LENGTH))
      .filter(Boolean),
  }));
}

function splitSheet(sheet: Sheet, hasHeader: boolean, isDelimited: boolean) {
  const headerIndex = hasHeader ? findHeader(sheet.rows).index : -1;
  const headers = sheet.rows[headerIndex]?.cells ?? [];
  const rows = sheet.rows.slice(headerIndex + 1);
  const columnCount =
    isDelimited && hasHeader
      ? headers.length
      : rows.reduce(
          (max, row) => Math.max(max, row.cells.length),
          headers.length,
        );
  if (rows.length === 0) {
    return refuse('no_rows');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    return refuse('too_many_rows', {params: {max: MAX_IMPORT_ROWS}});
  }
  if (columnCount > MAX_IMPORT_COLUMNS) {
    return refuse('too_many_columns', {params: {max: MAX_IMPORT_COLUMNS}});
  }
  return accept({rows, columns: listColumns(headers, rows, columnCount)});
}

/** Reads a spreadsheet by its content, whatever its file name, and maps its columns. */
export async function readTable(
  content: Buffer,
  input: CustomerImportInput,
): Promise<Result<Table>> {
  const isDelimited = !WORKBOOK_SIGNATURES.includes(
    content.toString('hex', 0, 4),
  );
  const sheets = isDelimited
    ? await readCsvSheets(content)
    : await runWorker('readWorkbook', content);
  if (!sheets.ok) {
    return sheets;
  }
  const filledSheets = sheets.value.filter(({rows}) => rows.length > 0);
  const sheet = selectSheet(filledSheets, input.sheet);
  if (!sheet.ok) {
    return sheet;
  }
  const body = splitSheet(sheet.value, input.hasHeader, isDelimited);
  if (!body.ok) {
    return body;
  }
  const fields = mapColumns(body.value.columns, input.mapping);
  if (!fields.ok) {
    return fields;
  }
  // A dry run continues, so that its report lists the columns to choose from.
  if (!input.dryRun && !fields.value.some(isIdentifyingField)) {
    return refuse('name_column_missing', {field: 'mapping.name'});
  }
  const columns = body.value.columns.map(({header, samples}, index) => {
    const field = fields.value[index] ?? null;
    const sample = field === 'pppoePass' ? MASKED_VALUE : samples[0] ?? '';
    return {header, sample, field};
  });
  const layout = {
    sheet: sheet.value.name,
    sheets: filledSheets.map(({name}) => name),
    columns,
  };
  return accept({layout, rows: body.value.rows, isDelimited});
}
