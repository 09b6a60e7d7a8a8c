import {z} from 'zod';
import {defineWrite, type Draft} from '../core/defineWrite';
import {createTextSchema, idSchema} from '../core/fields';
import {accept} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {createNotifications} from '../notifications/createNotifications';
import {
  canBeAssigned,
  listOperatorsWith,
  planAssignment,
} from '../workOrders/assignment';
import {toWorkOrder} from '../workOrders/workOrder';
import {feasibilityFields} from './fields';

export const createFeasibility = defineWrite({
  name: 'createFeasibility',
  route: 'POST /feasibilities',
  summary: 'Create a feasibility request, optionally with an assignee',
  permission: 'feasibility.create',
  collection: 'feasibilities',
  operation: 'create',
  input: z.strictObject({
    id: idSchema,
    ...feasibilityFields,
    phone: feasibilityFields.phone.default(''),
    assigneeId: idSchema.nullable().default(null),
    note: createTextSchema().default(''),
  }),
  async load(reader, {assigneeId}) {
    return {
      viewers: await listOperatorsWith(reader, ['feasibility.view']),
      isAssigneeEligible: await canBeAssigned(
        reader,
        'feasibility',
        assigneeId,
      ),
    };
  },
  decide({viewers, isAssigneeEligible}, {note, ...fields}, context) {
    const feasibility: Draft<'feasibilities'> = {
      ...fields,
      state: 'open',
      customerId: null,
      createdAt: context.at,
      finishedAt: null,
    };
    const assignment = planAssignment(
      {...feasibility, assigneeId: null},
      feasibility,
      isAssigneeEligible,
      context,
    );
    if (!assignment.ok) {
      return assignment;
    }
    const creationEntry = createHistoryEntry(context, {
      parentType: 'feasibility',
      parentId: feasibility.id,
      kind: 'created',
      toState: 'open',
      note,
    });
    // The assignee receives the assignment notification instead.
    const creationNotifications = createNotifications(
      context,
      'feasibility_created',
      toWorkOrder(feasibility),
      viewers.map(viewer => viewer.id).filter(id => id !== fields.assigneeId),
    );
    return accept({
      feasibilities: [feasibility],
      history: [creationEntry, ...assignment.value.history],
      notifications: [
        ...creationNotifications,
        ...assignment.value.notifications,
      ],
    });
  },
});
