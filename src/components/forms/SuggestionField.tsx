import type {FieldValues} from 'react-hook-form';
import {listSuggestions} from '../../../domain/core/suggestions';
import {useTranslation} from '../../i18n/useTranslation';
import {Column} from '../basics/layout';
import {FilterChips} from '../controls/FilterChips';
import {Input, type InputProps} from './Input';
import {useFormField, type FieldProps} from './useFormField';

interface SuggestionFieldProps<Values extends FieldValues>
  extends FieldProps<Values>,
    Pick<InputProps, 'kind'> {
  /** The best first. Those that contain the typed text are offered. */
  candidates: readonly string[];
}

/** A text field with chips that fill it in. */
export function SuggestionField<Values extends FieldValues>({
  form,
  name,
  candidates,
  ...inputProps
}: SuggestionFieldProps<Values>) {
  const {t} = useTranslation();
  const {value, onChange, inputRef, error} = useFormField(form, name);
  const suggestions = listSuggestions(candidates, value);

  return (
    <Column gap="xs">
      <Input
        {...inputProps}
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={form.submit}
        error={error}
      />
      {suggestions.length > 0 && (
        <FilterChips<string>
          wrap
          label={t('common.suggestions')}
          options={suggestions.map(text => ({value: text, label: text}))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
