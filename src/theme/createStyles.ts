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
