import {splitSerials} from '../../../domain/stock/fields';
import {
  createProduct,
  updateProduct,
} from '../../../domain/stock/productWrites';
import type {Product} from '../../../domain/stock/records';
import {
  FormScreen,
  MissingRecordScreen,
  NumberField,
  SectionCard,
  SelectField,
  SwitchField,
  TextField,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {useStockGroupOptions} from '../stock/hooks/useStockGroupOptions';

function NewProductForm({stockGroupId}: {stockGroupId: string | null}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const stockGroupOptions = useStockGroupOptions();
  const form = useWriteForm(createProduct, {
    defaultValues: {
      name: '',
      sku: '',
      serialized: false,
      stockGroupId,
      quantity: null as number | null,
      serials: '',
    },
    toInput: ({quantity, serials, ...values}) =>
      values.serialized
        ? {...values, serials: splitSerials(serials)}
        : {...values, quantity: quantity ?? 0},
    onSaved: navigation.goBack,
  });

  return (
    <FormScreen
      form={form}
      title={t('admin.stock.addProduct')}
      submit={{needsConnection: true}}>
      <SectionCard icon="inventory-2" title={t('stock.product')}>
        <TextField form={form} name="name" label={t('fields.products.name')} />
        <TextField
          form={form}
          name="sku"
          kind="code"
          autoCapitalize="characters"
          label={t('fields.products.sku')}
          hint={t('admin.stock.skuHint')}
        />
        <SwitchField
          form={form}
          name="serialized"
          label={t('fields.products.serialized')}
          hint={t('admin.stock.serializedHint')}
        />
      </SectionCard>
      <SectionCard icon="warehouse" title={t('admin.stock.opening')}>
        <SelectField
          form={form}
          name="stockGroupId"
          label={t('stock.stockGroup')}
          options={stockGroupOptions}
        />
        {form.watch('serialized') ? (
          <TextField
            form={form}
            name="serials"
            kind="code"
            autoCapitalize="characters"
            multiline
            isOptional
            label={t('stock.form.serials')}
            hint={t('stock.form.serialsHint')}
          />
        ) : (
          <NumberField
            form={form}
            name="quantity"
            isOptional
            label={t('fields.stock-moves.qty')}
          />
        )}
      </SectionCard>
    </FormScreen>
  );
}

function EditProductForm({product}: {product: Product}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const form = useWriteForm(updateProduct, {
    record: product,
    defaultValues: {name: product.name, serialized: product.serialized},
    onSaved: navigation.goBack,
  });

  return (
    <FormScreen
      form={form}
      title={t('admin.stock.editProduct')}
      subtitle={product.sku}
      submit={{needsConnection: true}}>
      <SectionCard icon="inventory-2" title={t('stock.product')}>
        <TextField
          form={form}
          name="name"
          label={t('fields.products.name')}
          hint={t('admin.stock.renameHint')}
        />
        <SwitchField
          form={form}
          name="serialized"
          label={t('fields.products.serialized')}
          hint={t('admin.stock.serializedHint')}
        />
      </SectionCard>
    </FormScreen>
  );
}

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>) {
  const {productId, stockGroupId = null} = route.params ?? {};
  const {data: product, isLoading} = useRecord('products', productId);
  if (!productId) {
    return <NewProductForm stockGroupId={stockGroupId} />;
  }
  return product ? (
    <EditProductForm key={productId} product={product} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
