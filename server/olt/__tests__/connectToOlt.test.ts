import {connectToOlt} from '../connectToOlt';
import {command} from '../ssh/command';
import {runWithDriver, startTestOlt} from './simulatorFixture';

function listOnus(settings, signal?: AbortSignal) {
  return runWithDriver(
    settings,
    driver => driver.listUnauthorizedOnus(),
    signal,
  );
}

async function readFingerprint(settings) {
  const connection = await connectToOlt(settings, new AbortController().signal);
  connection.close();
  return connection.hostKeyFingerprint;
}

test('accepts the pinned host key', async () => {
  const {settings} = await startTestOlt({vendor: 'huawei'});
  const hostKeyFingerprint = await readFingerprint(settings);
  expect(await listOnus({...settings, hostKeyFingerprint})).toEqual([]);
});

test('refuses a host key that differs from the pinned one', async () => {
  const original = await startTestOlt({vendor: 'huawei'});
  const replacement = await startTestOlt({vendor: 'huawei'});
  const hostKeyFingerprint = await readFingerprint(original.settings);
  await expect(
    listOnus({...replacement.settings, hostKeyFingerprint}),
  ).rejects.toMatchObject({code: 'olt_host_key_changed'});
});

test('reports a wrong password', async () => {
  const {settings} = await startTestOlt({vendor: 'zte'});
  await expect(
    listOnus({...settings, password: 'wrong'}),
  ).rejects.toMatchObject({code: 'olt_login_refused'});
});

test('reports a stopped OLT as unreachable', async () => {
  const olt = await startTestOlt({vendor: 'zte'});
  await olt.stop();
  await expect(listOnus(olt.settings)).rejects.toMatchObject({
    code: 'olt_unreachable',
  });
});

test('connects to old firmware only with legacy algorithms enabled', async () => {
  const {settings} = await startTestOlt({
    vendor: 'zte',
    legacyAlgorithms: true,
  });
  await expect(
    listOnus({...settings, legacyAlgorithms: false}),
  ).rejects.toMatchObject({code: 'olt_algorithm_mismatch'});
  expect(await listOnus(settings)).toEqual([]);
});

test('reports the session limit as a busy OLT', async () => {
  const {settings} = await startTestOlt({
    vendor: 'huawei',
    behavior: {sessionLimit: 0},
  });
  await expect(listOnus(settings)).rejects.toMatchObject({code: 'olt_busy'});
});

test('times out when the OLT stops answering', async () => {
  const controller = new AbortController();
  const olt = await startTestOlt({vendor: 'huawei'});
  olt.behavior.findFault = () => {
    controller.abort();
    return 'hang';
  };
  await expect(listOnus(olt.settings, controller.signal)).rejects.toMatchObject(
    {code: 'olt_timeout'},
  );
});

test.each([
  ['huawei', 'Failure: System is busy, please retry after a while', 'olt_busy'],
  ['huawei', 'The IP address has been locked', 'olt_login_refused'],
  ['huawei', '% Parameter error', 'olt_command_refused'],
  ['huawei', 'Something new', 'olt_reply_unrecognized'],
  ['huawei', '', 'olt_reply_unrecognized'],
  ['zte', '%Error 20203: Incomplete command', 'olt_command_refused'],
  ['zte', 'Something new', 'olt_reply_unrecognized'],
] as const)('maps the %s reply %j to %s', async (vendor, reply, code) => {
  const olt = await startTestOlt({vendor});
  olt.behavior.findFault = line =>
    /autofind|uncfg/.test(line) ? {reply} : null;
  await expect(listOnus(olt.settings)).rejects.toMatchObject({code});
});

test.each(['a b', 'a\rsave', 'a\n', 'a;b', 'a?', '"a"', '', -1, 1.5, NaN])(
  'refuses %j as a command argument',
  argument => {
    expect(() => command`ont delete 0 ${argument}`).toThrow(RangeError);
  },
);
