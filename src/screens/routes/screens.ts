import {ROUTE_READ_PERMISSIONS} from '../../../domain/routes/endpoints';
import type {AreaScreens} from '../../navigation/AreaScreens';
import {RouteRecorderHost} from './components/RouteRecorderHost';
import {RouteDetailScreen} from './RouteDetailScreen';
import {RoutesScreen} from './RoutesScreen';

export type RoutesParams = {
  Routes: undefined;
  RouteDetail: {routeId: string};
};

export const routesScreens: AreaScreens<RoutesParams> = {
  routes: {
    Routes: {
      component: RoutesScreen,
      path: 'routes',
      permission: ROUTE_READ_PERMISSIONS,
    },
    RouteDetail: {
      component: RouteDetailScreen,
      path: 'routes/:routeId',
      permission: ROUTE_READ_PERMISSIONS,
      besideList: 'Routes',
    },
  },
  background: [RouteRecorderHost],
};
