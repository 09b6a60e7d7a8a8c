import type {PermissionGroup} from '../../../domain/admin/records';
import type {RecordSet} from '../../../domain/core/collections';
import {DEFAULT_GROUP_PERMISSIONS} from '../../../domain/core/permissions';
import type {StockGroup} from '../../../domain/stock/records';
import {
  buildCompany,
  buildOperator,
  buildPermissionGroup,
  buildStockGroup,
} from './buildRecords';

export type TestRole = keyof ReturnType<typeof buildOrganization>['operators'];

/** A company with the default groups, two vans, a warehouse and five operators. */
export function buildOrganization() {
  const groups = Object.entries(DEFAULT_GROUP_PERMISSIONS).map(
    ([name, perms]) => buildPermissionGroup({name, perms}),
  );
  const stockGroups = ['Van 1', 'Van 2', 'Warehouse'].map(name =>
    buildStockGroup({name}),
  );
  const [technicians, office, supervisors, owners] = groups;
  const [firstVan, secondVan, warehouse] = stockGroups;
  const buildMember = (
    name: string,
    group: PermissionGroup,
    stock: StockGroup,
  ) =>
    buildOperator({
      name,
      email: `${name.split(' ')[0].toLowerCase()}@provider.example`,
      groupId: group.id,
      stockGroupId: stock.id,
    });
  const operators = {
    technician: buildMember('Tomas Silva', technicians, firstVan),
    otherTechnician: buildMember('Tina Rao', technicians, secondVan),
    office: buildMember('Olga Diaz', office, warehouse),
    supervisor: buildMember('Sara Kim', supervisors, warehouse),
    owner: buildMember('Owen Hale', owners, warehouse),
  };
  const records: RecordSet = {
    company: [buildCompany()],
    'permission-groups': groups,
    'stock-groups': stockGroups,
    operators: Object.values(operators),
  };
  return {records, operators};
}
