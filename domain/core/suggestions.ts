/** Suggestions for free-text fields, from the values that are already in use. */
import {foldText} from './text';

const MAX_SUGGESTION_COUNT = 6;

/** The distinct `usedTexts` in their most common spelling, most used first, then the unused `defaults`. */
export function rankByUse(
  usedTexts: readonly string[],
  defaults: readonly string[] = [],
): string[] {
  const counts = new Map(defaults.map(text => [text, 0]));
  for (const text of usedTexts) {
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  const spellings = new Map<string, string>();
  const rankedEntries = Array.from(counts).sort(
    ([, leftCount], [, rightCount]) => rightCount - leftCount,
  );
  for (const [text] of rankedEntries) {
    const foldedText = foldText(text);
    if (foldedText !== '' && !spellings.has(foldedText)) {
      spellings.set(foldedText, text);
    }
  }
  return Array.from(spellings.values());
}

export function listSuggestions(
  rankedTexts: readonly string[],
  typedText: string,
): string[] {
  const foldedText = foldText(typedText);
  return rankedTexts
    .filter(text => text !== typedText && foldText(text).includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
