import {createId} from '../../core/ids';
import {recordMeterReading} from '../readings';
import {updateFtth} from '../updateFtth';
import {
  createFtthFixture,
  OLD_SERIAL,
  SERIAL,
  type FtthFixture,
} from './ftthFixture';

let fixture: FtthFixture;
let ctoId: string;

beforeEach(() => {
  fixture = createFtthFixture();
  ctoId = fixture.ctoId;
});

async function editLine(id: string, fields: object) {
  await fixture.runAccepted(fixture.technician, updateFtth, {id, ...fields});
  return fixture.get('ftth', id);
}

async function getFieldErrors(fields: object) {
  const id = fixture.addLine('Camila');
  const problem = await fixture.runRefused(fixture.technician, updateFtth, {
    id,
    ...fields,
  });
  return problem.errors;
}

test('stores a hexadecimal serial in the 12-character form', async () => {
  const ftth = await editLine(fixture.addLine('Camila'), {
    onuSerial: '485754434f21a9c0',
  });
  expect(ftth.onuSerial).toBe(SERIAL);
});

test('accepts an OLT by name', async () => {
  const ftth = await editLine(fixture.addLine('Camila'), {olt: 'north ma5800'});
  expect(ftth.olt).toBe(fixture.oltId);
});

test('names the customer who holds the port', async () => {
  fixture.addLine('Bruno', {ctoId, port: 5});
  expect(await getFieldErrors({ctoId, port: 5})).toEqual({
    port: {
      code: 'port_taken',
      params: {port: 5, box: 'CTO-014', customerName: 'Bruno'},
    },
  });
});

test('names the customer who has the serial in its other spelling', async () => {
  fixture.addLine('Bruno', {onuSerial: SERIAL});
  expect(await getFieldErrors({onuSerial: '485754434F21A9C0'})).toEqual({
    onuSerial: {code: 'onu_serial_taken', params: {customerName: 'Bruno'}},
  });
});

test('a freed port can be taken', async () => {
  await editLine(fixture.addLine('Bruno', {ctoId, port: 5}), {port: null});
  const ftth = await editLine(fixture.addLine('Camila'), {ctoId, port: 5});
  expect(ftth.port).toBe(5);
});

test('moving to another box frees the port', async () => {
  const id = fixture.addLine('Camila', {ctoId, port: 5});
  expect((await editLine(id, {ctoId: fixture.addBox()})).port).toBeNull();
});

test('refuses a port beyond the size of the box', async () => {
  expect(await getFieldErrors({ctoId, port: 9})).toEqual({
    port: {code: 'above_maximum', params: {max: 8}},
  });
});

test('refuses a pole as the splitter box', async () => {
  expect(await getFieldErrors({ctoId: fixture.addBox({kind: 'pole'})})).toEqual(
    {
      ctoId: {code: 'not_a_splitter_box'},
    },
  );
});

test.each([
  ['port', 3, 'port_needs_box'],
  ['onuSerial', 'HWTC; reboot', 'invalid_onu_serial'],
  ['vlan', 4095, 'above_maximum'],
  ['signalDbm', 21.5, 'signal_not_negative'],
  ['olt', '00000000-0000-4000-8000-000000000404', 'reference_not_found'],
])('refuses %s = %j with %s', async (field, value, code) => {
  expect(await getFieldErrors({[field]: value})).toMatchObject({
    [field]: {code},
  });
});

test('a typed signal becomes a meter reading', async () => {
  await editLine(fixture.addLine('Camila'), {signalDbm: -21.5});
  expect(fixture.list('readings')).toMatchObject([
    {source: 'meter', signalDbm: -21.5},
  ]);
});

test('a signal typed offline does not replace that of a later reading', async () => {
  const id = fixture.addLine('Camila');
  await editLine(id, {signalDbm: -22});
  const ftth = await editLine(id, {
    signalDbm: -30,
    at: '2026-03-09T12:00:00.000Z',
  });
  expect(ftth.signalDbm).toBe(-22);
});

describe('on a provisioned line', () => {
  let id: string;

  beforeEach(() => {
    id = fixture.addLine('Camila', {
      olt: fixture.oltId,
      onuSerial: OLD_SERIAL,
      provisionState: 'ok',
      provisionedSerial: OLD_SERIAL,
    });
  });

  test('a new serial resets the state and remembers the old ONU', async () => {
    expect(await editLine(id, {onuSerial: SERIAL})).toMatchObject({
      provisionState: 'none',
      provisionedSerial: OLD_SERIAL,
      provisionedOltId: fixture.oltId,
    });
  });

  test('a new port keeps the state', async () => {
    expect((await editLine(id, {ctoId, port: 2})).provisionState).toBe('ok');
  });
});

describe('a meter reading', () => {
  function recordReading(serviceId: string, fields: object) {
    return fixture.runAccepted(fixture.technician, recordMeterReading, {
      id: createId(),
      serviceId,
      ...fields,
    });
  }

  test('sets the signal without advancing the version of the FTTH data', async () => {
    const id = fixture.addLine('Camila');
    const {updatedAt} = fixture.get('ftth', id);
    await recordReading(id, {signalDbm: -22});
    expect(fixture.get('ftth', id)).toMatchObject({signalDbm: -22, updatedAt});
  });

  test('does not replace the signal of a more recent reading', async () => {
    const id = fixture.addLine('Camila');
    await recordReading(id, {signalDbm: -22});
    await recordReading(id, {signalDbm: -30, at: '2026-03-09T12:00:00.000Z'});
    expect(fixture.get('ftth', id).signalDbm).toBe(-22);
  });
});
