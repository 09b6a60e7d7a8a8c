import type {AreaScreens} from '../../navigation/AreaScreens';
import type {WorkOrderListParams} from '../workOrders/hooks/useWorkOrderFilter';
import {ConvertFeasibilityScreen} from './ConvertFeasibilityScreen';
import {FeasibilitiesScreen} from './FeasibilitiesScreen';
import {FeasibilityDetailScreen} from './FeasibilityDetailScreen';
import {FeasibilityFormScreen} from './FeasibilityFormScreen';
import {SignFeasibilityScreen} from './SignFeasibilityScreen';

export type FeasibilityParams = {
  Feasibilities: WorkOrderListParams | undefined;
  FeasibilityDetail: {feasibilityId: string};
  FeasibilityForm: {feasibilityId?: string} | undefined;
  ConvertFeasibility: {feasibilityId: string};
  SignFeasibility: {feasibilityId: string};
};

export const feasibilityScreens: AreaScreens<FeasibilityParams> = {
  routes: {
    Feasibilities: {
      component: FeasibilitiesScreen,
      path: 'feasibility',
      permission: 'feasibility.view',
    },
    FeasibilityDetail: {
      component: FeasibilityDetailScreen,
      path: 'feasibility/:feasibilityId',
      permission: 'feasibility.view',
      besideList: 'Feasibilities',
    },
    FeasibilityForm: {
      component: FeasibilityFormScreen,
      path: 'feasibility/form',
      permission: 'feasibility.create',
      besideList: 'Feasibilities',
    },
    ConvertFeasibility: {
      component: ConvertFeasibilityScreen,
      path: 'feasibility/:feasibilityId/convert',
      permission: 'customer.create',
      besideList: 'Feasibilities',
    },
    SignFeasibility: {
      component: SignFeasibilityScreen,
      path: 'feasibility/:feasibilityId/signature',
      permission: 'feasibility.state',
    },
  },
};
