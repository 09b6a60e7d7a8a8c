import {PNG_BYTES} from '../server/__tests__/support/buildRecords';
import {readPdfText} from '../server/documents/__tests__/readPdf';
import {downloadFile, getButton, getCard} from './support/controls';
import {expect, test} from './support/test';

test('a closed ticket shares its visit report and its signed contract', async ({
  page,
  signIn,
  connectApi,
  server,
}) => {
  const [ticket] = await server.context.records.find(
    'tickets',
    'state',
    'closed',
  );
  const technician = await connectApi('technician');
  await technician.upload(
    '/attachments',
    {
      parentType: 'ticket',
      parentId: ticket.id,
      kind: 'contract_signature',
      capturedAt: ticket.finishedAt,
      lat: -23.55052,
      lng: -46.63331,
    },
    PNG_BYTES,
  );
  await signIn('office');
  await page.goto(`tickets/${ticket.id}`);

  async function sharePdf(cardName: string) {
    const button = getButton(getCard(page, cardName), 'Share PDF');
    return readPdfText(await downloadFile(button));
  }

  expect(await sharePdf('Visit report')).toContain(ticket.resolution);
  expect(await sharePdf('Signed contract')).toContain('-23.55052, -46.63331');
});
