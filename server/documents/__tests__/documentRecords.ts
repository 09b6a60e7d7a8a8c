import {
  buildCompany,
  buildCustomer,
  buildInvoice,
  buildTicket,
  PAST_INSTANT,
  PNG_BYTES,
} from '../../__tests__/support/buildRecords';
import type {TestServer} from '../../__tests__/support/setUpTestServer';
import {changeRecords} from '../../database/changeRecords';

/** Resets the company to its defaults, overridden by `fields`. */
export function setCompany(server: TestServer, fields = {}) {
  const company = buildCompany(fields);
  const origin = {action: 'setCompany', operatorId: server.owner.operator.id};
  return changeRecords(server.context, origin, async reader => {
    await reader.getRequired('company', company.id);
    return {company: [company]};
  });
}

export async function insertInvoice(
  server: TestServer,
  invoiceFields = {},
  customerFields = {},
) {
  const customer = buildCustomer(customerFields);
  const invoice = buildInvoice({customerId: customer.id, ...invoiceFields});
  await server.insert({customers: [customer], invoices: [invoice]});
  return server.context.records.get('invoices', invoice.id);
}

export async function insertClosedTicket(server: TestServer, fields = {}) {
  const customer = buildCustomer();
  const ticket = buildTicket({
    customerId: customer.id,
    assigneeId: server.technician.operator.id,
    state: 'closed',
    resolution: 'Replaced the drop cable.',
    finishedAt: PAST_INSTANT,
    ...fields,
  });
  await server.insert({customers: [customer], tickets: [ticket]});
  return server.context.records.get('tickets', ticket.id);
}

export async function uploadAttachment(
  server: TestServer,
  ticket,
  fields,
  image = PNG_BYTES,
) {
  const {status, body} = await server.technician.upload(
    '/attachments',
    {
      parentType: 'ticket',
      parentId: ticket.id,
      capturedAt: '2020-01-01T15:04:00.000Z',
      lat: -23.55052,
      lng: -46.63331,
      ...fields,
    },
    image,
  );
  expect(status).toBe(201);
  return body.item;
}
