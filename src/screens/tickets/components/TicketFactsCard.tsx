import type {Ticket} from '../../../../domain/tickets/records';
import {toWorkOrder} from '../../../../domain/workOrders/workOrder';
import {FactList, FactRow, SectionCard} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord} from '../../../store/hooks';
import {AssigneeRow} from '../../workOrders/components/AssignButton';
import {TransitionButton} from '../../workOrders/components/TransitionButton';
import {useWorkOrderActions} from '../../workOrders/hooks/useWorkOrderActions';

export function TicketFactsCard({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useFormatter();
  const workOrder = toWorkOrder(ticket);
  const {canEdit, canChangeTo} = useWorkOrderActions(workOrder);
  const {data: service} = useRecord('services', ticket.serviceId);

  return (
    <SectionCard
      icon="assignment"
      title={t('tickets.detail.details')}
      action={
        canEdit && {
          label: t('common.edit'),
          accessibilityLabel: t('tickets.form.editTitle'),
          onPress: () =>
            navigation.navigate('TicketForm', {ticketId: ticket.id}),
        }
      }>
      <FactList>
        <AssigneeRow workOrder={workOrder} />
        <FactRow
          label={t('fields.tickets.appointmentAt')}
          value={ticket.appointmentAt && formatDateTime(ticket.appointmentAt)}
        />
        {service && (
          <FactRow
            label={t('fields.tickets.serviceId')}
            value={service.plan}
            onPress={() =>
              navigation.navigate('ServiceDetail', {serviceId: service.id})
            }
          />
        )}
      </FactList>
      {canChangeTo('cancelled') && (
        <TransitionButton
          isNoteRequired
          record={ticket}
          to="cancelled"
          variant="text"
          tone="red"
          label={t('tickets.actions.cancel')}
        />
      )}
    </SectionCard>
  );
}
