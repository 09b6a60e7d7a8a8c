import {lruMemoize} from '@reduxjs/toolkit';
import type {Locale} from 'date-fns';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone} from 'date-fns-tz';
import type {TFunction} from 'i18next';
import type {Company, Language} from '../../domain/admin/records';

const DATE_LOCALES: Record<Language, Locale> = {en: enGB, es, 'pt-BR': ptBR};
const RELATIVE_DAY_KEYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;
const MINUS_SIGN = '−';
const MINUTE_MS = 60_000;

/** Covers the distinct dates of a few screens of list rows. */
const CACHE_OPTIONS = {maxSize: 200};

type FormatterOptions = Pick<Company, 'timeZone' | 'numberLocale'> & {
  language: Language;
  t: TFunction;
};

export type Formatter = ReturnType<typeof createFormatter>;

/**
 * Words follow the user's language. The time zone and the digit separators are
 * the company's, so that a count reads like the amount beside it. A `value` is
 * an ISO instant or a `YYYY-MM-DD` date.
 */
export function createFormatter({
  language,
  timeZone,
  numberLocale,
  t,
}: FormatterOptions) {
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

  // Time zone conversion is slow, and list rows repeat it on every render.
  const convertMinute = lruMemoize((epochMinute: number) => {
    const text = formatInTimeZone(
      epochMinute * MINUTE_MS,
      timeZone,
      'yyyy-MM-dd HH:mm',
    );
    const [date = '', time = ''] = text.split(' ');
    return {date, time};
  }, CACHE_OPTIONS);

  const formatCalendarDate = lruMemoize(
    (date: string, pattern: string) =>
      format(parseISO(date), pattern, {locale: DATE_LOCALES[language]}),
    CACHE_OPTIONS,
  );

  function toZonedParts(epochMs: number) {
    return convertMinute(Math.floor(epochMs / MINUTE_MS));
  }

  function toCalendarDate(value: string): string {
    return value.includes('T') ? toZonedParts(Date.parse(value)).date : value;
  }

  function getToday(): string {
    return toZonedParts(Date.now()).date;
  }

  /** `pattern` is a date-fns pattern without time fields, such as `EEE d MMM`. */
  function formatDatePattern(value: string, pattern: string): string {
    return formatCalendarDate(toCalendarDate(value), pattern);
  }

  /** "15 Jan", with the year unless it is the current one. */
  function formatDate(value: string): string {
    const date = toCalendarDate(value);
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatDatePattern(date, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  }

  /** "Yesterday", "Today", "Tomorrow" or the date. */
  function formatDay(value: string): string {
    const date = toCalendarDate(value);
    const key =
      RELATIVE_DAY_KEYS[
        differenceInCalendarDays(parseISO(date), parseISO(getToday())) + 1
      ];
    return key ? t(key) : formatDate(date);
  }

  function formatTime(instant: string): string {
    return toZonedParts(Date.parse(instant)).time;
  }

  /** "Today 09:00" or "15 Jan 09:00". */
  function formatDateTime(instant: string): string {
    return `${formatDay(instant)} ${formatTime(instant)}`;
  }

  /** The time alone for today, otherwise the day and time. */
  function formatTimestamp(instant: string): string {
    return toCalendarDate(instant) === getToday()
      ? formatTime(instant)
      : formatDateTime(instant);
  }

  function formatNumber(value: number, fractionDigits?: number): string {
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(numberLocale, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 6,
      });
    numberFormats.set(fractionDigits, numberFormat);
    return numberFormat.format(value).replace('-', MINUS_SIGN);
  }

  function formatDistance(meters: number): string {
    return Math.round(meters) < 1000
      ? `${formatNumber(meters, 0)} m`
      : `${formatNumber(meters / 1000, 1)} km`;
  }

  /** Always with decimal points, as map apps expect when it is pasted. */
  function formatCoordinates({lat, lng}: {lat: number; lng: number}): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  }

  return {
    getToday,
    toCalendarDate,
    formatDatePattern,
    formatDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatTimestamp,
    formatNumber,
    formatDistance,
    formatCoordinates,
  };
}
