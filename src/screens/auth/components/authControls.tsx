import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  Column,
  Icon,
  Spinner,
  Text,
  Touchable,
  type IconName,
} from '../../../components';
import {useTheme} from '../../../theme/useTheme';
import {
  BUTTON_TEXT_COLOR,
  PLACEHOLDER_COLOR,
  useStyles,
} from '../SignInScreen.styles';

export function AuthField({
  icon,
  label,
  style,
  ...inputProps
}: TextInputProps & {icon: IconName; label: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name={icon} size={22} color={colors.onPrimary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={PLACEHOLDER_COLOR}
        cursorColor={colors.onPrimary}
        enterKeyHint="go"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
      />
    </View>
  );
}

interface AuthButtonProps {
  label: string;
  onPress: () => unknown;
}

export function AuthButton({
  label,
  isBusy,
  onPress,
}: AuthButtonProps & {isBusy?: boolean}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.button}>
      {isBusy && <Spinner size={18} color={BUTTON_TEXT_COLOR} />}
      <Text variant="button" align="center" style={styles.buttonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function AuthLink({
  prefix,
  label,
  onPress,
}: AuthButtonProps & {prefix?: string}) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="secondary" color="onPrimary" align="center">
        {prefix && `${prefix} · `}
        <Text variant="value" color="onPrimary">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

export function AuthMessage({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Column gap="xs">
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        color="onPrimary"
        align="center">
        {title}
      </Text>
      <Text color="onPrimary" align="center">
        {message}
      </Text>
    </Column>
  );
}
