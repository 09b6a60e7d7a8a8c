import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './Touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** False for controls that draw their own disabled look, to keep its text legible. */
  dimsWhenDisabled?: boolean;
}

/** A `Pressable` with the button role and the shared pressed and disabled looks. */
export function Touchable({
  style,
  disabled,
  dimsWhenDisabled = true,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
    />
  );
}
