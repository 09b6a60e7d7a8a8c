import {Buffer} from 'node:buffer';
import {files} from 'react-native-blob-util';

/** Test control: the upright size of the image at a URI. Throw for a corrupt image. */
export const decodeImage = jest.fn(() => ({width: 3200, height: 2400}));

/** Test control: the bytes of a saved image, from its size and save options. */
export const encodeImage = jest.fn(image => Buffer.from(JSON.stringify(image)));

let outputCount = 0;

function createImage(size) {
  return {
    ...size,
    release() {},
    async saveAsync(options) {
      const path = `/data/cache/Image Manipulator/${++outputCount}.jpg`;
      files.set(path, encodeImage({...size, ...options}));
      return {uri: `file://${encodeURI(path)}`, ...size};
    },
  };
}

export const SaveFormat = {JPEG: 'jpeg'};

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize;
    const context = {
      release() {},
      renderAsync: async () => createImage(targetSize ?? decodeImage(uri)),
      resize(size) {
        targetSize = size;
        return context;
      },
    };
    return context;
  },
};
