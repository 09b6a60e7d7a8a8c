import {generateProvider} from '../../dev/demo/generateProvider';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../dev/server/startLocalServer';
import {COLLECTION_NAMES} from '../../domain/core/collections';
import {compareText} from '../../domain/core/text';

const {records} = generateProvider({customerCount: 40});
let server: LocalServer;

beforeAll(async () => {
  server = await startLocalServer(await createTemporaryDatabase());
  await server.insert(records);
});

afterAll(async () => {
  await server.close();
  await dropDatabase(server.context.settings.databaseUrl);
});

test.each(COLLECTION_NAMES)(
  'the table of %s returns every field as it was stored',
  async collection => {
    const expected = [...(records[collection] ?? [])].sort((left, right) =>
      compareText(left.id, right.id),
    );
    expect(await server.context.records.list(collection)).toEqual(expected);
  },
);
