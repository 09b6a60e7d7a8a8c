import {
  darkColors,
  darkGradients,
  darkTones,
  lightColors,
  lightGradients,
  lightTones,
} from './colors';

/** One family per weight, named by PostScript name. Never set `fontWeight`. */
const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  semiBold: 'Roboto-SemiBold',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Medium',
};

function defineTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

const typography = {
  figure: defineTextStyle(fonts.bold, 30, 36, -0.5),
  title: defineTextStyle(fonts.bold, 28, 34, -0.5),
  heading: defineTextStyle(fonts.bold, 22, 28, -0.3),
  cardTitle: defineTextStyle(fonts.bold, 18, 24, -0.3),
  itemTitle: defineTextStyle(fonts.bold, 17, 22, -0.2),
  button: defineTextStyle(fonts.bold, 16, 22),
  body: defineTextStyle(fonts.regular, 16, 22),
  bodyStrong: defineTextStyle(fonts.semiBold, 16, 22),
  value: defineTextStyle(fonts.semiBold, 14, 20),
  secondary: defineTextStyle(fonts.regular, 14, 19),
  caption: defineTextStyle(fonts.medium, 12, 16),
  pill: defineTextStyle(fonts.semiBold, 12, 16),
  mono: defineTextStyle(fonts.mono, 14, 20),
};

export type TextVariant = keyof typeof typography;

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  gradients: lightGradients,
  fonts,
  typography,
  /** Base of every text input. Its container draws the focus ring, so the outline is off. */
  textInput: {
    fontFamily: fonts.regular,
    fontSize: 16,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  } as const,
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24},
  radius: {inset: 8, control: 12, card: 16, dialog: 20, header: 24, pill: 999},
  sizes: {touchTarget: 48, sideBar: 210, listPane: 420, page: 1200},
  shadows: {
    card: '0 3px 12px rgba(15, 23, 42, 0.07)',
    header: '0 4px 8px rgba(15, 23, 42, 0.15)',
    floating: '0 6px 16px rgba(15, 23, 42, 0.3)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  gradients: darkGradients,
  shadows: {
    card: '0 3px 12px rgba(0, 0, 0, 0.2)',
    header: '0 4px 8px rgba(0, 0, 0, 0.3)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};
