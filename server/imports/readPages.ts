import {sql} from 'kysely';
import type {CollectionName, RecordOf} from '../../domain/core/collections';
import type {Condition} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';

const PAGE_SIZE = 1000;

/** Reads a whole collection in pages, ordered by the unique column `key`. */
export async function* readPages<Name extends CollectionName>(
  records: RecordStore,
  collection: Name,
  key: keyof RecordOf<Name> & string = 'id',
): AsyncGenerator<RecordOf<Name>[]> {
  const orderBy = sql.ref(key);
  let where: Condition[] = [];
  for (;;) {
    const query = {where, orderBy, limit: PAGE_SIZE};
    const page: RecordOf<Name>[] = await records.select(collection, query);
    const lastRecord = page.at(-1);
    if (!lastRecord) {
      return;
    }
    yield page;
    where = [sql`${orderBy} > ${lastRecord[key]}`];
  }
}
