/**
 * A JSON response in parts, of which some are sent to many clients. A shared
 * part is compressed once: deflate streams that end in a sync flush can be
 * joined into one, so a response costs little more than a copy.
 */
import {constants, deflateRawSync, gzipSync} from 'node:zlib';
import type {Response} from 'express';
import {
  combineChecksums,
  createPartChecksum,
  type PartChecksum,
} from './checksums';

/** The fixed header of RFC 1952. */
const GZIP_HEADER = gzipSync('').subarray(0, 10);
const FINAL_DEFLATE_BLOCK = deflateRawSync('');

export interface SharedPart extends PartChecksum {
  content: Buffer;
  deflated: Buffer;
}

export function createSharedPart(text: string): SharedPart {
  const content = Buffer.from(text);
  const deflated = deflateRawSync(content, {
    level: constants.Z_BEST_SPEED,
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  return {content, deflated, ...createPartChecksum(content)};
}

function joinAsGzip(parts: SharedPart[]): Buffer {
  const byteCount = parts.reduce((sum, {content}) => sum + content.length, 0);
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(combineChecksums(parts), 0);
  trailer.writeUInt32LE(byteCount, 4);
  return Buffer.concat([
    GZIP_HEADER,
    ...parts.map(part => part.deflated),
    FINAL_DEFLATE_BLOCK,
    trailer,
  ]);
}

export class EncodedJson {
  /** No two strings are adjacent. */
  private readonly parts: (string | SharedPart)[] = [];

  append(part: string | SharedPart): void {
    const lastPart = this.parts.at(-1);
    if (typeof part === 'string' && typeof lastPart === 'string') {
      this.parts[this.parts.length - 1] = lastPart + part;
    } else {
      this.parts.push(part);
    }
  }

  /** Without a shared part, compression is left to the middleware. */
  send(response: Response): void {
    const hasSharedPart = this.parts.some(part => typeof part !== 'string');
    response.type('json');
    if (hasSharedPart && response.req.acceptsEncodings('gzip')) {
      const parts = this.parts.map(part =>
        typeof part === 'string' ? createSharedPart(part) : part,
      );
      response.set('Content-Encoding', 'gzip').send(joinAsGzip(parts));
    } else {
      const contents = this.parts.map(part =>
        typeof part === 'string' ? Buffer.from(part) : part.content,
      );
      response.send(Buffer.concat(contents));
    }
  }
}
