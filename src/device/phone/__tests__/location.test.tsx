import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import Geolocation, {emitPosition} from 'react-native-geolocation-service';
import * as Permissions from 'react-native-permissions';
import {locationService} from '../locationService';
import {flushPromises, mockAppState, setPlatform} from './platformControls';

const {ANDROID, IOS} = Permissions.PERMISSIONS;
const FINE = ANDROID.ACCESS_FINE_LOCATION;
const COARSE = ANDROID.ACCESS_COARSE_LOCATION;
const BACKGROUND = ANDROID.ACCESS_BACKGROUND_LOCATION;
const background = {
  title: 'Recording',
  body: 'Tap to open',
  channelName: 'Routes',
};

const onFix = jest.fn();
const stopFunctions = [];
let setAppState;

function grantOnly(...permissions: string[]) {
  const getStatus = async permission =>
    permissions.includes(permission) ? 'granted' : 'denied';
  Permissions.check.mockImplementation(getStatus);
  Permissions.request.mockImplementation(getStatus);
}

function startWatch(options = {}) {
  const stopWatch = locationService.watchPosition({onFix, ...options});
  stopFunctions.push(stopWatch);
  return stopWatch;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  grantOnly(FINE, COARSE, BACKGROUND);
  setAppState = mockAppState();
});

afterEach(async () => {
  stopFunctions.splice(0).forEach(stopWatch => stopWatch());
  await flushPromises();
});

describe('permissions', () => {
  test('Android requests the background permission separately', async () => {
    expect(await locationService.requestPermission('background')).toBe(true);
    expect(Permissions.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
    expect(Permissions.request.mock.calls).toEqual([[BACKGROUND]]);
  });

  test('approximate location allows a fix but not route recording', async () => {
    grantOnly(COARSE, BACKGROUND);
    expect(await locationService.hasPermission('foreground')).toBe(true);
    expect(await locationService.hasPermission('background')).toBe(false);
  });

  test.each([
    [28, true],
    [29, false],
  ])(
    'precise location alone on API level %i allows recording: %s',
    async (apiLevel, expected) => {
      setPlatform('android', apiLevel);
      grantOnly(FINE);
      expect(await locationService.hasPermission('background')).toBe(expected);
    },
  );

  test('iOS requests when-in-use before always', async () => {
    setPlatform('ios');
    grantOnly(IOS.LOCATION_WHEN_IN_USE);
    expect(await locationService.requestPermission('background')).toBe(false);
    expect(Permissions.request.mock.calls).toEqual([
      [IOS.LOCATION_WHEN_IN_USE],
      [IOS.LOCATION_ALWAYS],
    ]);
  });

  test('iOS requests precise location when accuracy is reduced', async () => {
    setPlatform('ios');
    grantOnly(IOS.LOCATION_WHEN_IN_USE);
    Permissions.checkLocationAccuracy.mockResolvedValueOnce('reduced');
    await locationService.requestPermission('foreground');
    expect(Permissions.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'PreciseLocation',
    });
  });
});

describe('current fix', () => {
  test('is fresh, precise and bounded by a timeout', async () => {
    const {fix} = await locationService.getCurrentFix();
    expect(fix).toMatchObject({lat: -23.55, lng: -46.63, accuracyMeters: 8});
    expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      maximumAge: 5_000,
      timeout: 15_000,
    });
  });

  test('is not requested without the permission', async () => {
    grantOnly();
    expect(await locationService.getCurrentFix()).toEqual({kind: 'denied'});
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('is unavailable after a timeout', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(
      (_onSuccess, onError) => onError({code: 3}),
    );
    expect(await locationService.getCurrentFix()).toEqual({
      kind: 'unavailable',
    });
  });
});

describe('watch', () => {
  test('disables the default 100 m distance filter', () => {
    startWatch();
    expect(Geolocation.watchPosition.mock.calls[0][2].distanceFilter).toBe(0);
  });

  test('reports a negative speed as null', () => {
    startWatch();
    emitPosition({speed: -1});
    expect(onFix.mock.calls[0][0].speedMetersPerSecond).toBeNull();
  });

  test('drops a position with a negative accuracy', () => {
    startWatch();
    emitPosition({accuracy: -1});
    expect(onFix).not.toHaveBeenCalled();
  });

  test('pauses in the background unless it is a background watch', () => {
    startWatch();
    setAppState('background');
    emitPosition({latitude: 1});
    setAppState('active');
    emitPosition({latitude: 2});
    expect(onFix.mock.calls.map(([fix]) => fix.lat)).toEqual([2]);
  });

  test('a repeated stop does not end a later watch with the same id', () => {
    const stopFirstWatch = startWatch();
    stopFirstWatch();
    startWatch();
    stopFirstWatch();
    emitPosition();
    expect(onFix).toHaveBeenCalledTimes(1);
  });
});

describe('Android foreground service', () => {
  test('runs with the location type', async () => {
    startWatch({background});
    await flushPromises();
    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Recording',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
  });

  test('waits for the foreground before it starts', async () => {
    setAppState('background');
    startWatch({background});
    await flushPromises();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
    setAppState('active');
    await flushPromises();
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('never starts without the location permission', async () => {
    grantOnly();
    startWatch({background});
    await flushPromises();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('an immediate stop runs after the start', async () => {
    startWatch({background})();
    await flushPromises();
    expect(
      notifee.stopForegroundService.mock.invocationCallOrder[0],
    ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
  });
});
