/**
 * Parsers for MA5600T and MA5800 replies. Each checks the reply's closing
 * rule or row count and the format of every value it uses. Serials are
 * returned as printed, in 16 characters.
 */
import type {DownCause, OnuState} from '../../../domain/ftth/signalGrade';
import type {ServicePort} from '../OltDriver';
import {assertReply} from '../OltError';
import {
  DOWN_CAUSE_PATTERN,
  HORIZONTAL_RULE,
  matchGroups,
  parseOptionalNumber,
  readField,
  splitLines,
} from '../replyParsing';
import {EMPTY_RESULTS} from './huaweiDialect';

const DEFAULT_DESCRIPTIONS = ['', 'ONT_NO_DESCRIPTION'];

export function parseDownCause(text: string): DownCause | null {
  if (text === '-') {
    return null;
  }
  assertReply(DOWN_CAUSE_PATTERN.test(text), 'Last down cause');
  if (text === 'dying-gasp') {
    return 'power_loss';
  }
  return /^LO[SBF]/.test(text) ? 'signal_loss' : 'other';
}

/** Returns the sections of `reply` that are closed by a horizontal rule. */
export function splitSections(reply: string): string[] {
  return reply.split(HORIZONTAL_RULE).slice(0, -1);
}

/** Returns the rows of the section that follows the one matching `header`. */
export function readTableRows(reply: string, header: RegExp): string[] {
  const sections = splitSections(reply);
  const headerIndex = sections.findIndex(section => header.test(section));
  const body = sections[headerIndex + 1];
  assertReply(headerIndex >= 0 && body !== undefined, 'table header');
  return splitLines(body);
}

function readPonPort(block: string): string {
  const ponPort = readField(block, 'F/S/P', /^\d+ ?\/ ?\d+ ?\/ ?\d+$/);
  return ponPort.replace(/ /g, '');
}

function readSerial(block: string, key: string): string {
  return readField(block, key, /^[0-9A-Z]{16}( \(.*\))?$/).slice(0, 16);
}

function assertRowCount(reply: string, footer: RegExp, rowCount: number) {
  const {count} = matchGroups<'count'>(reply, footer, 'row count');
  assertReply(Number(count) === rowCount, 'row count');
}

/** Parses the entries of `display ont autofind all`, ignoring its footer. */
export function parseAutofindEntries(reply: string) {
  return splitSections(reply)
    .filter(block => /^ *Number +:/m.test(block))
    .map(block => ({
      hexSerial: readSerial(block, 'Ont SN'),
      ponPort: readPonPort(block),
      model:
        readField(block, 'Ont EquipmentID', /^/).replace(/^-$/, '') || null,
    }));
}

/** Parses `display ont autofind all`. */
export function parseAutofind(reply: string) {
  if (EMPTY_RESULTS.autofind.test(reply)) {
    return [];
  }
  const footer = /The number of GPON autofind ONT is (?<count>\d+) *$/m;
  // EPON entries, which have no serial, follow the GPON footer.
  const entries = parseAutofindEntries(reply.slice(0, reply.search(footer)));
  assertRowCount(reply, footer, entries.length);
  return entries;
}

/** Parses `display ont info by-sn`. Returns null for an unknown serial. */
export function parseOntInfo(reply: string) {
  if (EMPTY_RESULTS.serial.test(reply)) {
    return null;
  }
  const block = splitSections(reply).find(text => text.includes('ONT-ID'));
  assertReply(block, 'ONT-ID');
  const description = readField(block, 'Description', /^/);
  return {
    hexSerial: readSerial(block, 'SN'),
    ponPort: readPonPort(block),
    onuId: Number(readField(block, 'ONT-ID', /^\d+$/)),
    description: DEFAULT_DESCRIPTIONS.includes(description)
      ? null
      : description,
    onuState: readField(block, 'Run state', /^(online|offline)$/) as OnuState,
    lastDownCause: parseDownCause(readField(block, 'Last down cause', /^/)),
    distanceMeters: parseOptionalNumber(
      readField(block, 'ONT distance(m)', /^(\d+|-)$/),
    ),
  };
}

/** Parses `display ont optical-info` into the ONU's receive power in dBm. */
export function parseOpticalInfo(reply: string): number | null {
  if (EMPTY_RESULTS.opticalInfo.test(reply)) {
    return null;
  }
  const fields = splitSections(reply).join('');
  return parseOptionalNumber(
    readField(fields, 'Rx optical power(dBm)', /^(-?\d{1,2}\.\d+|-)$/),
  );
}

const SERVICE_PORT_ROW =
  /^(?<index>\d+) +(?<vlan>\d+) +[A-Za-z]+ +gpon +\d+ ?\/ ?\d+ ?\/ ?\d+ +\d+ +(?<gemIndex>\d+) /;

/** Parses `display service-port port F/S/P ont ID`. */
export function parseServicePorts(reply: string): ServicePort[] {
  if (EMPTY_RESULTS.servicePorts.test(reply)) {
    return [];
  }
  const rows = readTableRows(reply, /INDEX +VLAN/);
  assertRowCount(reply, /Total : (?<count>\d+) /, rows.length);
  return rows.map(row => {
    const fields = matchGroups<keyof ServicePort>(
      row,
      SERVICE_PORT_ROW,
      'service port row',
    );
    return {
      index: Number(fields.index),
      vlan: Number(fields.vlan),
      gemIndex: Number(fields.gemIndex),
    };
  });
}

/** Parses `display ont-lineprofile gpon all` and `display ont-srvprofile gpon all`. */
export function parseProfiles(reply: string) {
  const rows = readTableRows(reply, /Profile-ID +Profile-name/);
  assertRowCount(reply, /Total: (?<count>\d+) *$/m, rows.length);
  return rows.map(row => {
    const {id, name} = matchGroups<'id' | 'name'>(
      row,
      /^(?<id>\d+) +(?<name>\S.*?) +\d+$/,
      'profile row',
    );
    return {id: Number(id), name};
  });
}

/** Parses `ont add` into the ONU id that the OLT chose. */
export function parseOntAdd(reply: string): number {
  const {onuId} = matchGroups<'onuId'>(
    reply,
    /can be added: 1, success: 1\s+PortID :\d+, ONTID :(?<onuId>\d+) *$/m,
    'ont add',
  );
  return Number(onuId);
}
