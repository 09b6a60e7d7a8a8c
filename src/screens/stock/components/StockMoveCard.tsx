import type {StockMove} from '../../../../domain/stock/records';
import {ListCard, SyncMarker, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecord} from '../../../store/hooks';

const MOVE_TILES = {
  in: {icon: 'south', tone: 'green'},
  received: {icon: 'local-shipping', tone: 'green'},
  returned: {icon: 'undo', tone: 'green'},
  out: {icon: 'north', tone: 'slate'},
  used: {icon: 'build', tone: 'slate'},
  sent: {icon: 'local-shipping', tone: 'violet'},
  lent: {icon: 'router', tone: 'blue'},
} as const;

function getMoveKind(move: StockMove): keyof typeof MOVE_TILES {
  if (move.loanId) {
    return move.type === 'in' ? 'returned' : 'lent';
  }
  if (move.type === 'in') {
    return move.fromGroupId ? 'received' : 'in';
  }
  if (move.type === 'transfer') {
    return 'sent';
  }
  return move.ticketId ? 'used' : 'out';
}

/** The stock group or the customer at the other end of `move`, if the device has it. */
function useCounterpartName(move: StockMove): string | undefined {
  const {data: stockGroup} = useRecord(
    'stock-groups',
    move.toGroupId ?? move.fromGroupId,
  );
  const {data: loan} = useRecord('loans', move.loanId);
  const {data: ticket} = useRecord('tickets', move.ticketId);
  const {data: customer} = useRecord('customers', (loan ?? ticket)?.customerId);
  return (stockGroup ?? customer)?.name;
}

export function StockMoveCard({move}: {move: StockMove}) {
  const {t} = useTranslation();
  const {formatDateTime, formatNumber} = useFormatter();
  const {data: operator} = useRecord('operators', move.operatorId);
  const name = useCounterpartName(move) ?? t('stock.unnamedCustomer');
  const kind = getMoveKind(move);
  const isIncoming = move.type === 'in';

  return (
    <ListCard
      {...MOVE_TILES[kind]}
      testID="stock-move-card"
      title={t(`stock.moveTitles.${kind}`, {name})}
      subtitle={joinFacts(operator?.name, formatDateTime(move.at))}
      trailing={
        <>
          <SyncMarker collection="stock-moves" id={move.id} />
          <Text variant="cardTitle" tone={isIncoming ? 'green' : undefined}>
            {`${isIncoming ? '+' : '−'}${formatNumber(move.qty)}`}
          </Text>
        </>
      }
      fact={joinFacts(move.serial, move.note)}
      value={move.faulty ? t('stock.faulty') : undefined}
      valueTone="red"
    />
  );
}
