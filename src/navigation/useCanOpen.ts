import {createContext, useCallback, useContext} from 'react';
import {useActor} from '../store/hooks';
import type {RouteTable} from './AreaScreens';
import type {RouteName} from './routeParams';

/** Screens read the routes from a context, because the registry imports the screens. */
export const RouteTableContext = createContext<RouteTable>({});

/** Returns a predicate that is true for the routes that the operator's group may open. */
export function useCanOpen(): (name: RouteName) => boolean {
  const routes = useContext(RouteTableContext);
  const {permissions} = useActor();

  return useCallback(
    name => {
      const route = routes[name];
      if (!route?.permission) {
        return route !== undefined;
      }
      return [route.permission]
        .flat()
        .some(permission => permissions.includes(permission));
    },
    [routes, permissions],
  );
}
