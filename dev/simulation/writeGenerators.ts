/** A generator of plausible input for every queued write. A schedule stays in one group. */
import type {InputSource} from './InputSource';

type Generator = (source: InputSource) => Promise<Record<string, unknown>>;

const NEXT_TICKET_STATES: Record<string, string[]> = {
  open: ['assigned'],
  assigned: ['in_progress'],
  in_progress: ['on_hold', 'closed', 'closed', 'cancelled'],
  on_hold: ['in_progress'],
};

const NEXT_FEASIBILITY_STATES: Record<string, string[]> = {
  open: ['in_progress'],
  in_progress: ['feasible', 'not_feasible', 'cancelled'],
};

function isUnfinished({finishedAt}: {finishedAt: string | null}): boolean {
  return finishedAt === null;
}

async function pickTicketAsParent(source: InputSource) {
  return {
    parentType: 'ticket',
    parentId: await source.pickId('tickets', isUnfinished),
  };
}

async function pickOwnOnu(source: InputSource) {
  const {productId, serial} = await source.pickRecord(
    'stock-units',
    unit =>
      unit.stockGroupId === source.actor.stockGroupId &&
      unit.removedAt === null &&
      unit.serial.startsWith('HWTC'),
  );
  return {productId, serial};
}

async function pickOwnQuantity(source: InputSource) {
  const productId = await source.pickId(
    'products',
    ({sku, stockGroupId}) =>
      sku === 'PSU-12' && stockGroupId === source.actor.stockGroupId,
  );
  return {productId, qty: source.pickInteger(1, 2)};
}

