/** FUZZ_SEED and FUZZ_RUNS (requests per route) select another or a longer run. */
import fc from 'fast-check';
import {buildPath, ROUTES, sendRequest} from '../../../dev/routeSamples/routes';
import {
  COLLECTION_NAMES,
  getCollection,
} from '../../../domain/core/collections';
import {pullAll} from '../support/pullAll';
import {
  fileChanges,
  generateFieldChanges,
  listBrokenBodies,
  nestedChanges,
} from './badInput';
import {setUpMatrix} from './setUpMatrix';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 8);

jest.setTimeout(120000);

const matrix = setUpMatrix();
const {server} = matrix;

/** One record of each collection, for references to a record of the wrong kind or state. */
const storedIds: string[] = [];

beforeAll(async () => {
  const {owner, technician} = server;
  // The samples depend on these records, so no generated request may edit them.
  const reservedIds = [owner, technician]
    .flatMap(({operator}) => [operator.id, operator.groupId])
    .concat(matrix.sampler.olt.id);
  for (const collection of COLLECTION_NAMES) {
    const records = await server.context.records.list(collection);
    storedIds.push(records.find(({id}) => !reservedIds.includes(id)).id);
  }
});

// A manual OLT is never contacted, so no later request reaches a generated host name.
beforeEach(() =>
  server.context.pool.query(
    `update olts set vendor = 'manual' where vendor <> 'manual' and id <> $1`,
    [matrix.sampler.olt.id],
  ),
);

/** `invalid_input` without `errors` means that PostgreSQL refused a value that no rule checked. */
function isHandled({status, body}): boolean {
  return status < 500 && (body.code !== 'invalid_input' || 'errors' in body);
}

test.each(ROUTES)('$route handles generated input', async route => {
  const fieldChanges = generateFieldChanges(route, storedIds);
  let sample = await matrix.buildRequest(route);
  const changes = fc.sample(
    fc.oneof(
      {weight: 6, arbitrary: fieldChanges},
      {weight: 2, arbitrary: nestedChanges},
      {weight: sample.file ? 4 : 0, arbitrary: fileChanges},
    ),
    {seed: SEED + ROUTES.indexOf(route), numRuns: RUN_COUNT, unbiased: true},
  );
  const client = await matrix.connect();
  const failures = [];
  for (const applyChange of changes) {
    const request = applyChange(sample);
    const {status, body} = await sendRequest(client, route, request);
    if (!isHandled({status, body})) {
      failures.push({fields: request.fields, status, body});
    }
    if (status < 300 && 'operation' in route) {
      sample = await matrix.buildRequest(route);
    }
  }
  expect(failures).toEqual([]);
});

test.each(ROUTES.filter(({route}) => !route.startsWith('GET ')))(
  '$route handles broken bodies',
  async route => {
    const {fields} = matrix.results.get(route.name).request;
    const {method, path} = buildPath(route, fields);
    const client = await matrix.connect();
    const failures = [];
    for (const [headers, content] of listBrokenBodies(route)) {
      const response = await client.send(method, path, content, {headers});
      if (!isHandled(response)) {
        failures.push({
          headers,
          start: `${content}`.slice(0, 100),
          body: response.body,
        });
      }
    }
    expect(failures).toEqual([]);
  },
);

describe('the records that generated input has stored', () => {
  test.each(COLLECTION_NAMES)('in %s match their schema', async collection => {
    const {schema} = getCollection(collection);
    const records = await server.context.records.list(collection);
    expect(records.filter(record => !schema.safeParse(record).success)).toEqual(
      [],
    );
  });

  test.each(['records', 'shards'])('can be pulled as %s', async format => {
    const {pages} = await pullAll(server.owner, {format});
    expect(pages.some(page => page.progress === 1)).toBe(true);
  });

  test.each(['/exports/customers', '/exports/invoices', '/audit'])(
    'can be read from %s',
    async path => {
      expect((await server.owner.get(path)).status).toBe(200);
    },
  );
});
