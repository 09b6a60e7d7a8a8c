import type {FieldValues} from 'react-hook-form';
import {parseCoordinates} from '../../../../domain/core/parseCoordinates';
import {Input, useFormField, type FieldProps} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';

/** A text field for a latitude and a longitude, typed together or pasted as a map link. */
export function CoordinatesField<Values extends FieldValues>({
  form,
  name,
  isOptional,
}: Pick<FieldProps<Values>, 'form' | 'name' | 'isOptional'>) {
  const {t} = useTranslation();

  function validateText(text: string) {
    if (isOptional && text.trim() === '') {
      return true;
    }
    const parsed = parseCoordinates(text);
    return parsed.ok || describeProblem(t, parsed.problem);
  }

  const {value, onChange, inputRef, error} = useFormField(form, name, {
    validate: validateText,
  });

  return (
    <Input
      isOptional={isOptional}
      ref={inputRef}
      label={t('customers.location.coordinates')}
      hint={t('customers.location.coordinatesHint')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={form.submit}
      error={error}
    />
  );
}
