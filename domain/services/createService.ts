import {z} from 'zod';
import {checkCoordinatePair} from '../core/checkCoordinatePair';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {accept, refuse} from '../core/result';
import {createEmptyFtth} from '../ftth/records';
import {serviceFields} from './fields';

export const createService = defineWrite({
  name: 'createService',
  route: 'POST /services',
  summary: 'Create a service and its empty FTTH record',
  permission: 'service.edit',
  collection: 'services',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    customerId: idSchema,
    plan: serviceFields.plan,
    status: serviceFields.status.default('pending'),
    pppoeUser: serviceFields.pppoeUser.default(''),
    pppoePass: serviceFields.pppoePass.default(''),
    lat: serviceFields.lat.default(null),
    lng: serviceFields.lng.default(null),
  }),
  load: (reader, {customerId}) => reader.getRequired('customers', customerId),
  decide(_customer, service, {actor}) {
    if (service.pppoePass && !hasPermission(actor, 'service.credentials')) {
      return refuse('forbidden');
    }
    return (
      checkCoordinatePair(service) ??
      accept({services: [service], ftth: [createEmptyFtth(service.id)]})
    );
  },
});
