import {accept, refuse, type Result} from '../../../domain/core/result';
import {foldText} from '../../../domain/core/text';
import {IMPORT_FIELDS, type ImportField} from '../../../domain/imports/columns';
import type {CustomerImportInput} from '../../../domain/imports/endpoints';
import {matchHeader} from './headers';
import {parseStatus} from './statuses';

/** A status in some files, and a part of the address in others. */
const STATE_HEADER = /^(state|estado)$/;

export interface SourceColumn {
  header: string;
  /** The first non-empty values. */
  samples: string[];
}

/** The field of each column, or null for a column that is not imported. */
export type ColumnFields = (ImportField | null)[];

function matchColumn({header, samples}: SourceColumn) {
  const isRegion =
    STATE_HEADER.test(foldText(header)) &&
    samples.length > 0 &&
    !samples.some(parseStatus);
  return matchHeader(isRegion ? 'region' : header);
}

function detectFields(columns: SourceColumn[]): ColumnFields {
  const fields: ColumnFields = columns.map(() => null);
  const candidates = columns
    .flatMap((column, index) => {
      const match = matchColumn(column);
      const isEmpty = column.samples.length === 0;
      return match ? [{...match, index, isEmpty}] : [];
    })
    .sort(
      (left, right) =>
        Number(left.isEmpty) - Number(right.isEmpty) || left.rank - right.rank,
    );
  for (const {field, index} of candidates) {
    if (!fields.includes(field)) {
      fields[index] = field;
    } else if (field === 'phone' && !fields.includes('secondPhone')) {
      fields[index] = 'secondPhone';
    }
  }
  // A "No." column that does not follow the address numbers the rows.
  return fields.map((field, index) =>
    field === 'houseNumber' && !fields.slice(0, index).includes('address')
      ? null
      : field,
  );
}

/** Matches `columns` to fields by header, then applies the overrides in `mapping`. */
export function mapColumns(
  columns: SourceColumn[],
  mapping: CustomerImportInput['mapping'],
): Result<ColumnFields> {
  const fields = detectFields(columns).map(field =>
    field && field in mapping ? null : field,
  );
  for (const field of IMPORT_FIELDS) {
    const column = mapping[field];
    if (column === undefined || column === null) {
      continue;
    }
    const index =
      typeof column === 'number'
        ? column
        : columns.findIndex(
            ({header}) => foldText(header) === foldText(column),
          );
    if (!columns[index]) {
      const params = {name: column};
      return refuse('not_in_file', {field: `mapping.${field}`, params});
    }
    fields[index] = field;
  }
  return accept(fields);
}
