import type {Draft} from '../core/defineWrite';
import type {RecordReader} from '../core/RecordReader';
import {lockCompany} from './lockCompany';

/** Every operator and permission group. */
export interface Staff {
  operators: readonly Draft<'operators'>[];
  groups: readonly Draft<'permission-groups'>[];
}

/** Locks first, so that two simultaneous requests cannot each remove the other administrator. */
export async function loadStaff(reader: RecordReader): Promise<Staff> {
  await lockCompany(reader);
  return {
    operators: await reader.list('operators'),
    groups: await reader.list('permission-groups'),
  };
}

function replaceRecord<Item extends {id: string}>(
  records: readonly Item[],
  replacement: Item | undefined,
): Item[] {
  return records.map(record =>
    record.id === replacement?.id ? replacement : record,
  );
}

/** True if an active operator still has `admin.manage` after `edit`. */
export function keepsAdministrator(
  staff: Staff,
  edit: {operator?: Draft<'operators'>; group?: Draft<'permission-groups'>},
): boolean {
  const administratorGroupIds = replaceRecord(staff.groups, edit.group)
    .filter(group => group.perms.includes('admin.manage'))
    .map(group => group.id);
  return replaceRecord(staff.operators, edit.operator).some(
    ({active, groupId}) => active && administratorGroupIds.includes(groupId),
  );
}
