import {gradeSignal} from '../signalGrade';

test.each([
  [0, 'too_strong'],
  [-7.99, 'too_strong'],
  [-8, 'good'],
  [-25, 'good'],
  [-25.01, 'marginal'],
  [-27, 'marginal'],
  [-27.01, 'bad'],
])('grades %d dBm as %s', (signalDbm, expectedGrade) => {
  expect(gradeSignal({signalDbm})).toBe(expectedGrade);
});

test.each([
  ['power_loss', 'no_power'],
  ['signal_loss', 'no_light'],
  ['other', 'offline'],
  [null, 'offline'],
] as const)(
  'grades an offline ONU with down cause %s as %s',
  (lastDownCause, expectedGrade) => {
    expect(
      gradeSignal({signalDbm: null, onuState: 'offline', lastDownCause}),
    ).toBe(expectedGrade);
  },
);

test('ignores the last down cause of an ONU that is online again', () => {
  expect(
    gradeSignal({
      signalDbm: -20,
      onuState: 'online',
      lastDownCause: 'power_loss',
    }),
  ).toBe('good');
});

test('does not grade a missing reading as 0 dBm', () => {
  expect(gradeSignal({signalDbm: null, onuState: 'online'})).toBe('no_reading');
});
