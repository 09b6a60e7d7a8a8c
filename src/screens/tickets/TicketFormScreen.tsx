import {TICKET_PRIORITIES} from '../../../domain/tickets/records';
import {
  Card,
  DateTimeField,
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  SegmentsField,
  TextField,
} from '../../components';
import {formatRecordNumber} from '../../i18n/describe';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecord} from '../../store/hooks';
import {AssigneeField} from '../workOrders/components/AssigneeField';
import {CategoryField} from './components/CategoryField';
import {CustomerServiceFields} from './components/CustomerServiceFields';
import {useTicketForm, type TicketFormOptions} from './hooks/useTicketForm';

function TicketEditor(options: TicketFormOptions) {
  const {t} = useTranslation();
  const form = useTicketForm(options);
  const {ticket} = options;

  return (
    <FormScreen
      form={form}
      title={t(ticket ? 'tickets.form.editTitle' : 'tickets.newTicket')}
      subtitle={ticket && formatRecordNumber(t, ticket)}
      submit={{label: t(ticket ? 'common.save' : 'tickets.form.submit')}}>
      <Card>
        <CustomerServiceFields form={form} isNew={!ticket} />
      </Card>
      <SectionCard icon="report-problem" title={t('tickets.form.problem')}>
        <CategoryField form={form} />
        <TextField
          multiline
          isOptional
          form={form}
          name="description"
          label={t('fields.tickets.description')}
        />
        <SegmentsField
          form={form}
          name="priority"
          label={t('fields.tickets.priority')}
          options={TICKET_PRIORITIES.map(value => ({
            value,
            label: t(`values.tickets.priority.${value}`),
          }))}
        />
      </SectionCard>
      <SectionCard icon="event" title={t('tickets.form.visit')}>
        <DateTimeField
          isOptional
          form={form}
          name="appointmentAt"
          label={t('fields.tickets.appointmentAt')}
        />
        {!ticket && (
          <AssigneeField form={form} name="assigneeId" type="ticket" />
        )}
      </SectionCard>
    </FormScreen>
  );
}

export function TicketFormScreen({route}: ScreenProps<'TicketForm'>) {
  const {ticketId, customerId, serviceId} = route.params ?? {};
  const {data: ticket, isLoading} = useRecord('tickets', ticketId);

  if (ticketId && !ticket) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <TicketEditor
      ticket={ticket}
      customerId={customerId}
      serviceId={serviceId}
    />
  );
}
