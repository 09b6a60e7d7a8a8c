import {ROUTES, sendRequest} from '../../../dev/routeSamples/routes';
import {endSession} from '../../../domain/auth/endpoints';
import {
  COLLECTION_NAMES,
  getCollection,
} from '../../../domain/core/collections';
import {
  DEFAULT_GROUP_PERMISSIONS,
  hasPermission,
  PERMISSIONS,
} from '../../../domain/core/permissions';
import {getArchivePage} from '../../../domain/sync/endpoints';
import {readPdfText} from '../../documents/__tests__/readPdf';
import {PAST_INSTANT} from '../support/buildRecords';
import {pullAll} from '../support/pullAll';
import {findLeaks, type Exchange} from './findLeaks';
import {setUpMatrix} from './setUpMatrix';

const matrix = setUpMatrix();
const {server} = matrix;

const PROTECTED_ROUTES = ROUTES.filter(route => route.permission !== 'public');
const RESTRICTED_ROUTES = PROTECTED_ROUTES.filter(
  route => route.permission !== 'authenticated',
);

const REQUIREMENTS = RESTRICTED_ROUTES.flatMap(route =>
  [route.permission, ...(route.readPermissions ?? [])].map(permission => ({
    route,
    permission,
  })),
);

function listPermissionsExcept(...excluded: string[]) {
  return PERMISSIONS.filter(permission => !excluded.includes(permission));
}

async function resendSample(client, route): Promise<number> {
  const {request} = matrix.results.get(route.name);
  return (await sendRequest(client, route, request)).status;
}

