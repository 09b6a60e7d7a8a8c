import {z} from 'zod';
import {PERMISSIONS} from '../../domain/core/permissions';
import {refuse} from '../../domain/core/result';
import {createTicket} from '../../domain/tickets/createTicket';
import {changeRecords} from '../database/changeRecords';
import {runTransaction} from '../database/transaction';
import {runMaintenance} from '../jobs/maintenance';
import {startJobRunner} from '../jobs/startJobRunner';
import {defineTask, enqueueJob} from '../jobs/tasks';
import {defineEffect} from '../routes/areaModule';
import {executeWrite} from '../writes/executeWrite';
import {
  buildCompany,
  buildCustomer,
  buildFtth,
  buildService,
} from './support/buildRecords';
import {openTransaction, waitForBlockedQueries} from './support/locks';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const customer = buildCustomer();
const service = buildService({customerId: customer.id});
const ftth = buildFtth({serviceId: service.id});

const task = defineTask({
  name: 'testTask',
  payload: z.object({id: z.string()}),
  maxAttempts: 1,
  run: jest.fn(),
});

const enqueueEffect = defineEffect(createTicket, ({transaction, input}) =>
  enqueueJob(transaction.database, task, {id: input.id}),
);

beforeAll(() =>
  server.insert({customers: [customer], services: [service], ftth: [ftth]}),
);

afterEach(() => runSql('delete from graphile_worker._private_jobs'));

const runSql = async (text: string) =>
  (await server.context.pool.query(text)).rows;
const listJobs = () =>
  runSql(`select locked_by from graphile_worker.jobs
          where task_identifier = '${task.name}'`);

function createTicketWith(effects) {
  const {id: operatorId, stockGroupId} = server.owner.operator;
  return executeWrite(server.context, {
    write: createTicket,
    effects,
    company: buildCompany(),
    actor: {operatorId, stockGroupId, permissions: PERMISSIONS},
    fields: {customerId: customer.id, category: 'Slow'},
  });
}

test('a transaction never waits while it holds a later lock', async () => {
  const holder = await openTransaction(
    server.databaseUrl,
    'select from customers for update',
  );
  const outOfOrderRead = runTransaction(server.context, async ({reader}) => [
    await reader.get('services', service.id),
    await reader.get('customers', customer.id),
  ]);
  await waitForBlockedQueries(server.databaseUrl, 1);

  const {rowCount: unlockedCount} = await holder.client.query(
    'select from services for update skip locked',
  );
  await holder.commit();

  expect(unlockedCount).toBe(1);
  expect(await outOfOrderRead).toEqual([service, customer]);
});

test('a refusing effect rolls back the records and the jobs', async () => {
  const refusingEffect = defineEffect(createTicket, async () =>
    refuse('forbidden'),
  );
  const result = await createTicketWith([enqueueEffect, refusingEffect]);
  expect(result).toMatchObject({problem: {code: 'forbidden'}});
  expect(await server.context.records.list('tickets')).toEqual([]);
  expect(await listJobs()).toEqual([]);
});

test('a job that an effect enqueues runs with its payload', async () => {
  const result = await createTicketWith([enqueueEffect]);
  const runner = await startJobRunner(server.context, [task]);
  await server.waitForJobs();
  await runner.stop();
  expect(task.run).toHaveBeenCalledWith(
    {id: result.ok && result.value.item.id},
    expect.objectContaining({isLastAttempt: true}),
  );
});

test.each([
  ['releases', 'dead', '2 minutes', null],
  ['keeps', 'live', '5 seconds', 'live'],
])(
  'maintenance %s the job of a %s runner',
  async (_verb, id, silence, expected) => {
    await enqueueJob(server.context.database, task, {id});
    await runSql(`
    update graphile_worker._private_jobs set locked_by = '${id}', locked_at = now();
    insert into job_runners values ('${id}', now() - interval '${silence}')`);
    await runMaintenance(server.context);
    expect(await listJobs()).toEqual([{locked_by: expected}]);
  },
);

test("a job's change to a machine field does not move updatedAt", async () => {
  const origin = {action: 'testTask', operatorId: null};
  await changeRecords(server.context, origin, async reader => ({
    ftth: [{...(await reader.getRequired('ftth', ftth.id)), signalDbm: -21.5}],
  }));
  const {body} = await server.technician.get(`/services/${ftth.id}/ftth`);
  expect(body).toEqual({...ftth, signalDbm: -21.5});
});
