import {randomBytes} from 'node:crypto';
import type {SimulatedOlt} from '../../../dev/olt/startSimulatedOlt';
import {createId} from '../../../domain/core/ids';
import type {FtthData, Olt} from '../../../domain/ftth/records';
import {
  buildCustomer,
  buildFtth,
  buildService,
  PAST_INSTANT,
} from '../../__tests__/support/buildRecords';
import type {TestServer} from '../../__tests__/support/setUpTestServer';
import {startTestOlt} from '../../olt/__tests__/simulatorFixture';
import {formatOwnerLabel} from '../../olt/provisionOnu';

export const PON_PORT = '0/1/2';
export const VLAN = 210;

export type TestOlt = SimulatedOlt & {id: string};

export function createSerial(): string {
  return `HWTC${randomBytes(4).toString('hex').toUpperCase()}`;
}

/** Starts a simulator for the current test and stores an OLT record that points at it. */
export async function addOlt(
  server: TestServer,
  fields: Partial<Olt> = {},
): Promise<TestOlt> {
  const vendor = fields.vendor === 'zte' ? 'zte' : 'huawei';
  const simulator = await startTestOlt({vendor});
  const id = createId();
  const defaults = {id, name: id, updatedAt: PAST_INSTANT, writeEnabled: true};
  await server.insert({
    olts: [{...defaults, ...simulator.settings, ...fields}],
  });
  return {...simulator, id};
}

/** Stores a customer with one service and its FTTH data. */
export async function addLine(
  server: TestServer,
  fields: Partial<FtthData> = {},
  {name = 'Ana Souza', status = 'active'} = {},
) {
  const customer = buildCustomer({name});
  const service = buildService({customerId: customer.id, status});
  const ftth = buildFtth({serviceId: service.id, ...fields});
  await server.insert({
    customers: [customer],
    services: [service],
    ftth: [ftth],
  });
  return {...ftth, customerId: customer.id, path: `/services/${service.id}`};
}

/** Adds a line whose ONU is plugged in but not authorized. */
export function addNewLine(server: TestServer, olt: TestOlt) {
  const onuSerial = createSerial();
  olt.plant.connectOnu({serial: onuSerial, ponPort: PON_PORT});
  return addLine(server, {olt: olt.id, onuSerial, vlan: VLAN});
}

/** Adds a provisioned line. `onu` sets its optical conditions. */
export async function addInstalledLine(
  server: TestServer,
  olt: TestOlt,
  {onu = {}, owner = {}, ...fields} = {},
) {
  const serial = createSerial();
  const line = await addLine(
    server,
    {
      olt: olt.id,
      onuSerial: serial,
      provisionedSerial: serial,
      provisionState: 'ok',
      vlan: VLAN,
      ...fields,
    },
    owner,
  );
  const description = formatOwnerLabel(line.id);
  olt.plant.installOnu({
    serial,
    ponPort: PON_PORT,
    vlan: VLAN,
    description,
    ...onu,
  });
  return line;
}

export function listConfiguredOnus({plant}: SimulatedOlt) {
  return plant.configurations.map(({serial, servicePorts}) => ({
    serial,
    servicePortCount: servicePorts.length,
  }));
}
