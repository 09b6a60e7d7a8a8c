import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse, type Options} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {accept, refuse, type Result} from '../../../domain/core/result';
import {
  HEADER_SEARCH_ROWS,
  MAX_IMPORT_ROWS,
} from '../../../domain/imports/limits';
import type {SheetRow} from '../runWorker';
import {selectByHeader} from './findHeader';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 32 * 1024;
const MAX_RECORD_BYTES = 1024 * 1024;
const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS;

/** Excel's optional first line, which it does not show as a row. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t ]*(?:\r\n|\r|\n)/i;

/** Binary data, PDF, markup or JSON. */
const OTHER_FORMAT = /\0|^\s*(%PDF-|<[?!a-z]|\{|\[\s*\{)/i;

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function hasText(cells: string[]): boolean {
  return cells.some(cell => cell.trim());
}

/** The delimiter is the one that yields the best header, whatever the titles and values contain. */
function selectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parseSync(text.slice(0, CHUNK_BYTES), {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      skip_records_with_empty_values: true,
      to: HEADER_SEARCH_ROWS,
    }).map((cells, index) => ({number: index + 1, cells})),
  }));
  return selectByHeader(candidates)?.delimiter;
}

async function* splitIntoChunks(text: string, isStopped: () => boolean) {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
    if (isStopped()) {
      return;
    }
  }
}

/** Parses `fileText` in chunks, between which other requests are handled. */
export async function parseCsv(fileText: string): Promise<Result<SheetRow[]>> {
  if (OTHER_FORMAT.test(fileText.slice(0, 1024))) {
    return refuse('not_a_spreadsheet');
  }
  const text = fileText.replace(DELIMITER_DECLARATION, '');
  const delimiter =
    DELIMITER_DECLARATION.exec(fileText)?.[1] ?? selectDelimiter(text);
  const rows: SheetRow[] = [];
  const isOverLimit = () => rows.length > MAX_SHEET_ROWS;
  let rowCount = 0;
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter,
    max_record_size: MAX_RECORD_BYTES,
  }).on('data', (cells: string[]) => {
    rowCount++;
    if (hasText(cells)) {
      rows.push({number: rowCount, cells});
    }
  });
  try {
    await pipeline(splitIntoChunks(text, isOverLimit), parser);
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    if (!isOverLimit()) {
      return refuse('unclosed_quote', {params: {row: parser.info.records + 1}});
    }
  }
  return isOverLimit()
    ? refuse('too_many_rows', {params: {max: MAX_IMPORT_ROWS}})
    : accept(rows);
}
