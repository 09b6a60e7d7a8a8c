/** Customers, invoices, tickets, feasibility requests and their documents. */
import {createId} from '../../domain/core/ids';
import {loadRecords} from '../server/loadRecords';
import {createImageFile} from './files';
import {createMarker, referTo, type Samples} from './Sample';

const POSITION = {lat: -23.55, lng: -46.63};
const RECIPIENT = 'ana@customer.example';

const referToContract = referTo('addAttachment', {kind: 'contract_signature'});

const referToClosedTicket = referTo('changeTicketState', {
  async id({applyWrite}) {
    const id = await applyWrite('changeTicketState');
    await applyWrite('addAttachment', {parentId: id, kind: 'signature'});
    return id;
  },
  to: 'closed',
  resolution: createMarker,
});

export const officeSamples: Samples = {
  createCustomer: {name: createMarker, address: createMarker, ...POSITION},
  updateCustomer: {id: referTo('createCustomer'), phone: '555 0142'},
  createService: {
    customerId: referTo('createCustomer'),
    plan: createMarker,
    pppoeUser: createMarker,
    pppoePass: createMarker,
  },
  updateService: {id: referTo('createService'), status: 'active'},

  createInvoice: {
    customerId: referTo('createCustomer'),
    amount: 4990,
    dueDate: () => new Date().toISOString().slice(0, 10),
    description: createMarker,
  },
  updateInvoice: {id: referTo('createInvoice'), amount: 5990},
  recordPayment: {id: referTo('createInvoice'), reference: createMarker},
  undoPayment: {id: referTo('recordPayment'), reason: createMarker},
  voidInvoice: {id: referTo('createInvoice'), reason: createMarker},
  getInvoicePdf: {id: referTo('createInvoice')},
  emailInvoice: {id: referTo('createInvoice'), to: RECIPIENT},

  createTicket: {
    customerId: referTo('createCustomer'),
    category: 'No connection',
    description: createMarker,
  },
  updateTicket: {id: referTo('createTicket'), priority: 'high'},
  assignTicket: {
    id: referTo('createTicket'),
    assigneeId: ({technicianId}) => technicianId,
  },
  changeTicketState: {id: referTo('assignTicket'), to: 'in_progress'},
  addNote: {
    parentType: 'ticket',
    parentId: referTo('createTicket'),
    note: createMarker,
  },
  addAttachment: {
    parentType: 'ticket',
    parentId: referTo('createTicket'),
    kind: 'photo',
    capturedAt: () => new Date().toISOString(),
    file: createImageFile,
    ...POSITION,
  },
  getAttachmentFile: {id: referTo('addAttachment')},
  getContractPdf: {id: referToContract},
  emailContract: {id: referToContract, to: RECIPIENT},
  getVisitReportPdf: {id: referToClosedTicket},
  emailVisitReport: {id: referToClosedTicket, to: RECIPIENT},

  createFeasibility: {
    name: createMarker,
    address: createMarker,
    note: createMarker,
    ...POSITION,
  },
  updateFeasibility: {id: referTo('createFeasibility'), phone: '555 0142'},
  assignFeasibility: {
    id: referTo('createFeasibility'),
    assigneeId: ({technicianId}) => technicianId,
  },
  changeFeasibilityState: {id: referTo('assignFeasibility'), to: 'in_progress'},
  convertFeasibility: {
    id: referTo('changeFeasibilityState', {
      id: referTo('changeFeasibilityState'),
      to: 'feasible',
    }),
    plan: createMarker,
  },
  markNotificationRead: {
    async id({context, operator, applyWrite}) {
      const now = new Date().toISOString();
      const notification = {
        id: createId(),
        updatedAt: now,
        operatorId: operator.id,
        actorId: operator.id,
        kind: 'assigned',
        parentType: 'ticket',
        parentId: await applyWrite('createTicket'),
        subject: createMarker(),
        toState: null,
        createdAt: now,
        readAt: null,
      } as const;
      await loadRecords(context, {notifications: [notification]});
      return notification.id;
    },
  },
};
