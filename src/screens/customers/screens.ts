import type {AreaScreens} from '../../navigation/AreaScreens';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomersScreen} from './CustomersScreen';

export type CustomersParams = {
  Customers: {status?: string} | undefined;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
};

export const customersScreens: AreaScreens<CustomersParams> = {
  routes: {
    Customers: {
      component: CustomersScreen,
      path: 'customers',
      permission: 'customer.view',
    },
    CustomerDetail: {
      component: CustomerDetailScreen,
      path: 'customers/:customerId',
      permission: 'customer.view',
      besideList: 'Customers',
    },
    CustomerForm: {
      component: CustomerFormScreen,
      path: 'customers/form',
      permission: ['customer.create', 'customer.edit'],
      besideList: 'Customers',
    },
  },
};
