/** Which deltas a process serves from the changes that it holds. */
import {DELTA_PAGE_ROWS} from '../sync/readDeltaPage';
import {RecentChanges} from '../sync/RecentChanges';
import {buildCustomer} from './support/buildRecords';
import {pullAll} from './support/pullAll';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

test('after a restart, earlier changes are read once for all devices', async () => {
  const {context, office, technician} = server;
  const {cursor: officeCursor} = await pullAll(office);
  const {cursor: technicianCursor} = await pullAll(technician);
  const customer = buildCustomer();
  await server.insert({customers: [customer]});
  context.recentChanges = new RecentChanges(context.records);
  await pullAll(office, {cursor: officeCursor});
  const select = jest.spyOn(context.records, 'select');

  const {listIds} = await pullAll(technician, {cursor: technicianCursor});

  expect(listIds('customers')).toEqual([customer.id]);
  expect(select).not.toHaveBeenCalled();
});

test('a crash between the pages of a delta restarts the next pull', async () => {
  const {cursor} = await pullAll(server.office);
  await server.insert({
    customers: Array.from({length: DELTA_PAGE_ROWS + 1}, () => buildCustomer()),
  });
  const {body: firstPage} = await server.office.get('/sync', {cursor});
  await server.context.pool.query('delete from crash_marker');
  const rest = await pullAll(server.office, {cursor: firstPage.cursor});

  const {body} = await server.office.get('/sync', {cursor: rest.cursor});

  expect(body.reset).toBe(true);
});
