import {darkTheme, lightTheme} from '../theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isIllegible(pair: string[]): boolean {
  const luminances = pair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, {colors, tones}) => {
  const toneList = Object.values(tones);

  test('has legible text on every surface', () => {
    const textColors = [
      colors.text,
      colors.label,
      colors.muted,
      colors.link,
      ...toneList.map(tone => tone.foreground),
    ];
    const pairs = [colors.page, colors.card, colors.inset].flatMap(surface =>
      textColors.map(text => [text, surface]),
    );
    expect(pairs.filter(isIllegible)).toEqual([]);
  });

  test('has legible pills', () => {
    expect(
      toneList.map(tone => [tone.text, tone.background]).filter(isIllegible),
    ).toEqual([]);
  });

  test('has legible filled buttons', () => {
    expect(
      toneList.map(tone => [colors.onPrimary, tone.solid]).filter(isIllegible),
    ).toEqual([]);
  });

  test('has a legible header subtitle', () => {
    expect(isIllegible([colors.headerSubtitle, colors.header])).toBe(false);
  });
});
