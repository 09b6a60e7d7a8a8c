import {addMinutes} from 'date-fns/addMinutes';
import type {Ticket, TicketState} from '../../domain/tickets/records';
import {getDemoOperatorId} from './admin';
import {getItemAt, type DemoContext} from './DemoContext';
import {generateHistory} from './history';
import {NAMED_CUSTOMERS} from './names';

const TECHNICIAN_ID = getDemoOperatorId('technician');
const SECOND_TECHNICIAN_ID = getDemoOperatorId('secondTechnician');

const UNFINISHED_TICKETS_PER_CUSTOMER = 0.03;
const MONTHLY_TICKETS_PER_CUSTOMER = 0.05;

const CATEGORIES = {
  'No signal': {
    description: "Red light on the box since last night's storm.",
    resolution:
      'Drop cable crushed at the pole clamp. Replaced it and both connectors.',
  },
  Installation: {
    description: 'New connection. The customer is at home all day.',
    resolution: 'Installed the drop and the ONU. The speed test passed.',
  },
  'Slow connection': {
    description: 'Video calls freeze in the evening.',
    resolution: 'Cleaned the connector and moved the router to a free channel.',
  },
  'Equipment pickup': {
    description: 'Collect the ONU and its power supply.',
    resolution: 'Collected the equipment in good condition.',
  },
  'Wi-Fi problem': {
    description: 'No coverage in the upstairs rooms.',
    resolution: 'Moved the router to the landing.',
  },
};
type Category = keyof typeof CATEGORIES;

const STATE_PATHS: Record<TicketState, TicketState[]> = {
  open: ['open'],
  assigned: ['open', 'assigned'],
  in_progress: ['open', 'assigned', 'in_progress'],
  on_hold: ['open', 'assigned', 'in_progress', 'on_hold'],
  closed: ['open', 'assigned', 'in_progress', 'closed'],
  cancelled: ['open', 'cancelled'],
};

/** The only unfinished tickets of the first technician. */
const TECHNICIAN_AGENDA = [
  {
    name: 'Elena Rossi',
    category: 'Equipment pickup',
    state: 'assigned',
    priority: 'low',
    day: 1,
    time: '08:30',
  },
  {
    name: 'Daniel Weber',
    category: 'Slow connection',
    state: 'on_hold',
    priority: 'normal',
    day: 0,
    time: '14:00',
  },
  {
    name: 'Farid Haddad',
    category: 'Installation',
    state: 'assigned',
    priority: 'normal',
    day: 0,
    time: '11:30',
  },
  {
    name: 'Camila Núñez',
    category: 'No signal',
    state: 'in_progress',
    priority: 'high',
    day: 0,
    time: '09:00',
  },
] as const;

type TicketFields = Pick<Ticket, 'state' | 'assigneeId'> &
  Partial<Pick<Ticket, 'priority' | 'appointmentAt'>> & {category?: Category};

/** Maps each 24 hours of age onto the office hours of an earlier day, keeping the order. */
function getOfficeInstant(demo: DemoContext, ageHours: number): string {
  const daysAgo = Math.ceil(ageHours / 24);
  const dayFraction = daysAgo - ageHours / 24;
  return addMinutes(
    demo.getLocalInstant(-daysAgo, '08:00'),
    Math.round(dayFraction * 9 * 60),
  ).toISOString();
}

function addTicket(
  demo: DemoContext,
  customerIndex: number,
  createdAt: string,
  fields: TicketFields,
): void {
  const service = getItemAt(demo.list('services'), customerIndex);
  const category =
    fields.category ?? demo.pickItem(Object.keys(CATEGORIES) as Category[]);
  const isClosed = fields.state === 'closed';
  const ticket = demo.add('tickets', {
    number: 1001 + demo.list('tickets').length,
    customerId: service.customerId,
    serviceId: service.id,
    category,
    description: CATEGORIES[category].description,
    priority: demo.pickItem(['low', 'normal', 'normal', 'normal', 'high']),
    appointmentAt: null,
    resolution: isClosed ? CATEGORIES[category].resolution : null,
    createdAt,
    finishedAt: isClosed ? addMinutes(createdAt, 60).toISOString() : null,
    ...fields,
  });
  generateHistory(demo, 'ticket', ticket, STATE_PATHS[ticket.state]);
}

/** Adds `monthCount` months of closed tickets, the backlog and the technician's agenda. */
export function generateTickets(demo: DemoContext, monthCount: number): void {
  const customerCount = demo.list('customers').length;
  const pickCustomerIndex = () =>
    demo.pickInteger(NAMED_CUSTOMERS.length, customerCount - 1);

  const closedCount = Math.round(
    customerCount * MONTHLY_TICKETS_PER_CUSTOMER * monthCount,
  );
  for (let remaining = closedCount; remaining > 0; remaining--) {
    const ageHours =
      72 + Math.round((remaining / closedCount) * monthCount * 30 * 24);
    addTicket(demo, pickCustomerIndex(), getOfficeInstant(demo, ageHours), {
      state: 'closed',
      assigneeId: demo.pickItem([TECHNICIAN_ID, SECOND_TECHNICIAN_ID]),
    });
  }

  const backlogStates = [
    'open',
    'assigned',
    'in_progress',
    'assigned',
    'open',
    'assigned',
    'on_hold',
    'assigned',
    'open',
    'in_progress',
  ] as const;
  const backlogCount = Math.ceil(
    customerCount * UNFINISHED_TICKETS_PER_CUSTOMER,
  );
  for (let index = 0; index < backlogCount; index++) {
    const state = getItemAt(backlogStates, index % backlogStates.length);
    const ageHours = 70 - (index / backlogCount) * 60;
    addTicket(demo, pickCustomerIndex(), getOfficeInstant(demo, ageHours), {
      state,
      assigneeId: state === 'open' ? null : SECOND_TECHNICIAN_ID,
    });
  }

  TECHNICIAN_AGENDA.forEach(({name, day, time, ...fields}, index) => {
    const customerIndex = NAMED_CUSTOMERS.findIndex(
      customer => customer.name === name,
    );
    addTicket(demo, customerIndex, demo.getInstant(index * 2 - 8), {
      ...fields,
      assigneeId: TECHNICIAN_ID,
      appointmentAt: demo.getLocalInstant(day, time),
    });
  });
}
