import type {AreaScreens} from '../../navigation/AreaScreens';
import {FtthFormScreen} from './FtthFormScreen';
import {OltDetailScreen} from './OltDetailScreen';
import {OltFormScreen} from './OltFormScreen';
import {OltsScreen} from './OltsScreen';

export type FtthParams = {
  FtthForm: {serviceId: string};
  Olts: undefined;
  OltDetail: {oltId: string};
  OltForm: {oltId?: string} | undefined;
};

export const ftthScreens: AreaScreens<FtthParams> = {
  routes: {
    FtthForm: {
      component: FtthFormScreen,
      path: 'services/:serviceId/ftth',
      permission: 'ftth.edit',
      besideList: 'Customers',
    },
    Olts: {
      component: OltsScreen,
      path: 'admin/olts',
      permission: 'admin.manage',
      besideList: 'Admin',
    },
    OltDetail: {
      component: OltDetailScreen,
      path: 'admin/olts/:oltId',
      permission: 'admin.manage',
      besideList: 'Olts',
    },
    OltForm: {
      component: OltFormScreen,
      path: 'admin/olts/form',
      permission: 'admin.manage',
      besideList: 'Olts',
    },
  },
};
