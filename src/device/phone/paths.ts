import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/** react-native-blob-util takes plain paths: no scheme and no percent-encoding. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Restricts a name to what a path, a URI and a multipart header accept unescaped. */
export function toSafeFileName(fileName: string): string {
  return fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
}

/** Resolves to 0 when the file does not exist. */
export async function getFileSize(path: string): Promise<number> {
  const {fs} = BlobUtil;
  return (await fs.exists(path)) ? Number((await fs.stat(path)).size) : 0;
}

export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export async function ensureDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await BlobUtil.fs.exists(path))) {
      throw error;
    }
  }
}
