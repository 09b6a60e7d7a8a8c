import type {ComponentType} from 'react';
import type {Permission} from '../../domain/core/permissions';
import type {RouteName, TabName} from './routeParams';

export interface RouteDefinition<Params = object | undefined> {
  component: ComponentType<{route: {params: Params}}>;
  /** Relative to `/app/`, such as `tickets/:ticketId`. Other params go in the query string. */
  path: string;
  /** With several, any one of them opens the route. */
  permission?: Permission | readonly Permission[];
  /** The list that this screen sits beside at the desk, and returns to after a reload. */
  besideList?: RouteName;
  /** The tab that a screen without `besideList` returns to after a reload. Defaults to More. */
  tab?: TabName;
}

export interface AreaScreens<Params> {
  routes: {[Name in keyof Params]?: RouteDefinition<Params[Name]>};
  /** Mounted for as long as an operator is signed in, once navigation is ready. */
  background?: ComponentType[];
}

export type RouteTable = Partial<Record<string, RouteDefinition>>;
