import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {LocationScope} from '../LocationService';
import {isFulfilled} from '../shared/isFulfilled';

const {ANDROID, IOS} = PERMISSIONS;

/** Android 10 introduced the background permission. */
const BACKGROUND_PERMISSION_API_LEVEL = 29;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === RESULTS.GRANTED;
}

async function hasAndroidPermission(scope: LocationScope): Promise<boolean> {
  const isPrecise = await isGranted(ANDROID.ACCESS_FINE_LOCATION);
  if (scope === 'foreground') {
    // An approximate fix is usable: the screen warns about its accuracy.
    return isPrecise || isGranted(ANDROID.ACCESS_COARSE_LOCATION);
  }
  if (Number(Platform.Version) < BACKGROUND_PERMISSION_API_LEVEL) {
    return isPrecise;
  }
  return isPrecise && isGranted(ANDROID.ACCESS_BACKGROUND_LOCATION);
}

async function promptOnAndroid(scope: LocationScope) {
  await requestMultiple([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  // Android shows no prompt if the background permission is in the same request.
  if (
    scope === 'background' &&
    (await isGranted(ANDROID.ACCESS_FINE_LOCATION))
  ) {
    await request(ANDROID.ACCESS_BACKGROUND_LOCATION);
  }
}

async function promptOnIos(scope: LocationScope) {
  if ((await request(IOS.LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED) {
    return;
  }
  if (scope === 'background') {
    await request(IOS.LOCATION_ALWAYS);
  }
  if ((await checkLocationAccuracy()) === 'reduced') {
    await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
  }
}

export function hasPermission(scope: LocationScope): Promise<boolean> {
  if (Platform.OS === 'android') {
    return hasAndroidPermission(scope);
  }
  return isGranted(
    scope === 'background' ? IOS.LOCATION_ALWAYS : IOS.LOCATION_WHEN_IN_USE,
  );
}

export async function requestPermission(scope: LocationScope) {
  const prompt = Platform.OS === 'android' ? promptOnAndroid : promptOnIos;
  // A prompt's own result is unreliable when it opens the system settings.
  await isFulfilled(prompt(scope));
  return hasPermission(scope);
}
