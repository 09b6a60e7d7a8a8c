import type {Product} from '../../../../domain/stock/records';
import {Column, ListCard, StatusPill, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** A pill for a product that has run out or holds faulty items. */
export function ProductWarning({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  if (product.quantity === 0) {
    return <StatusPill tone="amber" label={t('stock.outOfStock')} />;
  }
  if (product.faultyQuantity > 0) {
    const quantity = formatNumber(product.faultyQuantity);
    return <StatusPill tone="red" label={t('stock.faultyCount', {quantity})} />;
  }
  return null;
}

export function ProductCard({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('productId');
  const {id, name, sku, quantity, serialized} = product;

  return (
    <ListCard
      icon={serialized ? 'router' : 'inventory-2'}
      title={name}
      subtitle={joinFacts(sku, serialized && t('stock.trackedBySerial'))}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="title">{formatNumber(quantity)}</Text>
          <ProductWarning product={product} />
        </Column>
      }
      isSelected={id === selectedId}
      onPress={() => navigation.navigate('ProductDetail', {productId: id})}
    />
  );
}
