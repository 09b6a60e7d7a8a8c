import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {accept} from '../core/result';
import {
  loadParticipants,
  planTransition,
  transitionShape,
} from '../workOrders/transition';
import {FEASIBILITY_STATES} from './records';

export const changeFeasibilityState = defineWrite({
  name: 'changeFeasibilityState',
  route: 'POST /feasibilities/:id/transitions',
  summary:
    'Change the state of a feasibility request. Starting an unassigned one takes it',
  permission: 'feasibility.state',
  collection: 'feasibilities',
  operation: 'update',
  input: z.strictObject({...transitionShape, to: z.enum(FEASIBILITY_STATES)}),
  async load(reader, input, {actor}) {
    const feasibility = await reader.getRequired('feasibilities', input.id);
    const assigneeId =
      input.assigneeId ??
      feasibility.assigneeId ??
      (input.to === 'in_progress' ? actor.operatorId : null);
    return {
      feasibility,
      participants: await loadParticipants(reader, feasibility, assigneeId),
    };
  },
  decide({feasibility, participants}, input, context) {
    // A request has no resolution field, so its history stores the text.
    const note = [input.resolution, input.note].filter(Boolean).join('\n');
    const plan = planTransition(
      feasibility,
      {to: input.to, note},
      participants,
      context,
    );
    if (!plan.ok) {
      return plan;
    }
    const {record, history, notifications} = plan.value;
    return accept({feasibilities: [record], history, notifications});
  },
});
