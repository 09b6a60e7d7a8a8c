import {useState} from 'react';
import {
  Button,
  DetailScreen,
  ListCard,
  MenuCard,
  MenuRow,
  MissingRecordScreen,
  RecordList,
} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCanOpen} from '../../navigation/useCanOpen';
import {useRecord} from '../../store/hooks';
import {useGroupProducts} from '../stock/hooks/useGroupProducts';
import {StockGroupDialog} from './components/StockGroupDialog';

export function StockGroupDetailScreen({
  route,
}: ScreenProps<'StockGroupDetail'>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const {stockGroupId} = route.params;
  const {data: stockGroup, isLoading} = useRecord('stock-groups', stockGroupId);
  const {products, isLoading: isLoadingProducts} =
    useGroupProducts(stockGroupId);
  const [isRenaming, setIsRenaming] = useState(false);

  if (!stockGroup) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <DetailScreen
      title={stockGroup.name}
      subtitle={t('stock.stockGroup')}
      scroll={false}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('admin.stock.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <Button
            label={t('admin.stock.addProduct')}
            onPress={() => navigation.navigate('ProductForm', {stockGroupId})}
          />
        </>
      }>
      <RecordList
        items={products}
        isLoading={isLoadingProducts}
        header={
          canOpen('Stock') &&
          products.length > 0 && (
            <MenuCard>
              <MenuRow
                icon="swap-horiz"
                tone="green"
                label={t('stock.movements')}
                onPress={() => navigation.navigate('Stock', {stockGroupId})}
              />
            </MenuCard>
          )
        }
        empty={{
          icon: 'inventory-2',
          title: t('stock.noProducts'),
          message: t('admin.stock.emptyHint'),
        }}
        renderItem={({id, name, sku, serialized, quantity}) => (
          <ListCard
            icon={serialized ? 'router' : 'inventory-2'}
            title={name}
            subtitle={joinFacts(
              sku,
              t('stock.onHandCount', {quantity: formatNumber(quantity)}),
            )}
            onPress={() => navigation.navigate('ProductForm', {productId: id})}
          />
        )}
      />
      {isRenaming && (
        <StockGroupDialog
          stockGroup={stockGroup}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </DetailScreen>
  );
}
