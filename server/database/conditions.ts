/** SQL conditions on record tables, by field name. */
import {sql, type RawBuilder} from 'kysely';
import {
  getCollection,
  type CollectionName,
} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import {toSqlName} from './recordTables';

export type Condition = RawBuilder<unknown>;

export function toColumn(field: string): RawBuilder<unknown> {
  return sql.ref(toSqlName(field));
}

export function matchField(field: string, value: unknown): Condition {
  return value === null
    ? sql`${toColumn(field)} is null`
    : sql`${toColumn(field)} = ${value}`;
}

export function matchAny(field: string, values: readonly string[]): Condition {
  return sql`${toColumn(field)} = any(${values})`;
}

export function joinConditions(
  conditions: readonly Condition[],
  operator: 'and' | 'or',
): Condition {
  if (conditions.length === 0) {
    return sql.lit(operator === 'and');
  }
  return sql`(${sql.join(conditions, sql.raw(`) ${operator} (`))})`;
}

/** The rows of `collection` that `actor` may read. */
export function matchReadScope(
  actor: Actor,
  collection: CollectionName,
): Condition {
  const scope = getCollection(collection).getReadScope(actor);
  return typeof scope === 'string'
    ? sql.lit(scope === 'all')
    : matchAny(scope.field, scope.values);
}

/** False when the read scope of `actor` excludes every row of `collection`. */
export function canReadCollection(
  actor: Actor,
  collection: CollectionName,
): boolean {
  const scope = getCollection(collection).getReadScope(actor);
  return typeof scope === 'string' ? scope === 'all' : scope.values.length > 0;
}
