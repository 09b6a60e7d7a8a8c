import type {SimulatedOlt} from '../../../dev/olt/startSimulatedOlt';
import {readLineStatus} from '../readLineStatus';
import {runWithDriver, startTestOlt} from './simulatorFixture';

const SERIAL = 'HWTC4F21A9C0';
const NEIGHBOR_SERIALS = ['HWTC00000001', 'HWTC00000002'];
const LINE = {serial: SERIAL, ponPort: '1/2/3', vlan: 210};

describe.each(['huawei', 'zte'] as const)(
  'on a %s OLT with paged and split output',
  vendor => {
    let olt: SimulatedOlt;

    function readStatus(signal?: AbortSignal) {
      return runWithDriver(
        olt.settings,
        driver => readLineStatus(driver, SERIAL, NEIGHBOR_SERIALS),
        signal,
      );
    }

    beforeEach(async () => {
      olt = await startTestOlt({
        vendor,
        behavior: {chunkLength: 7, pageLineCount: 4},
      });
    });

    test('lists only the unauthorized ONUs', async () => {
      olt.plant.installOnu(LINE);
      olt.plant.connectOnu({serial: 'DD72E68F3DD5', ponPort: '1/2/11'});
      expect(
        await runWithDriver(olt.settings, driver =>
          driver.listUnauthorizedOnus(),
        ),
      ).toMatchObject([{serial: 'DD72E68F3DD5', ponPort: '1/2/11'}]);
    });

    test('reads the state, signal and distance', async () => {
      olt.behavior.chunkLength = 1;
      olt.plant.installOnu({...LINE, signalDbm: -28.41, distanceMeters: 1826});
      expect(await readStatus()).toMatchObject({
        signalDbm: -28.41,
        onu: {onuState: 'online', distanceMeters: 1826, ponPort: '1/2/3'},
      });
    });

    test.each(['power_loss', 'signal_loss'] as const)(
      'reads an outage by %s with no signal value',
      async outage => {
        olt.plant.installOnu({...LINE, outage});
        expect(await readStatus()).toMatchObject({
          signalDbm: null,
          onu: {onuState: 'offline', lastDownCause: outage},
        });
      },
    );

    test('reads only the requested neighbors', async () => {
      const [first, second] = NEIGHBOR_SERIALS;
      olt.plant.installOnu(LINE);
      olt.plant.installOnu({...LINE, serial: first, signalDbm: -19.8});
      olt.plant.installOnu({...LINE, serial: second, outage: 'power_loss'});
      olt.plant.installOnu({...LINE, serial: 'HWTC00000003'});
      expect((await readStatus()).neighbors).toMatchObject([
        {serial: first, signalDbm: -19.8},
        {serial: second, signalDbm: null, lastDownCause: 'power_loss'},
      ]);
    });

    test("keeps the line's reading when time runs out on the neighbors", async () => {
      const controller = new AbortController();
      olt.plant.installOnu({...LINE, signalDbm: -21});
      olt.behavior.findFault = line => {
        if (!line.includes('summary') && !line.includes(NEIGHBOR_SERIALS[0])) {
          return null;
        }
        controller.abort();
        return 'hang';
      };
      expect(await readStatus(controller.signal)).toMatchObject({
        signalDbm: -21,
        neighbors: [],
      });
    });

    test('fails for an ONU that is not authorized', async () => {
      await expect(readStatus()).rejects.toMatchObject({
        code: 'onu_not_authorized',
      });
    });
  },
);
