import type {Product} from '../../../../domain/stock/records';
import {getSignedQuantity} from '../../../../domain/stock/StockLedger';
import {FactList, FactRow} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {toStockMoveInput, type StockMoveValues} from '../stockMoveValues';

interface MovePreviewProps {
  product: Product;
  values: StockMoveValues;
}

/** The quantity on hand before and after the move being entered. */
export function MovePreview({product, values}: MovePreviewProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {type, qty} = toStockMoveInput(values, product);
  const resultingQuantity =
    product.quantity + getSignedQuantity({type, qty: qty || 0});
  const onHand = formatNumber(product.quantity);
  const faultyCount = t('stock.faultyCount', {
    quantity: formatNumber(product.faultyQuantity),
  });

  return (
    <FactList>
      <FactRow
        label={t('stock.onHand')}
        value={
          product.faultyQuantity > 0 ? `${onHand} (${faultyCount})` : onHand
        }
      />
      <FactRow
        label={t('stock.form.afterMovement')}
        value={formatNumber(resultingQuantity)}
        tone={resultingQuantity < 0 ? 'red' : undefined}
      />
    </FactList>
  );
}
