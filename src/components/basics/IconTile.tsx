import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {getInitials} from './getInitials';
import {Icon, type IconName} from './Icon';
import {useStyles} from './IconTile.styles';
import {Text} from './Text';

export interface IconTileProps {
  icon?: IconName;
  /** A person's or company's name, shown as initials when there is no `icon`. */
  initialsOf?: string;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  initialsOf = '',
  tone = 'blue',
  size = 48,
}: IconTileProps) {
  const styles = useStyles();
  const {tones, colors} = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: tones[tone].solid,
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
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
}
