import {OltError} from '../OltError';
import {splitLines} from '../replyParsing';
import type {ShellDialect} from '../ssh/ShellSession';

/** Worded as a failure, but means an empty result. Its number varies by firmware. */
export const EMPTY_RESULT =
  /^ *%Code \d+-\w+ ?: No related information to show\.? *$/m;

function findFailure(reply: string): OltError | null {
  const line = splitLines(reply).find(
    text => /^%(Error|Code)/.test(text) && !EMPTY_RESULT.test(text),
  );
  if (!line) {
    return null;
  }
  if (/bad password/i.test(line)) {
    return new OltError('olt_login_refused', line);
  }
  return new OltError(
    /busy/i.test(line) ? 'olt_busy' : 'olt_command_refused',
    line,
  );
}

/** `enablePassword` answers the prompt of `enable` and no other. */
export function createZteDialect(enablePassword: string): ShellDialect {
  return {
    interactions: [
      {pattern: /--More-- *$/, answer: ' '},
      {
        pattern: /(?<=^\s*enable\s+)Password: *$/,
        answer: `${enablePassword}\r`,
      },
    ],
    findFailure,
  };
}
