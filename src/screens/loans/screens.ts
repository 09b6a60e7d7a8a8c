import type {AreaScreens} from '../../navigation/AreaScreens';
import {LoanFormScreen} from './LoanFormScreen';
import {SwapFormScreen} from './SwapFormScreen';

export type LoansParams = {
  LoanForm: {customerId: string};
  SwapForm: {serviceId: string};
};

export const loansScreens: AreaScreens<LoansParams> = {
  routes: {
    LoanForm: {
      component: LoanFormScreen,
      path: 'customers/:customerId/lend',
      permission: 'loan.manage',
      besideList: 'Customers',
    },
    SwapForm: {
      component: SwapFormScreen,
      path: 'services/:serviceId/swap',
      permission: 'loan.manage',
      besideList: 'Customers',
    },
  },
};
