import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import {createClipboard} from '../createClipboard';
import {createKeyValueStorage} from '../../phone/createKeyValueStorage';

let clipboardText: string;
let enterForeground: () => void;
const writeText = jest.fn(async (text: string) => {
  clipboardText = text;
});

const launchClipboard = () =>
  createClipboard({
    writeText,
    onForeground: listener => (enterForeground = listener),
    storage: createKeyValueStorage('device'),
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  clearAllMockStorages();
});

test('a secret is cleared after 60 s', async () => {
  await launchClipboard().copySecret('secret');
  await jest.advanceTimersByTimeAsync(59_999);
  expect(clipboardText).toBe('secret');
  await jest.advanceTimersByTimeAsync(1);
  expect(clipboardText).toBe('');
});

test('text copied after a secret is kept', async () => {
  const clipboard = launchClipboard();
  await clipboard.copySecret('secret');
  await clipboard.copyText('username');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(clipboardText).toBe('username');
});

test('a refused clear is retried on return to the foreground', async () => {
  await launchClipboard().copySecret('secret');
  writeText.mockRejectedValueOnce(new Error('Document is not focused'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(clipboardText).toBe('secret');
  enterForeground();
  expect(clipboardText).toBe('');
});

test('a secret is cleared at launch when the app was killed before the deadline', async () => {
  await launchClipboard().copySecret('secret');
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 120_000);
  launchClipboard();
  await jest.advanceTimersByTimeAsync(1);
  expect(clipboardText).toBe('');
});

test('a refused copy resolves to false', async () => {
  writeText.mockRejectedValueOnce(new Error('Not allowed'));
  expect(await launchClipboard().copySecret('secret')).toBe(false);
});