export const GENERATOR_GROUPS: Record<string, Record<string, Generator>> = {
  tickets: {
    createTicket: async source => ({
      customerId: await source.pickId('customers'),
      category: source.pickText(),
      assigneeId: source.pickItem([null, source.actor.operatorId]),
    }),
    updateTicket: async source => ({
      id: await source.pickId('tickets', isUnfinished),
      description: source.pickText(),
    }),
    assignTicket: async source => ({
      id: await source.pickId('tickets', isUnfinished),
      assigneeId: source.pickItem([
        source.actor.operatorId,
        await source.pickId('operators'),
      ]),
    }),
    async changeTicketState(source) {
      const {id, state} = await source.pickRecord('tickets', isUnfinished);
      const to = source.pickItem(NEXT_TICKET_STATES[state]!);
      return {id, to, note: source.pickText(), resolution: source.pickText()};
    },
    addNote: async source => ({
      ...(await pickTicketAsParent(source)),
      note: source.pickText(),
    }),
    addAttachment: async source => ({
      ...(await pickTicketAsParent(source)),
      kind: source.pickItem([
        'photo',
        'signature',
        'signature',
        'contract_signature',
      ]),
      capturedAt: source.now,
      lat: -23.5,
      lng: -46.6,
    }),
    markNotificationRead: async source => ({
      id: await source.pickId('notifications'),
      includeOlder: source.pickBoolean(50),
    }),
  },

  feasibilities: {
    createFeasibility: async source => ({
      name: source.pickText(),
      address: source.pickText(),
      lat: -23.5,
      lng: -46.6,
    }),
    updateFeasibility: async source => ({
      id: await source.pickId('feasibilities', isUnfinished),
      address: source.pickText(),
    }),
    assignFeasibility: async source => ({
      id: await source.pickId('feasibilities', isUnfinished),
      assigneeId: source.actor.operatorId,
    }),
    async changeFeasibilityState(source) {
      const {id, state} = await source.pickRecord(
        'feasibilities',
        isUnfinished,
      );
      return {id, to: source.pickItem(NEXT_FEASIBILITY_STATES[state]!)};
    },
    convertFeasibility: async source => ({
      id: await source.pickId(
        'feasibilities',
        ({state, customerId}) => state === 'feasible' && !customerId,
      ),
      plan: source.pickText(),
    }),
  },

  customers: {
    createCustomer: async source => ({name: source.pickText()}),
    updateCustomer: async source => ({
      id: await source.pickId('customers'),
      [source.pickItem(['name', 'address'])]: source.pickText(),
    }),
    createService: async source => ({
      customerId: await source.pickId('customers'),
      plan: source.pickText(),
    }),
    updateService: async source => ({
      id: await source.pickId('services'),
      [source.pickItem(['plan', 'pppoePass'])]: source.pickDigits(8),
    }),
  },

  invoices: {
    createInvoice: async source => ({
      customerId: await source.pickId('customers'),
      amount: source.pickInteger(1, 9999),
      dueDate: source.now.slice(0, 10),
    }),
    updateInvoice: async source => ({
      id: await source.pickId('invoices', isUnfinished),
      amount: source.pickInteger(1, 9999),
    }),
    recordPayment: async source => ({
      id: await source.pickId('invoices', isUnfinished),
    }),
    undoPayment: async source => ({
      id: await source.pickId('invoices', ({paid}) => paid),
      reason: source.pickText(),
    }),
    voidInvoice: async source => ({
      id: await source.pickId('invoices', isUnfinished),
      reason: source.pickText(),
    }),
  },

  stock: {
    async createStockMove(source) {
      const type = source.pickItem(['in', 'out', 'transfer']);
      const isSerialized = type !== 'in' && source.pickBoolean(40);
      const pickItems = isSerialized ? pickOwnOnu : pickOwnQuantity;
      const otherGroupId = await source.pickId(
        'stock-groups',
        ({id}) => id !== source.actor.stockGroupId,
      );
      const toGroupId = type === 'transfer' ? otherGroupId : null;
      return {type, toGroupId, qty: 1, ...(await pickItems(source))};
    },
    createLoan: async source => ({
      customerId: await source.pickId('customers'),
      ...(await pickOwnOnu(source)),
    }),
    returnLoan: async source => ({
      id: await source.pickId('loans', ({state}) => state === 'loaned'),
      faulty: source.pickBoolean(20),
    }),
    async swapEquipment(source) {
      const loan = await source.pickRecord(
        'loans',
        ({state}) => state === 'loaned',
      );
      const id = await source.pickId(
        'services',
        ({customerId}) => customerId === loan.customerId,
      );
      return {id, loanId: loan.id, ...(await pickOwnOnu(source))};
    },
  },

  network: {
    updateFtth: async source => ({
      id: await source.pickId('ftth'),
      ctoId: await source.pickId(
        'map-features',
        ({kind, removedAt}) => kind === 'cto' && !removedAt,
      ),
      port: source.pickItem([7, 8, null]),
    }),
    recordMeterReading: async source => ({
      serviceId: await source.pickId('ftth'),
      signalDbm: -source.pickInteger(15, 28),
    }),
    createMapFeature: async source => ({
      ...source.pickItem([{kind: 'marker'}, {kind: 'cto', ports: 8}]),
      label: source.pickText(),
      lat: -23.5,
      lng: -46.6,
    }),
    async updateMapFeature(source) {
      const {id, kind} = await source.pickRecord(
        'map-features',
        ({removedAt}) => !removedAt,
      );
      return kind === 'cto'
        ? {id, ports: source.pickItem([7, 8, 16])}
        : {id, note: source.pickText()};
    },
    removeMapFeature: async source => ({
      id: await source.pickId('map-features', ({removedAt}) => !removedAt),
    }),
    createRoute: async source => ({startedAt: source.now}),
    endRoute: async source => ({
      id: await source.pickId(
        'routes',
        ({operatorId}) => operatorId === source.actor.operatorId,
      ),
      endedAt: source.now,
    }),
  },
};

export const WRITE_GENERATORS: Record<string, Generator> = Object.assign(
  {},
  ...Object.values(GENERATOR_GROUPS),
);
