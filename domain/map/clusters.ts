import type {Coordinates} from '../core/geo';
import {projectPosition} from './viewport';

/** In screen points. */
const CLUSTER_RADIUS = 64;
const CELL_SIZE = 16;

interface Group<Item> {
  anchor: {x: number; y: number};
  items: Item[];
}

/**
 * Groups the `items` that would overlap at `zoom`. An item joins the first group
 * whose first item is within `CLUSTER_RADIUS`. That search runs once for each
 * cell of a fine grid, so its cost follows the view's size and not the item count.
 */
export function groupNearbyItems<Item extends Coordinates>(
  items: readonly Item[],
  zoom: number,
): Item[][] {
  const columnCount = Math.ceil(
    projectPosition({lat: 0, lng: 180}, zoom).x / CELL_SIZE,
  );
  const cellsPerDegree = columnCount / 360;
  const groups: Group<Item>[] = [];
  const groupsByCell = new Map<number, Group<Item>>();

  function findOrAddGroup(position: Coordinates): Group<Item> {
    const {x, y} = projectPosition(position, zoom);
    let group = groups.find(
      ({anchor}) =>
        (anchor.x - x) ** 2 + (anchor.y - y) ** 2 <= CLUSTER_RADIUS ** 2,
    );
    if (!group) {
      group = {anchor: {x, y}, items: []};
      groups.push(group);
    }
    return group;
  }

  for (const item of items) {
    const cell =
      Math.floor(item.lat * cellsPerDegree) * (columnCount + 1) +
      Math.floor(item.lng * cellsPerDegree);
    let group = groupsByCell.get(cell);
    if (!group) {
      group = findOrAddGroup(item);
      groupsByCell.set(cell, group);
    }
    group.items.push(item);
  }
  return groups.map(group => group.items);
}

/** The mean position of the non-empty `positions`. */
export function getCentroid(positions: readonly Coordinates[]): Coordinates {
  return {
    lat: positions.reduce((sum, {lat}) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, {lng}) => sum + lng, 0) / positions.length,
  };
}
