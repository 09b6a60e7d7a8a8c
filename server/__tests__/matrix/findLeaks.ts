import {MARKER_PATTERN} from '../../../dev/routeSamples/Sample';
import {canReadRecord, omitHiddenFields} from '../../../domain/core/access';
import {COLLECTION_NAMES} from '../../../domain/core/collections';
import type {Actor} from '../../../domain/core/permissions';
import type {RecordStore} from '../../database/recordStore';

const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface Exchange {
  label: string;
  requestText: string;
  responseText: string;
}

function listTracedValues(text: string): string[] {
  return [ID_PATTERN, MARKER_PATTERN]
    .flatMap(pattern => text.match(pattern) ?? [])
    .map(value => value.toLowerCase());
}

/** The ids and markers that only unreadable rows and fields hold, with their collections. */
async function findUnreadableValues(records: RecordStore, actor: Actor) {
  const collectionsByValue = new Map<string, string>();
  const readableValues: string[] = [];
  for (const collection of COLLECTION_NAMES) {
    const rows = await records.list(collection);
    const readableRows = rows
      .filter(record => canReadRecord(actor, collection, record))
      .map(record => omitHiddenFields(actor, collection, record));
    for (const value of listTracedValues(JSON.stringify(rows))) {
      collectionsByValue.set(value, collection);
    }
    readableValues.push(...listTracedValues(JSON.stringify(readableRows)));
  }
  readableValues.forEach(value => collectionsByValue.delete(value));
  return collectionsByValue;
}

/**
 * Searches the text of each response, whatever its format, for values that
 * `actor` may not read and did not send. Returns one line per route and collection.
 */
export async function findLeaks(
  records: RecordStore,
  actor: Actor,
  exchanges: Exchange[],
): Promise<string[]> {
  const collectionsByValue = await findUnreadableValues(records, actor);
  const leaks = exchanges.flatMap(({label, requestText, responseText}) => {
    const sentValues = listTracedValues(requestText);
    return listTracedValues(responseText)
      .filter(
        value => collectionsByValue.has(value) && !sentValues.includes(value),
      )
      .map(value => `${label} reveals ${collectionsByValue.get(value)}`);
  });
  return [...new Set(leaks)];
}
