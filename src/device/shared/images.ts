import {v4 as createUuid} from 'uuid';
import type {PhotoResult} from '../PhotoPicker';

export const MAX_IMAGE_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.8;
export const JPEG_MIME_TYPE = 'image/jpeg';

export const SIGNATURE_INK_COLOR = '#0F172A';
export const IMAGE_BACKGROUND_COLOR = '#FFFFFF';

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down to the maximum long side. It never scales up. */
export function limitImageSize({width, height}: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function createImageFileName(): string {
  return `${createUuid()}.jpg`;
}

/** Runs sequentially, because each decoded photo takes tens of megabytes. */
export async function storePhotos<Original>(
  originals: Original[],
  storePhoto: (original: Original) => Promise<string>,
): Promise<PhotoResult> {
  if (originals.length === 0) {
    return {kind: 'cancelled'};
  }
  const fileNames: string[] = [];
  let failedCount = 0;
  for (const original of originals) {
    try {
      fileNames.push(await storePhoto(original));
    } catch {
      failedCount += 1;
    }
  }
  return {kind: 'picked', fileNames, failedCount};
}
