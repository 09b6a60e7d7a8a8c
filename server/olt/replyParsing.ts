import {assertReply} from './OltError';

export const HORIZONTAL_RULE = /^ *-{20,} *$/m;

/** Matches a down cause: words, possibly truncated by the column width. */
export const DOWN_CAUSE_PATTERN = /^[A-Za-z][\w /().,-]*$/;

/** Returns the trimmed, non-empty lines of `text`. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Returns the named groups of `pattern`, all of which must be mandatory. */
export function matchGroups<Name extends string>(
  text: string,
  pattern: RegExp,
  subject: string,
): Record<Name, string> {
  const groups = pattern.exec(text)?.groups;
  assertReply(groups, subject);
  return groups as Record<Name, string>;
}

/** Returns the value of the only `key : value` line whose whole key is `key`. */
export function readField(text: string, key: string, pattern: RegExp): string {
  const values = splitLines(text)
    .filter(line => line.includes(':'))
    .filter(line => line.slice(0, line.indexOf(':')).trim() === key)
    .map(line => line.slice(line.indexOf(':') + 1).trim());
  const [value] = values;
  assertReply(
    value !== undefined && values.length === 1 && pattern.test(value),
    key,
  );
  return value;
}

/** Parses a validated number. The OLTs' markers for a missing value give null. */
export function parseOptionalNumber(text: string): number | null {
  return ['', '-', 'N/A'].includes(text) ? null : parseFloat(text);
}
