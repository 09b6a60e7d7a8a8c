import {compareText} from '../../../../domain/core/text';
import type {Ticket} from '../../../../domain/tickets/records';
import {FactList, FactRow, SectionCard, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useRecordsBy} from '../../../store/hooks';

/** Reads the ticket's history, so it also shows what other stock groups supplied. */
export function TicketMaterialsCard({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const canAdd = usePermission('stock.move') && ticket.finishedAt === null;
  const {data: history = []} = useRecordsBy('history', 'parentId', ticket.id);
  const materials = history
    .flatMap(({id, at, material}) => (material ? [{id, at, ...material}] : []))
    .sort((left, right) => compareText(left.at, right.at));

  if (materials.length === 0 && !canAdd) {
    return null;
  }
  return (
    <SectionCard
      icon="inventory-2"
      title={t('stock.materials.title')}
      action={
        canAdd && {
          label: t('common.add'),
          accessibilityLabel: t('stock.materials.add'),
          onPress: () =>
            navigation.navigate('StockMoveForm', {ticketId: ticket.id}),
        }
      }>
      {materials.length === 0 ? (
        <Text variant="secondary">{t('stock.materials.none')}</Text>
      ) : (
        <FactList>
          {materials.map(({id, productName, qty, serial}) => (
            <FactRow
              key={id}
              label={productName}
              value={serial ?? `× ${formatNumber(qty)}`}
              isMono={serial !== null}
            />
          ))}
        </FactList>
      )}
    </SectionCard>
  );
}
