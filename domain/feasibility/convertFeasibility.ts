import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {deriveId} from '../core/ids';
import {accept, refuse} from '../core/result';
import {customerFields} from '../customers/fields';
import {createEmptyFtth} from '../ftth/records';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {serviceFields} from '../services/fields';
import {STANDARD_CATEGORIES} from '../tickets/categories';
import {planNewTicket} from '../tickets/planNewTicket';
import {ticketFields} from '../tickets/fields';
import {canBeAssigned} from '../workOrders/assignment';

/** The ids of the records that converting the request creates. */
export function getConversionIds(feasibilityId: string) {
  return {
    customerId: deriveId(feasibilityId, 'customer'),
    serviceId: deriveId(feasibilityId, 'service'),
    ticketId: deriveId(feasibilityId, 'ticket'),
  };
}

export const convertFeasibility = defineWrite({
  name: 'convertFeasibility',
  route: 'POST /feasibilities/:id/convert',
  summary:
    'Convert a feasible request into a customer, a pending service and an installation ticket',
  permission: 'customer.create',
  collection: 'feasibilities',
  operation: 'update',
  input: z.strictObject({
    id: idSchema,
    plan: serviceFields.plan,
    document: customerFields.document.default(''),
    email: customerFields.email.default(''),
    description: ticketFields.description.default(''),
    appointmentAt: ticketFields.appointmentAt.default(null),
    assigneeId: idSchema.nullable().default(null),
  }),
  async load(reader, {id, assigneeId}) {
    return {
      feasibility: await reader.getRequired('feasibilities', id),
      isAssigneeEligible: await canBeAssigned(reader, 'ticket', assigneeId),
    };
  },
  decide({feasibility, isAssigneeEligible}, input, context) {
    if (feasibility.customerId) {
      return refuse('already_converted');
    }
    if (feasibility.state !== 'feasible') {
      return refuse('not_convertible');
    }
    const {customerId, serviceId, ticketId} = getConversionIds(feasibility.id);
    const installation = planNewTicket(
      {
        id: ticketId,
        customerId,
        serviceId,
        category: STANDARD_CATEGORIES.installation[context.company.language],
        description: input.description,
        priority: 'normal',
        appointmentAt: input.appointmentAt,
        assigneeId: input.assigneeId,
      },
      isAssigneeEligible,
      context,
    );
    if (!installation.ok) {
      return installation;
    }

    const {name, phone, address, lat, lng} = feasibility;
    const {document, email, plan} = input;
    const conversionEntry = createHistoryEntry(context, {
      parentType: 'feasibility',
      parentId: feasibility.id,
      kind: 'conversion',
    });
    return accept({
      ...installation.value,
      history: [conversionEntry, ...installation.value.history],
      feasibilities: [{...feasibility, customerId}],
      customers: [
        {
          id: customerId,
          name,
          document,
          phone,
          email,
          address,
          lat,
          lng,
          status: 'active',
        },
      ],
      services: [
        {
          id: serviceId,
          customerId,
          plan,
          status: 'pending',
          pppoeUser: '',
          pppoePass: '',
          lat,
          lng,
        },
      ],
      ftth: [createEmptyFtth(serviceId)],
    });
  },
});
