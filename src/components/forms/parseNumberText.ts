const INTEGER_PATTERN = /^[+-]?\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Reads a typed number: null when blank, NaN when malformed. Keypads differ, so
 * both the comma and the point are decimal separators, and neither groups digits.
 */
export function parseNumberText(
  text: string,
  {allowsDecimals = false} = {},
): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  if (normalizedText === '') {
    return null;
  }
  const pattern = allowsDecimals ? DECIMAL_PATTERN : INTEGER_PATTERN;
  return pattern.test(normalizedText) ? Number(normalizedText) : NaN;
}
