/** Calendar days are `YYYY-MM-DD` strings, which compare in date order. */
import {formatInTimeZone, fromZonedTime, getTimezoneOffset} from 'date-fns-tz';

const DAY_MS = 24 * 60 * 60 * 1000;

export function isTimeZone(name: string): boolean {
  // date-fns-tz caches zones in a plain object, and throws on a name such as "constructor".
  return (
    name !== '' &&
    !(name in Object.prototype) &&
    !Number.isNaN(getTimezoneOffset(name))
  );
}

export function getDateInZone(instant: string | Date, timeZone: string) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Noon of `date`, a time that every day has in every zone. */
export function getNoonInZone(date: string, timeZone: string): string {
  return fromZonedTime(`${date}T12:00:00`, timeZone).toISOString();
}

/** Adds `dayCount` days in UTC, where all days are equally long. */
export function shiftDate(date: string, dayCount: number): string {
  const shiftedTime = Date.parse(`${date}T00:00:00Z`) + dayCount * DAY_MS;
  return new Date(shiftedTime).toISOString().slice(0, date.length);
}
