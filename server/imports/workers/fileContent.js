/**
 * Shared by the worker scripts. They are plain JavaScript because Node loads
 * them from this directory, outside the server's bundle.
 */
const {Buffer} = require('node:buffer');
const {parentPort, workerData} = require('node:worker_threads');
const {unzipSync} = require('fflate');

const ZIP_SIGNATURE = '504b0304';

class FileRefusedError extends Error {
  constructor(code, params) {
    super(`File refused with ${code}`);
    this.problem = {code, params};
  }
}

function isZipArchive(bytes) {
  return Buffer.from(bytes.subarray(0, 4)).toString('hex') === ZIP_SIGNATURE;
}

/** Unpacks the entries that match `namePattern`, none beyond its declared size. */
function unpackArchive(bytes, namePattern) {
  const {maxBytes} = workerData;
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({name, size, originalSize}) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > maxBytes) {
        throw new FileRefusedError('too_large', {maxBytes});
      }
      return namePattern.test(name);
    },
  });
}

/** Refuses `xml` before it is parsed if `rowMarker` occurs over `maxCount` times. */
function checkRowCount(xml, rowMarker, maxCount) {
  let offset = xml.indexOf(rowMarker);
  for (let count = 1; offset >= 0; count++) {
    if (count > maxCount) {
      throw new FileRefusedError('too_many_rows', {max: workerData.maxRows});
    }
    offset = xml.indexOf(rowMarker, offset + 1);
  }
}

/** Posts the `Result` of `readContent`. A parser's exception becomes `failureCode`. */
function postResult(readContent, failureCode) {
  try {
    parentPort.postMessage({ok: true, value: readContent(workerData.content)});
  } catch (error) {
    const problem =
      error instanceof FileRefusedError ? error.problem : {code: failureCode};
    parentPort.postMessage({ok: false, problem});
  }
}

module.exports = {
  checkRowCount,
  isZipArchive,
  postResult,
  unpackArchive,
};
