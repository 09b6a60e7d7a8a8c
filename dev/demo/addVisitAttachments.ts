import {loadContractTerms} from '../../domain/attachments/loadContractTerms';
import type {AttachmentKind} from '../../domain/attachments/records';
import {deriveId} from '../../domain/core/ids';
import type {Ticket} from '../../domain/tickets/records';
import {compareWorkOrders} from '../../domain/workOrders/filterWorkOrders';
import type {ServerContext} from '../../server/context';
import {changeRecords} from '../../server/database/changeRecords';
import {writeStoredFile} from '../../server/database/files';
import {
  drawInstalledOnu,
  drawSignature,
  drawSplitterBox,
} from './pictures/drawings';

const RECENT_TICKET_COUNT = 20;

async function addTicketAttachments(
  context: ServerContext,
  ticket: Ticket,
  photos: Buffer[],
): Promise<void> {
  const company = await context.records.getCompany();
  const operatorId = ticket.assigneeId!;

  await changeRecords(
    context,
    {action: 'addAttachment', operatorId},
    async (reader, {database}) => {
      const customer = await reader.getRequired('customers', ticket.customerId);
      const terms = await loadContractTerms(reader, {
        ticket,
        customer,
        company,
      });
      const signature = drawSignature(customer.name);
      const files: [AttachmentKind, Buffer][] = photos.map(photo => [
        'photo',
        photo,
      ]);
      files.push(['signature', signature]);
      if (ticket.category === 'Installation' && customer.lat !== null) {
        files.push(['contract_signature', signature]);
      }

      const attachments = [];
      for (const [index, [kind, content]] of files.entries()) {
        const id = deriveId(ticket.id, `attachment-${index}`);
        await writeStoredFile(database, id, {
          contentType: 'image/png',
          content,
        });
        attachments.push({
          id,
          parentType: 'ticket' as const,
          parentId: ticket.id,
          kind,
          fileKey: id,
          lat: customer.lat,
          lng: customer.lng,
          capturedAt: ticket.finishedAt!,
          operatorId,
        });
      }
      const contracts = attachments
        .filter(({kind}) => kind === 'contract_signature')
        .map(({id}) => ({id, terms}));
      return {attachments, contracts};
    },
  );
}

/** Gives the latest closed tickets photos and a signature, and installations a signed contract. */
export async function addVisitAttachments(
  context: ServerContext,
): Promise<void> {
  const tickets = await context.records.find('tickets', 'state', 'closed');
  const photos = [drawSplitterBox(), drawInstalledOnu()];
  for (const ticket of tickets
    .sort(compareWorkOrders)
    .slice(0, RECENT_TICKET_COUNT)) {
    await addTicketAttachments(context, ticket, photos);
  }
}
