import {createRuleRunner} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {createCustomer} from '../../customers/createCustomer';
import {createService} from '../createService';
import {updateService} from '../updateService';

const PASSWORD = ' Pa55 wörd ';

async function createFixture() {
  const runner = createRuleRunner();
  const customerId = createId();
  const id = createId();
  await runner.runAccepted(runner.office, createCustomer, {
    id: customerId,
    name: 'Camila Núñez',
  });
  await runner.runAccepted(runner.office, createService, {
    id,
    customerId,
    plan: 'Fibre 300',
    pppoePass: PASSWORD,
  });
  const clerk = runner.addOperator('Clerk', ['customer.view', 'service.edit']);
  return {runner, id, customerId, clerk};
}

test('a new service is pending and has an FTTH record', async () => {
  const {runner, id} = await createFixture();
  expect(runner.get('services', id).status).toBe('pending');
  expect(runner.get('ftth', id).provisionState).toBe('none');
});

test('the password is stored exactly as typed', async () => {
  const {runner, id} = await createFixture();
  expect(runner.get('services', id).pppoePass).toBe(PASSWORD);
});

test('an edit without service.credentials keeps the password', async () => {
  const {runner, id, clerk} = await createFixture();
  await runner.runAccepted(clerk, updateService, {id, plan: 'Fibre 600'});
  expect(runner.get('services', id)).toMatchObject({
    plan: 'Fibre 600',
    pppoePass: PASSWORD,
  });
});

test('clearing the password needs service.credentials', async () => {
  const {runner, id, clerk} = await createFixture();
  const problem = await runner.runRefused(clerk, updateService, {
    id,
    pppoePass: '',
  });
  expect(problem.code).toBe('forbidden');
});

test('creating a service with a password needs service.credentials', async () => {
  const {runner, customerId, clerk} = await createFixture();
  const problem = await runner.runRefused(clerk, createService, {
    customerId,
    plan: 'Fibre 300',
    pppoePass: PASSWORD,
  });
  expect(problem.code).toBe('forbidden');
});

test('a service needs an existing customer', async () => {
  const {runner} = await createFixture();
  const problem = await runner.runRefused(runner.office, createService, {
    customerId: createId(),
    plan: 'Fibre 300',
  });
  expect(problem.errors).toMatchObject({
    customerId: {code: 'reference_not_found'},
  });
});
