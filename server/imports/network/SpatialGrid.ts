import {addToGroup} from '../../../domain/core/addToGroup';
import {getDistanceMeters, type Coordinates} from '../../../domain/core/geo';

const CELL_DEGREES = 0.001;
const METERS_PER_DEGREE = 111_000;
const MIN_LONGITUDE_SCALE = 0.01;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

/** A square, in degrees, that contains the circle around a position. */
export function getBounds({lat, lng}: Coordinates, radiusMeters: number) {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const scale = Math.cos((lat * Math.PI) / 180);
  const lngRadius = latRadius / Math.max(scale, MIN_LONGITUDE_SCALE);
  return {
    south: lat - latRadius,
    west: lng - lngRadius,
    north: lat + latRadius,
    east: lng + lngRadius,
  };
}

/** Finds the items within a short distance of a position. */
export class SpatialGrid<Item extends Coordinates> {
  private readonly cells = new Map<string, Item[]>();

  add(item: Item): void {
    const key = `${toCellIndex(item.lat)} ${toCellIndex(item.lng)}`;
    addToGroup(this.cells, key, item);
  }

  findNearest(
    center: Coordinates,
    radiusMeters: number,
    isMatch: (item: Item) => boolean,
  ): Item | undefined {
    let nearest: Item | undefined;
    let maxDistance = radiusMeters;
    for (const items of this.listCells(center, radiusMeters)) {
      for (const item of items.filter(isMatch)) {
        const distance = getDistanceMeters(center, item);
        if (distance < maxDistance) {
          nearest = item;
          maxDistance = distance;
        }
      }
    }
    return nearest;
  }

  private *listCells(center: Coordinates, radiusMeters: number) {
    const {south, west, north, east} = getBounds(center, radiusMeters);
    const lastRow = toCellIndex(north);
    const firstColumn = toCellIndex(west);
    const lastColumn = toCellIndex(east);
    for (let row = toCellIndex(south); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        yield this.cells.get(`${row} ${column}`) ?? [];
      }
    }
  }
}
