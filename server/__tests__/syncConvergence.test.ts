/** Random interleavings of open transactions and pulls, through the cache and past it. */
import fc from 'fast-check';
import {Client} from 'pg';
import {MAX_ROWS_PER_ADVANCE} from '../sync/RecentChanges';
import {buildCustomer} from './support/buildRecords';
import {pullAll} from './support/pullAll';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const WRITER_COUNT = 3;

/** Each writer has customers of its own, so that none waits for another. */
const customersByWriter = Array.from({length: WRITER_COUNT}, () => [
  buildCustomer(),
  buildCustomer(),
]);

let writers: Client[];

beforeAll(async () => {
  await server.insert({customers: customersByWriter.flat()});
  writers = customersByWriter.map(() => new Client(server.databaseUrl));
  for (const writer of writers) {
    await writer.connect();
    await writer.query('begin');
  }
});

async function createDevice() {
  let {cursor, records} = await pullAll(server.office);
  return {
    async pullCustomers() {
      ({cursor} = await pullAll(server.office, {cursor}, records));
      return [...records.keys()]
        .filter(key => key.startsWith('customers/'))
        .sort()
        .map(key => records.get(key));
    },
  };
}

const listStoredCustomers = () => server.context.records.list('customers');

test('after each pull a device has exactly the committed rows', async () => {
  const devices = await Promise.all(writers.map(createDevice));
  let nameCount = 0;
  const stepArbitrary = fc.record({
    action: fc.constantFrom('edit', 'edit', 'commit', 'rollback', 'pull'),
    index: fc.nat(WRITER_COUNT - 1),
    customerIndex: fc.nat(1),
  });

  async function runStep({action, index, customerIndex}) {
    if (action === 'pull') {
      expect(await devices[index].pullCustomers()).toEqual(
        await listStoredCustomers(),
      );
    } else if (action === 'edit') {
      await writers[index].query(
        'update customers set name = $2 where id = $1',
        [customersByWriter[index][customerIndex].id, `Name ${nameCount++}`],
      );
    } else {
      await writers[index].query(`${action} and chain`);
    }
  }

  try {
    for (const step of fc.sample(stepArbitrary, {seed: 7, numRuns: 500})) {
      await runStep(step);
    }
  } finally {
    await Promise.all(writers.map(writer => writer.end()));
  }
});

test('a change too large for the cache reaches every device', async () => {
  const devices = [await createDevice(), await createDevice()];
  await server.insert({customers: [buildCustomer()]});
  await devices[0].pullCustomers();
  await server.insert({
    customers: Array.from({length: MAX_ROWS_PER_ADVANCE + 2}, () =>
      buildCustomer(),
    ),
  });
  const expectedCount = (await listStoredCustomers()).length;
  for (const device of devices) {
    expect(await device.pullCustomers()).toHaveLength(expectedCount);
  }
});
