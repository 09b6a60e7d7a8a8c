import {
  HEADER_SEARCH_ROWS,
  MAX_IMPORT_COLUMNS,
} from '../../../domain/imports/limits';
import type {SheetRow} from '../runWorker';
import {matchHeader} from './headers';

const MAX_HEADER_LENGTH = 100;

/** Cells that could be a column title: short, with a letter, and no long number. */
function listTitles({cells}: SheetRow): string[] {
  return cells
    .slice(0, MAX_IMPORT_COLUMNS)
    .filter(cell => cell.length <= MAX_HEADER_LENGTH)
    .filter(cell => /\p{L}/u.test(cell) && !/\d{3}|@/.test(cell));
}

/**
 * Two known headers outweigh any number of unknown ones. A single one only
 * breaks a tie, since a title or a value such as "Active" may look like one.
 */
function scoreHeader(row: SheetRow): number {
  const titles = listTitles(row);
  const fields = new Set(
    titles.flatMap(text => matchHeader(text)?.field ?? []),
  );
  if (fields.size >= 2) {
    return fields.size * MAX_IMPORT_COLUMNS + titles.length;
  }
  return titles.length + (fields.has('name') ? 0.5 : 0);
}

/** Finds the first row that looks most like a header. Rows above it are titles. */
export function findHeader(rows: SheetRow[]): {index: number; score: number} {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(scoreHeader);
  const score = Math.max(0, ...scores);
  return {index: scores.indexOf(score), score};
}

/** Returns the first of `candidates` whose rows have the best header. */
export function selectByHeader<Candidate extends {rows: SheetRow[]}>(
  candidates: Candidate[],
): Candidate | undefined {
  const scores = candidates.map(({rows}) => findHeader(rows).score);
  return candidates[scores.indexOf(Math.max(...scores))];
}
