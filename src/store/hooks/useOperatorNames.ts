import {useRecordQuery} from './recordHooks';

/** Returns a lookup that gives the empty string until the operators have loaded. */
export function useOperatorNames(): (operatorId: string | null) => string {
  const {data: operators} = useRecordQuery(
    reader => reader.list('operators'),
    [],
  );
  return operatorId =>
    operators?.find(operator => operator.id === operatorId)?.name ?? '';
}
