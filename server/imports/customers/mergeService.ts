import {createId} from '../../../domain/core/ids';
import type {Customer} from '../../../domain/customers/records';
import {resetOutdatedProvisioning} from '../../../domain/ftth/equipmentChange';
import {createEmptyFtth, type FtthData} from '../../../domain/ftth/records';
import type {MapFeature} from '../../../domain/map/records';
import type {Service} from '../../../domain/services/records';
import {toPppoeUserKey} from '../../../domain/services/toPppoeUserKey';
import {RowRefusedError} from '../RowRefusedError';
import {
  toPortKey,
  type CustomerIndex,
  type ServiceEntry,
  type ServiceRecords,
} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

/** An imported service is already installed, so it is active unless its row says otherwise. */
export function createServiceRecords(
  customerId: string,
  plan: string,
  id = createId(),
): ServiceRecords {
  return {
    service: {
      id,
      updatedAt: '',
      customerId,
      plan,
      status: 'active',
      pppoeUser: '',
      pppoePass: '',
      lat: null,
      lng: null,
    },
    ftth: {updatedAt: '', ...createEmptyFtth(id)},
  };
}

export function mergeService(
  service: Service,
  row: CustomerRow,
  customer: Customer,
): Service {
  // A later row with other coordinates describes a second install location.
  const isElsewhere =
    row.position?.lat !== customer.lat || row.position?.lng !== customer.lng;
  const {lat, lng} =
    row.servicePosition ?? (isElsewhere ? row.position : undefined) ?? service;
  return {
    ...service,
    plan: row.plan ?? service.plan,
    status: row.serviceStatus ?? row.status ?? service.status,
    pppoeUser: row.pppoeUser ?? service.pppoeUser,
    pppoePass: row.pppoePass ?? service.pppoePass,
    lat,
    lng,
  };
}

export function mergeFtth(
  ftth: FtthData,
  row: CustomerRow,
  box: MapFeature | undefined,
  olt: string | undefined,
): FtthData {
  const newBox = box?.id === ftth.ctoId ? undefined : box;
  return resetOutdatedProvisioning(ftth, {
    ...ftth,
    olt: olt ?? (ftth.olt || newBox?.oltId || ''),
    ctoId: box?.id ?? ftth.ctoId,
    // A port number does not carry over to another box.
    port: row.port ?? (newBox ? null : ftth.port),
    onuSerial: row.onuSerial ?? ftth.onuSerial,
    vlan: row.vlan ?? ftth.vlan,
  });
}

/** Refuses a PPPoE user, ONU or port that another service has, and a port that `box` lacks. */
export function checkService(
  index: CustomerIndex,
  {service, ftth}: ServiceRecords,
  box: MapFeature | undefined,
): void {
  const findHolder = (holders: readonly ServiceEntry[]) =>
    holders.some(holder => holder.service.id === service.id)
      ? undefined
      : holders[0]?.owner.customer;

  const userHolder = findHolder(
    index.servicesByUser.get(toPppoeUserKey(service.pppoeUser)),
  );
  if (userHolder) {
    const params = {customerName: userHolder.name};
    throw new RowRefusedError('pppoe_user_taken', 'pppoeUser', params);
  }
  const serialHolder = findHolder(index.servicesBySerial.get(ftth.onuSerial));
  if (serialHolder) {
    const params = {customerName: serialHolder.name};
    throw new RowRefusedError('onu_serial_taken', 'onuSerial', params);
  }
  const {port} = ftth;
  if (port === null) {
    return;
  }
  if (!box) {
    throw new RowRefusedError('required', 'box');
  }
  if (port > (box.ports ?? 0)) {
    throw new RowRefusedError('above_maximum', 'port', {max: box.ports ?? 0});
  }
  const portHolder = findHolder(
    index.servicesByPort.get(toPortKey(box.id, port)),
  );
  if (portHolder) {
    const params = {port, box: box.label, customerName: portHolder.name};
    throw new RowRefusedError('port_taken', 'port', params);
  }
}
