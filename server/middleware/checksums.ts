/** The CRC-32 of joined buffers without reading them again, as zlib's `crc32_combine`, which Node does not expose. */
/* eslint-disable no-bitwise */
import {crc32} from 'node:zlib';

/** A CRC is a polynomial over GF(2), whose highest bit is the coefficient of x^0. */
const ONE = 0x80000000;
const CRC_POLYNOMIAL = 0xedb88320;

export interface PartChecksum {
  crc: number;
  /** Appending the part multiplies the CRC of the preceding bytes by this. */
  factor: number;
}

/** The product of `left` and `right`, modulo `CRC_POLYNOMIAL`. */
function multiplyPolynomials(left: number, right: number): number {
  let product = 0;
  let term = right;
  for (let bit = ONE; bit !== 0; bit >>>= 1) {
    product ^= left & bit ? term : 0;
    term = (term >>> 1) ^ (term & 1 ? CRC_POLYNOMIAL : 0);
  }
  return product;
}

export function createPartChecksum(content: Buffer): PartChecksum {
  const crc = crc32(content);
  return {crc, factor: crc32(content, ONE) ^ crc};
}

export function combineChecksums(parts: readonly PartChecksum[]): number {
  let checksum = 0;
  for (const {crc, factor} of parts) {
    checksum = multiplyPolynomials(checksum, factor) ^ crc;
  }
  return checksum >>> 0;
}
