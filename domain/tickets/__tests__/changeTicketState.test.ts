import {NOW} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {
  createWorkOrderRunner,
  POSITION,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {changeTicketState} from '../changeTicketState';
import {TICKET_STATES} from '../records';

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

function addStartedTicket() {
  return runner.addTicket({
    state: 'in_progress',
    assigneeId: runner.technician.operatorId,
  });
}

test('accepts exactly the transitions of the ticket workflow', async () => {
  const acceptedTransitions = [];
  for (const state of TICKET_STATES) {
    for (const to of TICKET_STATES) {
      const id = await runner.addTicket({state});
      await runner.addSignature(id);
      const result = await runner.run(runner.technician, changeTicketState, {
        id,
        to,
        note: 'Reason',
        resolution: 'Fixed',
      });
      if (result.ok) {
        acceptedTransitions.push([state, to]);
      }
    }
  }
  expect(acceptedTransitions).toEqual([
    ['open', 'assigned'],
    ['open', 'cancelled'],
    ['assigned', 'in_progress'],
    ['assigned', 'cancelled'],
    ['in_progress', 'on_hold'],
    ['in_progress', 'closed'],
    ['in_progress', 'cancelled'],
    ['on_hold', 'in_progress'],
    ['on_hold', 'cancelled'],
  ]);
});

test('writes a history entry with the device time and the time received', async () => {
  const id = await addStartedTicket();
  const at = '2026-03-10T09:06:00.000Z';
  await runner.runAccepted(runner.technician, changeTicketState, {
    id,
    to: 'on_hold',
    note: 'Needs a ladder',
    at,
  });
  expect(runner.listHistory(id)).toContainEqual(
    expect.objectContaining({
      operatorId: runner.technician.operatorId,
      fromState: 'in_progress',
      toState: 'on_hold',
      note: 'Needs a ladder',
      at,
      receivedAt: NOW,
    }),
  );
});

test('assigns the ticket to the caller when assigneeId is absent', async () => {
  const id = await runner.addTicket();
  await runner.runAccepted(runner.technician, changeTicketState, {
    id,
    to: 'assigned',
  });
  expect(runner.get('tickets', id).assigneeId).toBe(
    runner.technician.operatorId,
  );
});

test('requires ticket.assign to assign another operator', async () => {
  const id = await runner.addTicket();
  const problem = await runner.runRefused(
    runner.technician,
    changeTicketState,
    {id, to: 'assigned', assigneeId: runner.otherTechnician.operatorId},
  );
  expect(problem.code).toBe('forbidden');
});

test('requires ticket.state for every transition except assigning', async () => {
  const dispatcher = runner.addOperator('Dana', [
    'ticket.view',
    'ticket.assign',
  ]);
  const id = await addStartedTicket();
  const problem = await runner.runRefused(dispatcher, changeTicketState, {
    id,
    to: 'on_hold',
  });
  expect(problem.code).toBe('forbidden');
});

test('refuses to cancel with a blank note', async () => {
  const id = await runner.addTicket();
  const problem = await runner.runRefused(runner.office, changeTicketState, {
    id,
    to: 'cancelled',
    note: '  ',
  });
  expect(problem.code).toBe('note_required');
});

describe('closing', () => {
  test('is refused without a signature', async () => {
    const id = await addStartedTicket();
    const problem = await runner.runRefused(
      runner.technician,
      changeTicketState,
      {id, to: 'closed', resolution: 'Fixed'},
    );
    expect(problem.code).toBe('signature_required');
  });

  test('is refused with only a contract signature', async () => {
    const id = await addStartedTicket();
    await runner.addSignature(id, {...POSITION, kind: 'contract_signature'});
    const problem = await runner.runRefused(
      runner.technician,
      changeTicketState,
      {id, to: 'closed', resolution: 'Fixed'},
    );
    expect(problem.code).toBe('signature_required');
  });

  test('is refused with a blank resolution', async () => {
    const id = await addStartedTicket();
    await runner.addSignature(id);
    const problem = await runner.runRefused(
      runner.technician,
      changeTicketState,
      {id, to: 'closed', resolution: ' '},
    );
    expect(problem.code).toBe('resolution_required');
  });

  test('stores the resolution and the time received', async () => {
    const id = await addStartedTicket();
    await runner.addSignature(id);
    await runner.runAccepted(runner.technician, changeTicketState, {
      id,
      to: 'closed',
      resolution: 'Fixed',
    });
    expect(runner.get('tickets', id)).toMatchObject({
      state: 'closed',
      resolution: 'Fixed',
      finishedAt: NOW,
    });
  });

  test.each([
    [POSITION, ['transition', 'created']],
    [{}, ['transition', 'missing_location', 'created']],
  ])(
    'with a signature at %j gives the history %j',
    async (position, expectedKinds) => {
      const id = await addStartedTicket();
      await runner.addSignature(id, position);
      await runner.runAccepted(runner.technician, changeTicketState, {
        id,
        to: 'closed',
        resolution: 'Fixed',
      });
      expect(runner.listHistory(id).map(entry => entry.kind)).toEqual(
        expectedKinds,
      );
    },
  );

  test('depends on signatures and not on photos', async () => {
    const id = await addStartedTicket();
    const signatureId = createId();
    await runner.addSignature(id, {id: signatureId});
    await runner.addSignature(id, {kind: 'photo'});
    const plan = await runner.runAccepted(
      runner.technician,
      changeTicketState,
      {id, to: 'closed', resolution: 'Fixed'},
    );
    expect(
      plan.referencedKeys.filter(key => key.startsWith('attachments/')),
    ).toEqual([`attachments/${signatureId}`]);
  });
});
