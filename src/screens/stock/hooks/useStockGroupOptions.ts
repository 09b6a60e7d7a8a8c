import type {Option} from '../../../components';
import {useRecordsByName} from '../../../store/hooks';

/** Every stock group, by name. */
export function useStockGroupOptions(): Option[] {
  const {records} = useRecordsByName('stock-groups');
  return records.map(({id, name}) => ({value: id, label: name}));
}
