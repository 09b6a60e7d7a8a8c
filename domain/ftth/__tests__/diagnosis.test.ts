import {diagnoseLine, type LineSample} from '../diagnosis';

function createOnlineLine(signalDbm, baselineDbm = null): LineSample {
  return {signalDbm, baselineDbm, onuState: 'online', lastDownCause: null};
}

function createOfflineLine(lastDownCause, baselineDbm = null): LineSample {
  return {signalDbm: null, baselineDbm, onuState: 'offline', lastDownCause};
}

const GOOD_NEIGHBORS = [-19.8, -20.5, -21.2].map(dbm => createOnlineLine(dbm));
const NO_LIGHT = createOfflineLine('signal_loss');
const NO_POWER = createOfflineLine('power_loss');

test('finds no fault on a good, steady line', () => {
  const diagnosis = diagnoseLine(createOnlineLine(-21, -20), GOOD_NEIGHBORS);
  expect(diagnosis.verdict).toBe('no_fault');
});

test('reports the drop when only this line is weak', () => {
  expect(diagnoseLine(createOnlineLine(-28.4, -20.1), GOOD_NEIGHBORS)).toEqual({
    verdict: 'drop',
    reason: 'neighbors_unaffected',
    neighborCount: 3,
    affectedCount: 0,
    unaffectedRangeDbm: [-21.2, -19.8],
    fallenFromDbm: -20.1,
  });
});

test('reports the drop when only this line has no light', () => {
  expect(diagnoseLine(NO_LIGHT, GOOD_NEIGHBORS).verdict).toBe('drop');
});

test('reports the drop when a good signal fell and the neighbors are steady', () => {
  const neighbors = [createOnlineLine(-21, -21), createOnlineLine(-22, -22)];
  expect(diagnoseLine(createOnlineLine(-22, -17), neighbors).verdict).toBe(
    'drop',
  );
});

test('reports the box when most neighbors have no light', () => {
  const neighbors = [NO_LIGHT, NO_LIGHT, createOnlineLine(-20)];
  expect(diagnoseLine(NO_LIGHT, neighbors)).toMatchObject({
    verdict: 'box_or_feeder',
    affectedCount: 2,
    neighborCount: 3,
  });
});

test('reports the box when the neighbors are about as weak', () => {
  const neighbors = [createOnlineLine(-24.5), createOnlineLine(-24.9)];
  expect(diagnoseLine(createOnlineLine(-25.3), neighbors).verdict).toBe(
    'box_or_feeder',
  );
});

test('reports the box when stronger neighbors fell too', () => {
  const neighbors = [createOnlineLine(-21, -15), createOnlineLine(-22, -16)];
  expect(diagnoseLine(createOnlineLine(-28, -22), neighbors).verdict).toBe(
    'box_or_feeder',
  );
});

test("reports the customer's power after a dying gasp", () => {
  expect(diagnoseLine(NO_POWER, GOOD_NEIGHBORS)).toMatchObject({
    verdict: 'customer_power',
    reason: 'power_loss_reported',
  });
});

test('reports a power cut when most neighbors lost power too', () => {
  expect(diagnoseLine(NO_POWER, [NO_POWER, NO_POWER]).reason).toBe(
    'neighbors_without_power',
  );
});

test('does not count neighbors without power as evidence about light', () => {
  expect(diagnoseLine(NO_LIGHT, [NO_POWER, NO_POWER])).toMatchObject({
    verdict: 'insufficient_data',
    reason: 'no_neighbors',
  });
});

test.each([
  ['neighbors_split', NO_LIGHT, [NO_LIGHT, createOnlineLine(-20)]],
  ['unknown_down_cause', createOfflineLine('other'), GOOD_NEIGHBORS],
  ['no_signal_value', createOnlineLine(null), GOOD_NEIGHBORS],
])('has insufficient data with reason %s', (reason, line, neighbors) => {
  expect(diagnoseLine(line, neighbors)).toMatchObject({
    verdict: 'insufficient_data',
    reason,
  });
});
