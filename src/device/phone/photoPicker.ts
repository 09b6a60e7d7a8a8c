import {Mutex} from 'async-mutex';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PhotoPicker, PhotoResult, PhotoSource} from '../PhotoPicker';
import {
  JPEG_QUALITY,
  limitImageSize,
  MAX_IMAGE_SIDE_PX,
  storePhotos,
} from '../shared/images';
import {moveIntoStore} from './fileStore';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Bounds the memory that the image manipulator needs to decode a photo.
  maxWidth: 2 * MAX_IMAGE_SIDE_PX,
  maxHeight: 2 * MAX_IMAGE_SIDE_PX,
  assetRepresentationMode: 'compatible',
} as const;

/** A second launch would replace the native callback of the first. */
const mutex = new Mutex();

/** Resolves to the URI of a JPEG in the cache. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: Array<{release(): void}> = [context];
  try {
    // The rendered size has EXIF orientation applied; the picker's may not.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context
      .resize(limitImageSize(original))
      .renderAsync();
    nativeObjects.push(resized);
    const options = {format: SaveFormat.JPEG, compress: JPEG_QUALITY};
    return (await resized.saveAsync(options)).uri;
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}

/** The picker skips this check on iOS and shows a black preview. Android needs none. */
async function isCameraBlocked(): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  );
}

async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoResult> {
  if (source === 'camera' && (await isCameraBlocked())) {
    return {kind: 'denied'};
  }
  const {errorCode, assets = []} =
    source === 'camera'
      ? await launchCamera(PICKER_OPTIONS)
      : await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount});
  if (errorCode) {
    return {kind: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  // Older Android pickers ignore `selectionLimit`.
  const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return storePhotos(uris, uri => compressPhoto(uri).then(moveIntoStore));
}

export const photoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1 || mutex.isLocked()) {
      return {kind: 'cancelled'};
    }
    return mutex.runExclusive(() => pickPhotos(source, maxCount));
  },
};
