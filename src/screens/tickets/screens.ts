import type {AreaScreens} from '../../navigation/AreaScreens';

export type TicketsParams = {
  Tickets: {filter?: string} | undefined;
  TicketDetail: {ticketId: string};
  TicketForm:
    | {customerId?: string; serviceId?: string; ticketId?: string}
    | undefined;
  FinishTicket: {ticketId: string};
};

export const ticketsScreens: AreaScreens<TicketsParams> = {
  routes: {},
};
