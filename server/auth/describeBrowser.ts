import Bowser from 'bowser';
import {MAX_LINE_LENGTH} from '../../domain/core/fields';

/** A device name such as "Chrome, Windows". Empty if `userAgent` names neither. */
export function describeBrowser(userAgent: string): string {
  if (!userAgent) {
    return '';
  }
  const {browser, os} = Bowser.parse(userAgent.slice(0, MAX_LINE_LENGTH));
  return [browser.name, os.name].filter(Boolean).join(', ');
}
