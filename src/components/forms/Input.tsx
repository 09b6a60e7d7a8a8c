import {memo, useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../basics/Text';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './FieldFrame.styles';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** The keypad and text assistance for each kind of content. */
export const INPUT_KINDS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email'},
  phone: {inputMode: 'tel'},
  url: {...VERBATIM, inputMode: 'url'},
  decimal: {inputMode: 'decimal'},
  code: {...VERBATIM, autoComplete: 'off'},
  password: {...VERBATIM, autoComplete: 'new-password', secureTextEntry: true},
} satisfies Record<string, TextInputProps>;

export interface InputProps
  extends FieldFrameProps,
    Omit<TextInputProps, 'style'> {
  /** `code` is for serials and usernames, and is set in the monospace font. */
  kind?: keyof typeof INPUT_KINDS;
  /** A unit, or an `IconButton`, at the end of the box. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input that belongs to no form. In a form, use `TextField`. */
export const Input = memo(function InputView({
  label,
  isLabelHidden,
  hint,
  error,
  isOptional,
  kind = 'text',
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useFieldStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...{label, isLabelHidden, hint, error, isOptional}}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          // iOS moves a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={inputProps.numberOfLines !== undefined}
          {...INPUT_KINDS[kind]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            kind === 'code' && styles.monoInput,
            inputProps.readOnly && styles.readOnlyInput,
          ]}
        />
        {typeof suffix === 'string' ? (
          <Text color="label" style={styles.suffix}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
});
