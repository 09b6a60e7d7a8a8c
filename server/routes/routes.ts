import {getRoute} from '../../domain/routes/endpoints';
import {loadRouteWithPoints} from '../../domain/routes/points';
import type {AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

export const routesModule: AreaModule = {
  handlers: [
    implementEndpoint(getRoute, ({context, actor, input}) =>
      loadRouteWithPoints(context.records, actor, input.id),
    ),
  ],
};
