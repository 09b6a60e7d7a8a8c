import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type {RouteTable} from './AreaScreens';
import {isTabName} from './routeParams';

/** The routes beneath `name` when its URL is opened directly, starting with a tab. */
function getAncestorNames(routes: RouteTable, name: string): string[] {
  if (isTabName(name)) {
    return [];
  }
  const parentName = routes[name]?.besideList ?? routes[name]?.tab ?? 'More';
  return [...getAncestorNames(routes, parentName), parentName];
}

function getPaths(routes: RouteTable, names: string[]) {
  return Object.fromEntries(names.map(name => [name, routes[name]?.path]));
}

/** Maps browser URLs to routes. With no prefix, a phone's links never reach the navigator. */
export function createLinking(routes: RouteTable): LinkingOptions<{
  Tabs: NavigatorScreenParams<ParamListBase>;
  NotFound: undefined;
}> {
  const names = Object.keys(routes);

  return {
    prefixes: [],
    config: {
      path: 'app',
      screens: {
        Tabs: {path: '', screens: getPaths(routes, names.filter(isTabName))},
        ...getPaths(
          routes,
          names.filter(name => !isTabName(name)),
        ),
        NotFound: '*',
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const route = state && findFocusedRoute(state);
      // Without a state the navigator opens the first tab that the operator may see.
      if (!route || route.name === 'Tabs') {
        return undefined;
      }
      if (isTabName(route.name)) {
        return state;
      }
      if (route.name === 'NotFound') {
        return {index: 1, routes: [{name: 'Tabs'}, ...state.routes]};
      }
      const [tab = 'More', ...lists] = getAncestorNames(routes, route.name);
      return {
        index: lists.length + 1,
        routes: [
          {name: 'Tabs', state: {routes: [{name: tab}]}},
          ...lists.map(name => ({name})),
          ...state.routes,
        ],
      };
    },
  };
}
