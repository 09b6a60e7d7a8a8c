import {
  flattenRecordSet,
  toRecordKey,
  type RecordSet,
} from '../../domain/core/collections';
import type {DraftSet} from '../../domain/core/defineWrite';
import {stampVersion, type RecordChange} from '../../domain/core/recordChanges';
import type {RuleReader} from '../../domain/core/RecordReader';
import {trackReads} from '../../domain/core/trackReads';
import type {ChangeOrigin} from './audit';
import {saveChanges} from './saveChanges';
import {
  runTransaction,
  type DatabaseAccess,
  type Transaction,
} from './transaction';

/**
 * Changes records outside a declared write, with the same locks, versions and
 * audit. `decide` returns whole records and may run more than once. A record
 * that it did not load through `reader` is inserted.
 */
export function changeRecords(
  access: DatabaseAccess,
  origin: ChangeOrigin,
  decide: (reader: RuleReader, transaction: Transaction) => Promise<DraftSet>,
): Promise<RecordChange[]> {
  return runTransaction(access, async transaction => {
    const {reader, loadedRecords} = trackReads(transaction.reader);
    const drafts = (await decide(reader, transaction)) as RecordSet;
    const now = new Date().toISOString();
    const changes = flattenRecordSet(drafts).map(({collection, record}) => {
      const key = toRecordKey(collection, record.id);
      const previous = loadedRecords.get(key) ?? null;
      return stampVersion({collection, record, previous}, now);
    });
    return saveChanges(transaction, changes, origin);
  });
}
