import {createRuleRunner} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {createCustomer} from '../createCustomer';
import {updateCustomer} from '../updateCustomer';

async function createFixture() {
  const runner = createRuleRunner();
  const id = createId();
  await runner.runAccepted(runner.office, createCustomer, {
    id,
    name: '  Camila   Núñez ',
    phone: '555-0109',
    email: 'Camila@Example.com ',
  });
  return {runner, id};
}

test('a new customer is active, with trimmed text and no location', async () => {
  const {runner, id} = await createFixture();
  expect(runner.get('customers', id)).toMatchObject({
    name: 'Camila Núñez',
    email: 'camila@example.com',
    status: 'active',
    lat: null,
    lng: null,
  });
});

test('an edit keeps the fields that it does not name', async () => {
  const {runner, id} = await createFixture();
  await runner.runAccepted(runner.technician, updateCustomer, {
    id,
    status: 'suspended',
  });
  expect(runner.get('customers', id)).toMatchObject({
    phone: '555-0109',
    status: 'suspended',
  });
});

test.each([
  [{name: ' '}, {name: {code: 'required'}}],
  [{email: 'camila@'}, {email: {code: 'invalid_email'}}],
  [{lat: 91, lng: 0}, {lat: {code: 'above_maximum'}}],
  [{lat: -23.5}, {lng: {code: 'required'}}],
])('the edit %j is refused with %j', async (changes, expectedErrors) => {
  const {runner, id} = await createFixture();
  const problem = await runner.runRefused(runner.office, updateCustomer, {
    id,
    ...changes,
  });
  expect(problem.errors).toMatchObject(expectedErrors);
});
