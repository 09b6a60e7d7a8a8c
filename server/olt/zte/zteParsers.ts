/** Parsers for C300 and C320 replies. Each checks the format of every row and value it uses. */
import type {DownCause, OnuState} from '../../../domain/ftth/signalGrade';
import type {AuthorizedOnu, ServicePort, UnauthorizedOnu} from '../OltDriver';
import {assertReply} from '../OltError';
import {
  DOWN_CAUSE_PATTERN,
  HORIZONTAL_RULE,
  matchGroups,
  parseOptionalNumber,
  readField,
  splitLines,
} from '../replyParsing';
import {EMPTY_RESULT} from './zteDialect';

const ONU_INTERFACE = /^gpon-onu_(?<ponPort>\d+\/\d+\/\d+):(?<onuId>\d+)$/;
const DEFAULT_NAME = /^(ONU-\d+:\d+)?$/;
const HISTORY_ROW_COUNT = 10;
const HISTORY_ROW =
  /^\d+ +[\d-]{10} [\d:]{8} +(?<offlineTime>[\d-]{10} [\d:]{8}) *(?<cause>.*)$/;
const UNUSED_TIME = '0000-00-00 00:00:00';

/** Returns the rows under the horizontal rule of a table with `header`. */
function readTableRows(reply: string, header: RegExp): string[] {
  const [heading = '', body = '', ...remainder] = reply.split(HORIZONTAL_RULE);
  const rows = splitLines(body);
  assertReply(
    header.test(heading) && remainder.length === 0 && rows.length > 0,
    'table header',
  );
  return rows;
}

function parseOnuInterface(text: string) {
  const {ponPort, onuId} = matchGroups<'ponPort' | 'onuId'>(
    text,
    ONU_INTERFACE,
    'ONU interface',
  );
  return {ponPort, onuId: Number(onuId)};
}

/** Parses `show gpon onu uncfg`. The id in each row is not necessarily free. */
export function parseUnconfiguredOnus(reply: string): UnauthorizedOnu[] {
  if (EMPTY_RESULT.test(reply)) {
    return [];
  }
  return readTableRows(reply, /OnuIndex +Sn +State/).map(row => {
    const {ponPort, serial} = matchGroups<'ponPort' | 'serial'>(
      row,
      /^gpon-onu_(?<ponPort>\d+\/\d+\/\d+):\d+ +(?<serial>[0-9A-Z]{4}[0-9A-F]{8}) +\w+$/,
      'unconfigured ONU row',
    );
    return {serial, ponPort, model: null};
  });
}

/** Parses `show gpon onu by sn`. Returns null for an unknown serial. */
export function parseSerialSearch(reply: string) {
  if (EMPTY_RESULT.test(reply)) {
    return null;
  }
  const {onuInterface} = matchGroups<'onuInterface'>(
    reply,
    /Search ?result\s+(-+\s+)?(?<onuInterface>\S+) *\n\s*$/i,
    'search result',
  );
  return parseOnuInterface(onuInterface);
}

/** Parses `show gpon onu state` into the ids in use. */
export function parseUsedOnuIds(reply: string): number[] {
  if (EMPTY_RESULT.test(reply)) {
    return [];
  }
  return readTableRows(reply, /OnuIndex +Admin state/i)
    .filter(row => !row.startsWith('ONU Number'))
    .map(row => {
      const {onuId} = matchGroups<'onuId'>(
        row,
        /^(gpon-onu_)?\d+\/\d+\/\d+:(?<onuId>\d+) +[\w ()/]+$/,
        'ONU state row',
      );
      return Number(onuId);
    });
}

function parseDownCause(text: string): DownCause {
  assertReply(DOWN_CAUSE_PATTERN.test(text), 'Cause');
  if (text === 'DyingGasp') {
    return 'power_loss';
  }
  return /^LO[SF]/.test(text) ? 'signal_loss' : 'other';
}

/** Returns the cause in the history row with the latest offline time. */
function parseLastDownCause(reply: string): DownCause | null {
  const history = reply.split(/Authpass Time +OfflineTime +Cause/)[1] ?? '';
  const rows = splitLines(history).map(row =>
    matchGroups<'offlineTime' | 'cause'>(row, HISTORY_ROW, 'history row'),
  );
  assertReply(
    rows.length === HISTORY_ROW_COUNT && /\n *$/.test(history),
    'history row count',
  );
  const [latestOutage] = rows
    .filter(row => row.offlineTime !== UNUSED_TIME)
    .sort((left, right) => right.offlineTime.localeCompare(left.offlineTime));
  return latestOutage ? parseDownCause(latestOutage.cause) : null;
}

/** Parses `show gpon onu detail-info`. */
export function parseOnuDetail(reply: string): AuthorizedOnu {
  const phase = readField(reply, 'Phase state', /^[A-Za-z]+$/);
  const name = readField(reply, 'Name', /^/);
  const onuState: OnuState = phase === 'working' ? 'online' : 'offline';
  return {
    ...parseOnuInterface(readField(reply, 'ONU interface', /^/)),
    serial: readField(reply, 'Serial number', /^[0-9A-Z]{12}$/),
    description: DEFAULT_NAME.test(name) ? null : name,
    onuState,
    lastDownCause: ['DyingGasp', 'LOS'].includes(phase)
      ? parseDownCause(phase)
      : parseLastDownCause(reply),
    distanceMeters: parseOptionalNumber(
      readField(reply, 'ONU Distance', /^(\d+m|N\/A|)$/),
    ),
  };
}

/** Parses `show pon power attenuation`. The ONU's receive power is on the `down` row. */
export function parseAttenuation(reply: string): number | null {
  if (EMPTY_RESULT.test(reply)) {
    return null;
  }
  const {rx} = matchGroups<'rx'>(
    reply,
    /^ *down +Tx ?:.* Rx ?: ?(?<rx>-?\d{1,2}\.\d+(?=\(dbm\))|N\/A)/im,
    'downstream Rx',
  );
  return parseOptionalNumber(rx);
}

/** Returns the lines between a section's heading and its closing `!`. */
export function parseConfigurationSection(reply: string): string[] {
  const {body} = matchGroups<'body'>(
    reply,
    /^ *(interface|pon-onu-mng) gpon-onu_[\d/:]+ *\n(?<body>[^]*?)^ *! *$/m,
    'configuration section',
  );
  return splitLines(body);
}

/** Parses the service ports in `show running-config interface`. */
export function parseServicePorts(reply: string): ServicePort[] {
  const lines = parseConfigurationSection(reply);
  assertReply(
    lines.every(line => /^[a-z][a-z\d-]*( |$)/.test(line)),
    'configuration line',
  );
  return lines
    .filter(line => /service-port|user-vlan/.test(line))
    .filter(line => !/^service-port \d+ description /.test(line))
    .map(line => {
      const fields = matchGroups<keyof ServicePort>(
        line,
        /^service-port (?<index>\d+) vport (?<gemIndex>\d+) user-vlan \w+ vlan (?<vlan>\d+)( |$)/,
        'service port line',
      );
      return {
        index: Number(fields.index),
        vlan: Number(fields.vlan),
        gemIndex: Number(fields.gemIndex),
      };
    });
}
