import {renderHook} from '@testing-library/react-native';
import {DeviceProvider} from '../../../device/DeviceProvider';
import {useDevicePosition} from '../hooks/useDevicePosition';

const mockConfirm = jest.fn();
jest.mock('../../../components', () => ({useConfirm: () => mockConfirm}));

const FIX = {lat: -23.55, lng: -46.63, accuracyMeters: 8};
const getCurrentFix = jest.fn();
const phone = {location: {getCurrentFix}, openSettings: jest.fn()};

function Providers({children}) {
  return <DeviceProvider device={phone}>{children}</DeviceProvider>;
}

function getPosition() {
  return renderHook(useDevicePosition, {wrapper: Providers}).result.current();
}

beforeEach(() => jest.clearAllMocks());

test('a denied permission offers to open the settings', async () => {
  getCurrentFix.mockResolvedValueOnce({kind: 'denied'});
  mockConfirm.mockResolvedValueOnce(true);

  await getPosition();

  expect(mockConfirm).toHaveBeenCalledWith(
    expect.objectContaining({confirmLabel: 'Open settings'}),
  );
  expect(phone.openSettings).toHaveBeenCalledTimes(1);
});

test('a missing fix can be retried', async () => {
  getCurrentFix
    .mockResolvedValueOnce({kind: 'unavailable'})
    .mockResolvedValueOnce({kind: 'fix', fix: FIX});
  mockConfirm.mockResolvedValueOnce(true);

  expect(await getPosition()).toBe(FIX);
});

test('declining the retry gives no position', async () => {
  getCurrentFix.mockResolvedValueOnce({kind: 'unavailable'});
  mockConfirm.mockResolvedValueOnce(false);

  expect(await getPosition()).toBeNull();
});
