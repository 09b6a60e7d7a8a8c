import fc from 'fast-check';
import {deriveId} from '../../../../domain/core/ids';
import {compareText} from '../../../../domain/core/text';
import {
  encodeShards,
  MAX_VALUE_BYTES,
} from '../../../../domain/sync/encodeShards';
import {createCipher, generateCipherKey} from '../cipher';
import {evictExpiredRecords} from '../evictExpiredRecords';
import {RecordCache} from '../RecordCache';
import {searchCustomers} from '../searchCustomers';
import {MAX_JOURNAL_ENTRIES, MAX_JOURNAL_SEGMENTS} from '../StoredCollection';
import {CorruptCacheError} from '../ValueStore';

const NOW = '2027-03-01T00:00:00.000Z';

function createFixture() {
  const values = new Map<string, string>();
  const storage = {
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async entries =>
      Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
    ),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  const cipher = Promise.resolve(createCipher(generateCipherKey()));
  return {
    values,
    storage,
    openCache: () => RecordCache.open({storage, cipher, keyPrefix: 'cache:'}),
  };
}

function createCustomer(index, fields = {}) {
  return {
    id: deriveId('customer', String(index)),
    updatedAt: NOW,
    name: `Customer ${index}`,
    document: '',
    phone: '',
    email: '',
    address: '',
    lat: null,
    lng: null,
    status: 'active',
    ...fields,
  };
}

function createService(index, fields = {}) {
  return {
    id: deriveId('service', String(index)),
    updatedAt: NOW,
    customerId: createCustomer(index).id,
    plan: 'Fibre 300',
    status: 'active',
    pppoeUser: `user${index}`,
    pppoePass: 'correct-horse',
    lat: null,
    lng: null,
    ...fields,
  };
}

const sortById = records =>
  [...records].sort((left, right) => compareText(left.id, right.id));
const createShards = (collection, records) =>
  encodeShards(collection, sortById(records));
const createCustomers = (count, fields) =>
  Array.from({length: count}, (_, index) => createCustomer(index, fields));

test('every query agrees with a reference map after commits and restarts', async () => {
  const customer = fc
    .record({
      index: fc.nat(30),
      firstName: fc.constantFrom('Ana', 'Bruno', 'Zoë'),
      email: fc.string({unit: 'binary'}),
      status: fc.constantFrom('active', 'suspended'),
    })
    .map(({index, firstName, ...fields}) =>
      createCustomer(index, {name: `${firstName} ${100 + index}`, ...fields}),
    );
  const step = fc.record({
    changed: fc.array(customer),
    removed: fc.array(customer, {maxLength: 3}),
    restart: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(customer, {selector: item => item.id}),
      fc.array(step),
      async (initial, steps) => {
        const {openCache} = createFixture();
        const expectedById = new Map(initial.map(item => [item.id, item]));
        const ranges = [
          sortById(initial).slice(0, 4),
          sortById(initial).slice(4),
        ];
        let cache = await openCache();
        await cache.commit({
          reset: true,
          shards: ranges.flatMap(range => createShards('customers', range)),
        });
        for (const {changed, removed, restart} of steps) {
          await cache.commit({
            changed: {customers: changed},
            removed: {customers: removed.map(item => item.id)},
          });
          changed.forEach(item => expectedById.set(item.id, item));
          removed.forEach(item => expectedById.delete(item.id));
          cache = restart ? await openCache() : cache;
        }

        const expected = sortById([...expectedById.values()]);
        const reader = cache.createReader();
        expect(sortById(await reader.list('customers'))).toEqual(expected);
        expect(sortById(await reader.listSummaries('customers'))).toMatchObject(
          expected.map(({id, status}) => ({id, status})),
        );
        expect(await reader.count('customers')).toBe(expected.length);
        for (const {id} of createCustomers(31)) {
          expect((await reader.getSummary('customers', id))?.status).toBe(
            expectedById.get(id)?.status,
          );
        }
        expect(
          sortById(
            await reader.getMany(
              'customers',
              createCustomers(31).map(item => item.id),
            ),
          ),
        ).toEqual(expected);
        expect(
          sortById(await reader.find('customers', 'status', 'active')),
        ).toEqual(expected.filter(item => item.status === 'active'));
        expect(await searchCustomers(reader, {text: 'o', limit: 3})).toEqual(
          expected
            .filter(item => item.name.includes('o'))
            .sort((left, right) => compareText(left.name, right.name))
            .slice(0, 3),
        );
      },
    ),
    {seed: 1, numRuns: 60},
  );
});

