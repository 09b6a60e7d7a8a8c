/** What must hold after every schedule. */
import assert from 'node:assert/strict';
import {createActor} from '../../domain/admin/records';
import {selectReadableRecords} from '../../domain/core/access';
import {flattenRecordSet, type RecordSet} from '../../domain/core/collections';
import type {RecordReader} from '../../domain/core/RecordReader';
import {getSignedQuantity} from '../../domain/stock/StockLedger';
import {
  createExpiryTest,
  SYNCED_COLLECTIONS,
} from '../../domain/sync/workingSet';
import {selectActor} from '../../src/store/selectors';
import type {PendingChange} from '../../src/sync/outbox/PendingChange';
import {getDemoOperatorId} from '../demo/admin';
import {unwrapOutcome} from '../testHelpers';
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
function listFinalStates(
  {results, wasForbidden, discard}: LedgerEntry,
  queued?: PendingChange,
): string[] {
  const states = Array.from(results, () => 'applied');
  if (queued) {
    // Nothing sendable is left, so a pending change is held back by an error.
    states.push(queued.status === 'pending' ? 'held back' : queued.status);
  }
  if (discard === 'confirmed' || (discard && states.length === 0)) {
    states.push('discarded');
  }
  return wasForbidden && states.length === 0 ? ['dropped'] : states;
}

function checkChanges({ledger, devices}: Run): string[] {
  const queued = devices.flatMap(device => device.queue);
  const finalStates = Array.from(ledger.entries, ([changeId, entry]) => {
    const states = listFinalStates(
      entry,
      queued.find(({id}) => id === changeId),
    );
    if (states.length !== 1) {
      ledger.reportViolation(entry, `was ${states.join(' and ') || 'lost'}`);
    }
    return states[0]!;
  });
  assert.deepEqual(ledger.violations, []);
  return finalStates;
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
  assert.deepEqual(unbalancedProducts, []);
  assert.deepEqual(serials, [...new Set(serials)]);
}

function checkPorts(records: Required<RecordSet>) {
  const lines = records.ftth.filter(line => line.port !== null);
  const ports = lines.map(({ctoId, port}) => `${ctoId}/${port}`);
  const linesOffTheirBox = lines.filter(({ctoId, port}) => {
    const box = records['map-features'].find(({id}) => id === ctoId);
    return !box || box.removedAt !== null || port! > box.ports!;
  });
  assert.deepEqual(ports, [...new Set(ports)]);
  assert.deepEqual(linesOffTheirBox, []);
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

  assert.deepEqual(selectActor(device.engine.store.getState()), actor);
  assert.deepEqual(actual, expected);
}

/** Throws if a condition is broken. Returns what became of each saved change. */
export async function checkEndConditions(run: Run): Promise<string[]> {
  const states = checkChanges(run);
  const records = (await readAllRecords(
    run.context.records,
  )) as Required<RecordSet>;
  checkStock(records);
  checkPorts(records);
  for (const device of run.devices) {
    await checkCache(device, records);
  }
  return states;
}
