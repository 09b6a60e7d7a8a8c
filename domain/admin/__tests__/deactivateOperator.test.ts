import {
  createRuleRunner,
  NOW,
  type RuleRunner,
} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import type {Actor} from '../../core/permissions';
import {assignFeasibility} from '../../feasibility/assignFeasibility';
import {createFeasibility} from '../../feasibility/createFeasibility';
import {createProduct} from '../../stock/productWrites';
import type {TicketState} from '../../tickets/records';
import {deactivateOperator} from '../deactivateOperator';
import {updateOperator} from '../operatorWrites';

let runner: RuleRunner;
let owner: Actor;
let id: string;
let successorId: string;

beforeEach(() => {
  runner = createRuleRunner();
  owner = runner.addOperator('Olivia', ['admin.manage']);
  id = runner.technician.operatorId;
  successorId = runner.otherTechnician.operatorId;
});

function addTicket(state: TicketState): string {
  const ticket = {
    id: createId(),
    number: null,
    customerId: createId(),
    serviceId: null,
    category: 'No signal',
    description: '',
    priority: 'normal' as const,
    state,
    assigneeId: id,
    appointmentAt: null,
    resolution: null,
    createdAt: NOW,
    finishedAt: null,
  };
  runner.insert({tickets: [ticket]});
  return ticket.id;
}

function getQuantity({stockGroupId}: Actor): number | undefined {
  return runner
    .list('products')
    .find(product => product.stockGroupId === stockGroupId)?.quantity;
}

describe('work orders', () => {
  test('an unfinished ticket moves to the successor in its state', async () => {
    const ticketId = addTicket('on_hold');
    await runner.runAccepted(owner, deactivateOperator, {id, successorId});
    expect(runner.get('tickets', ticketId)).toMatchObject({
      state: 'on_hold',
      assigneeId: successorId,
    });
  });

  test('a closed ticket keeps its assignee', async () => {
    const ticketId = addTicket('closed');
    await runner.runAccepted(owner, deactivateOperator, {id, successorId});
    expect(runner.get('tickets', ticketId).assigneeId).toBe(id);
  });

  test('a feasibility request moves to the successor', async () => {
    const requestId = createId();
    await runner.runAccepted(runner.office, createFeasibility, {
      id: requestId,
      name: 'Ana Souza',
      phone: '555 0100',
      address: '12 Mill Lane',
      lat: 1,
      lng: 2,
    });
    await runner.runAccepted(runner.office, assignFeasibility, {
      id: requestId,
      assigneeId: id,
    });

    await runner.runAccepted(owner, deactivateOperator, {id, successorId});

    expect(runner.get('feasibilities', requestId).assigneeId).toBe(successorId);
  });

  test('each ticket gets a history entry and a notification', async () => {
    const ticketIds = [addTicket('assigned'), addTicket('in_progress')];
    await runner.runAccepted(owner, deactivateOperator, {id, successorId});

    expect(runner.list('history')).toMatchObject(
      ticketIds.map(parentId => ({parentId, assigneeId: successorId})),
    );
    expect(runner.list('notifications')).toMatchObject(
      ticketIds.map(parentId => ({parentId, operatorId: successorId})),
    );
  });

  test('an unfinished ticket requires successorId', async () => {
    addTicket('assigned');
    const problem = await runner.runRefused(owner, deactivateOperator, {id});
    expect(problem.code).toBe('successor_required');
  });

  test.each([
    ['the same operator', () => id],
    ['an operator without ticket.state', () => owner.operatorId],
  ])('the successor cannot be %s', async (_description, getSuccessorId) => {
    addTicket('assigned');
    const problem = await runner.runRefused(owner, deactivateOperator, {
      id,
      successorId: getSuccessorId(),
    });
    expect(problem.code).toBe('successor_not_eligible');
  });
});

describe('stock', () => {
  beforeEach(() =>
    runner.runAccepted(owner, createProduct, {
      id: createId(),
      name: 'Connector',
      sku: 'SC-APC',
      stockGroupId: runner.technician.stockGroupId,
      quantity: 7,
    }),
  );

  test("moves to the successor's stock group by default", async () => {
    await runner.runAccepted(owner, deactivateOperator, {id, successorId});
    expect(getQuantity(runner.technician)).toBe(0);
    expect(getQuantity(runner.otherTechnician)).toBe(7);
  });

  test('moves to toStockGroupId', async () => {
    await runner.runAccepted(owner, deactivateOperator, {
      id,
      successorId,
      toStockGroupId: owner.stockGroupId,
    });
    expect(getQuantity(owner)).toBe(7);
  });

  test('requires a destination', async () => {
    const problem = await runner.runRefused(owner, deactivateOperator, {id});
    expect(problem.code).toBe('stock_destination_required');
  });

  test('stays in a stock group that an active operator shares', async () => {
    await runner.runAccepted(owner, updateOperator, {
      id: runner.office.operatorId,
      stockGroupId: runner.technician.stockGroupId,
    });
    await runner.runAccepted(owner, deactivateOperator, {id, successorId});
    expect(getQuantity(runner.technician)).toBe(7);
  });
});
