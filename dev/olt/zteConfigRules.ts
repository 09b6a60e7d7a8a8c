import type {CommandRule} from './simulatedCli';
import {
  LINE_PROFILES,
  SERVICE_PROFILES,
  type OnuConfiguration,
  type SimulatedPlant,
} from './SimulatedPlant';

export const INVALID_INPUT =
  "%Error 20202: Invalid input detected at '^' marker.Invalid parameter";
const ENTRY_EXISTS =
  '%Code 62391-GPONSRV : The entry is existed.\nThis is a re-create operation';

/** Adds `line` unless a line already starts with `key`. */
function addUniqueLine(lines: string[], key: string, line: string) {
  if (lines.some(existingLine => existingLine.startsWith(key))) {
    return ENTRY_EXISTS;
  }
  lines.push(line);
  return '';
}

/** The commands of `interface gpon-olt_R/S/P`. */
export function createPonRules(
  plant: SimulatedPlant,
  ponPort: string,
): CommandRule[] {
  return [
    [
      /^onu (\d+) type (\S+) sn (\w{12})$/,
      (onuId, onuType, serial) => {
        if (!SERVICE_PROFILES.some(({name}) => name === onuType)) {
          return INVALID_INPUT;
        }
        if (plant.findByAddress(ponPort, Number(onuId))) {
          return ENTRY_EXISTS;
        }
        if (plant.findBySerial(serial)) {
          return '%Error 222320: GPON ONU sn already exists';
        }
        plant.addConfiguration({
          serial,
          ponPort,
          onuId: Number(onuId),
          description: null,
        });
        return '.[Successful]';
      },
    ],
    [
      /^no onu (\d+)$/,
      onuId => {
        const onu = plant.findByAddress(ponPort, Number(onuId));
        if (!onu) {
          return INVALID_INPUT;
        }
        plant.removeConfiguration(onu);
        return '.[Successful]';
      },
    ],
  ];
}

/** The commands of `interface gpon-onu_R/S/P:ID`. */
export function createOnuRules(onu: OnuConfiguration): CommandRule[] {
  return [
    [
      /^name (\S+)$/,
      name => {
        onu.description = name;
      },
    ],
    [
      /^((tcont \d+ )profile (\S+))$/,
      (line, key, profile) =>
        LINE_PROFILES.some(({name}) => name === profile)
          ? addUniqueLine(onu.interfaceLines, key, line)
          : INVALID_INPUT,
    ],
    [
      /^((gemport \d+ )tcont \d+)$/,
      (line, key) => addUniqueLine(onu.interfaceLines, key, line),
    ],
    [
      /^service-port (\d+) vport (\d+) user-vlan (\d+) vlan (\d+)$/,
      (index, gemIndex, userVlan, vlan) => {
        if (onu.servicePorts.some(port => port.index === Number(index))) {
          return ENTRY_EXISTS;
        }
        onu.servicePorts.push({
          index: Number(index),
          gemIndex: Number(gemIndex),
          userVlan: Number(userVlan),
          vlan: Number(vlan),
        });
        return '';
      },
    ],
    [
      /^no service-port (\d+)$/,
      index => {
        onu.servicePorts = onu.servicePorts.filter(
          port => port.index !== Number(index),
        );
      },
    ],
  ];
}

/** The commands of `pon-onu-mng gpon-onu_R/S/P:ID`. */
export function createManagementRules(onu: OnuConfiguration): CommandRule[] {
  function removeLine(key: string) {
    onu.managementLines = onu.managementLines.filter(
      line => !line.startsWith(key),
    );
  }
  return [
    [
      /^((service \S+ )gemport \d+ vlan \d+)$/,
      (line, key) => addUniqueLine(onu.managementLines, key, line),
    ],
    [/^no (service \S+)$/, removeLine],
    [
      /^((vlan port eth_0\/1 )mode tag vlan \d+)$/,
      (line, key) => {
        removeLine(key);
        onu.managementLines.push(line);
      },
    ],
  ];
}
