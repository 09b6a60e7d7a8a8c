import {Duplex} from 'node:stream';
import {huaweiDialect} from '../huawei/huaweiDialect';
import {command} from '../ssh/command';
import {ShellSession} from '../ssh/ShellSession';

/** Runs `display ont info` on a shell that prints `output` and then disconnects. */
async function runWithOutput(output: string, receivedInput: string[] = []) {
  const stream = new Duplex({
    read() {},
    write(chunk, _encoding, callback) {
      receivedInput.push(String(chunk));
      stream.push(output);
      setImmediate(() => stream.destroy());
      callback();
    },
  });
  const shell = new ShellSession(
    stream,
    huaweiDialect,
    new AbortController().signal,
  );
  stream.push('\r\nOLT-1#');
  await shell.waitForPrompt();
  return (await shell.run(command`display ont info`)).trim();
}

test('accepts an echo that the terminal wrapped', async () => {
  expect(
    await runWithOutput('display o \x1b[1Dnt info\r\nvalue\r\nOLT-1#'),
  ).toBe('value');
});

test('ignores a message that follows the prompt', async () => {
  expect(
    await runWithOutput('display ont info\r\nvalue\r\nOLT-1#\r\nData saved'),
  ).toBe('value');
});

test('does not end a reply at a line that resembles a prompt', async () => {
  expect(
    await runWithOutput('display ont info\r\nflat#\r\nvalue\r\nOLT-1#'),
  ).toBe('flat#\nvalue');
});

test('fails when the connection ends before the prompt', async () => {
  await expect(
    runWithOutput('display ont info\r\nvalue\r\n'),
  ).rejects.toMatchObject({code: 'olt_unreachable'});
});

test('fails on the reply to another command', async () => {
  await expect(
    runWithOutput('display version\r\nvalue\r\nOLT-1#'),
  ).rejects.toMatchObject({code: 'olt_reply_unrecognized'});
});

test('never confirms a question that follows a command', async () => {
  const receivedInput = [];
  await runWithOutput(
    'display ont info\r\nReboot? (YES/NO):',
    receivedInput,
  ).catch(() => {});
  expect(receivedInput).toEqual(['display ont info\r']);
});
