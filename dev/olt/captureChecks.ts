import {
  parseAutofindEntries,
  parseOntAdd,
  parseOntInfo,
  parseOpticalInfo,
  parseProfiles,
  parseServicePorts,
} from '../../server/olt/huawei/huaweiParsers';
import {parsePortSummary} from '../../server/olt/huawei/huaweiSummaryParser';

/** One entry of a capture's `parsed_sample`. */
export type ExpectedRow = Record<string, string>;

export interface CaptureCheck {
  fileNamePattern: RegExp;
  parseRows(reply: string): unknown[];
  convertExpectedRow(row: ExpectedRow): unknown;
}

/** Reads the first of `keys` that `row` has: key names differ by the capture's origin. */
function readText(row: ExpectedRow, ...keys: string[]): string | null {
  const value = keys.map(key => row[key]).find(text => text !== undefined);
  if (value === undefined) {
    throw new Error(`The expected row has none of the keys ${keys.join(', ')}`);
  }
  return value === '' || value === '-' ? null : value;
}

function readNumber(row: ExpectedRow, ...keys: string[]): number | null {
  const text = readText(row, ...keys);
  return text === null ? null : Number(text);
}

function readSerial(row: ExpectedRow) {
  return readText(row, 'Ont SN', 'SN', 'sn', 'serial_number')?.split(' ')[0];
}

function readPonPort(row: ExpectedRow) {
  return readText(row, 'F/S/P', 'fsp')?.replaceAll(' ', '');
}

const EXPECTED_DOWN_CAUSES: Record<string, string> = {
  'dying-gasp': 'power_loss',
  'LOSi/LOBi': 'signal_loss',
  LOSi: 'signal_loss',
  LOS: 'signal_loss',
  LOFi: 'signal_loss',
};

function readOnuStatus(row: ExpectedRow) {
  const cause = readText(
    row,
    'Last down cause',
    'last_down_cause',
    'last_downcause',
  );
  return {
    hexSerial: readSerial(row),
    onuId: readNumber(row, 'ONT-ID', 'ont_id'),
    onuState: readText(row, 'Run state', 'run_state'),
    lastDownCause: cause && (EXPECTED_DOWN_CAUSES[cause] ?? 'other'),
    distanceMeters: readNumber(row, 'ONT distance(m)', 'distance_m'),
  };
}

/** One check for each Huawei command whose output the driver parses. */
export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    fileNamePattern: /^autofind/,
    parseRows: parseAutofindEntries,
    convertExpectedRow: row => ({
      hexSerial: readSerial(row),
      ponPort: readPonPort(row),
      model: readText(row, 'Ont EquipmentID', 'ont_equipment_id'),
    }),
  },
  {
    fileNamePattern: /^info_by_sn/,
    parseRows: reply => [parseOntInfo(reply)],
    convertExpectedRow: row => ({
      ...readOnuStatus(row),
      ponPort: readPonPort(row),
      description: readText(row, 'Description', 'description'),
    }),
  },
  {
    fileNamePattern: /^summary/,
    parseRows: parsePortSummary,
    convertExpectedRow: row => ({
      ...readOnuStatus(row),
      signalDbm: readNumber(row, 'rx_dbm', 'rx_power_dbm'),
    }),
  },
  {
    fileNamePattern: /^optical_one/,
    parseRows: reply => [parseOpticalInfo(reply)],
    convertExpectedRow: row => readNumber(row, 'Rx optical power(dBm)'),
  },
  {
    fileNamePattern: /^service_port/,
    parseRows: parseServicePorts,
    convertExpectedRow: row => ({
      index: readNumber(row, 'index'),
      vlan: readNumber(row, 'vlan'),
      gemIndex: readNumber(row, 'gemport'),
    }),
  },
  {
    fileNamePattern: /^(line|srv)profiles/,
    parseRows: parseProfiles,
    convertExpectedRow: row => ({
      id: readNumber(row, 'profile_id'),
      name: readText(row, 'profile_name'),
    }),
  },
  {
    fileNamePattern: /^ont_add/,
    parseRows: reply => [parseOntAdd(reply)],
    convertExpectedRow: row => readNumber(row, 'ont_id'),
  },
];
