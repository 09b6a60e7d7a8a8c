import {assignTicket} from './assignTicket';
import {changeTicketState} from './changeTicketState';
import {createTicket} from './createTicket';
import {updateTicket} from './updateTicket';

export const ticketWrites = [
  createTicket,
  updateTicket,
  assignTicket,
  changeTicketState,
] as const;
