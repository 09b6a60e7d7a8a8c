import {SECRET_CLIPBOARD_TTL_MS, type Clipboard} from '../Device';
import type {KeyValueStorage} from '../KeyValueStorage';
import {isFulfilled} from './isFulfilled';

const DEADLINE_KEY = 'clipboardDeadline';

interface ClipboardOptions {
  writeText: (text: string) => Promise<void>;
  /** Registers a listener for the app's return to the foreground. */
  onForeground: (listener: () => void) => void;
  storage: KeyValueStorage;
}

/**
 * Timers stop in the background and an unfocused page cannot write, so the
 * deadline is also checked on each return to the foreground and at launch.
 * The clipboard is cleared without reading it: a read shows a prompt on iOS.
 */
export function createClipboard(options: ClipboardOptions): Clipboard {
  const {writeText, onForeground, storage} = options;
  let deadline: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function setDeadline(nextDeadline: number | null) {
    deadline = nextDeadline;
    clearTimeout(timer);
    if (deadline === null) {
      return storage.removeMany([DEADLINE_KEY]);
    }
    timer = setTimeout(clearClipboard, Math.max(0, deadline - Date.now()));
    return storage.setMany({[DEADLINE_KEY]: String(deadline)});
  }

  async function copyUntil(text: string, nextDeadline: number | null) {
    const isCopied = await isFulfilled(writeText(text));
    if (isCopied) {
      // If the deadline cannot be stored, the timer still clears the clipboard.
      await isFulfilled(setDeadline(nextDeadline));
    }
    return isCopied;
  }

  function clearClipboard() {
    void copyUntil('', null);
  }

  async function restoreDeadline() {
    const {[DEADLINE_KEY]: stored} = await storage.getMany([DEADLINE_KEY]);
    if (stored && deadline === null) {
      await setDeadline(Number(stored));
    }
  }

  void isFulfilled(restoreDeadline());
  onForeground(() => {
    if (deadline !== null && deadline <= Date.now()) {
      clearClipboard();
    }
  });

  return {
    copyText: text => copyUntil(text, null),
    copySecret: text => copyUntil(text, Date.now() + SECRET_CLIPBOARD_TTL_MS),
  };
}
