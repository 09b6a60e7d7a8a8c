import {createId} from '../../core/ids';
import {
  createWorkOrderRunner,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {assignTicket} from '../assignTicket';
import {createTicket} from '../createTicket';
import {updateTicket} from '../updateTicket';

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

describe('createTicket', () => {
  test('with an assignee records the opening and the assignment', async () => {
    const id = createId();
    const assigneeId = runner.technician.operatorId;
    await runner.runAccepted(runner.office, createTicket, {
      id,
      customerId: runner.customer.id,
      category: 'No signal',
      assigneeId,
    });
    expect(runner.get('tickets', id)).toMatchObject({
      state: 'assigned',
      assigneeId,
    });
    expect(runner.listHistory(id).map(entry => entry.toState)).toEqual([
      'assigned',
      'open',
    ]);
  });

  test('refuses the service of another customer', async () => {
    const customerId = createId();
    runner.insert({customers: [{...runner.customer, id: customerId}]});
    const problem = await runner.runRefused(runner.office, createTicket, {
      customerId,
      serviceId: runner.service.id,
      category: 'No signal',
    });
    expect(problem.code).toBe('service_of_other_customer');
  });
});

describe('updateTicket', () => {
  test('changes only the given fields', async () => {
    const id = await runner.addTicket({description: 'Red light'});
    await runner.runAccepted(runner.office, updateTicket, {
      id,
      priority: 'high',
    });
    expect(runner.get('tickets', id)).toMatchObject({
      priority: 'high',
      description: 'Red light',
      serviceId: runner.service.id,
    });
  });

  test('does not accept the state', async () => {
    const id = await runner.addTicket();
    const problem = await runner.runRefused(runner.office, updateTicket, {
      id,
      state: 'closed',
    });
    expect(problem.errors).toEqual({state: {code: 'unknown_field'}});
  });

  test('refuses a closed ticket', async () => {
    const id = await runner.addTicket({state: 'closed'});
    const problem = await runner.runRefused(runner.office, updateTicket, {
      id,
      priority: 'high',
    });
    expect(problem.code).toBe('already_finished');
  });
});

describe('assignTicket', () => {
  test('lets a technician take an open ticket', async () => {
    const id = await runner.addTicket();
    const assigneeId = runner.technician.operatorId;
    await runner.runAccepted(runner.technician, assignTicket, {id, assigneeId});
    expect(runner.get('tickets', id)).toMatchObject({
      state: 'assigned',
      assigneeId,
    });
  });

  test('does not let a technician take the ticket of another', async () => {
    const id = await runner.addTicket({
      state: 'assigned',
      assigneeId: runner.otherTechnician.operatorId,
    });
    const problem = await runner.runRefused(runner.technician, assignTicket, {
      id,
      assigneeId: runner.technician.operatorId,
    });
    expect(problem.code).toBe('already_assigned');
  });

  test('keeps the state when it reassigns', async () => {
    const id = await runner.addTicket({
      state: 'on_hold',
      assigneeId: runner.technician.operatorId,
    });
    const assigneeId = runner.otherTechnician.operatorId;
    await runner.runAccepted(runner.office, assignTicket, {id, assigneeId});
    expect(runner.get('tickets', id)).toMatchObject({
      state: 'on_hold',
      assigneeId,
    });
  });

  test('refuses a deactivated assignee', async () => {
    const id = await runner.addTicket();
    const assigneeId = runner.technician.operatorId;
    runner.insert({
      operators: [{...runner.get('operators', assigneeId), active: false}],
    });
    const problem = await runner.runRefused(runner.office, assignTicket, {
      id,
      assigneeId,
    });
    expect(problem.code).toBe('assignee_not_eligible');
  });

  test('refuses an assignee without ticket.state', async () => {
    const id = await runner.addTicket();
    const auditor = runner.addOperator('Ada', ['ticket.view']);
    const problem = await runner.runRefused(runner.office, assignTicket, {
      id,
      assigneeId: auditor.operatorId,
    });
    expect(problem.code).toBe('assignee_not_eligible');
  });

  test('refuses a closed ticket even for its own assignee', async () => {
    const assigneeId = runner.technician.operatorId;
    const id = await runner.addTicket({state: 'closed', assigneeId});

    const problem = await runner.runRefused(runner.office, assignTicket, {
      id,
      assigneeId,
    });

    expect(problem.code).toBe('already_finished');
  });

  test('refuses a cancelled ticket', async () => {
    const id = await runner.addTicket({state: 'cancelled'});
    const problem = await runner.runRefused(runner.office, assignTicket, {
      id,
      assigneeId: runner.technician.operatorId,
    });
    expect(problem.code).toBe('already_finished');
  });
});
