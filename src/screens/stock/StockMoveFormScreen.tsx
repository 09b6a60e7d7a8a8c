import {createStockMove} from '../../../domain/stock/createStockMove';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  SelectField,
  TextField,
  useFormField,
  useToast,
  useWriteForm,
  type AppForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useActor, usePermission, useRecord} from '../../store/hooks';
import {CustomerPickerField} from '../customers/components/CustomerPickerField';
import {MoveItemFields} from './components/MoveItemFields';
import {MovePreview} from './components/MovePreview';
import {MoveTypeField} from './components/MoveTypeField';
import {useGroupProducts, useProductOptions} from './hooks/useGroupProducts';
import {useStockGroupOptions} from './hooks/useStockGroupOptions';
import {toStockMoveInput, type StockMoveValues} from './stockMoveValues';

interface StockMoveFormProps {
  stockGroupId: string;
  productId: string;
  /** Makes the move an `out` that the ticket lists as material. */
  ticketId: string | null;
}

function BorrowerField({form}: {form: AppForm<StockMoveValues>}) {
  const {value, onChange, error} = useFormField(form, 'customerId');
  return (
    <CustomerPickerField value={value} onChange={onChange} error={error} />
  );
}

function StockMoveForm({
  stockGroupId,
  productId,
  ticketId,
}: StockMoveFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOwnStock = useActor().stockGroupId === stockGroupId;
  const canLend = usePermission('loan.manage') && isOwnStock;
  const {products} = useGroupProducts(stockGroupId);
  const productOptions = useProductOptions(products);
  const groupOptions = useStockGroupOptions();
  const findProduct = (id: string) =>
    products.find(product => product.id === id);

  const form = useWriteForm<typeof createStockMove, StockMoveValues>(
    createStockMove,
    {
      defaultValues: {
        productId,
        ticketId,
        type: 'out',
        qty: null,
        serial: '',
        faulty: false,
        toGroupId: null,
        customerId: null,
        note: '',
      },
      toInput: submitted =>
        toStockMoveInput(submitted, findProduct(submitted.productId)),
      onSaved() {
        toast.showSuccess(t('stock.form.saved'));
        navigation.goBack();
      },
    },
  );
  const values = form.watch();
  const pickedProduct = findProduct(values.productId);

  function resetItemChoice() {
    form.setValue('serial', '');
    form.setValue('faulty', false);
    form.clearErrors();
  }

  return (
    <FormScreen
      form={form}
      title={t(ticketId ? 'stock.materials.add' : 'stock.newMovement')}
      subtitle={groupOptions.find(({value}) => value === stockGroupId)?.label}>
      <SectionCard icon="inventory-2" title={t('stock.form.movement')}>
        <SelectField
          form={form}
          name="productId"
          label={t('stock.product')}
          options={productOptions}
          emptyTitle={t('stock.noProducts')}
          onChanged={resetItemChoice}
        />
        {!ticketId && (
          <MoveTypeField
            form={form}
            canLend={canLend}
            onChanged={resetItemChoice}
          />
        )}
        <MoveItemFields form={form} values={values} product={pickedProduct} />
        {values.type === 'transfer' && (
          <SelectField
            form={form}
            name="toGroupId"
            label={t('stock.form.destination')}
            options={groupOptions.filter(({value}) => value !== stockGroupId)}
          />
        )}
        {values.type === 'loan' && <BorrowerField form={form} />}
        <TextField
          form={form}
          name="note"
          label={t('fields.stock-moves.note')}
          isOptional
        />
        {pickedProduct && (
          <MovePreview product={pickedProduct} values={values} />
        )}
      </SectionCard>
    </FormScreen>
  );
}

export function StockMoveFormScreen({route}: ScreenProps<'StockMoveForm'>) {
  const {productId, stockGroupId, ticketId} = route.params ?? {};
  const actor = useActor();
  const {data: product, isLoading} = useRecord('products', productId);

  if (productId && !product) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <StockMoveForm
      stockGroupId={product?.stockGroupId ?? stockGroupId ?? actor.stockGroupId}
      productId={productId ?? ''}
      ticketId={ticketId ?? null}
    />
  );
}
