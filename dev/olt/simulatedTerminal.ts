import type {Duplex} from 'node:stream';
import {setImmediate, setTimeout} from 'node:timers/promises';
import type {SimulatedCli} from './simulatedCli';

/**
 * What the OLT does instead of answering a command normally:
 * `{reply}` prints that text and does not run the command, `hang` never
 * answers, and `disconnect` runs the command and drops the connection.
 */
export type CommandFault = {reply: string} | 'hang' | 'disconnect';

/** Settings that can be changed while the simulator runs. */
export interface TerminalBehavior {
  replyDelayMs: number;
  /** Output is sent in pieces of at most this many characters. */
  chunkLength: number;
  /** The pager interrupts a reply after this many lines, even once paging is turned off. */
  pageLineCount: number;
  sessionLimit: number;
  findFault(commandLine: string): CommandFault | null;
}

async function* readCharacters(stream: Duplex): AsyncGenerator<string, void> {
  for await (const chunk of stream) {
    yield* String(chunk);
  }
}

/** Serves `cli` on `stream`, with echo and paging. Rejects when the client disconnects. */
export async function serveTerminal(
  stream: Duplex,
  cli: SimulatedCli,
  behavior: TerminalBehavior,
  commandLog: string[],
): Promise<void> {
  const characters = readCharacters(stream);

  async function readCharacter(): Promise<string> {
    const {value, done} = await characters.next();
    if (done) {
      throw new Error('The client closed the stream');
    }
    return value;
  }

  async function readLine(): Promise<string> {
    let line = '';
    while (!line.endsWith('\r')) {
      line += await readCharacter();
    }
    return line.trim();
  }

  async function printText(text: string) {
    const output = text.replace(/\n/g, '\r\n');
    for (let start = 0; start < output.length; start += behavior.chunkLength) {
      stream.write(output.slice(start, start + behavior.chunkLength));
      await setImmediate();
    }
  }

  async function printPages(reply: string) {
    const lines = reply === '' ? [] : reply.split('\n');
    while (lines.length > 0) {
      const page = lines.splice(0, behavior.pageLineCount);
      await printText(`${page.join('\n')}\n`);
      if (lines.length > 0) {
        await printText(cli.pagerPrompt);
        await readCharacter();
        await printText(cli.pagerEraser);
      }
    }
  }

  async function executeCommand(commandLine: string): Promise<string> {
    const question = cli.findQuestion(commandLine);
    if (question === null) {
      return cli.executeCommand(commandLine, null);
    }
    await printText(question);
    const answer = await readLine();
    await printText('\n');
    return cli.executeCommand(commandLine, answer);
  }

  await printText(`\n${cli.banner}\n`);
  if (cli.bannerQuestion) {
    await printText(cli.bannerQuestion);
    if ((await readLine()) !== 'yes') {
      return;
    }
  }
  for (;;) {
    await printText(`\n${cli.getPrompt()}`);
    const commandLine = await readLine();
    commandLog.push(commandLine);
    await printText(`${commandLine}\n`);
    const fault = behavior.findFault(commandLine);
    while (fault === 'hang') {
      await readCharacter();
    }
    if (fault === 'disconnect') {
      await executeCommand(commandLine);
      return;
    }
    if (behavior.replyDelayMs > 0) {
      await setTimeout(behavior.replyDelayMs);
    }
    await printPages(fault ? fault.reply : await executeCommand(commandLine));
  }
}
