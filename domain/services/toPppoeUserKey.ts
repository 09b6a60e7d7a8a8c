import {normalizeLine} from '../core/text';

/** The same for PPPoE users that differ only in case. Accents and punctuation count. */
export function toPppoeUserKey(pppoeUser = ''): string {
  return normalizeLine(pppoeUser).toLowerCase();
}
