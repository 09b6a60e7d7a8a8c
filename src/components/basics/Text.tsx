import {memo} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ThemeColors, Tone} from '../../theme/colors';
import type {TextVariant} from '../../theme/theme';
import {
  alignStyles,
  useColorStyles,
  useToneStyles,
  useVariantStyles,
} from './Text.styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function TextView({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: TextProps) {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'label' : 'text';

  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[color ?? defaultColor],
        align && alignStyles[align],
        style,
      ]}
    />
  );
});
