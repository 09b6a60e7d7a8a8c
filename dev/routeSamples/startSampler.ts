/** Builds a valid request for any route. The API matrix and the server benchmark use it. */
import type {Operator} from '../../domain/admin/records';
import {COLLECTION_NAMES} from '../../domain/core/collections';
import type {AnyWrite} from '../../domain/core/defineWrite';
import {createId} from '../../domain/core/ids';
import {PERMISSIONS, type Actor} from '../../domain/core/permissions';
import {findWrite} from '../../domain/core/writes';
import type {ServerContext} from '../../server/context';
import {executeWrite} from '../../server/writes/executeWrite';
import {startSimulatedOlt} from '../olt/startSimulatedOlt';
import {loadRecords} from '../server/loadRecords';
import {adminSamples} from './adminSamples';
import {fieldSamples} from './fieldSamples';
import {officeSamples} from './officeSamples';
import type {Route, RouteRequest} from './routes';
import type {SampleFields, Samples, SampleSetup} from './Sample';

function createUnrestrictedActor({id, stockGroupId}: Operator): Actor {
  return {operatorId: id, stockGroupId, permissions: PERMISSIONS};
}

/** `GET /<collection>/{id}` asks for the collection's first record. */
const recordSamples: Samples = Object.fromEntries(
  COLLECTION_NAMES.map(collection => [
    `get-${collection}`,
    {
      async id({context: {records}, operator}: SampleSetup) {
        const actor = createUnrestrictedActor(operator);
        const query = {limit: 1};
        return (await records.selectReadable(actor, collection, query))[0]?.id;
      },
    },
  ]),
);

/** A route that is not listed takes no required input. */
const SAMPLES: Samples = {
  ...recordSamples,
  ...adminSamples,
  ...officeSamples,
  ...fieldSamples,
};

async function buildRequest(
  setup: SampleSetup,
  route: Route,
  overrides?: SampleFields,
): Promise<RouteRequest> {
  const sample = SAMPLES[route.name];
  const sources = typeof sample === 'function' ? await sample(setup) : sample;
  const values: RouteRequest['fields'] = {};
  for (const [name, source] of Object.entries({...sources, ...overrides})) {
    values[name] = typeof source === 'function' ? await source(setup) : source;
  }
  if ('operation' in route && route.operation === 'update') {
    const {records} = setup.context;
    const target = await records.get(route.collection, String(values.id));
    values.baseUpdatedAt = target?.updatedAt;
  }
  const {file, ...fields} = values;
  return {fields, file: file as RouteRequest['file']};
}

async function applyWrite(
  setup: SampleSetup,
  write: AnyWrite,
  overrides?: SampleFields,
): Promise<string> {
  const {context, operator} = setup;
  const {fields, file} = await buildRequest(setup, write, overrides);
  const id = String(fields.id ?? createId());
  const result = await executeWrite(context, {
    write,
    effects: [],
    actor: createUnrestrictedActor(operator),
    company: await context.records.getCompany(),
    fields: {...fields, id},
    file,
  });
  if (!result.ok) {
    throw new Error(
      `The sample of ${write.name} gave ${JSON.stringify(result.problem)}`,
    );
  }
  return id;
}

export type Sampler = Awaited<ReturnType<typeof startSampler>>;

/** Adds a simulated OLT to the database of `context`. `olt.stop` ends it. */
export async function startSampler(
  context: ServerContext,
  technicianId: string,
) {
  const olt = {
    ...(await startSimulatedOlt({vendor: 'huawei'})),
    id: createId(),
  };
  await loadRecords(context, {
    olts: [
      {
        ...olt.settings,
        id: olt.id,
        updatedAt: new Date().toISOString(),
        name: 'Simulated OLT',
        writeEnabled: false,
      },
    ],
  });
  return {
    olt,
    /** Stores the records that `route` needs, and returns a request for `operator` to send. */
    buildRequest(route: Route, operator: Operator): Promise<RouteRequest> {
      const setup: SampleSetup = {
        context,
        operator,
        technicianId,
        olt,
        applyWrite: (name, overrides) =>
          applyWrite(setup, findWrite(name) as AnyWrite, overrides),
      };
      return buildRequest(setup, route);
    },
  };
}
