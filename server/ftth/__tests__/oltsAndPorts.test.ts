import {createId} from '../../../domain/core/ids';
import {buildMapFeature} from '../../__tests__/support/buildRecords';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {startTestOlt} from '../../olt/__tests__/simulatorFixture';
import {runWithAdvisoryLock} from '../oltLock';
import {runOltSession} from '../oltSession';
import {addLine, addNewLine, addOlt, PON_PORT} from './plantFixture';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

async function testConnection(oltId: string) {
  return (await server.owner.post(`/olts/${oltId}/test`, {})).body;
}

test('of simultaneous claims of a port, one wins and the others are told its name', async () => {
  const box = buildMapFeature();
  await server.insert({'map-features': [box]});
  const names = ['Ana', 'Bruno', 'Carla', 'Daniel'];
  const lines = await Promise.all(
    names.map(name => addLine(server, {}, {name})),
  );
  const responses = await Promise.all(
    lines.map(({path, updatedAt}) =>
      server.technician.patch(`${path}/ftth`, {
        ctoId: box.id,
        port: 3,
        baseUpdatedAt: updatedAt,
      }),
    ),
  );
  const customerName = names[responses.findIndex(({status}) => status === 200)];
  const problems = responses
    .filter(({status}) => status !== 200)
    .map(({body}) => body);
  expect(problems).toMatchObject(
    Array(3).fill({code: 'port_taken', params: {customerName}}),
  );
});

test('the password of a new OLT logs in but appears in no response or table', async () => {
  const {settings} = await startTestOlt({vendor: 'zte'});
  const created = await server.owner.post('/olts', {
    ...settings,
    name: 'South',
    hostKeyFingerprint: undefined,
  });
  expect(await testConnection(created.body.item.id)).toMatchObject({
    unauthorizedOnuCount: 0,
  });
  const {rows} = await server.context.pool.query(
    'select olts::text from olts union all select audit_entries::text from audit_entries',
  );
  const list = await server.owner.get('/olts');
  expect(JSON.stringify([created.body, list.body, rows])).not.toContain(
    settings.password,
  );
});

test('the connection test names a missing profile', async () => {
  const olt = await addOlt(server, {lineProfile: 'GOLD'});
  expect(await testConnection(olt.id)).toMatchObject({
    code: 'olt_profile_missing',
    params: {detail: 'GOLD'},
  });
});

test('a changed host key is refused until a reset lets the next login pin it', async () => {
  const olt = await addOlt(server, {hostKeyFingerprint: 'SHA256:previous'});
  const refusal = await testConnection(olt.id);
  expect(refusal.code).toBe('olt_host_key_changed');
  await server.owner.post(`/olts/${olt.id}/host-key/reset`, {});
  await testConnection(olt.id);
  expect(
    (await server.owner.get(`/olts/${olt.id}`)).body.hostKeyFingerprint,
  ).toBe(refusal.params.detail);
});

test('simultaneous reads of an OLT that allows one session all succeed', async () => {
  const olt = await addOlt(server, {writeEnabled: false});
  Object.assign(olt.behavior, {sessionLimit: 1, replyDelayMs: 5});
  const {onuSerial} = await addNewLine(server, olt);
  const responses = await Promise.all(
    Array.from({length: 4}, () =>
      server.technician.get(`/olts/${olt.id}/unauthorized-onus`),
    ),
  );
  expect(responses.map(({body}) => body)).toMatchObject(
    Array(4).fill({items: [{serial: onuSerial, ponPort: PON_PORT}]}),
  );
});

test('an OLT whose lock another database session holds is reported as busy', async () => {
  const options = {oltId: createId(), waitTimeoutMs: 100, timeoutMs: 20_000};
  await runWithAdvisoryLock(server.context, options, () =>
    expect(
      runOltSession(server.context, options, async () => {}),
    ).rejects.toMatchObject({code: 'olt_busy'}),
  );
});

test('a session with a silent OLT ends at its timeout', async () => {
  const olt = await addOlt(server);
  olt.behavior.findFault = () => 'hang';
  const options = {oltId: olt.id, waitTimeoutMs: 20_000, timeoutMs: 300};
  await expect(
    runOltSession(server.context, options, async () => {}),
  ).rejects.toMatchObject({code: 'olt_timeout'});
});
