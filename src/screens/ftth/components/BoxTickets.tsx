import {findOpenTicketsOnBox} from '../../../../domain/ftth/splitterBox';
import {Column, DividedList, MenuRow, Text} from '../../../components';
import {formatRecordNumber} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecordQuery} from '../../../store/hooks';

interface BoxTicketsProps {
  ctoId: string;
  /** The ticket on screen, which is left out. */
  ticketId?: string;
}

/** The open tickets on a splitter box. Renders nothing when there are none. */
export function BoxTickets({ctoId, ticketId}: BoxTicketsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: rows = []} = useRecordQuery(
    async reader => {
      const tickets = await findOpenTicketsOnBox(
        {
          find: reader.find,
          getService: id => reader.getSummary('services', id),
        },
        ctoId,
        ticketId ?? null,
      );
      return Promise.all(
        tickets.map(async ticket => ({
          ticket,
          customer: await reader.get('customers', ticket.customerId),
        })),
      );
    },
    [ctoId, ticketId],
  );
  if (rows.length === 0) {
    return null;
  }

  return (
    <Column gap="none">
      <Text variant="value" color="label">
        {t(ticketId ? 'ftth.otherBoxTickets' : 'ftth.boxTickets')}
      </Text>
      <DividedList>
        {rows.map(({ticket, customer}) => (
          <MenuRow
            key={ticket.id}
            label={ticket.category}
            description={joinFacts(
              formatRecordNumber(t, ticket),
              customer?.name,
            )}
            onPress={() =>
              navigation.navigate('TicketDetail', {ticketId: ticket.id})
            }
          />
        ))}
      </DividedList>
    </Column>
  );
}
