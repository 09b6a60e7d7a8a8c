import {sql} from 'kysely';
import {getDistanceMeters} from '../../../domain/core/geo';
import type {MapFeature} from '../../../domain/map/records';
import type {RecordStore} from '../../database/recordStore';
import {matchLookupKeys} from '../lookupKeys';
import {MultiMap} from '../MultiMap';
import {readInBatches} from '../readInBatches';
import {RowRefusedError} from '../RowRefusedError';
import {toLabelKey} from '../toLabelKey';
import type {CustomerEntry} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

/** A box that is farther from the customer is not the one that its label means. */
const MAX_DROP_METERS = 500;

/** Resolves the splitter box and the OLT that a row names. */
export class NetworkIndex {
  readonly boxesById = new Map<string, MapFeature>();
  private readonly boxesByLabel = new MultiMap<MapFeature>();
  private readonly oltIdsByName = new Map<string, string>();

  /** Loads the OLTs, and the boxes that `rows` may name. */
  static async load(
    records: RecordStore,
    rows: readonly CustomerRow[],
  ): Promise<NetworkIndex> {
    const index = new NetworkIndex();
    const labels = rows.map(({box}) => box).filter(box => box !== undefined);
    const where = [sql`kind = 'cto'`, matchLookupKeys('label', labels)];
    await index.loadBoxes(
      records,
      await records.selectDistinct('map-features', 'id', where),
    );
    for (const {id, name} of await records.list('olts')) {
      index.oltIdsByName.set(toLabelKey(name), id);
    }
    return index;
  }

  async loadBoxes(records: RecordStore, ids: readonly string[]): Promise<void> {
    const newIds = ids.filter(id => !this.boxesById.has(id));
    for await (const features of readInBatches(
      records,
      'map-features',
      newIds,
    )) {
      for (const feature of features) {
        if (feature.kind === 'cto' && feature.removedAt === null) {
          this.boxesById.set(feature.id, feature);
          this.boxesByLabel.add(toLabelKey(feature.label), feature);
        }
      }
    }
  }

  /** Among boxes with one label, takes the one that `owner` uses or the only one nearby. */
  findBox(row: CustomerRow, owner?: CustomerEntry): MapFeature | undefined {
    if (row.box === undefined) {
      return undefined;
    }
    const boxes = this.boxesByLabel.get(toLabelKey(row.box));
    if (boxes.length === 0) {
      throw new RowRefusedError('unknown_box', 'box');
    }
    if (boxes.length === 1) {
      return boxes[0];
    }
    const position = row.servicePosition ?? row.position;
    const usedBoxes = boxes.filter(({id}) =>
      owner?.services.some(({stored}) => stored?.ftth.ctoId === id),
    );
    const nearbyBoxes = boxes.filter(
      box => position && getDistanceMeters(position, box) <= MAX_DROP_METERS,
    );
    const match = [nearbyBoxes, usedBoxes].find(({length}) => length === 1);
    if (!match) {
      throw new RowRefusedError('ambiguous_box', 'box');
    }
    return match[0];
  }

  /** The id of a registered OLT, or else the name as the row gives it. */
  resolveOlt({olt}: CustomerRow): string | undefined {
    return olt && (this.oltIdsByName.get(toLabelKey(olt)) ?? olt);
  }
}
