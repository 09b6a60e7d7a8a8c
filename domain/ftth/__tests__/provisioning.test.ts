import {recordManualProvisioning, requestProvisioning} from '../provisioning';
import {
  createFtthFixture,
  OLD_SERIAL,
  SERIAL,
  type FtthFixture,
} from './ftthFixture';

let fixture: FtthFixture;

beforeEach(() => {
  fixture = createFtthFixture();
});

function addReadyLine(fields = {}, status?: string) {
  return fixture.addLine(
    'Camila',
    {olt: fixture.oltId, onuSerial: SERIAL, vlan: 210, ...fields},
    status,
  );
}

async function runAccepted(write, input) {
  await fixture.runAccepted(fixture.technician, write, input);
  return fixture.get('ftth', input.id);
}

async function getProblemCode(write, input) {
  return (await fixture.runRefused(fixture.technician, write, input)).code;
}

test('a second request joins the first', async () => {
  const id = addReadyLine();
  const firstRequest = await runAccepted(requestProvisioning, {id});
  expect(await runAccepted(requestProvisioning, {id})).toEqual(firstRequest);
});

test.each([
  [{olt: ''}, 'olt_required'],
  [{onuSerial: ''}, 'onu_serial_required'],
  [{vlan: null}, 'vlan_required'],
  [{provisionedSerial: OLD_SERIAL}, 'swap_confirmation_required'],
])('refuses a line with %j', async (fields, expectedCode) => {
  expect(
    await getProblemCode(requestProvisioning, {id: addReadyLine(fields)}),
  ).toBe(expectedCode);
});

test('refuses a confirmation of the wrong serial', async () => {
  const id = addReadyLine({provisionedSerial: OLD_SERIAL});
  expect(
    await getProblemCode(requestProvisioning, {
      id,
      replacedSerial: 'HWTC00000001',
    }),
  ).toBe('swap_confirmation_required');
});

test('refuses an OLT on which writing is not enabled', async () => {
  const id = addReadyLine({olt: fixture.addOlt({})});
  expect(await getProblemCode(requestProvisioning, {id})).toBe('olt_read_only');
});

test('refuses a cancelled service', async () => {
  const id = addReadyLine({}, 'cancelled');
  expect(await getProblemCode(requestProvisioning, {id})).toBe(
    'provision_service_cancelled',
  );
});

test('an operator cannot confirm a request that a driver is running', async () => {
  const {id} = await runAccepted(requestProvisioning, {id: addReadyLine()});
  expect(
    await getProblemCode(recordManualProvisioning, {id, state: 'ok'}),
  ).toBe('provision_not_manual');
});

describe('a request on a manual OLT', () => {
  let id: string;

  beforeEach(async () => {
    id = addReadyLine({olt: fixture.addOlt({vendor: 'manual'})});
    await runAccepted(requestProvisioning, {id});
  });

  test('becomes ok when an operator confirms it', async () => {
    expect(
      await runAccepted(recordManualProvisioning, {id, state: 'ok'}),
    ).toMatchObject({
      provisionState: 'ok',
      provisionedSerial: SERIAL,
    });
  });

  test("fails with the operator's message", async () => {
    expect(
      await runAccepted(recordManualProvisioning, {
        id,
        state: 'failed',
        message: 'Port is full',
      }),
    ).toMatchObject({
      provisionState: 'failed',
      provisionMessage: 'Port is full',
      provisionedSerial: null,
    });
  });

  test('cannot fail without a message', async () => {
    expect(
      await getProblemCode(recordManualProvisioning, {id, state: 'failed'}),
    ).toBe('required');
  });
});
