/** Port occupancy, which is always derived from FTTH data. */
import {addToGroup} from '../core/addToGroup';
import {hasPermission, type Actor} from '../core/permissions';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Result} from '../core/result';
import type {FtthData} from '../ftth/records';
import {findCustomerName} from '../ftth/splitterBox';
import type {BoxPorts} from './endpoints';

type PortClaim = Pick<FtthData, 'ctoId' | 'port'>;

export type Occupancy = 'available' | 'nearly_full' | 'full';

const NEARLY_FULL_FRACTION = 0.8;

export function gradeOccupancy(
  usedCount: number,
  portCount: number,
): Occupancy {
  if (usedCount >= portCount) {
    return 'full';
  }
  return usedCount >= portCount * NEARLY_FULL_FRACTION
    ? 'nearly_full'
    : 'available';
}

export function listUsedPorts(lines: readonly PortClaim[]): number[] {
  return lines
    .flatMap(line => line.port ?? [])
    .sort((left, right) => left - right);
}

/** The used ports of each box, in ascending order, by box id. */
export function groupUsedPorts(
  lines: readonly PortClaim[],
): Map<string, number[]> {
  const portsByBox = new Map<string, number[]>();
  for (const {ctoId, port} of lines) {
    if (ctoId !== null && port !== null) {
      addToGroup(portsByBox, ctoId, port);
    }
  }
  portsByBox.forEach(ports => ports.sort((left, right) => left - right));
  return portsByBox;
}

export async function loadBoxPorts(
  reader: Pick<RecordReader, 'get' | 'find'>,
  actor: Actor,
  id: string,
): Promise<Result<BoxPorts>> {
  const box = await reader.get('map-features', id);
  if (!box) {
    return refuse('not_found');
  }
  if (box.kind !== 'cto') {
    return refuse('not_a_splitter_box');
  }
  const ports = box.ports ?? 0;
  const lines = await reader.find('ftth', 'ctoId', id);
  const canViewHolders = hasPermission(actor, 'customer.view');
  const items: BoxPorts['items'] = [];
  for (let port = 1; port <= ports; port++) {
    const holder = lines.find(line => line.port === port);
    const serviceId = holder && canViewHolders ? holder.serviceId : null;
    const customerName =
      serviceId && (await findCustomerName(reader, serviceId));
    items.push({port, used: holder !== undefined, serviceId, customerName});
  }
  return accept({id, ports, usedPorts: listUsedPorts(lines), items});
}
