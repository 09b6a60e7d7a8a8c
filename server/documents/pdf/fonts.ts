import {readFileSync} from 'node:fs';
import {create as parseFont, type Font} from 'fontkit';

/** After a line break, or after the space between two words. */
const WORD_BOUNDARY = /(?<=\n)|(?<=[\p{L}\p{N}.,] )(?=[\p{L}\p{N}])/u;
const OVERLONG_WORD = /.{300}(?=.)/gu;

function loadFont(modulePath: string): Font {
  return parseFont(readFileSync(require.resolve(modulePath))) as Font;
}

/** Parsed once per process: parsing takes longer than drawing a whole invoice. */
export const FONTS = {
  regular: loadFont(
    '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  ),
  bold: loadFont('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
};

/** PDFKit needs quadratic time and memory to wrap one word, so a very long one is split first. */
function splitOverlongWords(text: string): string {
  return text
    .split(WORD_BOUNDARY)
    .map(word => word.replace(OVERLONG_WORD, '$&\n'))
    .join('');
}

/** Replaces the white space and removes the invisible characters that the fonts would print as boxes. */
export function toPrintableText(text: string): string {
  const visibleText = text
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(/\u202f/g, '\u00a0')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu, '');
  return splitOverlongWords(visibleText);
}

export function isPrintable(text: string): boolean {
  return FONTS.regular
    .glyphsForString(toPrintableText(text))
    .every(glyph => glyph.id !== 0);
}
