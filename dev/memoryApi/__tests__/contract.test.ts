/** What the app relies on, checked against the in-memory API and the real server alike. */
import {addAttachment} from '../../../domain/attachments/addAttachment';
import {getAttachmentFile} from '../../../domain/attachments/endpoints';
import {
  checkHealth,
  endSession,
  requestSignIn,
  verifySignIn,
} from '../../../domain/auth/endpoints';
import {createId} from '../../../domain/core/ids';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {getFtth} from '../../../domain/ftth/endpoints';
import {requestProvisioning} from '../../../domain/ftth/provisioning';
import {voidInvoice} from '../../../domain/invoices/reversals';
import {createStockMove} from '../../../domain/stock/createStockMove';
import {getArchivePage, pullChanges} from '../../../domain/sync/endpoints';
import {createTicket} from '../../../domain/tickets/createTicket';
import {PNG_BYTES} from '../../../server/__tests__/support/buildRecords';
import {generateProvider} from '../../demo/generateProvider';
import {DEMO_LOGINS} from '../../demo/logins';
import {unwrapOutcome} from '../../testHelpers';
import {
  signIn,
  startMemoryBackend,
  startRealBackend,
  type Backend,
  type Client,
} from './support/backends';

const IMAGE_URL = `data:image/png;base64,${PNG_BYTES.toString('base64')}`;

const {records} = generateProvider({customerCount: 10, monthCount: 1});
const customers = records.customers!;

function findProduct({operator}: Client, sku: string) {
  return records.products!.find(
    product =>
      product.sku === sku && product.stockGroupId === operator.stockGroupId,
  )!;
}

