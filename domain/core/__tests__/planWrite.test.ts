import {createCustomer} from '../../customers/createCustomer';
import {updateCustomer} from '../../customers/updateCustomer';
import {createId} from '../ids';
import {createRuleRunner, NOW, type RuleRunner} from './createRuleRunner';

const id = createId();
let runner: RuleRunner;

beforeEach(async () => {
  runner = createRuleRunner();
  await runner.runAccepted(runner.office, createCustomer, {id, name: 'Ana'});
});

test('a create never replaces an existing record', async () => {
  const problem = await runner.runRefused(runner.office, createCustomer, {
    id,
    name: 'Bruno',
  });
  expect(problem.code).toBe('id_taken');
});

test('an update requires baseUpdatedAt', async () => {
  const problem = await runner.runRefused(runner.office, updateCustomer, {
    id,
    baseUpdatedAt: null,
  });
  expect(problem.errors).toEqual({baseUpdatedAt: {code: 'required'}});
});

test('an update of an unknown record is not found', async () => {
  const problem = await runner.runRefused(runner.office, updateCustomer, {
    id: createId(),
    baseUpdatedAt: NOW,
  });
  expect(problem.code).toBe('not_found');
});

test('two updates on one base conflict, even within one millisecond', async () => {
  const input = {id, baseUpdatedAt: NOW};
  await runner.runAccepted(runner.office, updateCustomer, {
    ...input,
    name: 'First',
  });

  const problem = await runner.runRefused(runner.technician, updateCustomer, {
    ...input,
    name: 'Second',
  });

  expect(problem).toMatchObject({code: 'conflict', current: {name: 'First'}});
});
