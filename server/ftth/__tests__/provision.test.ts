import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {
  addInstalledLine,
  addLine,
  addNewLine,
  addOlt,
  createSerial,
  listConfiguredOnus,
  PON_PORT,
  VLAN,
  type TestOlt,
} from './plantFixture';

const BUSY_REPLY = {
  reply: '  Failure: System is busy, please retry after a while',
};

const server = setUpTestServer({LOG_LEVEL: 'silent'});
let olt: TestOlt;

beforeEach(async () => {
  olt = await addOlt(server);
});

async function readSettledFtth({path}) {
  await server.waitForJobs();
  return (await server.technician.get(`${path}/ftth`)).body;
}

async function provisionLine(line, body = {}) {
  const response = await server.technician.post(`${line.path}/provision`, body);
  expect(response.body).toMatchObject({item: {provisionState: 'requested'}});
  return readSettledFtth(line);
}

async function editLine({path, updatedAt}, fields: object) {
  const response = await server.technician.patch(`${path}/ftth`, {
    baseUpdatedAt: updatedAt,
    ...fields,
  });
  expect(response.status).toBe(200);
}

test('a request becomes ok without advancing updatedAt', async () => {
  const line = await addNewLine(server, olt);
  expect(await provisionLine(line)).toMatchObject({
    provisionState: 'ok',
    provisionedSerial: line.onuSerial,
    updatedAt: line.updatedAt,
  });
});

test('simultaneous requests leave one ONU and one service port', async () => {
  const line = await addNewLine(server, olt);
  await Promise.all([
    provisionLine(line),
    provisionLine(line),
    provisionLine(line),
  ]);
  expect(listConfiguredOnus(olt)).toEqual([
    {serial: line.onuSerial, servicePortCount: 1},
  ]);
});

test('a group without ftth.provision is refused', async () => {
  const line = await addNewLine(server, olt);
  expect((await server.office.post(`${line.path}/provision`, {})).status).toBe(
    403,
  );
});

test('an ONU that the OLT does not see fails at its step', async () => {
  const onuSerial = createSerial();
  const line = await addLine(server, {olt: olt.id, onuSerial, vlan: VLAN});
  expect(await provisionLine(line)).toMatchObject({
    provisionState: 'failed',
    provisionMessage: expect.stringContaining(onuSerial),
    provisionedSerial: null,
    provisionJob: {
      currentStep: 'find_onu',
      failure: {code: 'onu_not_detected'},
    },
  });
});

test('a request on a manual OLT stays requested and contacts nothing', async () => {
  const manualOlt = await addOlt(server, {vendor: 'manual'});
  const ftth = await provisionLine(await addNewLine(server, manualOlt));
  expect(ftth.provisionState).toBe('requested');
  expect(manualOlt.commandLog).toEqual([]);
});

describe('while the OLT is too busy to save', () => {
  let line;

  /** Skips the backoff of the waiting job. */
  async function runNextAttempt() {
    await server.context.pool.query(`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs;
      notify "jobs:insert", '{"count": 1}'`);
    return readSettledFtth(line);
  }

  beforeEach(async () => {
    olt.behavior.findFault = command =>
      command === 'save' ? BUSY_REPLY : null;
    line = await addNewLine(server, olt);
    expect(await provisionLine(line)).toMatchObject({
      provisionState: 'requested',
      provisionJob: {failure: {code: 'olt_busy'}},
    });
  });

  test('a later attempt succeeds', async () => {
    olt.behavior.findFault = () => null;
    expect((await runNextAttempt()).provisionState).toBe('ok');
  });

  test('the last attempt fails the request', async () => {
    let ftth;
    do {
      ftth = await runNextAttempt();
    } while (ftth.provisionState === 'requested');
    expect(ftth).toMatchObject({
      provisionState: 'failed',
      provisionJob: {failure: {code: 'olt_busy'}},
    });
  });

  test('an edit supersedes the request and keeps track of its ONU', async () => {
    await editLine(line, {onuSerial: createSerial()});
    olt.behavior.findFault = () => null;
    expect(await runNextAttempt()).toMatchObject({
      provisionState: 'none',
      provisionedSerial: line.onuSerial,
    });
  });
});

test('a confirmed swap replaces the old ONU', async () => {
  const line = await addInstalledLine(server, olt);
  const serial = createSerial();
  olt.plant.connectOnu({serial, ponPort: PON_PORT});
  await editLine(line, {onuSerial: serial});
  await provisionLine(line, {replacedSerial: line.onuSerial});
  expect(listConfiguredOnus(olt)).toEqual([{serial, servicePortCount: 1}]);
});

test('with the serial cleared, a request removes the ONU', async () => {
  const line = await addInstalledLine(server, olt);
  await editLine(line, {onuSerial: '', olt: ''});
  expect(
    await provisionLine(line, {replacedSerial: line.onuSerial}),
  ).toMatchObject({
    provisionState: 'none',
    provisionedSerial: null,
  });
  expect(listConfiguredOnus(olt)).toEqual([]);
});

test('a line moved to another OLT is removed from the previous one', async () => {
  const line = await addInstalledLine(server, olt);
  const zteOlt = await addOlt(server, {vendor: 'zte'});
  zteOlt.plant.connectOnu({serial: line.onuSerial, ponPort: PON_PORT});
  await editLine(line, {olt: zteOlt.id});
  await provisionLine(line, {replacedSerial: line.onuSerial});
  expect([olt, zteOlt].map(listConfiguredOnus)).toEqual([
    [],
    [{serial: line.onuSerial, servicePortCount: 1}],
  ]);
});

test('names the customer for whom the ONU is still provisioned', async () => {
  const firstLine = await addInstalledLine(server, olt, {
    owner: {name: 'Bruno Okafor'},
  });
  await editLine(firstLine, {onuSerial: ''});
  const secondLine = await addLine(server, {
    olt: olt.id,
    onuSerial: firstLine.onuSerial,
    vlan: VLAN,
  });
  expect((await provisionLine(secondLine)).provisionJob.failure).toEqual({
    code: 'onu_owned_by_other_service',
    detail: 'Bruno Okafor',
  });
});
