import {DEMO_LOGINS, type DemoRole} from '../../dev/demo/logins';
import type {LocalServer} from '../../dev/server/startLocalServer';
import type {Permission} from '../../domain/core/permissions';

/** Removes `permission` from the group of `role`. Call it before that role signs in. */
export async function revokePermission(
  server: LocalServer,
  role: DemoRole,
  permission: Permission,
): Promise<void> {
  await server.context.pool.query(
    'update permission_groups set perms = array_remove(perms, $1) where name = $2',
    [permission, DEMO_LOGINS[role].group],
  );
}
