import {useState, type ReactNode} from 'react';
import {
  isReadingOfTicket,
  sortNewestFirst,
} from '../../../../domain/ftth/readings';
import type {Ticket} from '../../../../domain/tickets/records';
import {
  FilterChips,
  ProblemNotice,
  SectionCard,
  Text,
} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecord, useRecordsBy} from '../../../store/hooks';
import {useCollectInfo} from '../hooks/useCollectInfo';
import {BoxTickets} from './BoxTickets';
import {MeterReadingButton} from './MeterReadingButton';
import {ReadingSummary} from './ReadingSummary';

interface LineInfoCardProps {
  ticket: Ticket;
  serviceId: string;
  servicePicker: ReactNode;
}

function LineInfoCard({ticket, serviceId, servicePicker}: LineInfoCardProps) {
  const {t} = useTranslation();
  const {data: ftth} = useRecord('ftth', serviceId);
  const {data: readings} = useRecordsBy('readings', 'serviceId', serviceId);
  const {button, problem} = useCollectInfo(serviceId, ticket.id);
  const isUnfinished = ticket.finishedAt === null;
  const action = isUnfinished && button;
  const [reading] = sortNewestFirst(
    (readings ?? []).filter(item => isReadingOfTicket(item, ticket)),
  );
  if (!readings || (!reading && !action)) {
    return null;
  }

  return (
    <SectionCard
      icon="network-check"
      title={t('ftth.collectedInfo')}
      action={action}>
      {servicePicker}
      <ProblemNotice problem={problem} />
      {reading ? (
        <ReadingSummary reading={reading} />
      ) : (
        <Text variant="secondary">{t('ftth.noTicketReading')}</Text>
      )}
      {isUnfinished && (
        <MeterReadingButton serviceId={serviceId} ticketId={ticket.id} />
      )}
      {isUnfinished && ftth?.ctoId && (
        <BoxTickets ctoId={ftth.ctoId} ticketId={ticket.id} />
      )}
    </SectionCard>
  );
}

/** The readings taken during a ticket. A ticket without a service offers all of its customer's. */
export function CollectedInfoCard({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const [pickedServiceId, setPickedServiceId] = useState<string>();
  const {data: customerServices = []} = useRecordsBy(
    'services',
    'customerId',
    ticket.customerId,
  );
  const services = customerServices.filter(
    ({id}) => id === (ticket.serviceId ?? id),
  );
  const service =
    services.find(({id}) => id === pickedServiceId) ?? services[0];
  if (!service) {
    return null;
  }

  return (
    <LineInfoCard
      key={`${ticket.id}/${service.id}`}
      ticket={ticket}
      serviceId={service.id}
      servicePicker={
        services.length > 1 && (
          <FilterChips
            label={t('ftth.service')}
            options={services.map(({id, plan, pppoeUser}) => ({
              value: id,
              label: joinFacts(plan, pppoeUser),
            }))}
            value={service.id}
            onChange={setPickedServiceId}
          />
        )
      }
    />
  );
}
