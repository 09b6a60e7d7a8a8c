import type {OnuConfiguration, OnuView, PhysicalOnu} from './SimulatedPlant';

export const EMPTY_RESULT =
  '%Code 32310-GPONSRV : No related information to show.';

const RULE = '-'.repeat(69);
const UNUSED_TIME = '0000-00-00 00:00:00';
const PHASES = {power_loss: 'DyingGasp', signal_loss: 'LOS'};

function formatInterface({ponPort, onuId}: OnuConfiguration): string {
  return `gpon-onu_${ponPort}:${onuId}`;
}

function formatPhase({outage}: OnuView): string {
  return outage ? PHASES[outage] : 'working';
}

export function formatUnconfiguredOnus(onus: PhysicalOnu[]): string {
  if (onus.length === 0) {
    return EMPTY_RESULT;
  }
  const rows = onus.map(
    ({ponPort, serial}) =>
      `${`gpon-onu_${ponPort}:1`.padEnd(25)}${serial.padEnd(20)}unknown`,
  );
  const header = 'OnuIndex                 Sn                  State';
  return [header, RULE, ...rows].join('\n');
}

export function formatSerialSearch(onu: OnuConfiguration): string {
  return ['Search result', '-'.repeat(17), formatInterface(onu)].join('\n');
}

export function formatOnuStates(onus: OnuView[]): string {
  if (onus.length === 0) {
    return EMPTY_RESULT;
  }
  const rows = onus.map(onu =>
    [
      `${onu.ponPort}:${onu.onuId}`.padEnd(12),
      'enable       ',
      onu.outage ? 'disable     ' : 'enable      ',
      formatPhase(onu).padEnd(13),
      '1(GPON)',
    ].join(''),
  );
  const onlineCount = onus.filter(onu => !onu.outage).length;
  return [
    'OnuIndex   Admin State  OMCC State  Phase State  Channel',
    RULE,
    ...rows,
    `ONU Number: ${onlineCount}/${onus.length}`,
  ].join('\n');
}

function formatHistory(onu: OnuView): string[] {
  const currentOutage = onu.outage
    ? `2025-03-04 08:41:24     ${formatPhase(onu)}`
    : UNUSED_TIME;
  const rows = [
    '2025-01-10 10:00:00    2025-02-01 19:12:40     DyingGasp',
    `2025-02-01 19:20:05    ${currentOutage}`,
    ...Array<string>(8).fill(`${UNUSED_TIME}    ${UNUSED_TIME}`),
  ];
  return rows.map((row, index) => `${String(index + 1).padStart(4)}   ${row}`);
}

export function formatOnuDetail(onu: OnuView): string {
  const distance =
    onu.distanceMeters === null ? 'N/A' : `${onu.distanceMeters}m`;
  return [
    `ONU interface:         ${formatInterface(onu)}`,
    `  Name:                ${onu.description ?? `ONU-1:${onu.onuId}`}`,
    `  Type:                ${onu.model}`,
    '  Admin state:         enable',
    `  Phase state:         ${formatPhase(onu)}`,
    '  Config state:        success',
    `  Serial number:       ${onu.serial}`,
    '  Password:',
    `  ONU Distance:        ${distance}`,
    '  Online Duration:     127h 56m 21s',
    '-'.repeat(42),
    '       Authpass Time          OfflineTime             Cause',
    ...formatHistory(onu),
  ].join('\n');
}

export function formatAttenuation({signalDbm}: OnuView): string {
  const formatPower = (offset: number) =>
    signalDbm === null ? 'N/A' : `${(signalDbm + offset).toFixed(3)}(dbm)`;
  const attenuation =
    signalDbm === null ? 'N/A' : `${(5 - signalDbm).toFixed(3)}(dB)`;
  return [
    '           OLT                  ONU              Attenuation',
    RULE,
    ` up      Rx :${formatPower(-3)}      Tx:2.000(dbm)        ${attenuation}`,
    '',
    ` down    Tx :5.000(dbm)        Rx:${formatPower(0)}      ${attenuation}`,
  ].join('\n');
}

export function formatInterfaceConfiguration(onu: OnuConfiguration): string {
  const lines = [
    ...(onu.description ? [`name ${onu.description}`] : []),
    ...onu.interfaceLines,
    ...onu.servicePorts.map(
      ({index, gemIndex, userVlan, vlan}) =>
        `service-port ${index} vport ${gemIndex} user-vlan ${userVlan} vlan ${vlan} `,
    ),
  ];
  return [
    'Building configuration...',
    `interface ${formatInterface(onu)}`,
    ...lines.map(line => `  ${line}`),
    '!',
    'end',
  ].join('\n');
}

export function formatManagementConfiguration(onu: OnuConfiguration): string {
  return [
    `pon-onu-mng ${formatInterface(onu)}`,
    ...onu.managementLines.map(line => `  ${line}`),
    '!',
  ].join('\n');
}