describe.each([
  ['in-memory API', startMemoryBackend],
  ['real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  let technician: Client;
  let office: Client;

  beforeAll(async () => {
    backend = await startBackend(records);
    technician = await signIn(backend, 'technician');
    office = await signIn(backend, 'office');
  });

  afterAll(() => backend?.close());

  describe('sessions', () => {
    test('/health needs no token', async () => {
      const outcome = await backend.api.call(backend, checkHealth, {});

      expect(outcome).toMatchObject({value: {status: 'ok'}});
    });

    test('an unknown e-mail address is not registered', async () => {
      const input = {email: 'nobody@provider.example'};
      const outcome = await backend.api.call(backend, requestSignIn, input);

      expect(outcome).toMatchObject({problem: {code: 'not_registered'}});
    });

    test('a code works once', async () => {
      const {email} = DEMO_LOGINS.owner;
      const {code} = await signIn(backend, 'owner');
      const outcome = await backend.api.call(backend, verifySignIn, {
        email,
        code,
      });

      expect(outcome).toMatchObject({problem: {code: 'invalid_code'}});
    });

    test('a token is unauthorized after sign-out', async () => {
      const supervisor = await signIn(backend, 'supervisor');
      await supervisor.call(endSession, {});

      expect(await supervisor.call(pullChanges, {})).toMatchObject({
        problem: {code: 'unauthorized'},
      });
    });
  });

  describe('writes', () => {
    test('a create answers the numbered record, the other records and the versions', async () => {
      const body = {
        id: createId(),
        customerId: customers[0].id,
        category: 'Move',
      };
      const response = unwrapOutcome(
        await office.sendWrite(createTicket, body),
      );

      expect(response).toMatchObject({
        item: {...body, state: 'open', number: expect.any(Number)},
        changed: {history: [{parentId: body.id, kind: 'created'}]},
        versions: {[`tickets/${body.id}`]: response.item!.updatedAt},
      });
    });

    test('a stale base is a conflict that carries the current record', async () => {
      const body = {id: customers[1].id, baseUpdatedAt: customers[1].updatedAt};
      await office.sendWrite(updateCustomer, {...body, name: 'First'});

      expect(
        await technician.sendWrite(updateCustomer, {...body, name: 'Second'}),
      ).toMatchObject({
        problem: {
          code: 'conflict',
          params: {collection: 'customers'},
          current: {name: 'First'},
        },
      });
    });

    test("a repeat answers the first response's versions with the current record", async () => {
      const changeId = createId();
      const body = {
        id: customers[2].id,
        baseUpdatedAt: customers[2].updatedAt,
        name: 'First',
      };
      const first = unwrapOutcome(
        await technician.sendWrite(updateCustomer, body, {changeId}),
      );
      await office.sendWrite(updateCustomer, {
        id: body.id,
        baseUpdatedAt: first.item!.updatedAt,
        name: 'Second',
      });
      const repeat = unwrapOutcome(
        await technician.sendWrite(updateCustomer, body, {changeId}),
      );

      expect(repeat).toMatchObject({
        versions: first.versions,
        item: {name: 'Second'},
      });
    });

    test('the idempotency key of a refused write can be used again', async () => {
      const changeId = createId();
      const {id, updatedAt} = customers[3];
      const body = {
        id,
        name: 'Reapplied',
        baseUpdatedAt: '2000-01-01T00:00:00.000Z',
      };
      const refusal = await office.sendWrite(updateCustomer, body, {changeId});
      const outcome = await office.sendWrite(
        updateCustomer,
        {...body, baseUpdatedAt: updatedAt},
        {changeId},
      );

      expect(refusal).toMatchObject({problem: {code: 'conflict'}});
      expect(outcome).toMatchObject({value: {item: {name: 'Reapplied'}}});
    });

    test('a missing permission is forbidden', async () => {
      const outcome = await technician.sendWrite(voidInvoice, {id: createId()});

      expect(outcome).toMatchObject({problem: {code: 'forbidden'}});
    });

    test('bad input is reported by field', async () => {
      const body = {customerId: customers[0].id, category: ' '};

      expect(await office.sendWrite(createTicket, body)).toMatchObject({
        problem: {
          code: 'invalid_input',
          errors: {category: {code: 'required'}},
        },
      });
    });

    test('a broken rule answers its code', async () => {
      const body = {
        productId: findProduct(technician, 'PSU-12').id,
        type: 'out',
        qty: 3,
      };

      expect(await technician.sendWrite(createStockMove, body)).toMatchObject({
        problem: {code: 'exceeds_stock'},
      });
    });

    test('provisioning on a manual OLT waits for an operator', async () => {
      const {id} = records.ftth!.find(({onuSerial}) => onuSerial !== '')!;

      await technician.sendWrite(requestProvisioning, {id});

      expect(await technician.call(getFtth, {id})).toMatchObject({
        value: {provisionState: 'requested'},
      });
    });

    test('an upload keeps its fields and can be downloaded', async () => {
      const file = {storedName: await backend.files.saveDataUrl(IMAGE_URL)};
      const {id: parentId, createdAt: capturedAt} = records.tickets![0];
      const body = {
        id: createId(),
        parentType: 'ticket',
        parentId,
        kind: 'photo',
        capturedAt,
        lat: -23.5,
        lng: 0,
      };
      const upload = await technician.sendWrite(addAttachment, body, {file});
      const download = await backend.api.download(
        office.connection,
        getAttachmentFile,
        {id: body.id},
        'photo.png',
      );

      expect(upload).toMatchObject({value: {item: body}});
      expect(download).toMatchObject({
        value: {uri: IMAGE_URL, name: 'photo.png'},
      });
    });
  });

  describe('pulls', () => {
    test.each([undefined, 'damaged'])(
      'the cursor %s starts a full pull',
      async cursor => {
        expect(await office.call(pullChanges, {cursor})).toMatchObject({
          value: {reset: true},
        });
      },
    );

    test('a full pull holds only the readable working set', async () => {
      const {listIds} = await technician.pullAllPages();
      const ownProductIds = records
        .products!.filter(
          ({stockGroupId}) => stockGroupId === technician.operator.stockGroupId,
        )
        .map(({id}) => id);

      expect(listIds('customers')).toEqual(customers.map(({id}) => id).sort());
      expect(listIds('products')).toEqual(ownProductIds.sort());
      expect(listIds('invoices')).toEqual([]);
    });

    test('a delta holds what changed since the cursor', async () => {
      const {cursor} = await technician.pullAllPages();
      const {id, updatedAt: baseUpdatedAt} = customers[4];
      const {item} = unwrapOutcome(
        await office.sendWrite(updateCustomer, {
          id,
          baseUpdatedAt,
          name: 'Delta',
        }),
      );
      const page = unwrapOutcome(await technician.call(pullChanges, {cursor}));

      expect(page.changed).toEqual({customers: [item]});
      expect(page.hasMore).toBe(false);
    });

    test('a unit that left the stock is a removal', async () => {
      const {cursor} = await technician.pullAllPages();
      const productId = findProduct(technician, 'ONU-G1').id;
      const {id, serial} = records['stock-units']!.find(
        unit => unit.productId === productId,
      )!;
      await technician.sendWrite(createStockMove, {
        productId,
        type: 'out',
        qty: 1,
        serial,
      });

      expect(await technician.call(pullChanges, {cursor})).toMatchObject({
        value: {removed: {'stock-units': [id]}},
      });
    });

    test("`pending` settles only the operator's own applied writes", async () => {
      const [ownId, foreignId, unsentId] = [createId(), createId(), createId()];
      const body = {customerId: customers[0].id, category: 'Move'};
      const response = unwrapOutcome(
        await technician.sendWrite(createTicket, body, {changeId: ownId}),
      );
      await office.sendWrite(createTicket, body, {changeId: foreignId});
      const pending = [ownId, foreignId, unsentId].join();
      const page = unwrapOutcome(await technician.call(pullChanges, {pending}));

      expect(page.settled).toEqual({[ownId]: response});
    });

    test('the archive holds the records that a full pull leaves out, newest first', async () => {
      const productId = findProduct(technician, 'PSU-12').id;
      const {listIds} = await technician.pullAllPages();
      const page = unwrapOutcome(
        await technician.call(getArchivePage, {
          collection: 'stock-moves',
          productId,
        }),
      );
      const moves = page.records['stock-moves']!;

      expect(moves.map(({type}) => type)).toEqual(['out', 'in']);
      expect(listIds('stock-moves')).not.toContain(moves[0].id);
    });
  });
});
