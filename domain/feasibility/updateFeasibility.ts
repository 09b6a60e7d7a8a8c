import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {isFinished, toWorkOrder} from '../workOrders/workOrder';
import {feasibilityFields} from './fields';

export const updateFeasibility = defineWrite({
  name: 'updateFeasibility',
  route: 'PATCH /feasibilities/:id',
  summary: 'Edit the details of an unfinished feasibility request',
  permission: 'feasibility.create',
  collection: 'feasibilities',
  operation: 'update',
  input: z.strictObject(feasibilityFields).partial().extend({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('feasibilities', id),
  decide(feasibility, input, context) {
    if (isFinished(toWorkOrder(feasibility))) {
      return refuse('already_finished');
    }
    return accept({
      feasibilities: [{...feasibility, ...input}],
      history: [
        createHistoryEntry(context, {
          parentType: 'feasibility',
          parentId: feasibility.id,
          kind: 'edit',
        }),
      ],
    });
  },
});
