import {compareText, foldText} from '../../../../domain/core/text';
import type {Option} from '../../../components';
import {useRecordQuery} from '../../../store/hooks';

/** Every stock group, by name. */
export function useStockGroupOptions(): Option[] {
  const {data: stockGroups = []} = useRecordQuery(
    reader => reader.list('stock-groups'),
    [],
  );
  return stockGroups
    .map(({id, name}) => ({value: id, label: name}))
    .sort((left, right) =>
      compareText(foldText(left.label), foldText(right.label)),
    );
}
