import {useState} from 'react';
import {toSerialKey} from '../../../domain/stock/serialKey';
import {EmptyState, ListScreen, SearchField} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {SerialLocationCard} from './components/SerialLocationCard';
import {StockMoveList} from './components/StockMoveList';

export function SerialTraceScreen({route}: ScreenProps<'SerialTrace'>) {
  const {t} = useTranslation();
  const [serial, setSerial] = useState(route.params?.serial ?? '');
  const serialKey = toSerialKey(serial);

  return (
    <ListScreen
      title={t('stock.trace.title')}
      scroll={serialKey === ''}
      headerContent={
        <SearchField
          autoFocus={!route.params?.serial}
          value={serial}
          onChange={setSerial}
          placeholder={t('fields.stock-moves.serial')}
        />
      }>
      {serialKey === '' ? (
        <EmptyState
          icon="manage-search"
          title={t('stock.trace.title')}
          message={t('stock.trace.hint')}
        />
      ) : (
        <StockMoveList field="serialKey" value={serialKey}>
          <SerialLocationCard serialKey={serialKey} />
        </StockMoveList>
      )}
    </ListScreen>
  );
}
