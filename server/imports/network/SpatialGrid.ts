import {getDistanceMeters, type Coordinates} from '../../../domain/core/geo';

const CELL_DEGREES = 0.001;
const METERS_PER_DEGREE = 111_000;
const MIN_LONGITUDE_SCALE = 0.01;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

/** Finds the items within a short distance of a position. */
export class SpatialGrid<Item extends Coordinates> {
  private readonly cells = new Map<string, Item[]>();

  add(item: Item): void {
    const key = `${toCellIndex(item.lat)} ${toCellIndex(item.lng)}`;
    const items = this.cells.get(key) ?? [];
    items.push(item);
    this.cells.set(key, items);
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

  private *listCells({lat, lng}: Coordinates, radiusMeters: number) {
    const latRadius = radiusMeters / METERS_PER_DEGREE;
    const scale = Math.cos((lat * Math.PI) / 180);
    const lngRadius = latRadius / Math.max(scale, MIN_LONGITUDE_SCALE);
    const lastRow = toCellIndex(lat + latRadius);
    const firstColumn = toCellIndex(lng - lngRadius);
    const lastColumn = toCellIndex(lng + lngRadius);
    for (let row = toCellIndex(lat - latRadius); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        yield this.cells.get(`${row} ${column}`) ?? [];
      }
    }
  }
}
