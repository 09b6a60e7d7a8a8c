import type {RuleReader} from '../core/RecordReader';
import {refuse, type Refusal} from '../core/result';

/** Refuses a `serviceId` that belongs to a customer other than `customerId`. */
export async function checkTicketService(
  reader: RuleReader,
  customerId: string,
  serviceId: string | null | undefined,
): Promise<Refusal | undefined> {
  if (!serviceId) {
    return undefined;
  }
  const service = await reader.getRequired('services', serviceId);
  return service.customerId === customerId
    ? undefined
    : refuse('service_of_other_customer', {field: 'serviceId'});
}
