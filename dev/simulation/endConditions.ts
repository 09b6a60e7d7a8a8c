/** What must hold after every schedule. */
import {isDeepStrictEqual} from 'node:util';
import {createActor} from '../../../../domain/admin/records';
import {selectReadableRecords} from '../../../../domain/core/access';
import {
  flattenRecordSet,
  type RecordSet,
} from '../../../../domain/core/collections';
import type {RecordReader} from '../../../../domain/core/RecordReader';
import {getSignedQuantity} from '../../../../domain/stock/StockLedger';
import {
  createExpiryTest,
  SYNCED_COLLECTIONS,
} from '../../../../domain/sync/workingSet';
import {selectActor} from '../../../../src/store/selectors';
import {unwrapOutcome} from '../../../../src/sync/__tests__/support/TestApp';
import type {PendingChange} from '../../../../src/sync/outbox/PendingChange';
import {getDemoOperatorId} from '../../../demo/admin';
import type {LedgerEntry} from './Ledger';
import type {Run} from './runSchedule';
import type {SimulatedDevice} from './SimulatedDevice';

async function readAllRecords(
  reader: Pick<RecordReader, 'list'>,
): Promise<RecordSet> {
  const entries = SYNCED_COLLECTIONS.map(async name => [
    name,
    await reader.list(name),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** A correct run gives each saved change exactly one of these. */
function listFates(
  {results, wasForbidden, discard}: LedgerEntry,
  queued?: PendingChange,
): string[] {
  const fates = Array.from(results, () => 'applied');
  if (queued) {
    // Nothing sendable is left, so a pending change is held back by an error.
    fates.push(queued.status === 'pending' ? 'held back' : queued.status);
  }
  if (discard === 'confirmed' || (discard && fates.length === 0)) {
    fates.push('discarded');
  }
  return wasForbidden && fates.length === 0 ? ['dropped'] : fates;
}

function checkChanges({ledger, devices}: Run): string[] {
  const queued = devices.flatMap(device => device.queue);
  const allFates = Array.from(ledger.entries, ([changeId, entry]) => {
    const fates = listFates(
      entry,
      queued.find(({id}) => id === changeId),
    );
    if (fates.length !== 1) {
      ledger.reportViolation(entry, `was ${fates.join(' and ') || 'lost'}`);
    }
    return fates[0];
  });
  expect(ledger.violations).toEqual([]);
  return allFates;
}

function checkStock(records: Required<RecordSet>) {
  const unitsOnHand = records['stock-units'].filter(unit => !unit.removedAt);
  const unbalancedProducts = records.products.filter(
    ({id, quantity, serialized}) => {
      const moveTotal = records['stock-moves']
        .filter(move => move.productId === id)
        .reduce((sum, move) => sum + getSignedQuantity(move), 0);
      const unitCount = unitsOnHand.filter(
        unit => unit.productId === id,
      ).length;
      return (
        quantity < 0 ||
        quantity !== moveTotal ||
        (serialized && quantity !== unitCount)
      );
    },
  );
  const serials = [
    ...unitsOnHand,
    ...records.loans.filter(loan => loan.state === 'loaned'),
  ].flatMap(holder => holder.serialKey ?? []);
  expect(unbalancedProducts).toEqual([]);
  expect(serials).toHaveLength(new Set(serials).size);
}

function checkPorts(records: Required<RecordSet>) {
  const lines = records.ftth.filter(line => line.port !== null);
  const ports = lines.map(({ctoId, port}) => `${ctoId}/${port}`);
  const linesOffTheirBox = lines.filter(({ctoId, port}) => {
    const box = records['map-features'].find(({id}) => id === ctoId);
    return !box || box.removedAt !== null || port! > box.ports!;
  });
  expect(ports).toHaveLength(new Set(ports).size);
  expect(linesOffTheirBox).toEqual([]);
}

/** Leaves out expired records, which a device evicts only once a day. */
function indexWorkingSet(records: RecordSet) {
  const now = new Date().toISOString();
  return Object.fromEntries(
    SYNCED_COLLECTIONS.flatMap(name => {
      const isExpired = createExpiryTest(name, now);
      return (records[name] ?? [])
        .filter(record => !isExpired(record))
        .map(record => [`${name}/${record.id}`, record]);
    }),
  );
}

/** With its queue discarded, a device shows exactly what its operator may read. */
async function checkCache(
  device: SimulatedDevice,
  records: Required<RecordSet>,
) {
  const workspace = device.workspace!;
  for (const change of device.queue) {
    unwrapOutcome(await workspace.changeActions.discard(change.id));
  }
  const operator = records.operators.find(
    ({id}) => id === getDemoOperatorId(device.role),
  )!;
  const group = records['permission-groups'].find(
    ({id}) => id === operator.groupId,
  )!;
  const actor = createActor(operator, group);
  const expected = indexWorkingSet(
    selectReadableRecords(actor, flattenRecordSet(records)),
  );
  const actual = indexWorkingSet(await workspace.runQuery(readAllRecords));

  expect(selectActor(device.engine.store.getState())).toEqual(actor);
  // `toEqual` is much slower, so it runs only to print a difference.
  if (!isDeepStrictEqual(actual, expected)) {
    expect(actual).toEqual(expected);
  }
}

/** Throws if a condition is broken. Returns what became of each saved change. */
export async function checkEndConditions(run: Run): Promise<string[]> {
  const fates = checkChanges(run);
  const records = (await readAllRecords(
    run.context.records,
  )) as Required<RecordSet>;
  checkStock(records);
  checkPorts(records);
  for (const device of run.devices) {
    await checkCache(device, records);
  }
  return fates;
}
