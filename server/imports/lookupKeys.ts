/**
 * Finds stored records by text through the indexes on `to_lookup_key`. A lookup
 * key is coarser than any key that an import matches by, so a lookup returns
 * every possible match, and some records that the import then passes over.
 */
import {sql} from 'kysely';
import {foldText} from '../../domain/core/text';
import {toColumn, type Condition} from '../database/conditions';

/** Keeps only ASCII letters and digits. Zeros are dropped, since matching ignores leading ones. */
export function toLookupKey(text: string): string {
  return foldText(text).replace(/[^a-z1-9]+/g, '');
}

/** The rows whose `field` has the lookup key of one of `texts`. */
export function matchLookupKeys(
  field: string,
  texts: readonly string[],
): Condition {
  const keys = [...new Set(texts.map(toLookupKey))];
  return sql`to_lookup_key(${toColumn(field)}) collate "C"
    in (select unnest(${keys}::text[]))`;
}
