import {createTicket} from './createTicket';

export const ticketWrites = [createTicket] as const;
