import {createId} from '../../core/ids';
import {createFeasibility} from '../../feasibility/createFeasibility';
import {assignTicket} from '../../tickets/assignTicket';
import {changeTicketState} from '../../tickets/changeTicketState';
import {
  createWorkOrderRunner,
  POSITION,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {markNotificationRead} from '../markNotificationRead';

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

function addAssignedTicket() {
  return runner.addTicket({
    state: 'assigned',
    assigneeId: runner.technician.operatorId,
  });
}

test('an assignment notifies only the assignee', async () => {
  const id = await runner.addTicket();
  const {operatorId} = runner.technician;
  await runner.runAccepted(runner.office, changeTicketState, {
    id,
    to: 'assigned',
    assigneeId: operatorId,
  });
  expect(runner.list('notifications')).toMatchObject([
    {operatorId, kind: 'assigned', parentId: id, subject: 'No signal'},
  ]);
});

test('a reassignment notifies the replaced assignee', async () => {
  const id = await addAssignedTicket();
  await runner.runAccepted(runner.office, assignTicket, {
    id,
    assigneeId: runner.otherTechnician.operatorId,
  });
  expect(runner.listNotificationKinds(runner.technician)).toEqual([
    'reassigned',
  ]);
});

test('taking and starting a ticket notifies nobody', async () => {
  const id = await runner.addTicket();
  await runner.runAccepted(runner.technician, changeTicketState, {
    id,
    to: 'assigned',
  });
  await runner.runAccepted(runner.technician, changeTicketState, {
    id,
    to: 'in_progress',
  });
  expect(runner.list('notifications')).toEqual([]);
});

test('a state change by another operator notifies the assignee', async () => {
  const id = await addAssignedTicket();
  await runner.runAccepted(runner.supervisor, changeTicketState, {
    id,
    to: 'in_progress',
  });
  expect(runner.listNotificationKinds(runner.technician)).toEqual([
    'state_changed',
  ]);
});

test('a final state notifies the operator who opened the ticket', async () => {
  const id = await addAssignedTicket();
  await runner.runAccepted(runner.technician, changeTicketState, {
    id,
    to: 'cancelled',
    note: 'Duplicate',
  });
  expect(runner.listNotificationKinds(runner.office)).toEqual([
    'state_changed',
  ]);
});

test('a new feasibility request notifies the other operators who may view it', async () => {
  runner.addOperator('Ada', ['invoice.view']);
  await runner.addFeasibility();
  expect(
    runner.list('notifications').map(({operatorId}) => operatorId),
  ).toEqual([
    runner.technician.operatorId,
    runner.otherTechnician.operatorId,
    runner.supervisor.operatorId,
  ]);
});

test('a new feasibility request notifies its assignee once', async () => {
  await runner.runAccepted(runner.office, createFeasibility, {
    name: 'Farid Haddad',
    address: '41 Birch Close',
    ...POSITION,
    assigneeId: runner.technician.operatorId,
  });
  expect(runner.listNotificationKinds(runner.technician)).toEqual(['assigned']);
});

describe('markNotificationRead', () => {
  function addNotification(createdAt: string) {
    const id = createId();
    runner.insert({
      notifications: [
        {
          id,
          operatorId: runner.technician.operatorId,
          actorId: runner.office.operatorId,
          kind: 'assigned',
          parentType: 'ticket',
          parentId: createId(),
          subject: 'No signal',
          toState: 'assigned',
          createdAt,
          readAt: null,
        },
      ],
    });
    return id;
  }

  test('with includeOlder leaves newer notifications unread', async () => {
    addNotification('2026-03-01T00:00:00.000Z');
    const id = addNotification('2026-03-02T00:00:00.000Z');
    const newerId = addNotification('2026-03-03T00:00:00.000Z');
    await runner.runAccepted(runner.technician, markNotificationRead, {
      id,
      includeOlder: true,
    });
    expect(
      runner.list('notifications').filter(({readAt}) => !readAt),
    ).toMatchObject([{id: newerId}]);
  });

  test('refuses the notification of another operator', async () => {
    const id = addNotification('2026-03-01T00:00:00.000Z');
    const problem = await runner.runRefused(
      runner.supervisor,
      markNotificationRead,
      {id},
    );
    expect(problem.code).toBe('forbidden');
  });
});
