import {createId, deriveId} from '../../domain/core/ids';
import {changeRecords} from '../database/changeRecords';
import {
  buildCustomer,
  buildHistoryEntry,
  buildProduct,
  buildTicket,
} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const ORIGIN = {action: 'test', operatorId: null};

test('a new record can take the unique value that an update frees', async () => {
  const {stockGroupId} = server.owner.operator;
  const product = buildProduct({stockGroupId, sku: 'ONU'});
  const successor = buildProduct({stockGroupId, sku: 'ONU'});
  await server.insert({products: [product]});

  await changeRecords(server.context, ORIGIN, async reader => ({
    products: [
      successor,
      {...(await reader.getRequired('products', product.id)), sku: 'OLD'},
    ],
  }));

  expect(
    await server.context.records.find('products', 'sku', 'ONU'),
  ).toMatchObject([{id: successor.id}]);
});

test('the audit entry of a new ticket has its assigned number', async () => {
  const customer = buildCustomer();
  const ticket = buildTicket({customerId: customer.id, number: null});

  await changeRecords(server.context, ORIGIN, async () => ({
    customers: [customer],
    tickets: [ticket],
  }));

  const {rows} = await server.context.pool.query(
    `select number, after from audit_entries
     join tickets on tickets.id = record_id where record_id = $1`,
    [ticket.id],
  );
  expect(rows[0].after.number).toBe(rows[0].number);
});

test('a write whose derived id is taken is refused with id_taken', async () => {
  const {id: operatorId} = server.office.operator;
  const [id, idempotencyKey] = [createId(), createId()];
  const customer = buildCustomer();
  const ticket = buildTicket({customerId: customer.id});
  const entry = buildHistoryEntry({
    id: deriveId(operatorId, idempotencyKey, `history/${id}/created`),
    parentId: ticket.id,
    operatorId,
  });
  await server.insert({
    customers: [customer],
    tickets: [ticket],
    history: [entry],
  });

  const {body} = await server.office.post(
    '/tickets',
    {id, customerId: customer.id, category: 'Slow'},
    {idempotencyKey},
  );

  expect(body.code).toBe('id_taken');
});
