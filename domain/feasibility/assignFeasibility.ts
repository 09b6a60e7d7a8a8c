import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {canBeAssigned, planAssignment} from '../workOrders/assignment';

export const assignFeasibility = defineWrite({
  name: 'assignFeasibility',
  route: 'POST /feasibilities/:id/assignment',
  summary: 'Take, assign or reassign a feasibility request',
  permission: ['feasibility.state', 'ticket.assign'],
  collection: 'feasibilities',
  operation: 'update',
  input: z.strictObject({id: idSchema, assigneeId: idSchema}),
  async load(reader, {id, assigneeId}) {
    return {
      feasibility: await reader.getRequired('feasibilities', id),
      isAssigneeEligible: await canBeAssigned(
        reader,
        'feasibility',
        assigneeId,
      ),
    };
  },
  decide({feasibility, isAssigneeEligible}, {assigneeId}, context) {
    const assigned = {...feasibility, assigneeId};
    const plan = planAssignment(
      feasibility,
      assigned,
      isAssigneeEligible,
      context,
    );
    return plan.ok ? accept({feasibilities: [assigned], ...plan.value}) : plan;
  },
});
