/**
 * A GPON serial is 8 bytes: a 4-character ASCII vendor prefix and 4 binary
 * bytes. Labels and OLTs print it either in 12 characters (`HWTCCB8FBDB4`) or
 * as 16 hexadecimal digits (`48575443CB8FBDB4`). Records hold the first form.
 */
const VENDOR_FORM = /^[A-Z0-9]{4}[0-9A-F]{8}$/;
const HEXADECIMAL_FORM = /^[0-9A-F]{16}$/;
const SEPARATORS = /[\s:.\u2010-\u2015-]/g;

function decodeVendorPrefix(hexadecimalPrefix: string): string {
  return hexadecimalPrefix.replace(/../g, byte =>
    String.fromCharCode(parseInt(byte, 16)),
  );
}

/** Returns the 12-character form of either spelling, or null if `text` is not a serial. */
export function normalizeOnuSerial(text: string): string | null {
  const compactText = text.replace(SEPARATORS, '').toUpperCase();
  const serial = HEXADECIMAL_FORM.test(compactText)
    ? decodeVendorPrefix(compactText.slice(0, 8)) + compactText.slice(8)
    : compactText;
  return VENDOR_FORM.test(serial) ? serial : null;
}

/** Converts a normalized `serial` to its 16 hexadecimal digits. */
export function formatOnuSerialAsHex(serial: string): string {
  const hexadecimalPrefix = serial
    .slice(0, 4)
    .replace(/./g, character => character.charCodeAt(0).toString(16));
  return hexadecimalPrefix.toUpperCase() + serial.slice(4);
}
