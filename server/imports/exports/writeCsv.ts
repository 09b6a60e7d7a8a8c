import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';
import type {Company} from '../../../domain/admin/records';
import {getDecimalMark} from '../../../domain/invoices/money';
import {getImportText, type ImportTextKey} from '../texts';

export type CsvRow<Column extends string> = Partial<
  Record<Column, string | number | null>
>;

/**
 * Streams `pages` as CSV that Excel opens in the company's locale. Text that
 * starts like a formula gets an apostrophe, and all text is quoted, so that
 * another locale's delimiter cannot start a new cell inside it.
 */
export function writeCsv<Column extends ImportTextKey>(
  {language, numberLocale}: Company,
  columns: readonly Column[],
  pages: AsyncIterable<CsvRow<Column>[]>,
): Readable {
  const translate = getImportText(language);
  const decimalMark = getDecimalMark(numberLocale);
  const options = {
    columns: columns.map(key => ({key, header: translate(key)})),
    delimiter: decimalMark === ',' ? ';' : ',',
    record_delimiter: '\r\n',
    escape_formulas: true,
    quoted_string: true,
    cast: {number: (value: number) => String(value).replace('.', decimalMark)},
  };
  async function* generateChunks() {
    yield stringify([], {...options, bom: true, header: true});
    for await (const rows of pages) {
      yield stringify(rows, options);
    }
  }
  return Readable.from(generateChunks(), {objectMode: false});
}