test('opening the cache reads only the manifest', async () => {
  const {openCache, storage} = createFixture();
  await (
    await openCache()
  ).commit({
    shards: createShards('customers', createCustomers(10)),
    cursor: 'first',
  });
  storage.getMany.mockClear();

  expect((await openCache()).cursor).toBe('first');
  expect(storage.getMany.mock.calls).toEqual([[['cache:manifest']]]);
});

test('a failed commit changes neither the records nor the cursor', async () => {
  const {openCache, storage} = createFixture();
  const cache = await openCache();
  await cache.commit({cursor: 'first'});
  storage.setMany.mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    cache.commit({changed: {customers: [createCustomer(1)]}, cursor: 'second'}),
  ).rejects.toThrow('Disk full');
  expect(cache.cursor).toBe('first');
  expect(await cache.createReader().count('customers')).toBe(0);
});

describe('a lookup by field', () => {
  const services = [1, 2, 3].map(index => createService(index));
  const shards = sortById(services).flatMap(service =>
    createShards('services', [service]),
  );
  const findServices = async (openCache, customerId) =>
    (await openCache())
      .createReader()
      .find('services', 'customerId', customerId);

  test('reads no index of a shard that lacks the value', async () => {
    const {openCache, storage, values} = createFixture();
    await (await openCache()).commit({shards});
    await findServices(openCache, services[0].customerId);

    const readTexts = storage.getMany.mock.calls
      .flat(2)
      .map(key => values.get(key));
    expect(shards.filter(({index}) => readTexts.includes(index))).toMatchObject(
      [{lastId: services[0].id}],
    );
  });

  test('finds a row in a shard that was stored without fingerprints', async () => {
    const {openCache, values} = createFixture();
    await (await openCache()).commit({shards});
    const manifest = values.get('cache:manifest');
    values.set(
      'cache:manifest',
      manifest.replace(/,"fingerprintsValueId":\d+/g, ''),
    );

    expect(await findServices(openCache, services[0].customerId)).toEqual([
      services[0],
    ]);
  });
});

test('an overlay replaces a record for its own reader only', async () => {
  const cache = await createFixture().openCache();
  const stored = createCustomer(1);
  const pending = {...stored, name: 'Renamed'};
  await cache.commit({shards: createShards('customers', [stored])});
  const overlay = new Map([['customers', new Map([[pending.id, pending]])]]);

  expect(await cache.createReader(overlay).list('customers')).toEqual([
    pending,
  ]);
  expect(await cache.createReader().list('customers')).toEqual([stored]);
});

test('passwords are readable after a restart but never stored in clear', async () => {
  const {openCache, values} = createFixture();
  await (
    await openCache()
  ).commit({
    shards: createShards('services', [createService(1)]),
    changed: {services: [createService(2)]},
  });

  const services = await (await openCache()).createReader().list('services');
  expect(services.map(service => service.pppoePass)).toEqual([
    'correct-horse',
    'correct-horse',
  ]);
  expect([...values.values()].join()).not.toContain('correct-horse');
});

