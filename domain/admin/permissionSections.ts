/** How the group editor arranges permissions, and which ones depend on another. */
import {PERMISSIONS, type Permission} from '../core/permissions';

const SECTION_PREFIXES = {
  customers: ['customer', 'service', 'ftth', 'loan'],
  tickets: ['ticket', 'feasibility'],
  invoices: ['invoice'],
  field: ['stock', 'route', 'map'],
  management: ['dashboard', 'audit', 'admin'],
};

export type PermissionSection = keyof typeof SECTION_PREFIXES;

export const PERMISSION_SECTIONS = Object.keys(
  SECTION_PREFIXES,
) as PermissionSection[];

/** By name or prefix: the permissions without which an action's screen cannot be opened. */
const PREREQUISITES: Record<string, readonly Permission[]> = {
  customer: ['customer.view'],
  service: ['customer.view'],
  ftth: ['customer.view'],
  loan: ['customer.view', 'stock.view'],
  invoice: ['invoice.view'],
  'invoice.create': ['invoice.view', 'customer.view'],
  ticket: ['ticket.view'],
  'ticket.create': ['ticket.view', 'customer.view'],
  feasibility: ['feasibility.view'],
  stock: ['stock.view'],
  map: ['map.view'],
};

function getPrefix(permission: Permission): string {
  return permission.slice(0, permission.indexOf('.'));
}

function listPrerequisites(permission: Permission): readonly Permission[] {
  return (
    PREREQUISITES[permission] ?? PREREQUISITES[getPrefix(permission)] ?? []
  );
}

export function listSectionPermissions(section: PermissionSection) {
  return PERMISSIONS.filter(permission =>
    SECTION_PREFIXES[section].includes(getPrefix(permission)),
  );
}

/** Adds `permission` and its prerequisites to `perms`. */
export function grantPermission(
  perms: readonly Permission[],
  permission: Permission,
): Permission[] {
  const granted = [...perms, permission, ...listPrerequisites(permission)];
  return PERMISSIONS.filter(name => granted.includes(name));
}

/** Removes `permission` and the permissions that depend on it from `perms`. */
export function withdrawPermission(
  perms: readonly Permission[],
  permission: Permission,
): Permission[] {
  return perms.filter(
    name =>
      name !== permission && !listPrerequisites(name).includes(permission),
  );
}
