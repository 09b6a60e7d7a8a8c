import {MAX_ATTACHMENT_BYTES} from '../../domain/attachments/records';
import {createId} from '../../domain/core/ids';
import {API_MARKER_HEADER} from '../../domain/sync/endpoints';
import {MAX_JSON_BYTES} from '../middleware/readRequest';
import {
  buildCustomer,
  buildTicket,
  PAST_INSTANT,
  PNG_BYTES,
} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer({LOG_LEVEL: 'error'});

const customer = buildCustomer();
const ticket = buildTicket({customerId: customer.id});

beforeAll(() => server.insert({customers: [customer], tickets: [ticket]}));

describe('responses', () => {
  test.each(['GET', 'HEAD'])('%s /health needs no token', async method => {
    const {status, headers} = await server.anonymous.send(method, '/health');
    expect([status, headers.has(API_MARKER_HEADER)]).toEqual([200, true]);
  });

  test('an unknown route gets a problem with the API marker', async () => {
    const {body, headers} = await server.owner.delete(
      `/customers/${customer.id}`,
    );
    expect(body).toMatchObject({status: 404, code: 'not_found'});
    expect(headers.get('Content-Type')).toMatch('application/problem+json');
    expect(headers.has(API_MARKER_HEADER)).toBe(true);
  });
});

describe('bad input', () => {
  test.each([
    ['broken JSON', '{"name":', 'body'],
    ['an array', '[]', 'body'],
    ['null', 'null', 'body'],
    ['no body', '', 'name'],
    ['NUL in text', '{"name":"a\\u0000"}', 'name'],
    ['an unpaired surrogate', '{"name":"\\ud800"}', 'name'],
    ['a field that is not writable', '{"name":"a","updatedAt":1}', 'updatedAt'],
  ])('%s gets 422 with the field', async (_name, text, expectedField) => {
    const {status, body} = await server.office.send('POST', '/customers', text);
    expect([status, Object.keys(body.errors)]).toEqual([422, [expectedField]]);
  });

  test('a body that is not declared as JSON names the header', async () => {
    const headers = {'Content-Type': 'text/plain'};
    const {body} = await server.office.post('/customers', {}, {headers});
    expect(body.errors).toEqual({'Content-Type': {code: 'invalid_value'}});
  });

  test('an oversized body gets 413', async () => {
    const name = 'a'.repeat(MAX_JSON_BYTES);
    expect((await server.office.post('/customers', {name})).status).toBe(413);
  });

  test.each([
    ['/customers/%E0%A4%A', 422],
    ['/customers/not-an-id', 404],
    ['/customers?limit=-1', 422],
    ['/customers?limit=1&limit=2', 422],
    ['/operators?email=%00', 422],
    ['/archive/tickets?after=x', 422],
  ])('GET %s gets %i', async (path, expectedStatus) => {
    expect((await server.office.get(path)).status).toBe(expectedStatus);
  });
});

describe('uploads', () => {
  const uploadPhoto = (content: Buffer | string, id = createId()) =>
    server.technician.upload(
      '/attachments',
      {
        id,
        parentType: 'ticket',
        parentId: ticket.id,
        kind: 'photo',
        capturedAt: PAST_INSTANT,
        lat: -23.5,
        lng: 0,
      },
      content,
    );

  test('numeric fields are decoded', async () => {
    const {body} = await uploadPhoto(PNG_BYTES);
    expect(body.item).toMatchObject({lat: -23.5, lng: 0});
  });

  test('the file comes back with the type of its content', async () => {
    const {id} = (await uploadPhoto(PNG_BYTES)).body.item;
    const {body, headers} = await server.office.get(`/attachments/${id}/file`);
    expect(body).toEqual(PNG_BYTES);
    expect(headers.get('Content-Type')).toBe('image/png');
  });

  test("the file is as private as the attachment's parent", async () => {
    const {id} = (await uploadPhoto(PNG_BYTES)).body.item;
    const client = await server.signInWith(['feasibility.view']);
    expect((await client.get(`/attachments/${id}/file`)).status).toBe(404);
  });

  test.each([
    ['an empty file', '', 'required'],
    ['an SVG file', '<svg onload="alert(1)"/>', 'unsupported_image'],
    ['an oversized file', Buffer.alloc(MAX_ATTACHMENT_BYTES + 1), 'too_large'],
  ])(
    '%s is refused and leaves no record',
    async (_name, content, expectedCode) => {
      const id = createId();
      expect((await uploadPhoto(content, id)).body.code).toBe(expectedCode);
      expect((await server.office.get(`/attachments/${id}`)).status).toBe(404);
    },
  );

  test('a truncated multipart body gets 422', async () => {
    const headers = {'Content-Type': 'multipart/form-data; boundary=x'};
    const text =
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    const response = await server.technician.send(
      'POST',
      '/attachments',
      text,
      {headers},
    );
    expect(response.status).toBe(422);
  });
});
