import type {RouteTable} from './AreaScreens';

export interface PaneAssignment {
  /** The stack index shown in the narrow list pane, if any. */
  listIndex?: number;
  /** The stack index shown in the remaining width. Absent when a list has no selection. */
  mainIndex?: number;
}

export function isListRoute(routes: RouteTable, name: string): boolean {
  return Object.values(routes).some(route => route?.besideList === name);
}

/**
 * Decides what the desk shows for a stack of route names, bottom first. A
 * detail screen sits beside the list that the user came from, even a list of
 * another area, and takes the full width when they came from none.
 */
export function assignPanes(
  routes: RouteTable,
  stackNames: readonly string[],
): PaneAssignment {
  const topIndex = stackNames.length - 1;
  const getName = (index: number) => stackNames[index] ?? '';

  for (let index = topIndex; routes[getName(index)]?.besideList; index--) {
    if (isListRoute(routes, getName(index - 1))) {
      return {listIndex: index - 1, mainIndex: topIndex};
    }
  }
  return isListRoute(routes, getName(topIndex))
    ? {listIndex: topIndex}
    : {mainIndex: topIndex};
}
