import type {MapImportInput} from '../../../domain/imports/endpoints';
import type {MapReport, RowProblem} from '../../../domain/imports/reports';
import {forEachInSlices} from '../forEachInSlices';
import type {RowLog} from '../RowLog';
import {getRowProblem} from '../RowRefusedError';
import type {Placemark} from '../runWorker';
import {detectKind, findFolderTarget, toFolderPath} from './folderTargets';
import {SAME_POSITION_METERS} from './matchPoints';
import {parsePoint, type Point} from './parsePoint';
import {SpatialGrid} from './SpatialGrid';

/** Returns the distinct valid points, and adds every other placemark to `log`. */
export async function collectPoints(
  placemarks: Placemark[],
  mapping: MapImportInput['mapping'],
  log: RowLog,
) {
  const folders = new Map<string, MapReport['folders'][number]>();
  const points: Point[] = [];
  const grid = new SpatialGrid<Point>();

  /** Returns the reason if the placemark is skipped. */
  function addPoint(
    placemark: Placemark,
    number: number,
  ): RowProblem | undefined {
    if (!placemark.position) {
      return {code: 'not_a_point'};
    }
    const path = toFolderPath(placemark.folderNames);
    const folder = folders.get(path) ?? {
      path,
      pointCount: 0,
      target: findFolderTarget(placemark.folderNames, mapping),
    };
    folder.pointCount++;
    folders.set(path, folder);
    if (folder.target === 'skip') {
      return {code: 'folder_skipped'};
    }
    const kind =
      folder.target === 'auto'
        ? detectKind(placemark.name) ?? 'marker'
        : folder.target;
    const point = parsePoint(number, placemark, kind);
    const original = grid.findNearest(
      point,
      SAME_POSITION_METERS,
      other => other.kind === kind && other.labelKey === point.labelKey,
    );
    if (original) {
      return {code: 'row_repeated', params: {row: original.number}};
    }
    grid.add(point);
    points.push(point);
    return undefined;
  }

  await forEachInSlices(placemarks, (placemark, index) => {
    const summary = toFolderPath(placemark.folderNames);
    const identity = {row: index + 1, label: placemark.name, summary};
    try {
      const problem = addPoint(placemark, identity.row);
      if (problem) {
        log.add({...identity, outcome: 'skipped', problem});
      }
    } catch (error) {
      log.add({...identity, outcome: 'refused', problem: getRowProblem(error)});
    }
  });
  return {points, folders: [...folders.values()]};
}
