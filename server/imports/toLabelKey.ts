import {foldText} from '../../domain/core/text';

/** The same for "CTO-01", "cto 1" and "CTO001", but not for "1-11" and "11-1". */
export function toLabelKey(label: string): string {
  const tokens = foldText(label).match(/\d+|\p{L}+/gu) ?? [label];
  return tokens.map(token => token.replace(/^0+(?=\d)/, '')).join(' ');
}
