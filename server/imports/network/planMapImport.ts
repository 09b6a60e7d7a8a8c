import {createId} from '../../../domain/core/ids';
import type {RecordChange} from '../../../domain/core/recordChanges';
import type {MapImportInput} from '../../../domain/imports/endpoints';
import type {MapReport, RowReport} from '../../../domain/imports/reports';
import type {MapFeature, MapFeatureKind} from '../../../domain/map/records';
import type {RecordStore} from '../../database/recordStore';
import {forEachInSlices} from '../forEachInSlices';
import {RowLog} from '../RowLog';
import type {ImportPlan} from '../runImport';
import type {Placemark} from '../runWorker';
import {getImportText} from '../texts';
import {toLabelKey} from '../toLabelKey';
import {collectPoints} from './collectPoints';
import {matchPoints} from './matchPoints';
import type {Point} from './parsePoint';

const UPDATED_FIELDS = ['kind', 'lat', 'lng', 'note', 'ports'] as const;

interface PointResult
  extends Pick<RowReport, 'outcome' | 'changedFields' | 'problem'> {
  /** The record to save, if any. */
  feature?: MapFeature;
}

/** Numbers unnamed points per kind, passing over the labels in `usedLabelKeys`. */
function createLabelGenerator(
  getKindName: (kind: MapFeatureKind) => string,
  usedLabelKeys: Set<string>,
) {
  const counters = {pole: 0, cto: 0, marker: 0};
  return (kind: MapFeatureKind) => {
    let label: string;
    do {
      label = `${getKindName(kind)} ${++counters[kind]}`;
    } while (usedLabelKeys.has(toLabelKey(label)));
    return label;
  };
}

/** The labels of `points` and, only if one of them needs a label, those of the stored features. */
async function loadUsedLabelKeys(points: Point[], records: RecordStore) {
  const labelKeys = new Set(points.map(({labelKey}) => labelKey));
  if (points.some(({label}) => !label)) {
    await forEachInSlices(
      await records.selectDistinct('map-features', 'label', []),
      label => labelKeys.add(toLabelKey(label)),
    );
  }
  return labelKeys;
}

/** The highest used port of each box whose port count the file lowers. */
async function loadHighestPorts(
  matches: Map<Point, MapFeature>,
  records: RecordStore,
) {
  const highestPorts = new Map<string, number>();
  for (const [{ports}, box] of matches) {
    if (ports !== undefined && ports < (box.ports ?? 0)) {
      const lines = await records.find('ftth', 'ctoId', box.id);
      highestPorts.set(
        box.id,
        Math.max(0, ...lines.map(({port}) => port ?? 0)),
      );
    }
  }
  return highestPorts;
}

function planNewFeature(
  point: Point,
  label: string,
  defaultPorts: number,
): PointResult {
  const {kind, lat, lng, note} = point;
  const ports = kind === 'cto' ? point.ports ?? defaultPorts : null;
  return {
    outcome: 'created',
    feature: {
      id: createId(),
      updatedAt: '',
      kind,
      lat,
      lng,
      label,
      note,
      ports,
      oltId: null,
      removedAt: null,
    },
  };
}

function planStoredFeature(
  point: Point,
  stored: MapFeature,
  defaultPorts: number,
  highestPort = 0,
): PointResult {
  if (stored.removedAt !== null) {
    return {outcome: 'skipped', problem: {code: 'point_removed'}};
  }
  const {kind, lat, lng} = point;
  const isRenamed = point.label && point.labelKey !== toLabelKey(stored.label);
  // Services may be connected to a box, so it never becomes another kind.
  if (isRenamed || (stored.kind === 'cto' && kind !== 'cto')) {
    const params = {label: stored.label};
    return {outcome: 'skipped', problem: {code: 'point_exists', params}};
  }
  const ports =
    kind === 'cto' ? point.ports ?? stored.ports ?? defaultPorts : null;
  if (ports !== null && ports < highestPort) {
    const params = {port: highestPort};
    return {
      outcome: 'refused',
      problem: {code: 'ports_below_used', field: 'ports', params},
    };
  }
  const note = point.note || stored.note;
  const feature = {...stored, kind, lat, lng, note, ports};
  const changedFields = UPDATED_FIELDS.filter(
    field => feature[field] !== stored[field],
  );
  return changedFields.length > 0
    ? {outcome: 'updated', changedFields, feature}
    : {outcome: 'unchanged'};
}

/** Works out what importing `placemarks` would change. It saves nothing. */
export async function planMapImport(
  placemarks: Placemark[],
  {mapping, defaultPorts}: MapImportInput,
  records: RecordStore,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ImportPlan<Omit<MapReport, 'dryRun'>>> {
  const log = new RowLog();
  const {points, folders} = await collectPoints(placemarks, mapping, log);
  const matches = await matchPoints(points, records);
  const highestPorts = await loadHighestPorts(matches, records);
  const {language} = await records.getCompany();
  const generateLabel = createLabelGenerator(
    getImportText(language),
    await loadUsedLabelKeys(points, records),
  );
  const changes: RecordChange[] = [];
  const features = {
    pole: {created: 0, updated: 0},
    cto: {created: 0, updated: 0},
    marker: {created: 0, updated: 0},
  };

  function planPoint(point: Point) {
    const previous = matches.get(point) ?? null;
    const label = point.label || (previous?.label ?? generateLabel(point.kind));
    const {feature, ...result} = previous
      ? planStoredFeature(
          point,
          previous,
          defaultPorts,
          highestPorts.get(previous.id),
        )
      : planNewFeature(point, label, defaultPorts);
    const summary = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
    log.add({row: point.number, label, summary, ...result});
    if (feature) {
      changes.push({collection: 'map-features', record: feature, previous});
      features[feature.kind][previous ? 'updated' : 'created']++;
    }
  }

  await forEachInSlices(points, planPoint, onProgress);
  const report = {features, folders, ...log.toReport()};
  return {report, changes, dependencies: []};
}
