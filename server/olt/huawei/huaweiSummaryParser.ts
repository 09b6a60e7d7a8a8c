import type {OnuState} from '../../../domain/ftth/signalGrade';
import {assertReply} from '../OltError';
import {matchGroups, parseOptionalNumber} from '../replyParsing';
import {parseDownCause, readTableRows} from './huaweiParsers';

const TOTAL_LINE = /the total of ONTs are: *(?<total>\d+),/;
// The up and down times are each a date with a time, or a dash.
const STATE_ROW =
  /^(?<onuId>\d+) +(?<state>online|offline)( +([\d/-]+ [\d:+-]{8,}|-)){2} +(?<cause>\S.*)$/;
const SIGNAL_ROW =
  /^(?<onuId>\d+) +(?<hexSerial>[0-9A-Z]{16}) .*? (?<distance>\d+|-) +(?<rx>-?\d{1,2}\.\d+|-)\/(-?\d+\.\d+|-)( |$)/;

/** Parses `display ont info summary F/S/P`, joining its two tables by ONU id. */
export function parsePortSummary(reply: string) {
  const {total} = matchGroups<'total'>(reply, TOTAL_LINE, 'ONT total');
  const states = readTableRows(reply, /ONT +Run +Last/).map(row =>
    matchGroups<'onuId' | 'state' | 'cause'>(row, STATE_ROW, 'ONT state row'),
  );
  // Long descriptions wrap onto lines of their own. The row count below
  // detects a damaged row that this filter drops.
  const signalRows = readTableRows(reply, /ONT +SN +Type/).filter(row =>
    SIGNAL_ROW.test(row),
  );
  assertReply(
    states.length === Number(total) && signalRows.length === Number(total),
    'ONT total',
  );
  return signalRows.map((row, rowIndex) => {
    const signal = matchGroups<'onuId' | 'hexSerial' | 'distance' | 'rx'>(
      row,
      SIGNAL_ROW,
      'ONT signal row',
    );
    const state = states[rowIndex];
    assertReply(state?.onuId === signal.onuId, 'ONT id');
    return {
      hexSerial: signal.hexSerial,
      onuId: Number(signal.onuId),
      onuState: state.state as OnuState,
      lastDownCause: parseDownCause(state.cause),
      distanceMeters: parseOptionalNumber(signal.distance),
      signalDbm: parseOptionalNumber(signal.rx),
    };
  });
}
