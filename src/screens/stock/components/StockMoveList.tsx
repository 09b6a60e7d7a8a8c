import {useMemo, type ReactNode} from 'react';
import {RETENTION_DAYS} from '../../../../domain/core/defineCollection';
import {compareText} from '../../../../domain/core/text';
import {Column, RecordList, Text, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useLoadOlder, useRecordsBy} from '../../../store/hooks';
import {StockMoveCard} from './StockMoveCard';
import {useStyles} from './StockMoveList.styles';

interface StockMoveListProps {
  field: 'productId' | 'serialKey';
  value: string;
  /** Cards that scroll above the moves. */
  children: ReactNode;
}

/** The moves of one product or one serial, newest first. */
export function StockMoveList({field, value, children}: StockMoveListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const {data: moves, isLoading} = useRecordsBy('stock-moves', field, value);
  const {loadOlder, hasMore} = useLoadOlder('stock-moves', {[field]: value});
  const sortedMoves = useMemo(
    () =>
      [...(moves ?? [])].sort((left, right) => compareText(right.at, left.at)),
    [moves],
  );

  async function loadOlderMoves() {
    const outcome = await loadOlder();
    toast.showOutcome(outcome);
  }

  return (
    <RecordList
      items={sortedMoves}
      isLoading={isLoading}
      header={
        <Column style={styles.header}>
          {children}
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {t('stock.movements')}
          </Text>
        </Column>
      }
      empty={{
        icon: 'history',
        title: t('stock.noMovements'),
        message: t('stock.noMovementsHint', {days: RETENTION_DAYS}),
      }}
      onLoadOlder={hasMore && loadOlderMoves}
      renderItem={move => <StockMoveCard move={move} />}
    />
  );
}
