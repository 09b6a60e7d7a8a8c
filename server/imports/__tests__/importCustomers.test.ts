import {MAX_RELATED_ROWS} from '../../../domain/imports/limits';
import {buildMapFeature} from '../../__tests__/support/buildRecords';
import {setUpImportServer} from './setUpImportServer';

const {server, importCustomers, previewCustomers, listCustomers, listServices} =
  setUpImportServer();

const box = buildMapFeature({label: 'CTO-01', ports: 8});
const CSV = `Name,Document,Phone,Status,Plan,PPPoE user,PPPoE password,ONU serial,Box,Port
Ana Souza,012.345.678-90,555 0100,cancelled,Fibre 100,ana1,s3cret,HWTC00000001,cto 1,1
Ana Souza,1234567890,,active,Fibre 300,ana2,,,,`;

beforeEach(() => server.insert({'map-features': [box]}));

test('two rows with one document are one customer with two services', async () => {
  const {body} = await importCustomers(CSV);

  const customers = await listCustomers();
  const customerId = customers[0].id;
  expect(body).toMatchObject({
    dryRun: false,
    customers: {created: 1, updated: 0},
    services: {created: 2, updated: 0},
  });
  expect(customers).toMatchObject([
    {document: '012.345.678-90', phone: '555 0100', status: 'active'},
  ]);
  expect(await listServices()).toMatchObject([
    {customerId, plan: 'Fibre 100', status: 'cancelled', pppoePass: 's3cret'},
    {customerId, plan: 'Fibre 300', status: 'active', pppoeUser: 'ana2'},
  ]);
});

test('a service is connected to its box and port', async () => {
  await importCustomers(CSV);

  const [service] = await listServices();
  expect(await server.context.records.get('ftth', service.id)).toMatchObject({
    onuSerial: 'HWTC00000001',
    ctoId: box.id,
    port: 1,
  });
});

test('a dry run reports the rows and saves nothing', async () => {
  const report = await previewCustomers(CSV);

  expect(report).toMatchObject({dryRun: true, counts: {created: 2}});
  expect(await listCustomers()).toEqual([]);
});

test('a report contains no password', async () => {
  expect(JSON.stringify(await previewCustomers(CSV))).not.toContain('s3cret');
});

test.each([
  ['documents', CSV],
  ['names only', 'Name\nAna\nBruno'],
  ['no service identifiers', 'Name,Phone,Plan\nAna,1,A\nAna,1,B\nAna,2,C'],
  [
    'one plan at two addresses',
    'Name,Document,Address,Plan\nAna,1,Home,A\nAna,1,Shop,A',
  ],
  ['namesakes with logins', 'Name,Login,Plan\nAna,a1,A\nAna,a2,B'],
  [
    'a login on the later row only',
    'Name,Document,Plan,Login\nAna,1,A,\nAna,1,A,ana',
  ],
])('importing a file with %s again changes nothing', async (_name, csv) => {
  const first = await importCustomers(csv);
  const expected = [await listCustomers(), await listServices()];

  const second = await importCustomers(csv);

  expect(second.body.counts).toEqual({
    ...first.body.counts,
    created: 0,
    unchanged: first.body.counts.created,
  });
  expect([await listCustomers(), await listServices()]).toEqual(expected);
});

test('a changed value updates only its own record, and an empty cell erases nothing', async () => {
  await importCustomers(CSV);
  const [customer] = await listCustomers();
  const services = await listServices();

  const {body} = await importCustomers(
    'CPF,Phone,E-mail,Login,Password\n1234567890,,ana@example.com,ana1,',
  );

  const [updated] = await listCustomers();
  expect(body.rows).toMatchObject([
    {outcome: 'updated', changedFields: ['email']},
  ]);
  expect(updated).toEqual({
    ...customer,
    email: 'ana@example.com',
    updatedAt: updated.updatedAt,
  });
  expect(updated.updatedAt > customer.updatedAt).toBe(true);
  expect(await listServices()).toEqual(services);
});

test("a new plan on a customer's only row changes the only service", async () => {
  await importCustomers('Name,Document,Plan\nAna,1,Fibre 100');

  await importCustomers('Name,Document,Plan\nAna,1,Fibre 500');

  expect(await listServices()).toMatchObject([{plan: 'Fibre 500'}]);
});

test('namesakes without documents are told apart by their phones', async () => {
  await importCustomers('Name,Phone\nAna,1\nAna,2');

  expect(await listCustomers()).toMatchObject([{phone: '1'}, {phone: '2'}]);
});

test("a second row's other address is reported as not used", async () => {
  const report = await previewCustomers(
    'Name,Document,Address,Plan\nAna,1,Home,A\nAna,1,Shop,B',
  );

  expect(report.warnings).toMatchObject([
    {row: 3, problem: {field: 'address', value: 'Shop', params: {row: 2}}},
  ]);
});

test.each([
  [',2,,,A,,,,,', 'name', 'required'],
  ['Bruno Lima,1234567890,,,A,,,,,', 'document', 'different_customer'],
  ['Bruno,2,,,A,ANA1,,,,', 'pppoeUser', 'pppoe_user_taken'],
  ['Bruno,2,,,A,,,HWTC00000001,,', 'onuSerial', 'onu_serial_taken'],
  ['Bruno,2,,,A,,,,CTO-01,1', 'port', 'port_taken'],
  ['Bruno,2,,,A,,,,CTO-01,9', 'port', 'above_maximum'],
  ['Bruno,2,,,A,,,,CTO-02,1', 'box', 'unknown_box'],
  ['Bruno,2,,,A,,,,,1', 'box', 'required'],
  ['Ana Souza,1234567890,,,Other,ana2,,,,', 'plan', 'service_repeated'],
])('the row "%s" stops the whole import: %s %s', async (line, field, code) => {
  const {status, body} = await importCustomers(`${CSV}\n${line}`);

  expect(status).toBe(422);
  expect(body).toMatchObject({
    code: 'rows_refused',
    errors: {[`rows.4.${field}`]: {code}},
  });
  expect(await listCustomers()).toEqual([]);
});

test('skipRefused imports the other rows', async () => {
  const {body} = await importCustomers('Name,Address\nAna\nBruno,Rua A, 12', {
    skipRefused: true,
  });

  expect(body.rows[1]).toMatchObject({
    row: 3,
    outcome: 'refused',
    problem: {code: 'extra_cells'},
  });
  expect(await listCustomers()).toMatchObject([{name: 'Ana'}]);
});

test("the customer's position selects among boxes with one label", async () => {
  const distantBox = buildMapFeature({label: 'CTO-01', lat: 10, lng: 10});
  await server.insert({'map-features': [distantBox]});

  const {body} = await importCustomers(
    'Name,Lat,Lng,Box\nAna,10.001,10,CTO-01\nBruno,,,CTO-01',
    {skipRefused: true},
  );

  expect(body.rows[1].problem.code).toBe('ambiguous_box');
  expect(await server.context.records.list('ftth')).toMatchObject([
    {ctoId: distantBox.id},
  ]);
});

test('rows beyond the limit for one customer are refused', async () => {
  const lines = Array.from(
    {length: MAX_RELATED_ROWS + 2},
    (_item, index) => `Ana,1,user${index}`,
  );

  const {counts} = await previewCustomers(
    ['Name,Document,Login', ...lines].join('\n'),
  );

  expect(counts).toMatchObject({created: MAX_RELATED_ROWS, refused: 2});
});
