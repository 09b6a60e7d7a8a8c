import type {DocumentPicker} from '../FileStore';
import type {PhotoPicker} from '../PhotoPicker';
import {
  IMAGE_BACKGROUND_COLOR,
  JPEG_MIME_TYPE,
  JPEG_QUALITY,
  limitImageSize,
  storePhotos,
} from '../shared/images';
import {storeBlob} from './fileStore';

type FileInputOptions = Partial<
  Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
>;

function chooseFiles(options: FileInputOptions): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, options);
  // Safari fires no change event on a detached input.
  document.body.append(input);

  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function storePhoto(original: File): Promise<string> {
  const bitmap = await createImageBitmap(original); // Applies EXIF orientation.
  const {width, height} = limitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = IMAGE_BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return storeBlob(
    await canvas.convertToBlob({type: JPEG_MIME_TYPE, quality: JPEG_QUALITY}),
  );
}

export const photoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    if (maxCount < 1) {
      return {kind: 'cancelled'};
    }
    const originals = await chooseFiles(
      source === 'camera'
        ? {accept: 'image/*', capture: 'environment'}
        : {accept: 'image/*', multiple: maxCount > 1},
    );
    return storePhotos(originals.slice(0, maxCount), storePhoto);
  },
};

export const documentPicker: DocumentPicker = {
  async pick(extensions) {
    const accept = extensions.map(extension => `.${extension}`).join(',');
    const [file] = await chooseFiles({accept});
    if (!file) {
      return {kind: 'cancelled'};
    }
    return {
      kind: 'picked',
      file: {
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        sizeBytes: file.size,
      },
    };
  },
};
