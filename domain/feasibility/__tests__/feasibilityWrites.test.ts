import {
  createWorkOrderRunner,
  POSITION,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {assignFeasibility} from '../assignFeasibility';
import {changeFeasibilityState} from '../changeFeasibilityState';
import {convertFeasibility, getConversionIds} from '../convertFeasibility';
import {FEASIBILITY_STATES} from '../records';

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

test('accepts exactly the transitions of the feasibility workflow', async () => {
  const acceptedTransitions = [];
  for (const state of FEASIBILITY_STATES) {
    for (const to of FEASIBILITY_STATES) {
      const id = await runner.addFeasibility({state});
      const result = await runner.run(
        runner.technician,
        changeFeasibilityState,
        {id, to},
      );
      if (result.ok) {
        acceptedTransitions.push([state, to]);
      }
    }
  }
  expect(acceptedTransitions).toEqual([
    ['open', 'in_progress'],
    ['open', 'cancelled'],
    ['in_progress', 'feasible'],
    ['in_progress', 'not_feasible'],
    ['in_progress', 'cancelled'],
  ]);
});

test('starting an unassigned request assigns it to the caller', async () => {
  const id = await runner.addFeasibility();
  await runner.runAccepted(runner.technician, changeFeasibilityState, {
    id,
    to: 'in_progress',
  });
  expect(runner.get('feasibilities', id).assigneeId).toBe(
    runner.technician.operatorId,
  );
});

test('assigning another operator requires ticket.assign', async () => {
  const id = await runner.addFeasibility();
  const problem = await runner.runRefused(
    runner.technician,
    assignFeasibility,
    {id, assigneeId: runner.otherTechnician.operatorId},
  );
  expect(problem.code).toBe('forbidden');
});

describe('convertFeasibility', () => {
  const plan = 'Fibre 500';

  test('creates a customer, a pending service with FTTH data and an installation ticket', async () => {
    const id = await runner.addFeasibility({state: 'feasible'});
    await runner.runAccepted(runner.office, convertFeasibility, {id, plan});
    const {customerId, serviceId, ticketId} = getConversionIds(id);
    expect(runner.get('customers', customerId)).toMatchObject({
      name: 'Farid Haddad',
      phone: '555-0150',
      address: '41 Birch Close',
      ...POSITION,
    });
    expect(runner.get('services', serviceId)).toMatchObject({
      customerId,
      plan,
      status: 'pending',
      ...POSITION,
    });
    expect(runner.get('ftth', serviceId).provisionState).toBe('none');
    expect(runner.get('tickets', ticketId)).toMatchObject({
      customerId,
      serviceId,
      category: 'Installation',
      state: 'open',
    });
  });

  test('names the ticket in the language of the company', async () => {
    runner = createWorkOrderRunner({language: 'pt-BR'});
    const id = await runner.addFeasibility({state: 'feasible'});
    await runner.runAccepted(runner.office, convertFeasibility, {id, plan});
    expect(runner.get('tickets', getConversionIds(id).ticketId).category).toBe(
      'Instalação',
    );
  });

  test('refuses a second conversion', async () => {
    const id = await runner.addFeasibility({state: 'feasible'});
    await runner.runAccepted(runner.office, convertFeasibility, {id, plan});
    const problem = await runner.runRefused(
      runner.supervisor,
      convertFeasibility,
      {id, plan},
    );
    expect(problem.code).toBe('already_converted');
  });

  test('refuses a request that is not feasible', async () => {
    const id = await runner.addFeasibility({state: 'in_progress'});
    const problem = await runner.runRefused(runner.office, convertFeasibility, {
      id,
      plan,
    });
    expect(problem.code).toBe('not_convertible');
  });
});
