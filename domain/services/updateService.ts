import {z} from 'zod';
import {checkCoordinatePair} from '../core/checkCoordinatePair';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {accept, refuse} from '../core/result';
import {serviceFields} from './fields';

export const updateService = defineWrite({
  name: 'updateService',
  route: 'PATCH /services/:id',
  summary: "Edit a service's plan, status, PPPoE login or install location",
  permission: 'service.edit',
  collection: 'services',
  operation: 'update',
  input: z.strictObject(serviceFields).partial().extend({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('services', id),
  decide(current, changes, {actor}) {
    if (
      changes.pppoePass !== undefined &&
      !hasPermission(actor, 'service.credentials')
    ) {
      return refuse('forbidden');
    }
    const service = {...current, ...changes};
    return checkCoordinatePair(service) ?? accept({services: [service]});
  },
});
