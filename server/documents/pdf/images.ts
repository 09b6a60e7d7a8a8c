import {PNG} from 'pngjs';
import {detectImageType} from '../../database/files';

/** A PNG is decoded in memory, and a small file can declare a huge image. */
const MAX_PNG_PIXELS = 16_000_000;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_BYTES = 24;

let lastLogo: {source: Buffer; prepared: Buffer | undefined} | undefined;

function isPng(image: Buffer): boolean {
  return detectImageType(image) === 'image/png';
}

export function exceedsPixelLimit(image: Buffer): boolean {
  return (
    isPng(image) &&
    image.length >= PNG_HEADER_BYTES &&
    image.readUInt32BE(PNG_WIDTH_OFFSET) *
      image.readUInt32BE(PNG_HEIGHT_OFFSET) >
      MAX_PNG_PIXELS
  );
}

/** Returns `image` as an opaque PNG on white, or undefined if it is damaged. */
function flattenPng(image: Buffer): Buffer | undefined {
  // pngjs decodes a file that lacks its closing chunk into arbitrary pixels.
  if (!image.includes('IEND')) {
    return undefined;
  }
  try {
    return PNG.sync.write(PNG.sync.read(image), {colorType: 2});
  } catch {
    return undefined;
  }
}

/**
 * PDFKit copies a JPEG or an opaque PNG as it is, but decodes a transparent PNG
 * for every document. The logo is therefore flattened once and remembered.
 */
export function prepareLogo(source: Buffer | undefined): Buffer | undefined {
  if (!source || !isPng(source) || exceedsPixelLimit(source)) {
    return source;
  }
  if (!lastLogo?.source.equals(source)) {
    lastLogo = {source, prepared: flattenPng(source)};
  }
  return lastLogo.prepared;
}
