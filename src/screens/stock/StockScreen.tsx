import {useState} from 'react';
import {foldIdentifier, splitWords} from '../../../domain/core/text';
import type {Product} from '../../../domain/stock/records';
import {
  Button,
  ButtonRow,
  ListScreen,
  PickerDialog,
  RecordList,
  SearchField,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useActor, usePermission} from '../../store/hooks';
import {ProductCard} from './components/ProductCard';
import {useGroupProducts} from './hooks/useGroupProducts';
import {useStockGroupOptions} from './hooks/useStockGroupOptions';

function filterProducts(products: Product[], text: string): Product[] {
  const words = splitWords(text);
  return products.filter(({name, sku}) =>
    words.every(word => foldIdentifier(name + sku).includes(word)),
  );
}

export function StockScreen({route}: ScreenProps<'Stock'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const canMove = usePermission('stock.move');
  const isAdministrator = usePermission('admin.manage');
  const stockGroupId =
    (isAdministrator && route.params?.stockGroupId) || actor.stockGroupId;
  const groupOptions = useStockGroupOptions();
  const {products, isLoading} = useGroupProducts(stockGroupId);
  const [text, setText] = useState('');
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const hasProducts = products.length > 0;

  return (
    <ListScreen
      title={t('stock.title')}
      subtitle={groupOptions.find(({value}) => value === stockGroupId)?.label}
      headerContent={
        <SearchField
          value={text}
          onChange={setText}
          placeholder={t('stock.searchPlaceholder')}
        />
      }
      addAction={
        canMove &&
        hasProducts && {
          label: t('stock.newMovement'),
          onPress: () => navigation.navigate('StockMoveForm', {stockGroupId}),
        }
      }>
      <RecordList
        items={filterProducts(products, text)}
        isLoading={isLoading}
        header={
          <ButtonRow>
            <Button
              variant="text"
              icon="manage-search"
              label={t('stock.trace.title')}
              onPress={() => navigation.navigate('SerialTrace')}
            />
            {isAdministrator && (
              <Button
                variant="text"
                icon="warehouse"
                label={t('stock.changeGroup')}
                onPress={() => setIsChoosingGroup(true)}
              />
            )}
          </ButtonRow>
        }
        empty={
          hasProducts
            ? {icon: 'search-off', title: t('stock.noMatches')}
            : {
                icon: 'inventory-2',
                title: t('stock.noProducts'),
                message: t('stock.noProductsHint'),
                action: isAdministrator && {
                  label: t('admin.stock.addProduct'),
                  onPress: () =>
                    navigation.navigate('ProductForm', {stockGroupId}),
                },
              }
        }
        renderItem={product => <ProductCard product={product} />}
      />
      <PickerDialog
        visible={isChoosingGroup}
        title={t('stock.stockGroup')}
        options={groupOptions}
        value={stockGroupId}
        onPick={pickedId => navigation.setParams({stockGroupId: pickedId})}
        onDismiss={() => setIsChoosingGroup(false)}
      />
    </ListScreen>
  );
}
