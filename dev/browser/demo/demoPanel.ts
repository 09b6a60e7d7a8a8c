/** The bar above the demo: its test logins, the sign-in code and the fault switch. */
import {DEMO_LOGINS} from '../../demo/logins';
import type {Fault, FaultTarget} from '../../memoryApi/injectFaults';
import type {SignInChallenge} from '../../memoryApi/MemoryAuth';
import './demoPanel.css';

/** Shorter than the real 20 s, but long enough to show the spinner. */
const TIMEOUT_DELAY_MS = 3000;

export function listLogins(): void {
  for (const {email, group} of Object.values(DEMO_LOGINS)) {
    const item = document.createElement('li');
    item.textContent = `${email} (${group})`;
    document.querySelector('#demo-panel ul')!.append(item);
  }
}

export function showSignInCode({code}: SignInChallenge): void {
  document.querySelector('#demo-panel output')!.textContent = `Code ${code}`;
}

/** Applies the selected fault to the requests that its option group names. */
export async function chooseFault({isWrite}: FaultTarget) {
  const option = document.querySelector<HTMLOptionElement>(
    '#demo-panel option:checked',
  )!;
  if (!option.value || (option.closest('[data-writes-only]') && !isWrite)) {
    return undefined;
  }
  if (option.value === 'timeout') {
    await new Promise(resolve => setTimeout(resolve, TIMEOUT_DELAY_MS));
  }
  return option.value as Fault;
}
