import {useWatch, type FieldPath, type FieldValues} from 'react-hook-form';
import {getAvailableQuantity} from '../../../../domain/stock/selectItems';
import {SelectField, type AppForm} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useActor} from '../../../store/hooks';
import {SerialPickerField} from '../../stock/components/SerialPickerField';
import {
  useGroupProducts,
  useProductOptions,
} from '../../stock/hooks/useGroupProducts';

interface LoanItemFieldsProps<Values extends FieldValues> {
  form: AppForm<Values>;
  productField: FieldPath<Values>;
  serialField: FieldPath<Values>;
  requiresSerial?: boolean;
}

/** Picks a working item from the operator's own stock: its product, then its serial. */
export function LoanItemFields<Values extends FieldValues>({
  form,
  productField,
  serialField,
  requiresSerial,
}: LoanItemFieldsProps<Values>) {
  const {t} = useTranslation();
  const {products} = useGroupProducts(useActor().stockGroupId);
  const productOptions = useProductOptions(
    products.filter(
      product =>
        getAvailableQuantity(product, {faulty: false}) > 0 &&
        (product.serialized || !requiresSerial),
    ),
  );
  const productId = useWatch({control: form.control, name: productField});
  const pickedProduct = products.find(product => product.id === productId);

  return (
    <>
      <SelectField
        form={form}
        name={productField}
        label={t('stock.product')}
        options={productOptions}
        emptyTitle={t('loans.nothingToLend')}
        onChanged={() => form.resetField(serialField)}
      />
      {pickedProduct?.serialized && (
        <SerialPickerField
          form={form}
          name={serialField}
          productId={productId}
        />
      )}
    </>
  );
}
