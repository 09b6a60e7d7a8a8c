import type {RecordEntry} from '../../../domain/core/collections';
import {
  listChangedFields,
  type RecordChange,
} from '../../../domain/core/recordChanges';
import {forEachInSlices} from '../forEachInSlices';
import type {CustomerPlanner} from './CustomerPlanner';
import type {NetworkIndex} from './NetworkIndex';

/** Lists the records of `planner` that are new or differ from their stored values. */
export async function collectChanges(
  planner: CustomerPlanner,
  network: NetworkIndex,
) {
  const changes: Record<'customers' | 'services' | 'ftth', RecordChange[]> = {
    customers: [],
    services: [],
    ftth: [],
  };
  const customers = {created: 0, updated: 0};
  const services = {created: 0, updated: 0};
  const boxes = new Map<string, RecordEntry>();

  function addIfChanged(
    collection: keyof typeof changes,
    record: RecordChange['record'],
    previous: RecordChange['previous'] = null,
  ): boolean {
    const isChanged =
      !previous || listChangedFields(previous, record).length > 0;
    if (isChanged) {
      changes[collection].push({collection, record, previous});
    }
    return isChanged;
  }

  await forEachInSlices(planner.customers, ({customer, stored}) => {
    if (addIfChanged('customers', customer, stored)) {
      customers[stored ? 'updated' : 'created']++;
    }
  });
  await forEachInSlices(planner.services, ({service, ftth, stored}) => {
    const isServiceChanged = addIfChanged('services', service, stored?.service);
    const isLineChanged = addIfChanged('ftth', ftth, stored?.ftth);
    if (isServiceChanged || isLineChanged) {
      services[stored ? 'updated' : 'created']++;
    }
    const box = network.boxesById.get(ftth.ctoId ?? '');
    if (box && isLineChanged) {
      boxes.set(box.id, {collection: 'map-features', record: box});
    }
  });
  return {
    changes: changes.customers.concat(changes.services, changes.ftth),
    dependencies: [...boxes.values()],
    recordCounts: {customers, services},
  };
}
