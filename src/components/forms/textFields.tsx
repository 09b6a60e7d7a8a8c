import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Platform, type TextInputProps} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {Input, type InputProps} from './Input';
import {parseNumberText} from './parseNumberText';
import {useFormField, type FieldProps} from './useFormField';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** Enter submits the form, except in a multiline field. */
export function TextField<Values extends FieldValues>({
  form,
  name,
  ...inputProps
}: TextFieldProps<Values>) {
  const {value, onChange, inputRef, error} = useFormField(form, name);
  return (
    <Input
      onSubmitEditing={inputProps.multiline ? undefined : form.submit}
      {...inputProps}
      ref={inputRef}
      value={value ?? ''}
      onChangeText={onChange}
      error={error}
    />
  );
}

/** The numeric keypads of iOS have no minus key. */
const SIGNED_KEYPAD: TextInputProps = {
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
  }),
};

type NumberFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  allowsDecimals?: boolean;
  allowsNegative?: boolean;
};

/** The field's value is a number, or null while it is blank. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  allowsDecimals,
  allowsNegative,
  ...inputProps
}: NumberFieldProps<Values>) {
  const {t} = useTranslation();
  const {value, onChange, inputRef, error} = useFormField(form, name, {
    validate: number =>
      !Number.isNaN(number) ||
      t(allowsDecimals ? 'common.invalidDecimal' : 'common.invalidInteger'),
  });
  const [typedText, setTypedText] = useState('');
  // The typed text, such as "1,", stays on screen unless the form sets another value.
  const isTypedValue = Object.is(
    parseNumberText(typedText, {allowsDecimals}),
    value ?? null,
  );
  const unsignedKeypad: TextInputProps = {
    inputMode: allowsDecimals ? 'decimal' : 'numeric',
  };

  return (
    <Input
      {...(allowsNegative ? SIGNED_KEYPAD : unsignedKeypad)}
      onSubmitEditing={form.submit}
      {...inputProps}
      ref={inputRef}
      value={isTypedValue ? typedText : String(value ?? '')}
      onChangeText={text => {
        setTypedText(text);
        onChange(parseNumberText(text, {allowsDecimals}));
      }}
      error={error}
    />
  );
}
