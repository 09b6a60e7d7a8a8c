import {formatOnuSerialAsHex} from '../../domain/ftth/onuSerial';
import type {OnuConfiguration, OnuView, PhysicalOnu} from './SimulatedPlant';

const RULE = `  ${'-'.repeat(77)}`;
const TIMESTAMP = '2025-03-04 08:41:24';
const DOWN_CAUSES = {power_loss: 'dying-gasp', signal_loss: 'LOSi/LOBi'};

function formatFields(
  keyWidth: number,
  fields: Record<string, string | number | null | undefined>,
): string[] {
  return Object.entries(fields).map(
    ([key, value]) => `  ${key.padEnd(keyWidth)}: ${value ?? '-'}`,
  );
}

function formatSerial(serial: string): string {
  const vendorForm = `${serial.slice(0, 4)}-${serial.slice(4)}`;
  return `${formatOnuSerialAsHex(serial)} (${vendorForm})`;
}

export function formatAutofind(onus: PhysicalOnu[]): string {
  if (onus.length === 0) {
    return '  Failure: The automatically found ONTs do not exist';
  }
  const blocks = onus.flatMap((onu, index) => [
    ...formatFields(20, {
      Number: index + 1,
      'F/S/P': onu.ponPort,
      'Ont SN': formatSerial(onu.serial),
      Password: '0x00000000000000000000',
      Loid: '',
      VendorID: onu.serial.slice(0, 4),
      'Ont EquipmentID': onu.model,
      'Ont autofind time': `${TIMESTAMP}+00:00`,
    }),
    RULE,
  ]);
  const footer = `  The number of GPON autofind ONT is ${onus.length}`;
  return [RULE, ...blocks, footer].join('\n');
}

export function formatOntInfo(onu: OnuView): string {
  return [
    RULE,
    ...formatFields(24, {
      'F/S/P': onu.ponPort.replace('/', '/ '),
      'ONT-ID': onu.onuId,
      'Control flag': 'active',
      'Run state': onu.outage ? 'offline' : 'online',
      'Config state': onu.outage ? 'initial' : 'normal',
      'Match state': onu.outage ? 'initial' : 'match',
      'ONT distance(m)': onu.distanceMeters,
      'ONT last distance(m)': 999,
      'Authentic type': 'SN-auth',
      SN: formatSerial(onu.serial),
      'Management mode': 'OMCI',
      Description: onu.description ?? 'ONT_NO_DESCRIPTION',
      'Last down cause': onu.outage && DOWN_CAUSES[onu.outage],
      'Last up time': `${TIMESTAMP}+00:00`,
      'Last down time': onu.outage && `${TIMESTAMP}+00:00`,
    }),
    RULE,
    ...formatFields(21, {
      'Line profile ID': 10,
      'Line profile name': 'FTTH-1G',
    }),
    RULE,
    '  The number of required ONTs     : 1',
    RULE,
  ].join('\n');
}

export function formatOpticalInfo(onu: OnuView): string {
  if (onu.signalDbm === null) {
    return '  Failure: The ONT is not online';
  }
  const fields = formatFields(39, {
    'Module sub-type': 'CLASS B+',
    'Rx optical power(dBm)': onu.signalDbm.toFixed(2),
    'Rx power current alarm threshold(dBm)': '[-29.0,-7.0]',
    'Tx optical power(dBm)': '2.21',
    'OLT Rx ONT optical power(dBm)': (onu.signalDbm - 2.5).toFixed(2),
    'CATV Rx optical power(dBm)': null,
  });
  return [RULE, ...fields, RULE].join('\n');
}

function formatStateRow({onuId, outage}: OnuView): string {
  return [
    `  ${String(onuId).padEnd(4)}`,
    outage ? 'offline' : 'online ',
    TIMESTAMP,
    (outage ? TIMESTAMP : '-').padEnd(19),
    outage ? DOWN_CAUSES[outage] : '-',
  ].join(' ');
}

function formatSignalRow(onu: OnuView): string {
  const power =
    onu.signalDbm === null ? '-/-' : `${onu.signalDbm.toFixed(2)}/2.21`;
  return [
    `  ${String(onu.onuId).padEnd(3)}`,
    formatOnuSerialAsHex(onu.serial),
    onu.model.padEnd(16),
    String(onu.distanceMeters ?? '-').padEnd(5),
    power.padEnd(12),
    onu.description ?? 'ONT_NO_DESCRIPTION',
  ].join(' ');
}

export function formatPortSummary(ponPort: string, onus: OnuView[]): string {
  const onlineCount = onus.filter(onu => !onu.outage).length;
  return [
    '  Command is being executed. Please wait',
    RULE,
    `  In port ${ponPort}, the total of ONTs are: ${onus.length}, online: ${onlineCount}`,
    RULE,
    '  ONT  Run     Last                Last                Last',
    '  ID   State   UpTime              DownTime            DownCause',
    RULE,
    ...onus.map(formatStateRow),
    RULE,
    '  ONT        SN        Type          Distance Rx/Tx power  Description',
    '  ID                                    (m)      (dBm)',
    RULE,
    ...onus.map(formatSignalRow),
    RULE,
  ].join('\n');
}

export function formatServicePorts(onu: OnuConfiguration): string {
  const count = onu.servicePorts.length;
  if (count === 0) {
    return '  Failure: No service virtual port can be operated';
  }
  const ponPort = onu.ponPort.replace(/\/(\d+)$/, ' /$1');
  const rows = onu.servicePorts.map(
    ({index, vlan, gemIndex, userVlan}) =>
      `${String(index).padStart(8)} ${String(vlan).padStart(4)} common   ` +
      `gpon ${ponPort}  ${onu.onuId}    ${gemIndex}     vlan  ${userVlan}        -    -    up`,
  );
  return [
    '  Switch-Oriented Flow List',
    RULE,
    '   INDEX VLAN VLAN     PORT F/ S/ P VPI  VCI   FLOW  FLOW       RX   TX   STATE',
    '         ID   ATTR     TYPE                    TYPE  PARA',
    RULE,
    ...rows,
    RULE,
    `   Total : ${count}  (Up/Down :    ${count}/0)`,
  ].join('\n');
}

export function formatProfiles(profiles: {id: number; name: string}[]): string {
  return [
    RULE,
    '  Profile-ID  Profile-name                                Binding times',
    RULE,
    ...profiles.map(
      ({id, name}) => `  ${String(id).padEnd(12)}${name.padEnd(44)}0`,
    ),
    RULE,
    `  Total: ${profiles.length}`,
  ].join('\n');
}
