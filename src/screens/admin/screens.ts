import type {AreaScreens} from '../../navigation/AreaScreens';
import {AdminScreen} from './AdminScreen';
import {AuditLogScreen} from './AuditLogScreen';
import {CompanyProfileScreen} from './CompanyProfileScreen';
import {ContractTextScreen} from './ContractTextScreen';
import {DeactivateOperatorScreen} from './DeactivateOperatorScreen';
import {OperatorDetailScreen} from './OperatorDetailScreen';
import {OperatorFormScreen} from './OperatorFormScreen';
import {OperatorsScreen} from './OperatorsScreen';
import {PermissionGroupFormScreen} from './PermissionGroupFormScreen';
import {PermissionGroupsScreen} from './PermissionGroupsScreen';
import {ProductFormScreen} from './ProductFormScreen';
import {StockGroupDetailScreen} from './StockGroupDetailScreen';
import {StockGroupsScreen} from './StockGroupsScreen';

export type AdminParams = {
  Admin: undefined;
  CompanyProfile: undefined;
  ContractText: undefined;
  Operators: undefined;
  OperatorDetail: {operatorId: string};
  OperatorForm: {operatorId?: string} | undefined;
  DeactivateOperator: {operatorId: string};
  PermissionGroups: undefined;
  PermissionGroupForm: {groupId?: string} | undefined;
  StockGroups: undefined;
  StockGroupDetail: {stockGroupId: string};
  ProductForm: {stockGroupId?: string; productId?: string} | undefined;
  AuditLog:
    | {collection?: string; recordId?: string; operatorId?: string}
    | undefined;
};

const permission = 'admin.manage';

export const adminScreens: AreaScreens<AdminParams> = {
  routes: {
    Admin: {
      component: AdminScreen,
      path: 'admin',
      permission,
      besideList: 'More',
    },
    CompanyProfile: {
      component: CompanyProfileScreen,
      path: 'admin/company',
      permission,
      besideList: 'Admin',
    },
    ContractText: {
      component: ContractTextScreen,
      path: 'admin/contract',
      permission,
      besideList: 'Admin',
    },
    Operators: {
      component: OperatorsScreen,
      path: 'admin/operators',
      permission,
      besideList: 'Admin',
    },
    OperatorDetail: {
      component: OperatorDetailScreen,
      path: 'admin/operators/:operatorId',
      permission,
      besideList: 'Operators',
    },
    OperatorForm: {
      component: OperatorFormScreen,
      path: 'admin/operators/form',
      permission,
      besideList: 'Operators',
    },
    DeactivateOperator: {
      component: DeactivateOperatorScreen,
      path: 'admin/operators/:operatorId/deactivate',
      permission,
      besideList: 'Operators',
    },
    PermissionGroups: {
      component: PermissionGroupsScreen,
      path: 'admin/groups',
      permission,
      besideList: 'Admin',
    },
    PermissionGroupForm: {
      component: PermissionGroupFormScreen,
      path: 'admin/groups/form',
      permission,
      besideList: 'PermissionGroups',
    },
    StockGroups: {
      component: StockGroupsScreen,
      path: 'admin/stock-groups',
      permission,
      besideList: 'Admin',
    },
    StockGroupDetail: {
      component: StockGroupDetailScreen,
      path: 'admin/stock-groups/:stockGroupId',
      permission,
      besideList: 'StockGroups',
    },
    ProductForm: {
      component: ProductFormScreen,
      path: 'admin/products/form',
      permission,
      besideList: 'StockGroups',
    },
    AuditLog: {
      component: AuditLogScreen,
      path: 'audit',
      permission: 'audit.view',
      besideList: 'More',
    },
  },
};
