import {OltError} from '../OltError';
import {splitLines} from '../replyParsing';
import type {ShellDialect} from '../ssh/ShellSession';

/** Replies that are worded as failures but mean an empty result. */
export const EMPTY_RESULTS = {
  autofind: /^ *Failure: (The )?automatically found ONTs do not exist\.? *$/im,
  serial: /^ *(Failure: )?The required ONT does not exist\.? *$/m,
  servicePorts: /^ *Failure: No service virtual port can be operated\.? *$/m,
  opticalInfo: /^ *Failure: The ONT is not online\.? *$/m,
};

const BUSY = /^(Failure: )?(System is busy|Reenter times have reached)/;
const LOGIN_REFUSED =
  /^(Username or password invalid|The IP address has been locked)/;
const COMMAND_REFUSED = /^(Failure:|% )/;

function findFailure(reply: string): OltError | null {
  for (const line of splitLines(reply)) {
    if (BUSY.test(line)) {
      return new OltError('olt_busy', line);
    }
    if (LOGIN_REFUSED.test(line)) {
      return new OltError('olt_login_refused', line);
    }
    if (
      COMMAND_REFUSED.test(line) &&
      !Object.values(EMPTY_RESULTS).some(pattern => pattern.test(line))
    ) {
      return new OltError('olt_command_refused', line);
    }
  }
  return null;
}

export const huaweiDialect: ShellDialect = {
  interactions: [
    {pattern: /-{4} More \( Press 'Q' to break \) -{4} *$/, answer: ' '},
    {pattern: /\{ *<cr>[^}]*\}: *$/, answer: '\r'},
  ],
  loginInteractions: [{pattern: /YES.NO.*$/, answer: 'yes\r'}],
  findFailure,
};
