import {Linking} from 'react-native';
import {createSignInLinks, dialNumber, openDirections} from '../links';
import {flushPromises, setPlatform} from './platformControls';

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(undefined);
});

test('dials a cleaned number although canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  expect(await dialNumber('+55 (11) 9555-0142')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+551195550142');
});

test('dialling fails on a device without a dialer', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  expect(await dialNumber('555-0142')).toBe(false);
});

test.each([
  [
    'ios',
    {lat: -23.5, lng: -46.6},
    'https://maps.apple.com/?daddr=-23.5%2C-46.6',
  ],
  [
    'android',
    {address: 'A & B #7'},
    'https://www.google.com/maps/dir/?api=1&destination=A%20%26%20B%20%237',
  ],
])('opens directions on %s', async (platform, destination, expectedUrl) => {
  setPlatform(platform);
  await openDirections(destination);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('delivers each sign-in token once, including the launch link', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('lastspan://sign-in?token=a1');
  const signInLinks = createSignInLinks();
  const [[, emitUrl]] = Linking.addEventListener.mock.calls;
  await flushPromises();

  const tokens = [];
  signInLinks.subscribe(token => tokens.push(token));
  emitUrl({url: 'lastspan://sign-in?token=a1'});
  emitUrl({url: 'lastspan://sign-in?token=b2'});
  expect(tokens).toEqual(['a1', 'b2']);
});
