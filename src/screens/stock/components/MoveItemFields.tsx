import type {Product} from '../../../../domain/stock/records';
import {
  NumberField,
  SwitchField,
  TextField,
  type AppForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {StockMoveValues} from '../stockMoveValues';
import {SerialPickerField} from './SerialPickerField';

interface MoveItemFieldsProps {
  form: AppForm<StockMoveValues>;
  values: StockMoveValues;
  product: Product | undefined;
}

/** What moves: typed serials, picked serials or a quantity. */
export function MoveItemFields({
  form,
  values: {type, ticketId},
  product,
}: MoveItemFieldsProps) {
  const {t} = useTranslation();
  const isForCustomer = type === 'loan' || ticketId !== null;
  const canMoveFaultyItems =
    type !== 'in' && !isForCustomer && (product?.faultyQuantity ?? 0) > 0;

  if (product?.serialized && type === 'in') {
    return (
      <TextField
        form={form}
        name="serial"
        kind="code"
        autoCapitalize="characters"
        multiline
        label={t('stock.form.serials')}
        hint={t('stock.form.serialsHint')}
      />
    );
  }
  if (product?.serialized) {
    return (
      <SerialPickerField
        form={form}
        name="serial"
        productId={product.id}
        allowsFaulty={canMoveFaultyItems}
        allowsMultiple={type !== 'loan'}
      />
    );
  }
  return (
    <>
      {type !== 'loan' && (
        <NumberField
          form={form}
          name="qty"
          label={t('fields.stock-moves.qty')}
        />
      )}
      {canMoveFaultyItems && (
        <SwitchField
          form={form}
          name="faulty"
          label={t('stock.form.faultyItems')}
        />
      )}
    </>
  );
}
