import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ThemeColors, Tone} from '../../theme/colors';
import {createStyles, mapToStyles} from '../../theme/createStyles';
import type {TextVariant} from '../../theme/theme';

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
}

const useVariantStyles = createStyles(({typography}) => typography);

const useColorStyles = createStyles(({colors}) =>
  mapToStyles(colors, color => ({color})),
);

const useToneStyles = createStyles(({tones}) =>
  mapToStyles(tones, ({foreground}) => ({color: foreground})),
);

const alignStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
