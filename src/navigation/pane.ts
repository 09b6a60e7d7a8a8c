import type {Route} from '@react-navigation/native';
import {createContext, useContext} from 'react';

/** False where a back button would lead nowhere new: on a tab, or directly beside the list. */
export const HasBackButtonContext = createContext(true);

/** True in a desk pane that is mounted but not displayed. */
export const IsPaneHiddenContext = createContext(false);

/** The key of the enclosing route. Unlike the route itself, it does not change with the params. */
export const RouteKeyContext = createContext<string | undefined>(undefined);

/** The routes open beside the list at the desk, bottom first. Empty on a phone. */
export const SelectedRoutesContext = createContext<readonly Route<string>[]>(
  [],
);

/** The id that the main pane shows, such as `useSelectedId('ticketId')`. */
export function useSelectedId(paramName: string): string | undefined {
  const routes = useContext(SelectedRoutesContext);
  return Object.assign({}, ...routes.map(route => route.params))[paramName];
}

/** The route that the main pane shows, for a menu to mark its row. */
export function useSelectedRouteName(): string | undefined {
  return useContext(SelectedRoutesContext).at(-1)?.name;
}
