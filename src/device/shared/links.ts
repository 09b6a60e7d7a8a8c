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

/** Keeps the digits and a leading plus sign. Returns null when there is no digit. */
export function toDialString(phoneNumber: string): string | null {
  const digits = phoneNumber.replace(/\D/g, '');
  const prefix = /^\D*\+/.test(phoneNumber) ? '+' : '';
  return digits ? prefix + digits : null;
}

/** Matches `lastspan://sign-in?token=HEX` and `/app/sign-in#token=HEX`. */
export function parseSignInToken(url: string): string | null {
  return /\/sign-in\/?[?#]token=([0-9a-f]+)(?:[&#]|$)/.exec(url)?.[1] ?? null;
}
