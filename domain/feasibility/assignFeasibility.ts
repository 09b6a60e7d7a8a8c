import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {
  listAssignableOperators,
  planAssignment,
} from '../workOrders/assignment';

export const assignFeasibility = defineWrite({
  name: 'assignFeasibility',
  route: 'POST /feasibilities/:id/assignment',
  summary: 'Take, assign or reassign a feasibility request',
  permission: ['feasibility.state', 'ticket.assign'],
  collection: 'feasibilities',
  operation: 'update',
  input: z.strictObject({id: idSchema, assigneeId: idSchema}),
  async load(reader, {id}) {
    return {
      feasibility: await reader.getRequired('feasibilities', id),
      assignableOperators: await listAssignableOperators(reader, 'feasibility'),
    };
  },
  decide({feasibility, assignableOperators}, {assigneeId}, context) {
    const assigned = {...feasibility, assigneeId};
    const plan = planAssignment(
      feasibility,
      assigned,
      assignableOperators,
      context,
    );
    return plan.ok ? accept({feasibilities: [assigned], ...plan.value}) : plan;
  },
});
