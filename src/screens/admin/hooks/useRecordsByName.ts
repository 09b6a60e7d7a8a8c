import type {RecordOf} from '../../../../domain/core/collections';
import {compareText, foldText} from '../../../../domain/core/text';
import {useRecordQuery} from '../../../store/hooks';

type NamedCollection = 'operators' | 'permission-groups' | 'stock-groups';

/** Every record of a small collection, in the order of their names. */
export function useRecordsByName<Name extends NamedCollection>(
  collection: Name,
): {records: RecordOf<Name>[]; isLoading: boolean} {
  const {data: records = [], isLoading} = useRecordQuery(
    async reader =>
      [...(await reader.list(collection))].sort((left, right) =>
        compareText(foldText(left.name), foldText(right.name)),
      ),
    [collection],
  );
  return {records, isLoading};
}
