import type {AreaScreens} from '../../navigation/AreaScreens';
import {ExportScreen} from './ExportScreen';
import {ImportCustomersScreen} from './ImportCustomersScreen';
import {ImportNetworkScreen} from './ImportNetworkScreen';

export type ImportsParams = {
  ImportCustomers: undefined;
  ImportNetwork: undefined;
  Export: undefined;
};

export const importsScreens: AreaScreens<ImportsParams> = {
  routes: {
    ImportCustomers: {
      component: ImportCustomersScreen,
      path: 'admin/import-customers',
      permission: 'admin.manage',
      besideList: 'Admin',
    },
    ImportNetwork: {
      component: ImportNetworkScreen,
      path: 'admin/import-network',
      permission: 'admin.manage',
      besideList: 'Admin',
    },
    Export: {
      component: ExportScreen,
      path: 'admin/export',
      permission: 'admin.manage',
      besideList: 'Admin',
    },
  },
};
