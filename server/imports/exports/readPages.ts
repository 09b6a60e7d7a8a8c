import {runStatement} from '../../database/runStatement';
import type {Database} from '../../database/tables';

/**
 * Reads pages of `query` until one is empty. Its `$1` is null, and then
 * the `getKey` of the previous page's last row. PostgreSQL reads a page while
 * the caller handles the one before it.
 */
export async function* readPages<Row>(
  database: Database,
  query: string,
  getKey: (row: Row) => unknown,
): AsyncGenerator<Row[]> {
  // The queries name their columns, so rows skip the camelCase plugin.
  const executor = database.withoutPlugins();
  const readPage = (key: unknown) => runStatement<Row>(executor, query, [key]);
  let page = await readPage(null);
  while (page.length > 0) {
    const nextPage = readPage(getKey(page.at(-1) as Row));
    // The await below rethrows. Until then, a rejection would count as unhandled.
    nextPage.catch(() => {});
    yield page;
    page = await nextPage;
  }
}