describe('every route', () => {
  test.each(ROUTES)('$route accepts its sample', ({name}) => {
    const {status, body} = matrix.results.get(name).response;
    expect(status < 300 ? 'accepted' : body).toBe('accepted');
  });

  test.each(PROTECTED_ROUTES)('$route needs a token', async route => {
    expect(await resendSample(server.anonymous, route)).toBe(401);
  });

  describe('with a revoked token', () => {
    beforeAll(() => server.owner.post('/auth/sign-out'));

    test.each(PROTECTED_ROUTES)('$route gives 401', async route => {
      expect(await resendSample(server.owner, route)).toBe(401);
    });
  });

  test.each(REQUIREMENTS)(
    '$route.route needs $permission',
    async ({route, permission}) => {
      const client = server.office;
      await server.context.pool.query(
        'update permission_groups set perms = $2 where id = $1',
        [
          client.operator.groupId,
          listPermissionsExcept(...[permission].flat()),
        ],
      );
      expect(await resendSample(client, route)).toBe(403);
    },
  );

  test('is in the OpenAPI document', async () => {
    const {paths} = (await server.anonymous.get('/openapi.json')).body;
    const documentedRoutes = Object.keys(paths).flatMap(path =>
      Object.keys(paths[path]).map(
        method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(documentedRoutes.sort()).toEqual(
      ROUTES.map(({route}) => route).sort(),
    );
  });
});

function describeReadAccess(permissions): string {
  const actor = {operatorId: '', stockGroupId: '', permissions};
  return JSON.stringify(
    COLLECTION_NAMES.map(getCollection).map(collection => [
      collection.getReadScope(actor),
      collection.listHiddenFields?.(actor),
    ]),
  );
}

/** The permissions on which a read scope or a hidden field depends. */
const READ_PERMISSIONS = PERMISSIONS.filter(
  permission =>
    describeReadAccess(listPermissionsExcept(permission)) !==
    describeReadAccess(PERMISSIONS),
);

const GROUPS = [
  {name: 'no permission', permissions: []},
  {
    name: "a technician's permissions",
    permissions: DEFAULT_GROUP_PERMISSIONS.Technician,
  },
  ...[
    ...READ_PERMISSIONS.map(permission => [permission]),
    ['admin.manage', 'stock.view'],
  ].map(excluded => ({
    name: `all but ${excluded.join(' and ')}`,
    permissions: listPermissionsExcept(...excluded),
  })),
];

function toExchange(label: string, request: unknown, body: unknown): Exchange {
  const responseText = Buffer.isBuffer(body) ? `${body}` : JSON.stringify(body);
  return {label, requestText: JSON.stringify(request), responseText};
}

/** An edit is also sent with a stale base, and with the unique values of another record. */
function listVariants(route, request) {
  if (route.operation !== 'update') {
    return [request];
  }
  const {id, baseUpdatedAt} = request.fields;
  const otherFields = matrix.results.get(route.name).request.fields;
  return [
    {fields: {...request.fields, baseUpdatedAt: PAST_INSTANT}},
    {fields: {...otherFields, id, baseUpdatedAt}},
    request,
  ];
}

/** A permitted write gets records of its own. Any other request names the owner's records. */
function getSample(route, operator, permissions) {
  const isPermittedWrite =
    route.operation &&
    (route.permission === 'authenticated' ||
      hasPermission({permissions}, route.permission));
  return isPermittedWrite
    ? matrix.buildRequest(route, operator)
    : matrix.results.get(route.name).request;
}

async function callEveryRoute(client, permissions): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (const route of PROTECTED_ROUTES.filter(item => item !== endSession)) {
    const sample = await getSample(route, client.operator, permissions);
    for (const request of listVariants(route, sample)) {
      const {status, body} = await sendRequest(client, route, request);
      expect([route.route, status]).not.toEqual([route.route, 500]);
      const sentValues = [request.fields, `${request.file?.content}`];
      const isPdf = status === 200 && route.contentType === 'application/pdf';
      const content = isPdf ? await readPdfText(body) : body;
      exchanges.push(toExchange(route.route, sentValues, content));
    }
  }
  return exchanges;
}

async function readEveryPage(client, cursor: string): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (const query of [{cursor}, {format: 'records'}, {format: 'shards'}]) {
    const {pages} = await pullAll(client, query);
    exchanges.push(toExchange('GET /sync', query, pages));
  }
  const paths = [
    ...getArchivePage.input.shape.collection.options.map(
      name => `/archive/${name}`,
    ),
    ...COLLECTION_NAMES.map(name => `/audit?collection=${name}`),
  ];
  for (const path of paths) {
    exchanges.push(
      toExchange(`GET ${path}`, {}, (await client.get(path)).body),
    );
  }
  return exchanges;
}

describe('responses', () => {
  const toActor = ({operator}, permissions) => ({
    operatorId: operator.id,
    stockGroupId: operator.stockGroupId,
    permissions,
  });

  // Moves the owner's finished records into the archive.
  beforeAll(() =>
    server.context.pool.query(`
      update stock_moves set at = at - interval '1 year';
      update tickets set finished_at = finished_at - interval '1 year';
      update feasibilities set finished_at = finished_at - interval '1 year';
      update invoices set finished_at = finished_at - interval '1 year'`),
  );

  test('to a supervisor are reported when checked as those of a technician', async () => {
    const client = server.supervisor;
    const actor = toActor(client, DEFAULT_GROUP_PERMISSIONS.Technician);
    const exchanges = await readEveryPage(client, '');
    expect(await findLeaks(server.context.records, actor, exchanges)).toEqual(
      expect.arrayContaining([
        'GET /sync reveals invoices',
        'GET /archive/invoices reveals invoices',
        'GET /audit?collection=invoices reveals invoices',
      ]),
    );
  });

  test.each(GROUPS)(
    'to a group with $name hold only what it may read',
    async ({permissions}) => {
      const client = await server.signInWith(permissions);
      const {cursor} = await pullAll(client);
      const exchanges = [
        ...(await callEveryRoute(client, permissions)),
        ...(await readEveryPage(client, cursor)),
      ];
      const actor = toActor(client, permissions);
      expect(await findLeaks(server.context.records, actor, exchanges)).toEqual(
        [],
      );
    },
    120000,
  );
});
