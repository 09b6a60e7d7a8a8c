import type {Language} from '../../../domain/admin/records';
import {createFormatter} from '../createFormatter';
import {createI18n} from '../createI18n';

function buildFormatter(language: Language = 'en', numberLocale = 'en-US') {
  return createFormatter({
    language,
    numberLocale,
    timeZone: 'America/Sao_Paulo',
    t: createI18n(language).t,
  });
}

// 22:30 on 9 March in São Paulo, when UTC has already reached 10 March.
beforeAll(() => jest.useFakeTimers({now: new Date('2027-03-10T01:30:00Z')}));
afterAll(() => jest.useRealTimers());

test("today is the day in the company's time zone", () => {
  expect(buildFormatter().getToday()).toBe('2027-03-09');
});

test.each([
  ['2027-03-09T12:00:00.000Z', 'Today 09:00'],
  ['2027-03-10T02:59:00.000Z', 'Today 23:59'],
  ['2027-03-10T03:00:00.000Z', 'Tomorrow 00:00'],
  ['2027-03-09T02:00:00.000Z', 'Yesterday 23:00'],
  ['2027-01-15T15:00:00.000Z', '15 Jan 12:00'],
  ['2027-01-01T01:00:00.000Z', '31 Dec 2026 22:00'],
])('the instant %s reads "%s"', (instant, expected) => {
  expect(buildFormatter().formatDateTime(instant)).toBe(expected);
});

test('a calendar date is not shifted by the time zone', () => {
  expect(buildFormatter().formatDate('2027-02-01')).toBe('1 Feb');
});

test('a timestamp from today is the time alone', () => {
  expect(buildFormatter().formatTimestamp('2027-03-09T12:06:00.000Z')).toBe(
    '09:06',
  );
});

test('month names follow the language', () => {
  expect(buildFormatter('es').formatDate('2027-01-15')).toBe('15 ene');
});

test("digit separators follow the company's number locale", () => {
  expect(buildFormatter('en', 'pt-BR').formatNumber(-1310.25, 2)).toBe(
    '−1.310,25',
  );
});

test.each([
  [85.4, '85 m'],
  [999.6, '1.0 km'],
  [12_340, '12.3 km'],
])('%d metres read "%s"', (meters, expected) => {
  expect(buildFormatter().formatDistance(meters)).toBe(expected);
});
