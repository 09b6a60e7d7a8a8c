import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SUCCESS} from '../../../api/failures';
import {Button, ConfirmProvider} from '../../../components';
import {DeviceProvider} from '../../../device/DeviceProvider';
import {useSetLocation} from '../hooks/useSetLocation';

jest.mock('../../../store/hooks', () => ({useIsOnline: () => true}));
jest.mock('../../../i18n/useFormatter', () => ({
  useFormatter: () => ({formatCoordinates: String, formatDistance: String}),
}));

const COORDINATES = {lat: -23.55, lng: -46.63};
const saveCoordinates = jest.fn(async () => SUCCESS);
let resolveLocation: (result: object) => void;

function SetLocationButton() {
  const {setLocation, dialog} = useSetLocation('Site', null, saveCoordinates);
  return (
    <>
      <Button label="Locate" onPress={setLocation} />
      {dialog}
    </>
  );
}

function pressButton(name: string) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}

function deliverFix() {
  return act(async () =>
    resolveLocation({kind: 'fix', fix: {...COORDINATES, accuracyMeters: 8}}),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  const getCurrentFix = () =>
    new Promise(resolve => (resolveLocation = resolve));
  render(
    <DeviceProvider device={{location: {getCurrentFix}}}>
      <ConfirmProvider>
        <SetLocationButton />
      </ConfirmProvider>
    </DeviceProvider>,
  );
  await pressButton('Locate');
});

test('the dialog opens before the fix arrives', () => {
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('a confirmed fix is saved', async () => {
  await deliverFix();
  await pressButton('Save location');

  expect(saveCoordinates).toHaveBeenCalledWith(COORDINATES);
});

test('a late fix does not reopen a dismissed dialog', async () => {
  await pressButton('Dismiss');
  await deliverFix();

  expect(screen.queryByText('Site')).toBeNull();
});
