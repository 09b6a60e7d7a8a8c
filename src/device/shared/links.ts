import type {Destination} from '../Device';

export const GOOGLE_DIRECTIONS_URL =
  'https://www.google.com/maps/dir/?api=1&destination=';

export function encodeDestination(destination: Destination): string {
  return encodeURIComponent(
    'lat' in destination
      ? `${destination.lat},${destination.lng}`
      : destination.address,
  );
}

/** Words, commas and spaced slashes introduce an extension or a second number. */
const NUMBER_SEPARATOR = /[a-z,;]+|\s\/\s/i;

/** The digits and leading plus sign of the first number, or null when there is none. */
export function toDialString(phoneNumber: string): string | null {
  const firstNumber = phoneNumber
    .split(NUMBER_SEPARATOR)
    .find(part => /\d/.test(part));
  if (!firstNumber) {
    return null;
  }
  const prefix = /^\D*\+/.test(firstNumber) ? '+' : '';
  return prefix + firstNumber.replace(/\D/g, '');
}

/** Matches `lastspan://sign-in?token=HEX` and `/app/sign-in#token=HEX`. */
export function parseSignInToken(url: string): string | null {
  return /\/sign-in\/?[?#]token=([0-9a-f]+)(?:[&#]|$)/.exec(url)?.[1] ?? null;
}
