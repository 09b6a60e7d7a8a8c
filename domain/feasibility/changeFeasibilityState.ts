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
  async load(reader, {id}) {
    return {
      feasibility: await reader.getRequired('feasibilities', id),
      participants: await loadParticipants(reader, 'feasibility', id),
    };
  },
  decide({feasibility, participants}, input, context) {
    const {to} = input;
    const assigneeId =
      input.assigneeId ??
      feasibility.assigneeId ??
      (to === 'in_progress' ? context.actor.operatorId : null);
    // A request has no resolution field, so its history stores the text.
    const note = [input.resolution, input.note].filter(Boolean).join('\n');
    const plan = planTransition(
      feasibility,
      {to, assigneeId, note},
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
