/** Loads the release entry and drives it as a user would. */
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {mockAppState} from '../../src/device/phone/__tests__/platformControls';
import type {ForkedServer} from './forkServer';
import {SERVER_ORIGIN} from './phoneNetwork';

configure({asyncUtilTimeout: 30_000});
mockAppState();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

export function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls[0];
  const Root = getRootComponent();
  render(<Root hasGoogleMapsKey={false} />);
}

/** Lower screens stay mounted, so the last match is the visible one. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(buttons.at(-1)));
}

/** A card can share its input's label, and the input comes last. */
export async function fillField(label: string, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(elements.at(-1), text));
}

export async function signInByLink(server: ForkedServer) {
  await fillField('Server address', SERVER_ORIGIN);
  await pressButton('Continue');
  await fillField('Work e-mail', server.technicianEmail);
  await pressButton('Send sign-in code');
  await screen.findByLabelText('6-digit code');
  await act(async () => {
    const {token} = await server.readSignInMessage(server.technicianEmail);
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({url: `lastspan://sign-in?token=${token}`});
    }
  });
}
