import {on} from 'node:events';
import type {Duplex} from 'node:stream';
import {stripVTControlCharacters} from 'node:util';
import {assertReply, OltError} from '../OltError';
import type {Command} from './command';

/** A pager or question, matched at the end of the output, and its answer. */
interface Interaction {
  pattern: RegExp;
  answer: string;
}

/** What differs between the vendors' command lines. */
export interface ShellDialect {
  interactions: Interaction[];
  /** Answered only before the first prompt, so they can never confirm a command. */
  loginInteractions?: Interaction[];
  /** Returns the failure that `reply` reports, if any. */
  findFailure(reply: string): OltError | null;
}

const MAX_REPLY_LENGTH = 2_000_000;
const INTERACTION_WINDOW_LENGTH = 1000;
const PROMPT_LINE =
  /^(?<hostName>\w[\w.@:/-]*)(\([^)\n]*\))?(?<terminator>[>#]) *$/gm;

/** Removes colours, cursor movements, backspaces and carriage returns. */
function stripTerminalControls(output: string): string {
  return stripVTControlCharacters(output).replace(/[\r\0\b]/g, '');
}

/**
 * Runs commands on an interactive shell, one at a time. A reply is complete
 * only when the OLT's own prompt follows it, so a cut reply never reaches a
 * parser.
 */
export class ShellSession {
  /** Whether the last prompt ended in `#`. */
  isPrivileged = false;
  private hostName: string | null = null;
  private readonly chunks: AsyncIterator<unknown[]>;

  constructor(
    private readonly stream: Duplex,
    private readonly dialect: ShellDialect,
    private readonly signal: AbortSignal,
  ) {
    stream.setEncoding('utf8');
    this.chunks = on(stream, 'data', {signal, close: ['close']});
  }

  /** Reads the login banner and learns the host name from the first prompt. */
  async waitForPrompt(): Promise<void> {
    this.throwReportedFailure(await this.readUntilPrompt(''));
  }

  /** Returns the output between the echo of `commandLine` and the next prompt. */
  async run(commandLine: Command): Promise<string> {
    this.stream.write(`${commandLine}\r`);
    const reply = await this.readUntilPrompt(commandLine);
    this.throwReportedFailure(reply);
    return reply;
  }

  /** Runs a command that prints nothing when it succeeds. */
  async runExpectingNoOutput(commandLine: Command): Promise<void> {
    const reply = await this.run(commandLine);
    assertReply(reply.trim() === '', commandLine);
  }

  /** Runs a terminal setting that some accounts and firmware versions refuse. */
  async runOptional(commandLine: Command): Promise<void> {
    try {
      await this.run(commandLine);
    } catch (error) {
      if (
        !(error instanceof OltError && error.code === 'olt_command_refused')
      ) {
        throw error;
      }
    }
  }

  private throwReportedFailure(reply: string): void {
    const failure = this.dialect.findFailure(reply);
    if (failure) {
      throw failure;
    }
  }

  private async readUntilPrompt(commandLine: string): Promise<string> {
    let output = '';
    for (;;) {
      const chunk = await this.readChunk();
      if (chunk === null) {
        // An OLT that refuses a session prints the reason and disconnects.
        this.throwReportedFailure(stripTerminalControls(output));
        throw new OltError('olt_unreachable');
      }
      output = this.answerInteraction(output + chunk);
      assertReply(output.length <= MAX_REPLY_LENGTH, 'reply length');
      const reply = this.cutAtPrompt(stripTerminalControls(output));
      if (reply !== null) {
        return removeEcho(reply, commandLine);
      }
    }
  }

  /** Returns null once the stream has closed or failed. */
  private async readChunk(): Promise<string | null> {
    const result = await this.chunks.next().catch(() => null);
    if (this.signal.aborted) {
      throw new OltError('olt_timeout');
    }
    return result && !result.done ? String(result.value[0]) : null;
  }

  /** Answers a pager or question that ends `output`, and removes its text. */
  private answerInteraction(output: string): string {
    const outputEnd = output.slice(-INTERACTION_WINDOW_LENGTH);
    const {interactions, loginInteractions = []} = this.dialect;
    const candidates =
      this.hostName === null
        ? [...interactions, ...loginInteractions]
        : interactions;
    for (const {pattern, answer} of candidates) {
      const match = pattern.exec(outputEnd);
      if (match) {
        this.stream.write(answer);
        return output.slice(0, -match[0].length);
      }
    }
    return output;
  }

  /** Returns the text before the prompt, or null if no prompt has arrived. */
  private cutAtPrompt(output: string): string | null {
    for (const {groups, index} of output.matchAll(PROMPT_LINE)) {
      this.hostName ??= groups?.hostName ?? null;
      if (groups?.hostName === this.hostName) {
        this.isPrivileged = groups.terminator === '#';
        return output.slice(0, index);
      }
    }
    return null;
  }
}

/**
 * Removes everything up to the last echo of `commandLine`: Huawei repeats a
 * command after a continuation prompt. Terminals wrap long lines, so the echo
 * may contain extra whitespace.
 */
function removeEcho(output: string, commandLine: string): string {
  if (commandLine === '') {
    return output;
  }
  const echoPattern = [...commandLine.replace(/ /g, '')]
    .map(character => `[${character}]`)
    .join('\\s*');
  const echoes = output.matchAll(new RegExp(`^ *${echoPattern} *$`, 'gm'));
  const lastEcho = [...echoes].at(-1);
  assertReply(lastEcho, 'command echo');
  return output.slice(lastEcho.index + lastEcho[0].length);
}
