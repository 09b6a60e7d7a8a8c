/** An import reads only the stored records that its file can concern. */
import {
  buildCustomer,
  buildFtth,
  buildMapFeature,
  buildService,
} from '../../__tests__/support/buildRecords';
import {toLookupKey} from '../lookupKeys';
import {setUpImportServer} from './setUpImportServer';

const {server, previewCustomers} = setUpImportServer();

afterEach(() => jest.restoreAllMocks());

test('PostgreSQL gives every character the same lookup key', async () => {
  const {rows} = await server.context.pool.query(`
    select chr(code) as character, to_lookup_key(chr(code)) as key
    from generate_series(1, x'ffff'::integer) as code
    where code not between x'd800'::integer and x'dfff'::integer`);

  expect(
    rows.filter(({character, key}) => key !== toLookupKey(character)),
  ).toEqual([]);
});

test('a customer that no row names is not read', async () => {
  const named = buildCustomer({name: 'Ana Díaz', document: '1'});
  const other = buildCustomer({name: 'Bruno Paz', document: '2'});
  await server.insert({customers: [named, other]});
  const getMany = jest.spyOn(server.context.records, 'getMany');

  await previewCustomers('Name,Document\nAna Díaz,1');

  expect(getMany.mock.calls.flatMap(([, ids]) => ids)).toEqual([named.id]);
});

test.each(['Søren Weiß', 'Иван Петров'])(
  'the stored customer %s is found by name',
  async name => {
    await server.insert({customers: [buildCustomer({name, document: ''})]});

    const {customers} = await previewCustomers(`Name\n${name.toUpperCase()}`);

    expect(customers.created).toBe(0);
  },
);

test('a row without a box cannot take the port of a customer outside the file', async () => {
  const box = buildMapFeature();
  const customers = ['1', '2'].map(document => buildCustomer({document}));
  const services = customers.map(({id, document}) =>
    buildService({customerId: id, pppoeUser: `user${document}`}),
  );
  const ftth = services.map(({id}, index) =>
    buildFtth({serviceId: id, ctoId: box.id, port: index + 1}),
  );
  await server.insert({'map-features': [box], customers, services, ftth});

  const {rows} = await previewCustomers('Document,PPPoE user,Port\n1,user1,2');

  expect(rows[0].problem.code).toBe('port_taken');
});
