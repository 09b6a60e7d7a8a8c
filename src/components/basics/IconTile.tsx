import {memo} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {getInitials} from './getInitials';
import {Icon, type IconName} from './Icon';
import {sizeStyles, useToneStyles} from './IconTile.styles';
import {Text} from './Text';

export interface IconTileProps {
  icon?: IconName;
  /** A person's or company's name, shown as initials when there is no `icon`. */
  initialsOf?: string;
  tone?: Tone;
  size?: keyof typeof sizeStyles;
}

export const IconTile = memo(function IconTileView({
  icon,
  initialsOf = '',
  tone = 'blue',
  size = 48,
}: IconTileProps) {
  const toneStyles = useToneStyles();
  const {colors} = useTheme();

  return (
    <View aria-hidden style={[sizeStyles[size], toneStyles[tone]]}>
      {icon ? (
        <Icon
          name={icon}
          size={Math.max(20, size / 2)}
          color={colors.onPrimary}
        />
      ) : (
        <Text
          variant={size > 48 ? 'heading' : 'button'}
          color="onPrimary"
          allowFontScaling={false}>
          {getInitials(initialsOf)}
        </Text>
      )}
    </View>
  );
});
