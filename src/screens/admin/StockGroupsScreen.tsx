import {useState} from 'react';
import {ListCard, ListScreen, RecordList} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordQuery, useRecordsByName} from '../../store/hooks';
import {StockGroupDialog} from './components/StockGroupDialog';

export function StockGroupsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('stockGroupId');
  const {records: stockGroups, isLoading} = useRecordsByName('stock-groups');
  const {records: operators} = useRecordsByName('operators');
  const {data: products = []} = useRecordQuery(
    reader => reader.listSummaries('products'),
    [],
  );
  const [isAdding, setIsAdding] = useState(false);

  const rows = stockGroups.map(({id, name}) => ({
    id,
    name,
    productCount: products.filter(product => product.stockGroupId === id)
      .length,
    operatorNames: operators
      .filter(operator => operator.active && operator.stockGroupId === id)
      .map(operator => operator.name),
  }));

  return (
    <ListScreen
      title={t('admin.stock.groups')}
      addAction={{
        label: t('admin.stock.addGroup'),
        onPress: () => setIsAdding(true),
      }}>
      <RecordList
        items={rows}
        isLoading={isLoading}
        empty={{icon: 'warehouse', title: t('sync.neverSynced')}}
        renderItem={({id, name, productCount, operatorNames}) => (
          <ListCard
            icon="warehouse"
            tone="green"
            title={name}
            subtitle={t('admin.stock.productCount', {count: productCount})}
            fact={operatorNames.join(', ') || t('admin.stock.unassigned')}
            isSelected={id === selectedId}
            onPress={() =>
              navigation.navigate('StockGroupDetail', {stockGroupId: id})
            }
          />
        )}
      />
      {isAdding && <StockGroupDialog onDismiss={() => setIsAdding(false)} />}
    </ListScreen>
  );
}
