/** Builds a simulator's state from the demo provider's records, so that it matches them after a restart. */
import {normalizeOnuSerial} from '../../domain/ftth/onuSerial';
import type {FtthData} from '../../domain/ftth/records';
import {matchAny} from '../../server/database/conditions';
import type {RecordStore} from '../../server/database/recordStore';
import {formatOwnerLabel} from '../../server/olt/provisionOnu';
import {getDemoOperatorId} from '../demo/admin';
import {DEMO_VLAN} from '../demo/ftth';
import type {PhysicalOnu} from './SimulatedPlant';
import type {SimulatedOlt} from './startSimulatedOlt';

const BOXES_PER_PON_PORT = 4;
const PON_PORTS_PER_BOARD = 16;

/** The faults that the demo shows, by customer name or box label. */
const DEMO_FAULTS: Record<string, Partial<PhysicalOnu>> = {
  'Camila Núñez': {signalDbm: -28.4},
  'Daniel Weber': {signalDbm: -26.2},
  'Elena Rossi': {outage: 'power_loss'},
  'CTO-003': {outage: 'signal_loss'},
};

async function findFaultsByServiceId(records: RecordStore) {
  const customers = await records.select('customers', {
    where: [matchAny('name', Object.keys(DEMO_FAULTS))],
  });
  const faults = new Map<string, Partial<PhysicalOnu> | undefined>();
  for (const {id, name} of customers) {
    for (const service of await records.find('services', 'customerId', id)) {
      faults.set(service.id, DEMO_FAULTS[name]);
    }
  }
  return faults;
}

function formatPonPort({settings}: SimulatedOlt, boxIndex: number): string {
  const portIndex = Math.floor(Math.max(0, boxIndex) / BOXES_PER_PON_PORT);
  const slot = 1 + Math.floor(portIndex / PON_PORTS_PER_BOARD);
  const port = portIndex % PON_PORTS_PER_BOARD;
  return settings.vendor === 'huawei'
    ? `0/${slot}/${port}`
    : `1/${slot}/${port + 1}`;
}

function isProvisionedOn(line: FtthData, oltId: string): boolean {
  return (line.provisionedOltId ?? line.olt) === oltId;
}

export async function populateDemoPlant(
  simulator: SimulatedOlt,
  records: RecordStore,
  oltId: string,
): Promise<void> {
  const {plant} = simulator;
  const faults = await findFaultsByServiceId(records);
  const boxes = (await records.find('map-features', 'kind', 'cto'))
    .filter(box => box.oltId === oltId)
    .sort((left, right) => left.label.localeCompare(right.label));

  // Every ONU in the technician's van counts as plugged in, ready to be provisioned.
  const technician = await records.get(
    'operators',
    getDemoOperatorId('technician'),
  );
  const units = technician
    ? await records.find('stock-units', 'stockGroupId', technician.stockGroupId)
    : [];
  for (const serial of units.map(unit => normalizeOnuSerial(unit.serial))) {
    if (serial?.startsWith('HWTC')) {
      plant.connectOnu({serial, ponPort: formatPonPort(simulator, 0)});
    }
  }

  for (const line of await records.list('ftth')) {
    if (line.provisionedSerial && isProvisionedOn(line, oltId)) {
      const boxIndex = boxes.findIndex(box => box.id === line.ctoId);
      plant.installOnu({
        serial: line.provisionedSerial,
        ponPort: formatPonPort(simulator, boxIndex),
        vlan: line.vlan ?? DEMO_VLAN,
        description: formatOwnerLabel(line.serviceId),
        signalDbm: line.signalDbm ?? -20,
        distanceMeters: 1200 + boxIndex * 60 + (line.port ?? 0) * 7,
        ...DEMO_FAULTS[boxes[boxIndex]?.label ?? ''],
        ...faults.get(line.serviceId),
      });
    }
  }
}
