import {toRecordKey, type RecordKey} from '../core/collections';
import type {RecordReader} from '../core/RecordReader';
import type {Loan} from '../loans/records';
import type {StockUnit} from './records';
import {toSerialKey} from './serialKey';

/** Where some serials are now: the units on hand and the open loans. */
export interface SerialLocations {
  units: StockUnit[];
  loans: Loan[];
}

/**
 * A device sees only its own stock group, so it accepts a serial that another
 * group holds. The server then refuses that change.
 */
export async function loadSerialLocations(
  reader: RecordReader,
  serials: readonly string[],
): Promise<SerialLocations> {
  const locations: SerialLocations = {units: [], loans: []};
  for (const serialKey of serials.map(toSerialKey).sort()) {
    // Units first: waiting for their lock makes a concurrent loan visible below.
    const units = await reader.find('stock-units', 'serialKey', serialKey);
    const loans = await reader.find('loans', 'serialKey', serialKey);
    locations.units.push(...units.filter(unit => unit.removedAt === null));
    locations.loans.push(...loans.filter(loan => loan.state === 'loaned'));
  }
  return locations;
}

/** A write that takes a unit out depends on the queued change that brought it in. */
export function listUnitKeys({units}: SerialLocations): RecordKey[] {
  return units.map(unit => toRecordKey('stock-units', unit.id));
}
