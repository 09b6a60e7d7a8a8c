import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {DeviceProvider} from '../../../device/DeviceProvider';
import {useCurrentLocation} from '../hooks/useCurrentLocation';

const FIX_RESULT = {kind: 'fix', fix: {lat: -23.55, lng: -46.63}};

async function returnFromSettings({isGranted}: {isGranted: boolean}) {
  const device = {
    location: {
      hasPermission: async () => isGranted,
      getCurrentFix: jest
        .fn()
        .mockResolvedValueOnce({kind: 'denied'})
        .mockResolvedValue(FIX_RESULT),
    },
  };
  const {result} = renderHook(useCurrentLocation, {
    wrapper: ({children}) => (
      <DeviceProvider device={device}>{children}</DeviceProvider>
    ),
  });
  await act(() => result.current.waitForResult());
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(() => onAppStateChange('active'));
  return result.current.waitForResult();
}

test('access granted in the settings gives the signature a fix', async () => {
  expect(await returnFromSettings({isGranted: true})).toBe(FIX_RESULT);
});

test('returning without access does not prompt again', async () => {
  expect(await returnFromSettings({isGranted: false})).toEqual({
    kind: 'denied',
  });
});
