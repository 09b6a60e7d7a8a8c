import {Buffer} from 'node:buffer';

/** Test control: the in-memory file system, as a Buffer per path. */
export const files = new Map();

/**
 * Test control: answers each transfer. It receives `{method, url, headers,
 * parts, reportProgress}`, where a file part's `data` is a Buffer, and resolves
 * to `{status, headers, body}`.
 */
export const handleRequest = jest.fn(async () => {
  throw new Error('Failed to connect');
});

const WRAP_PREFIX = 'ReactNativeBlobUtil-file://';
const directories = new Set();

const isWithin = (path, root) => path === root || path.startsWith(`${root}/`);

function readFile(path) {
  if (!files.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return files.get(path);
}

const fs = {
  dirs: {DocumentDir: '/data/files', CacheDir: '/data/cache'},
  exists: async path => files.has(path) || directories.has(path),
  stat: async path => ({size: readFile(path).length}),
  readFile: async (path, encoding) => readFile(path).toString(encoding),
  async writeFile(path, data, encoding) {
    files.set(path, Buffer.from(data, encoding));
  },
  async mv(source, destination) {
    files.set(destination, readFile(source));
    files.delete(source);
  },
  async mkdir(path) {
    if (directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    directories.add(path).add(path.slice(0, path.lastIndexOf('/')));
  },
  async unlink(root) {
    for (const collection of [files, directories]) {
      [...collection.keys()]
        .filter(path => isWithin(path, root))
        .forEach(path => collection.delete(path));
    }
  },
  ls: async directory =>
    [...files.keys()]
      .filter(path => isWithin(path, directory))
      .map(path => path.slice(directory.length + 1)),
};

function resolvePart(part) {
  return part.data.startsWith(WRAP_PREFIX)
    ? {...part, data: readFile(part.data.slice(WRAP_PREFIX.length))}
    : part;
}

async function sendRequest(request, downloadPath) {
  const {status, headers = {}, body} = await handleRequest(request);
  if (downloadPath) {
    files.set(downloadPath, Buffer.from(body)); // Whatever the status is.
  }
  return {info: () => ({status, headers}), text: () => body.toString()};
}

function createTask(request, downloadPath) {
  let onProgress;
  let cancel;
  const task = new Promise((resolve, reject) => {
    const reportProgress = (sent, total) => onProgress?.(sent, total);
    cancel = () => reject(new Error('canceled'));
    sendRequest({...request, reportProgress}, downloadPath).then(
      resolve,
      reject,
    );
  });
  function progress(listener) {
    onProgress = listener;
    return task;
  }
  return Object.assign(task, {cancel, progress, uploadProgress: progress});
}

export default {
  fs,
  wrap: path => WRAP_PREFIX + path,
  config: ({path}) => ({
    fetch: (method, url, headers, parts) =>
      createTask({method, url, headers, parts: parts?.map(resolvePart)}, path),
  }),
};
