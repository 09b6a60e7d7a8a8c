import type {Company} from '../admin/records';
import type {RecordReader} from '../core/RecordReader';
import {compareText} from '../core/text';
import type {Customer} from '../customers/records';
import type {ContractTerms} from '../documents/records';
import type {Ticket} from '../tickets/records';

/**
 * The contract of `ticket` according to the current records. A ticket without
 * a service covers every service of the customer that is not cancelled.
 */
export async function loadContractTerms(
  reader: Pick<RecordReader, 'find'>,
  {
    ticket,
    customer,
    company,
  }: {ticket: Ticket; customer: Customer; company: Company},
): Promise<ContractTerms> {
  const services = await reader.find('services', 'customerId', customer.id);
  const loans = await reader.find('loans', 'customerId', customer.id);
  const plans = services
    .filter(service =>
      ticket.serviceId
        ? service.id === ticket.serviceId
        : service.status !== 'cancelled',
    )
    .map(service => service.plan);
  const equipment = loans
    .filter(loan => loan.state === 'loaned')
    .sort((left, right) => compareText(left.loanedAt, right.loanedAt))
    .map(loan => ({name: loan.productName, serial: loan.serial}));
  return {
    companyName: company.name,
    companyAddress: company.address,
    text: company.contractText,
    customerName: customer.name,
    customerDocument: customer.document,
    customerAddress: customer.address,
    plan: plans.sort(compareText).join(', '),
    equipment,
    language: company.language,
    timeZone: company.timeZone,
  };
}
