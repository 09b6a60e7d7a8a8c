import {MAX_LOGO_BYTES} from '../../../domain/admin/companyWrites';
import {COMPANY_ID} from '../../../domain/admin/records';
import {
  buildCustomer,
  buildInvoice,
  PNG_BYTES,
} from '../../__tests__/support/buildRecords';
import {
  openTransaction,
  waitForBlockedQueries,
} from '../../__tests__/support/locks';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';

const COMPANY_PATH = `/company/${COMPANY_ID}`;
const LOGO_PATH = `${COMPANY_PATH}/logo`;

const server = setUpTestServer();

async function patchCompany(fields: object) {
  const {updatedAt} = await server.context.records.getCompany();
  return server.owner.patch(COMPANY_PATH, {
    ...fields,
    baseUpdatedAt: updatedAt,
  });
}

function listStoredFiles() {
  return server.context.database.selectFrom('files').select('key').execute();
}

describe('the profile', () => {
  test.each([
    ['name', ' '],
    ['currency', 'ABC'],
    ['timeZone', 'Mars/Olympus'],
    ['language', 'fr'],
    ['numberLocale', 'en_US'],
  ])('refuses %s = "%s"', async (field, value) => {
    const {status, body} = await patchCompany({[field]: value});
    expect(status).toBe(422);
    expect(Object.keys(body.errors)).toEqual([field]);
  });

  test('a first invoice is refused if the currency changes while it is saved', async () => {
    const customer = buildCustomer();
    await server.insert({customers: [customer]});
    const blocker = await openTransaction(
      server.databaseUrl,
      'select from customers for update',
    );
    const invoice = server.office.post('/invoices', {
      customerId: customer.id,
      amount: 4990,
      currency: 'USD',
      dueDate: new Date().toISOString().slice(0, 10),
    });
    await waitForBlockedQueries(server.databaseUrl, 1);

    await patchCompany({currency: 'JPY'});
    await blocker.commit();

    expect((await invoice).body.code).toBe('currency_changed');
  });

  test('the currency can change only until the first invoice', async () => {
    expect((await patchCompany({currency: 'eur'})).status).toBe(200);
    const customer = buildCustomer();
    await server.insert({
      customers: [customer],
      invoices: [buildInvoice({customerId: customer.id})],
    });

    const {body} = await patchCompany({currency: 'CLP'});

    expect(body.code).toBe('currency_in_use');
    expect((await server.context.records.getCompany()).currency).toBe('EUR');
  });
});

describe('the logo', () => {
  test('can be downloaded by any operator', async () => {
    await server.owner.upload(LOGO_PATH, {}, PNG_BYTES);
    const {body} = await server.technician.get(LOGO_PATH);
    expect(PNG_BYTES.equals(body)).toBe(true);
  });

  test('a replacement deletes the previous file', async () => {
    await server.owner.upload(LOGO_PATH, {}, PNG_BYTES);
    const {body} = await server.owner.upload(LOGO_PATH, {}, PNG_BYTES);
    expect(await listStoredFiles()).toEqual([{key: body.item.logoKey}]);
  });

  test('a removal deletes the file', async () => {
    await server.owner.upload(LOGO_PATH, {}, PNG_BYTES);
    const {body} = await server.owner.delete(LOGO_PATH);
    expect(body.item.logoKey).toBeNull();
    expect(await listStoredFiles()).toEqual([]);
  });

  test.each([
    ['an SVG file', Buffer.from('<svg/>'), 'unsupported_image'],
    ['a truncated PNG', PNG_BYTES.subarray(0, 40), 'unsupported_image'],
    [
      'a file over the limit',
      Buffer.concat([PNG_BYTES, Buffer.alloc(MAX_LOGO_BYTES)]),
      'logo_too_large',
    ],
  ])('cannot be %s', async (_description, content, expectedCode) => {
    const {body} = await server.owner.upload(LOGO_PATH, {}, content);
    expect(body.code).toBe(expectedCode);
  });
});
