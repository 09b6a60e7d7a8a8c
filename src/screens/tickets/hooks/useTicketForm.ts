import type {AnyWrite} from '../../../../domain/core/defineWrite';
import {createTicket} from '../../../../domain/tickets/createTicket';
import type {Ticket} from '../../../../domain/tickets/records';
import {updateTicket} from '../../../../domain/tickets/updateTicket';
import {useWriteForm} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export interface TicketFormOptions {
  /** The ticket to edit. */
  ticket?: Ticket;
  /** Initial values of a new ticket. */
  customerId?: string;
  serviceId?: string;
}

export function useTicketForm({
  ticket,
  customerId,
  serviceId,
}: TicketFormOptions) {
  const navigation = useAppNavigation();
  const write: AnyWrite = ticket ? updateTicket : createTicket;
  return useWriteForm(write, {
    record: ticket,
    defaultValues: {
      customerId: ticket?.customerId ?? customerId ?? null,
      serviceId: ticket?.serviceId ?? serviceId ?? null,
      category: ticket?.category ?? '',
      description: ticket?.description ?? '',
      priority: ticket?.priority ?? 'normal',
      appointmentAt: ticket?.appointmentAt ?? null,
      assigneeId: ticket?.assigneeId ?? null,
    },
    onSaved: ({id}) =>
      ticket
        ? navigation.goBack()
        : navigation.replace('TicketDetail', {ticketId: id}),
  });
}

export type TicketForm = ReturnType<typeof useTicketForm>;
