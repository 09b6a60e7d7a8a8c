/** Tickets and feasibility requests as the parents of history and attachments. */
import type {ReadScope} from '../core/defineCollection';
import {hasPermission, type Actor, type Permission} from '../core/permissions';

export const PARENT_TYPES = ['ticket', 'feasibility'] as const;
export type ParentType = (typeof PARENT_TYPES)[number];

export const PARENT_COLLECTIONS = {
  ticket: 'tickets',
  feasibility: 'feasibilities',
} as const;

/** A child record is readable when its parent is. */
export function getParentReadScope(actor: Actor): ReadScope<'parentType'> {
  const values = PARENT_TYPES.filter(type =>
    hasPermission(actor, `${type}.view`),
  );
  if (values.length === PARENT_TYPES.length) {
    return 'all';
  }
  return values.length > 0 ? {field: 'parentType', values} : 'none';
}

/** Any one of these permissions allows adding notes and photos to a parent of `type`. */
export function listAnnotationPermissions(type: ParentType): Permission[] {
  return [`${type}.create`, `${type}.state`];
}

export function canAnnotateParent(actor: Actor, type: ParentType): boolean {
  return (
    hasPermission(actor, `${type}.view`) &&
    hasPermission(actor, listAnnotationPermissions(type))
  );
}
