import {useContext} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {Spinner} from '../feedback/Spinner';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import {useStyles} from './IconButton.styles';
import {usePressHandler, type PressProps} from './usePressHandler';

interface IconButtonProps extends PressProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  /** A round, raised button for use over a map or photo. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  tone = 'blue',
  isFloating,
  style,
  ...pressProps
}: IconButtonProps) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const isOnHeader = useContext(IsOnHeaderContext);
  const {handlePress, isBusy, isDisabled, disabledReason} =
    usePressHandler(pressProps);
  const color = isOnHeader ? colors.onPrimary : tones[tone].foreground;

  return (
    <Touchable
      aria-label={disabledReason ? `${label}. ${disabledReason}` : label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isFloating && styles.floating, style]}>
      <View style={[styles.face, isOnHeader && styles.headerFace]}>
        {isBusy ? (
          <Spinner size={20} color={color} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
    </Touchable>
  );
}
