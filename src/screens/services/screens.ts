import type {AreaScreens} from '../../navigation/AreaScreens';

export type ServicesParams = {
  ServiceDetail: {serviceId: string};
  ServiceForm: {customerId: string; serviceId?: string};
};

export const servicesScreens: AreaScreens<ServicesParams> = {
  routes: {},
};
