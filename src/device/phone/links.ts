import {Linking, Platform} from 'react-native';
import call from 'react-native-phone-call';
import type {Destination, SignInLinks} from '../Device';
import {createEventBuffer} from '../shared/createEventBuffer';
import {isFulfilled} from '../shared/isFulfilled';
import {
  encodeDestination,
  GOOGLE_DIRECTIONS_URL,
  parseSignInToken,
  toDialString,
} from '../shared/links';

const APPLE_DIRECTIONS_URL = 'https://maps.apple.com/?daddr=';

export async function dialNumber(phoneNumber: string): Promise<boolean> {
  const number = toDialString(phoneNumber);
  if (!number) {
    return false;
  }
  // On Android 11 and later, canOpenURL is false for any undeclared scheme.
  return isFulfilled(call({number, prompt: false, skipCanOpen: true}));
}

export function openDirections(destination: Destination): Promise<boolean> {
  const baseUrl =
    Platform.OS === 'ios' ? APPLE_DIRECTIONS_URL : GOOGLE_DIRECTIONS_URL;
  return isFulfilled(Linking.openURL(baseUrl + encodeDestination(destination)));
}

export function createSignInLinks(): SignInLinks {
  const tokens = createEventBuffer<string>();

  function handleUrl(url: string | null) {
    const token = url && parseSignInToken(url);
    if (token) {
      tokens.emit(token, token);
    }
  }

  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', ({url}) => handleUrl(url));
  return {subscribe: tokens.subscribe};
}
