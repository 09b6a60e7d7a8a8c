import type {RecordOf} from '../../../domain/core/collections';
import {compareNames} from '../../../domain/core/text';
import {useRecordQuery} from './recordHooks';

type NamedCollection =
  | 'olts'
  | 'operators'
  | 'permission-groups'
  | 'stock-groups';

/** Every record of a small collection, in the order of their names. */
export function useRecordsByName<Name extends NamedCollection>(
  collection: Name,
): {records: RecordOf<Name>[]; isLoading: boolean} {
  const {data: records = [], isLoading} = useRecordQuery(
    async reader => [...(await reader.list(collection))].sort(compareNames),
    [collection],
  );
  return {records, isLoading};
}
