import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import {memo} from 'react';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour value from the theme. Takes precedence over `tone`. */
  color?: string;
}

/** Hidden from screen readers: the control around it carries the label. */
export const Icon = memo(function IconView({
  name,
  size = 20,
  tone = 'slate',
  color,
}: IconProps) {
  const {tones} = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].foreground}
    />
  );
});
