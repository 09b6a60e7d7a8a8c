import {CompiledQuery} from 'kysely';
import type {Database} from './tables';

/**
 * Runs SQL text with `$n` parameters. The statements of every request use it,
 * because building and compiling a query costs more CPU than sending it.
 */
export async function runStatement<Row>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(text, values)))
    .rows;
}
