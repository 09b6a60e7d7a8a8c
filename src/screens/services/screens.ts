import type {AreaScreens} from '../../navigation/AreaScreens';
import {ServiceDetailScreen} from './ServiceDetailScreen';
import {ServiceFormScreen} from './ServiceFormScreen';

export type ServicesParams = {
  ServiceDetail: {serviceId: string};
  ServiceForm: {customerId: string; serviceId?: string};
};

export const servicesScreens: AreaScreens<ServicesParams> = {
  routes: {
    ServiceDetail: {
      component: ServiceDetailScreen,
      path: 'services/:serviceId',
      permission: 'customer.view',
      besideList: 'Customers',
    },
    ServiceForm: {
      component: ServiceFormScreen,
      path: 'customers/:customerId/service-form',
      permission: 'service.edit',
      besideList: 'Customers',
    },
  },
};
