import {
  ROUTES,
  sendRequest,
  type Route,
} from '../../../dev/routeSamples/routes';
import {
  startSampler,
  type Sampler,
} from '../../../dev/routeSamples/startSampler';
import {createApiClient} from '../../../dev/server/createApiClient';
import type {Operator} from '../../../domain/admin/records';
import {createSession} from '../../auth/sessions';
import {setUpTestServer} from '../support/setUpTestServer';

/** A server on which the owner has sent the sample of every route once. */
export function setUpMatrix() {
  const server = setUpTestServer({LOG_LEVEL: 'error'});
  const matrix = {
    server,
    sampler: undefined as Sampler,
    /** The owner's request and its response, by route name. */
    results: new Map(),
    /** A client with a session of its own, which the route under test may end. */
    async connect(operator: Operator = server.owner.operator) {
      const {database} = server.context;
      const token = await createSession(database, operator.id, 'Matrix');
      return createApiClient(server.url, token);
    },
    buildRequest: (route: Route, operator = server.owner.operator) =>
      matrix.sampler.buildRequest(route, operator),
  };

  beforeAll(async () => {
    const technicianId = server.technician.operator.id;
    matrix.sampler = await startSampler(server.context, technicianId);
    for (const route of ROUTES) {
      const request = await matrix.buildRequest(route);
      const response = await sendRequest(
        await matrix.connect(),
        route,
        request,
      );
      matrix.results.set(route.name, {request, response});
    }
  }, 120000);
  afterAll(() => matrix.sampler?.olt.stop());
  return matrix;
}
