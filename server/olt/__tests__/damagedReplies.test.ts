import fc from 'fast-check';
import * as huaweiReplies from '../../../dev/olt/huaweiReplies';
import {LINE_PROFILES, SimulatedPlant} from '../../../dev/olt/SimulatedPlant';
import * as zteReplies from '../../../dev/olt/zteReplies';
import * as huawei from '../huawei/huaweiParsers';
import {parsePortSummary} from '../huawei/huaweiSummaryParser';
import {OltError} from '../OltError';
import * as zte from '../zte/zteParsers';

const PON_PORT = '1/12/13';
const plant = new SimulatedPlant(10);
const line = {ponPort: PON_PORT, vlan: 1063, description: 'customer'};
plant.installOnu({...line, serial: 'HWTC4F21A9C0', signalDbm: -28.41});
plant.installOnu({...line, serial: 'HWTC00000001', outage: 'power_loss'});
plant.installOnu({...line, serial: 'HWTC00000002', outage: 'signal_loss'});
plant.connectOnu({serial: 'DD72E68F3DD5', ponPort: PON_PORT});
plant.connectOnu({serial: 'ZTEG00C0FFEE', ponPort: '1/2/14'});
const onus = plant.configurations.map(onu => plant.getView(onu));
const [onlineOnu, offlineOnu] = onus;
const unauthorizedOnus = plant.listUnauthorized();

/** Noise is never a digit or a letter: no parser could detect such a change. */
const noise = fc.string({
  unit: fc.constantFrom('\ufffd', '\x07', '\x1b', 'ÿ', '~', '@', '*', '^'),
  minLength: 1,
  maxLength: 4,
});

function damageReply(reply: string) {
  const offset = fc.noBias(fc.nat(reply.length));
  const cutReply = offset.map(end => reply.slice(0, end));
  const garbledReply = fc
    .tuple(offset, fc.nat(6), noise)
    .map(
      ([start, length, text]) =>
        reply.slice(0, start) + text + reply.slice(start + length),
    );
  return fc.oneof(cutReply, garbledReply);
}

/** Drops the fields in which any text is valid. */
function omitFreeText(value: unknown) {
  return JSON.parse(
    JSON.stringify(value, (key, field) =>
      ['description', 'model', 'name'].includes(key) ? undefined : field,
    ),
  );
}

/** Calls `assertValue` with each value that `parse` returns for a damaged `reply`. */
function checkDamagedReplies(parse, reply: string, assertValue) {
  const expectedValue = omitFreeText(parse(`${reply}\n`));
  fc.assert(
    fc.property(damageReply(`${reply}\n`), damagedReply => {
      try {
        assertValue(omitFreeText(parse(damagedReply)), expectedValue);
      } catch (error) {
        if (!(error instanceof OltError)) {
          throw error;
        }
      }
    }),
    {seed: 984, numRuns: 1000},
  );
}

test.each([
  [huawei.parseAutofind, huaweiReplies.formatAutofind(unauthorizedOnus)],
  [huawei.parseOntInfo, huaweiReplies.formatOntInfo(onlineOnu)],
  [huawei.parseOntInfo, huaweiReplies.formatOntInfo(offlineOnu)],
  [huawei.parseOpticalInfo, huaweiReplies.formatOpticalInfo(onlineOnu)],
  [huawei.parseServicePorts, huaweiReplies.formatServicePorts(onlineOnu)],
  [huawei.parseProfiles, huaweiReplies.formatProfiles(LINE_PROFILES)],
  [parsePortSummary, huaweiReplies.formatPortSummary(PON_PORT, onus)],
  [zte.parseSerialSearch, zteReplies.formatSerialSearch(onlineOnu)],
  [zte.parseOnuDetail, zteReplies.formatOnuDetail(onlineOnu)],
  [zte.parseOnuDetail, zteReplies.formatOnuDetail(offlineOnu)],
  [zte.parseAttenuation, zteReplies.formatAttenuation(onlineOnu)],
  [zte.parseServicePorts, zteReplies.formatInterfaceConfiguration(onlineOnu)],
])('%p returns the correct value or fails (case %#)', (parse, reply) => {
  checkDamagedReplies(parse, reply, (value, expectedValue) =>
    expect(value).toEqual(expectedValue),
  );
});

// These tables have no reliable footer. A cut between two rows is detected by
// ShellSession, which requires the prompt.
test.each([
  [
    zte.parseUnconfiguredOnus,
    zteReplies.formatUnconfiguredOnus(unauthorizedOnus),
  ],
  [zte.parseUsedOnuIds, zteReplies.formatOnuStates(onus)],
])('%p returns only correct leading rows or fails', (parse, reply) => {
  checkDamagedReplies(parse, reply, (rows, expectedRows) =>
    expect(rows).toEqual(expectedRows.slice(0, rows.length)),
  );
});
