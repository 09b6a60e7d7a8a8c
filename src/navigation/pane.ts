import {createContext, useContext} from 'react';

/** False where a back button would lead nowhere new: on a tab, or directly beside the list. */
export const HasBackButtonContext = createContext(true);

/** The params of the screens open beside a list at the desk. */
export const SelectedParamsContext = createContext<Record<string, unknown>>({});

/** The id that the detail pane shows, such as `useSelectedId('ticketId')`. Undefined on a phone. */
export function useSelectedId(paramName: string): string | undefined {
  const id = useContext(SelectedParamsContext)[paramName];
  return typeof id === 'string' ? id : undefined;
}