test('no stored value exceeds the size limit', async () => {
  const {openCache, values} = createFixture();
  const customers = createCustomers(400, {email: '語'.repeat(1000)});
  await (
    await openCache()
  ).commit({
    shards: createShards('customers', customers),
    changed: {customers},
  });

  const sizes = [...values.values()].map(text => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
});

test('compaction folds a long journal into the shards', async () => {
  const {openCache, values} = createFixture();
  const cache = await openCache();
  const [removed, ...retained] = createCustomers(MAX_JOURNAL_ENTRIES + 1, {
    status: 'suspended',
  });
  await cache.commit({shards: createShards('customers', createCustomers(10))});
  await cache.commit({
    changed: {customers: retained},
    removed: {customers: [removed.id]},
  });
  await cache.compact();

  expect(values.size).toBe(4);
  expect(
    sortById(await (await openCache()).createReader().list('customers')),
  ).toEqual(sortById(retained));
});

test('compaction keeps the unchanged rows of a shard with their passwords', async () => {
  const {openCache} = createFixture();
  const cache = await openCache();
  const services = Array.from({length: MAX_JOURNAL_ENTRIES * 2}, (_, index) =>
    createService(index, {pppoePass: `password${index}`}),
  );
  const storedCount = MAX_JOURNAL_ENTRIES - 1;
  await cache.commit({
    shards: createShards('services', services.slice(0, storedCount)),
    changed: {services: services.slice(storedCount)},
  });
  await cache.compact();

  const reader = (await openCache()).createReader();
  expect(
    await reader.getMany(
      'services',
      services.map(({id}) => id),
    ),
  ).toEqual(services);
});

test('compaction merges many small journal segments', async () => {
  const {openCache, values} = createFixture();
  const cache = await openCache();
  for (let version = 0; version <= MAX_JOURNAL_SEGMENTS; version++) {
    await cache.commit({
      changed: {customers: [createCustomer(1, {name: `Version ${version}`})]},
    });
  }
  await cache.compact();

  expect(values.size).toBe(2);
  expect(
    await (await openCache()).createReader().list('customers'),
  ).toMatchObject([{name: `Version ${MAX_JOURNAL_SEGMENTS}`}]);
});

test('a missing stored value is reported as a corrupt cache', async () => {
  const {openCache, values} = createFixture();
  await (
    await openCache()
  ).commit({shards: createShards('customers', createCustomers(2))});
  values.delete('cache:value:0');

  await expect(
    (await openCache()).createReader().list('customers'),
  ).rejects.toBeInstanceOf(CorruptCacheError);
});

test('a reset invalidates stored query results', async () => {
  const cache = await createFixture().openCache();
  await cache.writeQueryResult('total', 5);
  expect(await cache.readQueryResult('total')).toBe(5);

  await cache.commit({reset: true});
  expect(await cache.readQueryResult('total')).toBeUndefined();
});

test('clearing removes only the keys of the cache', async () => {
  const {openCache, values} = createFixture();
  const cache = await openCache();
  await cache.commit(
    {changed: {customers: [createCustomer(1)]}},
    {'queue:1': 'change'},
  );
  await cache.clear();

  expect([...values.keys()]).toEqual(['queue:1']);
});

test('eviction removes expired tickets with their history and spares the given keys', async () => {
  const cache = await createFixture().openCache();
  const finishTimes = {
    expired: '2026-12-01T00:00:00.000Z',
    spared: '2026-12-01T00:00:00.000Z',
    recent: NOW,
    open: null,
  };
  const tickets = Object.entries(finishTimes).map(([id, finishedAt]) => ({
    id,
    finishedAt,
  }));
  await cache.commit({
    changed: {
      tickets,
      history: tickets.map(({id}) => ({id: `${id}-entry`, parentId: id})),
    },
  });
  await evictExpiredRecords(cache, NOW, ['tickets/spared']);

  const reader = cache.createReader();
  expect((await reader.list('tickets')).map(ticket => ticket.id)).toEqual([
    'spared',
    'recent',
    'open',
  ]);
  expect((await reader.list('history')).map(entry => entry.parentId)).toEqual([
    'spared',
    'recent',
    'open',
  ]);
});

test.each([
  ['a PPPoE user', 'C.Nunez'],
  ['an ONU serial', 'hwtc-4f21a9c0'],
  ['an ONU serial in hexadecimal', '485754434F21A9C0'],
])('searching for %s finds the customer', async (_, text) => {
  const cache = await createFixture().openCache();
  const service = createService(1, {pppoeUser: 'c.nunez'});
  const line = {
    id: service.id,
    serviceId: service.id,
    onuSerial: 'HWTC4F21A9C0',
  };
  await cache.commit({
    shards: [
      ...createShards('customers', createCustomers(3)),
      ...createShards('services', [service]),
      ...createShards('ftth', [line]),
    ],
  });

  expect(
    await searchCustomers(cache.createReader(), {text, limit: 50}),
  ).toEqual([createCustomer(1)]);
});
