import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ThemeColors, Tone} from '../../theme/colors';
import type {TextVariant} from '../../theme/theme';
import {useTheme} from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: TextProps) {
  const {typography, colors, tones} = useTheme();
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'label' : 'text';
  const colorStyle = {
    color: tone ? tones[tone].foreground : colors[color ?? defaultColor],
    textAlign: align,
  };

  return (
    <NativeText
      {...textProps}
      style={[typography[variant], colorStyle, style]}
    />
  );
}
