import {filterWorkOrders} from '../../../../domain/workOrders/filterWorkOrders';
import {Button, Card, Column, EmptyState, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActor, usePermission, useRecordQuery} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {FeasibilityCard} from '../../feasibility/components/FeasibilityCard';
import {loadTicketItems} from '../loadTicketItems';
import {TicketCard} from './TicketCard';

/** The section is not virtualized, so longer lists continue on their own screens. */
const MAX_CARD_COUNT = 12;

async function loadOwnWork(reader: LocalReader, operatorId: string) {
  async function listOwnIds(collection: 'tickets' | 'feasibilities') {
    const summaries = await reader.listSummaries(collection);
    return filterWorkOrders(summaries, {
      state: 'unfinished',
      assigneeId: operatorId,
    }).map(({id}) => id);
  }

  const [ticketIds, requestIds] = await Promise.all([
    listOwnIds('tickets'),
    listOwnIds('feasibilities'),
  ]);
  return {
    tickets: await loadTicketItems(reader, ticketIds.slice(0, MAX_CARD_COUNT)),
    ticketCount: ticketIds.length,
    requests: await reader.getMany(
      'feasibilities',
      requestIds.slice(0, MAX_CARD_COUNT),
    ),
    requestCount: requestIds.length,
  };
}

/** The operator's unfinished tickets in appointment order, then their feasibility requests. */
export function MyDaySection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {operatorId} = useActor();
  const canViewWork = usePermission(['ticket.view', 'feasibility.view']);
  const canViewTickets = usePermission('ticket.view');
  const {data: work} = useRecordQuery(
    reader => loadOwnWork(reader, operatorId),
    [operatorId],
    {storageKey: 'my-day'},
  );

  if (!canViewWork || !work) {
    return null;
  }
  return (
    <Column role="group" aria-label={t('tickets.myDay.title')}>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('tickets.myDay.title')}
      </Text>
      {work.tickets.map(ticket => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {work.ticketCount > MAX_CARD_COUNT && (
        <Button
          variant="text"
          label={t('tickets.showAll', {total: work.ticketCount})}
          onPress={() => navigation.navigate('Tickets', {assignee: 'me'})}
        />
      )}
      {work.requests.map(request => (
        <FeasibilityCard key={request.id} feasibility={request} />
      ))}
      {work.requestCount > MAX_CARD_COUNT && (
        <Button
          variant="text"
          label={t('tickets.showAll', {total: work.requestCount})}
          onPress={() => navigation.navigate('Feasibilities', {assignee: 'me'})}
        />
      )}
      {work.ticketCount + work.requestCount === 0 && (
        <Card>
          <EmptyState
            icon="task-alt"
            title={t('tickets.list.emptyMine')}
            action={
              canViewTickets && {
                variant: 'outlined',
                label: t('tickets.myDay.seeOpen'),
                onPress: () => navigation.navigate('Tickets', {filter: 'open'}),
              }
            }
          />
        </Card>
      )}
    </Column>
  );
}
