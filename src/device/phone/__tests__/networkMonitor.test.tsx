import NetInfo, {setConnected} from '@react-native-community/netinfo';
import {createNetworkMonitor} from '../createNetworkMonitor';

test('disables the reachability probe', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('an unknown state counts as online', () => {
  const network = createNetworkMonitor();
  setConnected(null);
  expect(network.isOnline()).toBe(true);
});

test('notifies only when the state changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  [true, false, false, true].forEach(isConnected => setConnected(isConnected));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
