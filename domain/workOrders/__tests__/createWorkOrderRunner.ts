import {addAttachment} from '../../attachments/addAttachment';
import {createRuleRunner, NOW} from '../../core/__tests__/createRuleRunner';
import type {Draft} from '../../core/defineWrite';
import {createId} from '../../core/ids';
import type {Actor} from '../../core/permissions';
import {createFeasibility} from '../../feasibility/createFeasibility';
import {sortHistory} from '../../history/sortHistory';
import {createTicket} from '../../tickets/createTicket';

export const POSITION = {lat: -23.55052, lng: -46.63331};

/** A rule runner with one customer and one service, and builders of work orders. */
export function createWorkOrderRunner(
  ...parameters: Parameters<typeof createRuleRunner>
) {
  const runner = createRuleRunner(...parameters);
  const customer: Draft<'customers'> = {
    id: createId(),
    name: 'Camila Núñez',
    document: '123.456.789-00',
    phone: '555-0109',
    email: '',
    address: '7 Station Street',
    lat: null,
    lng: null,
    status: 'active',
  };
  const service: Draft<'services'> = {
    id: createId(),
    customerId: customer.id,
    plan: 'Fibre 300',
    status: 'active',
    pppoeUser: 'c.nunez',
    lat: null,
    lng: null,
  };
  runner.insert({customers: [customer], services: [service]});

  /** Stores a ticket that the office opened, with `fields` set directly. */
  async function addTicket(fields: Partial<Draft<'tickets'>> = {}) {
    const id = createId();
    await runner.runAccepted(runner.office, createTicket, {
      id,
      customerId: customer.id,
      serviceId: service.id,
      category: 'No signal',
    });
    runner.insert({tickets: [{...runner.get('tickets', id), ...fields}]});
    return id;
  }

  /** Stores a request that the office created, with `fields` set directly. */
  async function addFeasibility(fields: Partial<Draft<'feasibilities'>> = {}) {
    const id = createId();
    await runner.runAccepted(runner.office, createFeasibility, {
      id,
      name: 'Farid Haddad',
      phone: '555-0150',
      address: '41 Birch Close',
      ...POSITION,
    });
    runner.insert({
      feasibilities: [{...runner.get('feasibilities', id), ...fields}],
    });
    return id;
  }

  function addSignature(parentId: string, fields: object = POSITION) {
    return runner.runAccepted(runner.technician, addAttachment, {
      parentType: 'ticket',
      parentId,
      kind: 'signature',
      capturedAt: NOW,
      ...fields,
    });
  }

  /** Newest first. */
  function listHistory(parentId: string) {
    return sortHistory(
      runner.list('history').filter(entry => entry.parentId === parentId),
    );
  }

  function listNotificationKinds({operatorId}: Actor) {
    return runner
      .list('notifications')
      .filter(notification => notification.operatorId === operatorId)
      .map(notification => notification.kind);
  }

  return {
    ...runner,
    customer,
    service,
    addTicket,
    addFeasibility,
    addSignature,
    listHistory,
    listNotificationKinds,
  };
}

export type WorkOrderRunner = ReturnType<typeof createWorkOrderRunner>;
