import type {Destination, SignInLinks} from '../Device';
import {createEventBuffer} from '../shared/createEventBuffer';
import {
  encodeDestination,
  GOOGLE_DIRECTIONS_URL,
  parseSignInToken,
  toDialString,
} from '../shared/links';

export async function dialNumber(phoneNumber: string): Promise<boolean> {
  const dialString = toDialString(phoneNumber);
  if (dialString) {
    window.open(`tel:${dialString}`, '_self');
  }
  return dialString !== null;
}

export async function openDirections(destination: Destination) {
  const url = GOOGLE_DIRECTIONS_URL + encodeDestination(destination);
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}

export function createSignInLinks(): SignInLinks {
  const tokens = createEventBuffer<string>();

  function consumeToken() {
    const token = parseSignInToken(window.location.href);
    if (token) {
      // Keeps the token out of the browser's history.
      window.history.replaceState(null, '', '/app/');
      tokens.emit(token, token);
    }
  }

  consumeToken();
  window.addEventListener('hashchange', consumeToken);
  return {subscribe: tokens.subscribe};
}
