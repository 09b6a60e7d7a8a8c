import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from './theme';

export function createPaperTheme({
  isDark,
  colors,
  tones,
  fonts,
}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: fonts.regular}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.link,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.label,
      outline: colors.inputBorder,
      outlineVariant: colors.rule,
      error: tones.red.foreground,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
  tones,
  fonts,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.header,
      text: colors.text,
      border: colors.border,
      notification: tones.red.solid,
    },
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
      bold: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
    },
  };
}
