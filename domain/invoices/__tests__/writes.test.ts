import {createRuleRunner, NOW} from '../../core/__tests__/createRuleRunner';
import {getDateInZone} from '../../core/dates';
import {createId} from '../../core/ids';
import {emailInvoice} from '../../documents/writes';
import {createInvoice} from '../createInvoice';
import {recordPayment} from '../recordPayment';
import {undoPayment, voidInvoice} from '../reversals';
import {updateInvoice} from '../updateInvoice';

const id = createId();
const customerId = createId();
const draft = {id, customerId, amount: 3900, dueDate: '2026-03-20'};

function createRunner(companyFields = {}) {
  const runner = createRuleRunner(companyFields);
  runner.insert({customers: [{id: customerId, name: 'Camila Núñez'}]});
  return {
    ...runner,
    getInvoice: () => runner.get('invoices', id),
    accept: (write, body) => runner.runAccepted(runner.supervisor, write, body),
    refuse: (write, body) => runner.runRefused(runner.supervisor, write, body),
  };
}

async function createRunnerWithInvoice(invoiceFields = {}, companyFields = {}) {
  const runner = createRunner(companyFields);
  await runner.accept(createInvoice, {...draft, ...invoiceFields});
  return runner;
}

describe('createInvoice', () => {
  test.each([
    [0, 'amount_not_positive'],
    [-100, 'amount_not_positive'],
    [39.5, 'invalid_value'],
    [1e11, 'amount_too_large'],
  ])('refuses the amount %d with %s', async (amount, code) => {
    const problem = await createRunner().refuse(createInvoice, {
      ...draft,
      amount,
    });
    expect(problem.errors.amount.code).toBe(code);
  });

  test('refuses an amount that was typed in another currency', async () => {
    const runner = createRunner({currency: 'CLP'});
    const problem = await runner.refuse(createInvoice, {
      ...draft,
      currency: 'USD',
    });
    expect(problem.code).toBe('currency_changed');
  });

  test('accepts a due date 30 days in the past', async () => {
    const runner = await createRunnerWithInvoice({dueDate: '2026-02-08'});
    expect(runner.getInvoice()).toMatchObject({
      dueDate: '2026-02-08',
      paid: false,
    });
  });

  test('refuses a due date 31 days in the past', async () => {
    const problem = await createRunner().refuse(createInvoice, {
      ...draft,
      dueDate: '2026-02-07',
    });
    expect(problem.errors.dueDate.code).toBe('due_date_too_old');
  });

  test("counts the 30 days in the company's time zone", async () => {
    const runner = createRunner({timeZone: 'Pacific/Kiritimati'});
    const problem = await runner.refuse(createInvoice, {
      ...draft,
      dueDate: '2026-02-08',
    });
    expect(problem.code).toBe('due_date_too_old');
  });

  test('counts the 30 days from when an offline change was made', async () => {
    const runner = await createRunnerWithInvoice({
      dueDate: '2026-02-01',
      at: '2026-03-01T09:00:00.000Z',
    });
    expect(runner.getInvoice().dueDate).toBe('2026-02-01');
  });
});

describe('an old debt', () => {
  const oldDebt = {dueDate: '2025-06-10', at: '2025-06-01T09:00:00.000Z'};

  test('can be corrected when its due date is sent unchanged', async () => {
    const runner = await createRunnerWithInvoice(oldDebt);
    await runner.accept(updateInvoice, {
      id,
      amount: 4200,
      dueDate: '2025-06-10',
    });
    expect(runner.getInvoice().amount).toBe(4200);
  });

  test('cannot move to another old date', async () => {
    const runner = await createRunnerWithInvoice(oldDebt);
    const problem = await runner.refuse(updateInvoice, {
      id,
      dueDate: '2025-06-11',
    });
    expect(problem.code).toBe('due_date_too_old');
  });

  test('can be paid', async () => {
    const runner = await createRunnerWithInvoice(oldDebt);
    await runner.accept(recordPayment, {
      id,
      method: 'transfer',
      reference: ' TX 81 ',
    });
    expect(runner.getInvoice()).toMatchObject({
      paid: true,
      paidAt: NOW,
      paymentMethod: 'transfer',
      paymentReference: 'TX 81',
      finishedAt: NOW,
    });
  });
});

describe('recordPayment', () => {
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Havana'])(
    'keeps the payment day in %s',
    async timeZone => {
      const runner = await createRunnerWithInvoice({}, {timeZone});
      await runner.accept(recordPayment, {id, date: '2026-03-08'});
      expect(getDateInZone(runner.getInvoice().paidAt, timeZone)).toBe(
        '2026-03-08',
      );
    },
  );

  test('refuses a future date', async () => {
    const runner = await createRunnerWithInvoice();
    const problem = await runner.refuse(recordPayment, {
      id,
      date: '2026-03-11',
    });
    expect(problem.errors.date.code).toBe('payment_date_in_future');
  });
});

describe.each([
  ['paid', recordPayment, {id}, 'invoice_paid'],
  ['void', voidInvoice, {id, reason: 'Duplicate'}, 'invoice_voided'],
])('a %s invoice', (_status, finishingWrite, finishingInput, code) => {
  test.each([
    ['edited', updateInvoice, {id, amount: 1}],
    ['paid', recordPayment, {id}],
    ['voided', voidInvoice, {id, reason: 'Mistake'}],
  ])('cannot be %s', async (_action, write, input) => {
    const runner = await createRunnerWithInvoice();
    await runner.accept(finishingWrite, finishingInput);
    expect((await runner.refuse(write, input)).code).toBe(code);
  });
});

describe('undoPayment', () => {
  test('makes the invoice a debt again and keeps the reason', async () => {
    const runner = await createRunnerWithInvoice();
    await runner.accept(recordPayment, {id, method: 'card', reference: 'A1'});
    await runner.accept(undoPayment, {id, reason: 'Charged back'});
    expect(runner.getInvoice()).toMatchObject({
      paid: false,
      paidAt: null,
      paymentReference: null,
      reversalReason: 'Charged back',
      finishedAt: null,
    });
  });

  test('needs a reason', async () => {
    const runner = await createRunnerWithInvoice();
    const problem = await runner.refuse(undoPayment, {id, reason: ' '});
    expect(problem.errors.reason.code).toBe('required');
  });

  test('needs a payment', async () => {
    const runner = await createRunnerWithInvoice();
    const problem = await runner.refuse(undoPayment, {id, reason: 'Mistake'});
    expect(problem.code).toBe('invoice_not_paid');
  });
});

test.each([undoPayment, voidInvoice])(
  '$name is forbidden to the office',
  async write => {
    const runner = await createRunnerWithInvoice();
    const problem = await runner.runRefused(runner.office, write, {
      id,
      reason: 'Mistake',
    });
    expect(problem.code).toBe('forbidden');
  },
);

test('an edit cannot set paid', async () => {
  const runner = await createRunnerWithInvoice();
  const problem = await runner.refuse(updateInvoice, {id, paid: true});
  expect(problem.errors.paid.code).toBe('unknown_field');
});

test.each([
  'camila',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('emailInvoice refuses the address %j', async to => {
  const runner = await createRunnerWithInvoice();
  const problem = await runner.refuse(emailInvoice, {id, to});
  expect(problem.errors.to.code).toBe('invalid_email');
});
