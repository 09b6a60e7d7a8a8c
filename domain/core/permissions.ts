export const PERMISSIONS = [
  'customer.view',
  'customer.create',
  'customer.edit',
  'service.edit',
  'service.credentials',
  'ftth.edit',
  'ftth.provision',
  'loan.manage',
  'invoice.view',
  'invoice.create',
  'invoice.edit',
  'invoice.pay',
  'invoice.send',
  'invoice.reverse',
  'ticket.view',
  'ticket.create',
  'ticket.state',
  'ticket.assign',
  'feasibility.view',
  'feasibility.create',
  'feasibility.state',
  'stock.view',
  'stock.move',
  'route.record',
  'route.oversee',
  'map.view',
  'map.edit',
  'dashboard.view',
  'audit.view',
  'admin.manage',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** One permission, or a list of which any one suffices. */
export type PermissionRequirement = Permission | readonly Permission[];

/** The operator on whose behalf a read or a write runs. */
export interface Actor {
  operatorId: string;
  stockGroupId: string;
  permissions: readonly Permission[];
}

export function hasPermission(
  actor: Pick<Actor, 'permissions'>,
  requirement: PermissionRequirement,
): boolean {
  return [requirement].flat().some(name => actor.permissions.includes(name));
}

/** Who may call a write or an endpoint. */
export interface RouteAccess {
  permission: PermissionRequirement | 'authenticated' | 'public';
  /** All of these are needed too, because the response holds records that they protect. */
  readPermissions?: readonly Permission[];
}

export function canCallRoute(
  actor: Actor,
  {permission, readPermissions = []}: RouteAccess,
): boolean {
  const hasRoutePermission =
    permission === 'public' ||
    permission === 'authenticated' ||
    hasPermission(actor, permission);
  return (
    hasRoutePermission &&
    readPermissions.every(name => hasPermission(actor, name))
  );
}

function listAreaPermissions(...areas: string[]): Permission[] {
  return PERMISSIONS.filter(name =>
    areas.some(area => name.startsWith(`${area}.`)),
  );
}

function excludePermissions(
  permissions: readonly Permission[],
  excluded: readonly Permission[],
): Permission[] {
  return permissions.filter(name => !excluded.includes(name));
}

/** The permissions of the groups that a new company starts with. */
export const DEFAULT_GROUP_PERMISSIONS = {
  Technician: excludePermissions(
    listAreaPermissions(
      'customer',
      'service',
      'ftth',
      'loan',
      'ticket',
      'feasibility',
      'stock',
      'route',
      'map',
      'dashboard',
    ),
    ['customer.create', 'ticket.assign', 'route.oversee', 'map.edit'],
  ),
  Office: excludePermissions(
    listAreaPermissions(
      'customer',
      'service',
      'invoice',
      'ticket',
      'feasibility',
      'map',
      'dashboard',
    ),
    ['invoice.reverse', 'map.edit'],
  ),
  Supervisor: excludePermissions(PERMISSIONS, ['admin.manage']),
  Owner: [...PERMISSIONS],
};
