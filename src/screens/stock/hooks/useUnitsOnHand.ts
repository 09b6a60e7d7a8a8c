import {compareText} from '../../../../domain/core/text';
import type {StockUnit} from '../../../../domain/stock/records';
import {useRecordQuery} from '../../../store/hooks';

/** The units of a product that are on hand, by serial. */
export function useUnitsOnHand(productId: string): StockUnit[] {
  const {data: unitsOnHand = []} = useRecordQuery(
    async reader => {
      const units = await reader.find('stock-units', 'productId', productId);
      return units
        .filter(unit => unit.removedAt === null)
        .sort((left, right) => compareText(left.serialKey, right.serialKey));
    },
    [productId],
  );
  return unitsOnHand;
}
