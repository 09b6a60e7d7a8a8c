import {z} from 'zod';
import {defineWrite, type Draft} from '../core/defineWrite';
import {createLineSchema, idSchema} from '../core/fields';
import {isNameTaken} from '../core/isNameTaken';
import {PERMISSIONS} from '../core/permissions';
import {accept, refuse} from '../core/result';
import {keepsAdministrator, loadStaff, type Staff} from './staff';

const nameSchema = createLineSchema(60).min(1);

/** Stored without repeats, in the order of `PERMISSIONS`. */
const permissionsSchema = z
  .array(z.enum(PERMISSIONS))
  .overwrite(perms => PERMISSIONS.filter(name => perms.includes(name)));

function decideGroup(staff: Staff, group: Draft<'permission-groups'>) {
  if (isNameTaken(staff.groups, group)) {
    return refuse('group_name_taken', {field: 'name'});
  }
  return keepsAdministrator(staff, {group})
    ? accept({'permission-groups': [group]})
    : refuse('last_administrator');
}

export const createPermissionGroup = defineWrite({
  name: 'createPermissionGroup',
  route: 'POST /permission-groups',
  summary: 'Create a permission group',
  permission: 'admin.manage',
  collection: 'permission-groups',
  operation: 'create',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema,
    perms: permissionsSchema.default([]),
  }),
  load: loadStaff,
  decide: decideGroup,
});

export const updatePermissionGroup = defineWrite({
  name: 'updatePermissionGroup',
  route: 'PATCH /permission-groups/:id',
  summary: 'Rename a permission group or replace its permissions',
  permission: 'admin.manage',
  collection: 'permission-groups',
  operation: 'update',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema.optional(),
    perms: permissionsSchema.optional(),
  }),
  load: async (reader, {id}) => ({
    staff: await loadStaff(reader),
    group: await reader.getRequired('permission-groups', id),
  }),
  decide: ({staff, group}, input) => decideGroup(staff, {...group, ...input}),
});
