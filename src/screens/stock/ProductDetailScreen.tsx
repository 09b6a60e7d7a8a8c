import {
  Button,
  DetailScreen,
  GradientPanel,
  MissingRecordScreen,
  Row,
  Text,
} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecord} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {ProductWarning} from './components/ProductCard';
import {SerialsCard} from './components/SerialsCard';
import {StockMoveList} from './components/StockMoveList';

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const canMove = usePermission('stock.move');
  const {productId} = route.params;
  const {data: product, isLoading} = useRecord('products', productId);
  const {data: stockGroup} = useRecord('stock-groups', product?.stockGroupId);

  if (!product) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <DetailScreen
      title={product.name}
      subtitle={product.sku}
      scroll={false}
      actions={
        canMove ? (
          <Button
            icon="add"
            label={t('stock.newMovement')}
            onPress={() => navigation.navigate('StockMoveForm', {productId})}
          />
        ) : undefined
      }>
      <StockMoveList field="productId" value={productId}>
        <GradientPanel tone="blue" icon="inventory-2" title={t('stock.onHand')}>
          <Row wrap>
            <Text variant="figure" testID="product-quantity">
              {formatNumber(product.quantity)}
            </Text>
            {stockGroup && (
              <Text variant="value">
                {t('stock.inGroup', {name: stockGroup.name})}
              </Text>
            )}
            <ProductWarning product={product} />
          </Row>
        </GradientPanel>
        <SerialsCard productId={productId} />
        <AuditLink collection="products" recordId={productId} />
      </StockMoveList>
    </DetailScreen>
  );
}
