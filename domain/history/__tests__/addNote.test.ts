import {
  createWorkOrderRunner,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {addNote} from '../addNote';

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

test('adds a note to a closed ticket without editing the ticket', async () => {
  const parentId = await runner.addTicket({state: 'closed'});
  const plan = await runner.runAccepted(runner.office, addNote, {
    parentType: 'ticket',
    parentId,
    note: 'Customer confirmed.',
  });
  expect(plan.changes).toMatchObject([
    {
      collection: 'history',
      record: {kind: 'note', note: 'Customer confirmed.'},
    },
  ]);
});

test('does not let ticket permissions annotate a feasibility request', async () => {
  const repairer = runner.addOperator('Rui', ['ticket.view', 'ticket.state']);
  const parentId = await runner.addFeasibility();
  const problem = await runner.runRefused(repairer, addNote, {
    parentType: 'feasibility',
    parentId,
    note: 'Seen',
  });
  expect(problem.code).toBe('forbidden');
});
