import type {TFunction} from 'i18next';
import type {Operator, PermissionGroup} from '../../../domain/admin/records';
import {PERMISSIONS} from '../../../domain/core/permissions';
import type {Status} from '../../components';

export function describeOperatorStatus(
  t: TFunction,
  {active}: Operator,
): Status {
  return active
    ? {label: t('admin.operators.active'), tone: 'green'}
    : {label: t('admin.operators.inactive'), tone: 'slate'};
}

export function describePermissionCount(
  t: TFunction,
  {perms}: Pick<PermissionGroup, 'perms'>,
): string {
  return t('admin.groups.permissionCount', {
    granted: perms.length,
    total: PERMISSIONS.length,
  });
}
