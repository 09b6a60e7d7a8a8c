import {StyleSheet} from 'react-native';
import type {Theme} from './theme';
import {useTheme} from './useTheme';

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}

/** Builds one named style for each of `tokens`, such as one for each colour. */
export function mapToStyles<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [
    name,
    toStyle(token),
  ]);
  return Object.fromEntries(entries);
}
