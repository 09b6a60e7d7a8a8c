import type {SimulatedOlt} from '../../../dev/olt/startSimulatedOlt';
import {formatOwnerLabel, provisionOnu} from '../provisionOnu';
import {runWithDriver, startTestOlt} from './simulatorFixture';

const SERIAL = 'HWTC4F21A9C0';
const OLD_SERIAL = 'ZTEG00C0FFEE';
const PON_PORT = '1/2/3';
const LABEL = formatOwnerLabel('service-1');
const ONU = {serial: SERIAL, vlan: 210, gemIndex: 1, isOnRecord: false};
const PROVISIONED_STATE = [{serial: SERIAL, description: LABEL, vlans: [210]}];

function runProvisioning(olt: SimulatedOlt, order = {}, settings = {}) {
  return runWithDriver({...olt.settings, ...settings}, driver =>
    provisionOnu(
      driver,
      {serviceId: 'service-1', onu: ONU, replacedSerial: null, ...order},
      async () => {},
    ),
  );
}

function summarizeOnus({plant}: SimulatedOlt) {
  return plant.configurations.map(({serial, description, servicePorts}) => ({
    serial,
    description,
    vlans: servicePorts.map(port => port.vlan),
  }));
}

describe.each(['huawei', 'zte'] as const)('on a %s OLT', vendor => {
  let olt: SimulatedOlt;

  function installOnu(serial: string, description: string | null, vlan = 210) {
    olt.plant.installOnu({serial, ponPort: PON_PORT, vlan, description});
  }

  beforeEach(async () => {
    olt = await startTestOlt({vendor});
    olt.plant.connectOnu({serial: SERIAL, ponPort: PON_PORT});
  });

  test('a provisioned ONU survives a reboot', async () => {
    await runProvisioning(olt);
    olt.plant.restoreSavedConfiguration();
    expect(summarizeOnus(olt)).toEqual(PROVISIONED_STATE);
  });

  test('uses the configured GEM index and user VLAN', async () => {
    await runProvisioning(
      olt,
      {onu: {...ONU, gemIndex: 20}},
      {gemIndex: 20, userVlan: 35},
    );
    expect(olt.plant.findBySerial(SERIAL).servicePorts).toMatchObject([
      {vlan: 210, gemIndex: 20, userVlan: 35},
    ]);
  });

  test('a repeat leaves one ONU and one service port', async () => {
    await runProvisioning(olt);
    await runProvisioning(olt);
    expect(summarizeOnus(olt)).toEqual(PROVISIONED_STATE);
  });

  test('a new VLAN replaces the service port', async () => {
    await runProvisioning(olt, {onu: {...ONU, vlan: 300}});
    await runProvisioning(olt);
    expect(summarizeOnus(olt)).toEqual(PROVISIONED_STATE);
  });

  test('a swap interrupted after any command completes on the next attempt', async () => {
    const order = {replacedSerial: OLD_SERIAL};
    installOnu(OLD_SERIAL, LABEL);
    await runProvisioning(olt, order);
    const commandCount = olt.commandLog.length;

    for (let lastCommand = 1; lastCommand <= commandCount; lastCommand += 1) {
      olt.plant.configurations = [];
      olt.commandLog.length = 0;
      installOnu(OLD_SERIAL, LABEL);
      olt.behavior.findFault = () =>
        olt.commandLog.length === lastCommand ? 'disconnect' : null;
      await expect(runProvisioning(olt, order)).rejects.toMatchObject({
        code: 'olt_unreachable',
      });
      await runProvisioning(olt, order);
      olt.plant.restoreSavedConfiguration();
      expect(summarizeOnus(olt)).toEqual(PROVISIONED_STATE);
    }
  });

  test('keeps the old ONU when the new one is not detected', async () => {
    installOnu(OLD_SERIAL, LABEL);
    olt.plant.physicalOnus.delete(SERIAL);
    await expect(
      runProvisioning(olt, {replacedSerial: OLD_SERIAL}),
    ).rejects.toMatchObject({code: 'onu_not_detected'});
    expect(summarizeOnus(olt)).toMatchObject([{serial: OLD_SERIAL}]);
  });

  test('removes an ONU without a replacement', async () => {
    installOnu(OLD_SERIAL, LABEL);
    await runProvisioning(olt, {onu: null, replacedSerial: OLD_SERIAL});
    olt.plant.restoreSavedConfiguration();
    expect(summarizeOnus(olt)).toEqual([]);
  });

  test("does not take over another service's ONU", async () => {
    installOnu(SERIAL, formatOwnerLabel('service-2'));
    await expect(runProvisioning(olt)).rejects.toMatchObject({
      code: 'onu_owned_by_other_service',
    });
  });

  test.each([
    [formatOwnerLabel('service-2'), false],
    ['J.Silva', true],
  ])(
    'does not remove an old ONU that now serves another service as %s',
    async (description, isReplacedOnuReassigned) => {
      installOnu(OLD_SERIAL, description);
      await runProvisioning(olt, {
        replacedSerial: OLD_SERIAL,
        isReplacedOnuReassigned,
      });
      expect(summarizeOnus(olt)).toMatchObject([
        {serial: OLD_SERIAL},
        {serial: SERIAL},
      ]);
    },
  );

  test.each([
    ['J.Silva', 210, false],
    [null, 210, false],
    ['J.Silva', 999, true],
  ])(
    'leaves alone an external ONU named %s on VLAN %d (on record: %s)',
    async (description, vlan, isOnRecord) => {
      installOnu(SERIAL, description, vlan);
      await expect(
        runProvisioning(olt, {onu: {...ONU, isOnRecord}}),
      ).rejects.toMatchObject({code: 'onu_configured_externally'});
      expect(summarizeOnus(olt)).toMatchObject([{description, vlans: [vlan]}]);
    },
  );

  test('accepts an imported ONU that already carries the VLAN', async () => {
    installOnu(SERIAL, 'J.Silva');
    await runProvisioning(olt, {onu: {...ONU, isOnRecord: true}});
    expect(summarizeOnus(olt)).toMatchObject([
      {description: 'J.Silva', vlans: [210]},
    ]);
  });

  test('follows an ONU that moved to another PON port', async () => {
    installOnu(SERIAL, LABEL);
    olt.plant.connectOnu({serial: SERIAL, ponPort: '1/2/9'});
    await runProvisioning(olt);
    expect(olt.plant.configurations).toMatchObject([
      {ponPort: '1/2/9', servicePorts: [{vlan: 210}]},
    ]);
  });

  test('fails when the OLT accepts a service port but does not create it', async () => {
    olt.behavior.findFault = line =>
      line.startsWith('service-port') ? {reply: ''} : null;
    await expect(runProvisioning(olt)).rejects.toMatchObject({
      code: 'olt_reply_unrecognized',
    });
  });

  test('fails when the reply to saving is not recognized', async () => {
    olt.behavior.findFault = line =>
      ['save', 'write'].includes(line) ? {reply: 'Flash is read-only'} : null;
    await expect(runProvisioning(olt)).rejects.toMatchObject({
      code: 'olt_reply_unrecognized',
    });
  });
});

test('names a Huawei profile that does not exist', async () => {
  const olt = await startTestOlt({vendor: 'huawei'});
  olt.plant.connectOnu({serial: SERIAL, ponPort: PON_PORT});
  await expect(
    runProvisioning(olt, {}, {lineProfile: '10', serviceProfile: 'ROUTER'}),
  ).rejects.toMatchObject({code: 'olt_profile_missing', detail: 'ROUTER'});
});

test('reports a ZTE port that has no free ONU id', async () => {
  const olt = await startTestOlt({vendor: 'zte'});
  olt.plant.connectOnu({serial: SERIAL, ponPort: PON_PORT});
  for (let index = 0; index < 128; index += 1) {
    const serial = `ZTEG${String(index).padStart(8, '0')}`;
    olt.plant.installOnu({serial, ponPort: PON_PORT, vlan: 210});
  }
  await expect(runProvisioning(olt)).rejects.toMatchObject({
    code: 'pon_port_full',
  });
});
