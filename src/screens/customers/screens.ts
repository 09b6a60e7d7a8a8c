import type {AreaScreens} from '../../navigation/AreaScreens';

export type CustomersParams = {
  Customers: {status?: string} | undefined;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
};

export const customersScreens: AreaScreens<CustomersParams> = {
  routes: {},
};
