import {MAX_CONTRACT_LENGTH} from '../../../domain/admin/records';
import {
  buildFtth,
  buildHistoryEntry,
  buildService,
  PNG_BYTES,
} from '../../__tests__/support/buildRecords';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {
  insertClosedTicket,
  setCompany,
  uploadAttachment,
} from './documentRecords';
import {countPdfImages, readPdfText} from './readPdf';

const server = setUpTestServer();

const SHOWN_TERMS = {
  companyName: 'Fibre as shown',
  companyAddress: '1 Old Road',
  text: 'Оборудование возвращается. Instalação incluída.',
  customerName: 'Name as shown',
  customerDocument: '12.345-K',
  customerAddress: '7 Station Street',
  plan: 'Fibre 100',
  equipment: [{name: 'ONU', serial: 'HWTC4F21A9C0'}],
  language: 'en',
  timeZone: 'America/Sao_Paulo',
};

beforeEach(() => setCompany(server));

describe('the contract', () => {
  async function signContract(termFields = {}) {
    const ticket = await insertClosedTicket(server);
    const terms = {...SHOWN_TERMS, ...termFields};
    const {id} = await uploadAttachment(server, ticket, {
      kind: 'contract_signature',
      terms,
    });
    return `/contracts/${id}/pdf`;
  }

  test('prints what was shown, with the signature, time and coordinates', async () => {
    const {body} = await server.office.get(await signContract());
    const text = await readPdfText(body);
    for (const expected of [
      'Fibre as shown',
      'Name as shown',
      'Fibre 100',
      'HWTC4F21A9C0',
      SHOWN_TERMS.text,
      '1 January 2020, 12:04 (UTC-03:00)',
      '-23.55052, -46.63331',
    ]) {
      expect(text).toContain(expected);
    }
    expect(text).not.toMatch(/Test Fibre|Ana Souza/);
    expect(countPdfImages(body)).toBe(1);
  });

  test('stays byte for byte the same after the company changes', async () => {
    const path = await signContract();
    const before = await server.office.get(path);
    await setCompany(server, {
      name: 'Renamed',
      contractText: 'New text',
      language: 'es',
      timeZone: 'Asia/Tokyo',
    });
    const after = await server.office.get(path);
    expect(after.body.equals(before.body)).toBe(true);
  });

  test('prints the longest text, even without a space in it', async () => {
    const {body} = await server.office.get(
      await signContract({text: 'Ж'.repeat(MAX_CONTRACT_LENGTH)}),
    );
    expect((await readPdfText(body)).match(/Ж/g).length).toBe(
      MAX_CONTRACT_LENGTH,
    );
  });

  test('is not found for a photo', async () => {
    const {id} = await uploadAttachment(
      server,
      await insertClosedTicket(server),
      {kind: 'photo'},
    );
    expect((await server.office.get(`/contracts/${id}/pdf`)).status).toBe(404);
  });
});

describe('the visit report', () => {
  function downloadReport({id}) {
    return server.technician.get(`/tickets/${id}/report/pdf`);
  }

  test('holds the resolution, readings, materials, photos and signature', async () => {
    const ticket = await insertClosedTicket(server);
    const service = buildService({customerId: ticket.customerId});
    const materialEntry = buildHistoryEntry({
      parentId: ticket.id,
      operatorId: ticket.assigneeId,
      kind: 'material',
      material: {productName: 'Fast connector', qty: 2, serial: null},
    });
    await server.insert({
      services: [service],
      ftth: [buildFtth({serviceId: service.id})],
      history: [materialEntry],
    });
    await server.technician.post('/readings', {
      serviceId: service.id,
      ticketId: ticket.id,
      signalDbm: -20.1,
    });
    for (const kind of ['photo', 'photo', 'signature']) {
      await uploadAttachment(server, ticket, {kind});
    }

    const {body} = await downloadReport(ticket);
    const text = await readPdfText(body);
    for (const expected of [
      'Replaced the drop cable.',
      '-20.1 dBm',
      'Good',
      'Fast connector',
      server.technician.operator.name,
    ]) {
      expect(text).toContain(expected);
    }
    expect(countPdfImages(body)).toBe(3);
  });

  test.each([
    ['a truncated PNG', PNG_BYTES.subarray(0, 45)],
    ['a PNG with corrupt pixels', Buffer.from(PNG_BYTES).fill(0xff, 43, 52)],
    ['a truncated JPEG', Buffer.from('ffd8ffe00010', 'hex')],
  ])('marks %s and keeps the other photos', async (_name, image) => {
    const ticket = await insertClosedTicket(server);
    await uploadAttachment(server, ticket, {kind: 'photo'}, image);
    await uploadAttachment(server, ticket, {kind: 'photo'});

    const {body} = await downloadReport(ticket);
    expect(await readPdfText(body)).toContain('Image not available');
    expect(countPdfImages(body)).toBe(1);
  });

  test('keeps the signature of the close when another arrives later', async () => {
    const ticket = await insertClosedTicket(server, {
      state: 'in_progress',
      finishedAt: null,
    });
    await uploadAttachment(server, ticket, {kind: 'signature', lat: 1, lng: 1});
    await server.technician.post(`/tickets/${ticket.id}/transitions`, {
      to: 'closed',
      resolution: 'Fixed',
      baseUpdatedAt: ticket.updatedAt,
    });
    await uploadAttachment(server, ticket, {
      kind: 'signature',
      capturedAt: '2020-01-02T15:04:00.000Z',
    });

    const {body} = await downloadReport(ticket);

    expect(await readPdfText(body)).toContain('1.00000, 1.00000');
  });

  test('is refused for a ticket that is not closed', async () => {
    const ticket = await insertClosedTicket(server, {state: 'cancelled'});
    const {status, body} = await downloadReport(ticket);
    expect([status, body.code]).toEqual([422, 'report_needs_closed_ticket']);
  });
});
