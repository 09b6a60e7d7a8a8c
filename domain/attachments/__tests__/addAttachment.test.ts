import {NOW} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {
  createWorkOrderRunner,
  POSITION,
  type WorkOrderRunner,
} from '../../workOrders/__tests__/createWorkOrderRunner';
import {addAttachment} from '../addAttachment';

const SHOWN_TERMS = {
  companyName: 'Valley Fibre',
  companyAddress: '1 Exchange Road',
  text: 'An earlier wording.',
  customerName: 'Camila Núñez',
  customerDocument: '123.456.789-00',
  customerAddress: '7 Station Street',
  plan: 'Fibre 100',
  equipment: [],
  language: 'en',
  timeZone: 'UTC',
};

let runner: WorkOrderRunner;

beforeEach(() => {
  runner = createWorkOrderRunner();
});

function createInput(parentId: string, fields: object = {}) {
  return {
    id: createId(),
    parentType: 'ticket',
    parentId,
    kind: 'photo',
    capturedAt: NOW,
    ...fields,
  };
}

test('stores the coordinates and uses the id as the file key', async () => {
  const input = createInput(await runner.addTicket(), POSITION);
  await runner.runAccepted(runner.technician, addAttachment, input);
  expect(runner.get('attachments', input.id)).toMatchObject({
    ...POSITION,
    fileKey: input.id,
  });
});

test.each([
  [{lat: 'north', lng: 1}, {lat: {code: 'invalid_value'}}],
  [{lat: 91, lng: 1}, {lat: {code: 'above_maximum'}}],
  [{lat: 1}, {lng: {code: 'required'}}],
])('refuses the coordinates %j', async (fields, expectedErrors) => {
  const input = createInput(await runner.addTicket(), fields);
  const problem = await runner.runRefused(
    runner.technician,
    addAttachment,
    input,
  );
  expect(problem.errors).toMatchObject(expectedErrors);
});

test('accepts a photo for a cancelled ticket without editing the ticket', async () => {
  const input = createInput(await runner.addTicket({state: 'cancelled'}));
  const plan = await runner.runAccepted(
    runner.technician,
    addAttachment,
    input,
  );
  expect(plan.changes.map(change => change.collection)).toEqual([
    'attachments',
  ]);
});

describe('with ten photos', () => {
  let ticketId: string;

  beforeEach(async () => {
    ticketId = await runner.addTicket();
    for (let index = 0; index < 10; index += 1) {
      await runner.runAccepted(
        runner.technician,
        addAttachment,
        createInput(ticketId),
      );
    }
  });

  test('refuses an eleventh', async () => {
    const problem = await runner.runRefused(
      runner.technician,
      addAttachment,
      createInput(ticketId),
    );
    expect(problem.code).toBe('too_many_photos');
  });

  test('accepts a signature', async () => {
    const result = await runner.run(
      runner.technician,
      addAttachment,
      createInput(ticketId, {kind: 'signature'}),
    );
    expect(result.ok).toBe(true);
  });
});

test('does not let feasibility permissions attach to a ticket', async () => {
  const surveyor = runner.addOperator('Sven', [
    'feasibility.view',
    'feasibility.state',
  ]);
  const problem = await runner.runRefused(
    surveyor,
    addAttachment,
    createInput(await runner.addTicket()),
  );
  expect(problem.code).toBe('forbidden');
});

describe('a contract signature', () => {
  const kind = 'contract_signature';

  test('needs its location', async () => {
    const problem = await runner.runRefused(
      runner.technician,
      addAttachment,
      createInput(await runner.addTicket(), {kind}),
    );
    expect(problem.code).toBe('location_required');
  });

  test('is refused on a feasibility request', async () => {
    const input = createInput(await runner.addFeasibility(), {
      kind,
      parentType: 'feasibility',
      ...POSITION,
    });
    const problem = await runner.runRefused(
      runner.technician,
      addAttachment,
      input,
    );
    expect(problem.code).toBe('contract_needs_ticket');
  });

  test('stores the terms that were shown, although the records differ', async () => {
    const input = createInput(await runner.addTicket(), {
      kind,
      ...POSITION,
      terms: SHOWN_TERMS,
    });
    await runner.runAccepted(runner.technician, addAttachment, input);
    expect(runner.get('contracts', input.id).terms).toEqual(SHOWN_TERMS);
  });

  test('without terms takes them from the current records', async () => {
    const loan = {
      customerId: runner.customer.id,
      productId: createId(),
      productName: 'ONU',
      sku: 'ONU-1',
      loanedAt: NOW,
      returnedAt: null,
    };
    runner.insert({
      loans: [
        {...loan, id: createId(), serial: 'HWTC00000001', state: 'returned'},
        {...loan, id: createId(), serial: 'HWTC00000002', state: 'loaned'},
      ],
    });
    const input = createInput(await runner.addTicket(), {kind, ...POSITION});
    await runner.runAccepted(runner.technician, addAttachment, input);
    expect(runner.get('contracts', input.id).terms).toEqual({
      ...SHOWN_TERMS,
      text: runner.company.contractText,
      plan: 'Fibre 300',
      equipment: [{name: 'ONU', serial: 'HWTC00000002'}],
    });
  });
});
