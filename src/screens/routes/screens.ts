import type {AreaScreens} from '../../navigation/AreaScreens';

export type RoutesParams = {
  Routes: undefined;
  RouteDetail: {routeId: string};
};

export const routesScreens: AreaScreens<RoutesParams> = {
  routes: {},
};
