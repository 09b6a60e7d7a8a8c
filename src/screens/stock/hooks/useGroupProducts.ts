import {compareNames} from '../../../../domain/core/text';
import type {Product} from '../../../../domain/stock/records';
import type {Option} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery} from '../../../store/hooks';

/** The products of a stock group, by name. */
export function useGroupProducts(stockGroupId: string) {
  const {data: products = [], isLoading} = useRecordQuery(
    async reader => {
      const matches = await reader.find(
        'products',
        'stockGroupId',
        stockGroupId,
      );
      return [...matches].sort(compareNames);
    },
    [stockGroupId],
  );
  return {products, isLoading};
}

export function useProductOptions(products: readonly Product[]): Option[] {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  return products.map(({id, name, sku, quantity}) => {
    const onHand = t('stock.onHandCount', {quantity: formatNumber(quantity)});
    return {value: id, label: name, description: joinFacts(sku, onHand)};
  });
}
