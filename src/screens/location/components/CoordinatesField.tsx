import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getCoordinates} from '../../../../domain/core/geo';
import {parseCoordinates} from '../../../../domain/customers/parseCoordinates';
import {Input, useFormField, type FieldProps} from '../../../components';

interface CoordinateFields {
  lat: number | null;
  lng: number | null;
}

/** Six decimals resolve about 10 cm. */
const DECIMAL_COUNT = 6;

export function toCoordinatesText(
  record: CoordinateFields | undefined,
): string {
  const coordinates = record && getCoordinates(record);
  return coordinates
    ? [coordinates.lat, coordinates.lng]
        .map(degrees => degrees.toFixed(DECIMAL_COUNT))
        .join(', ')
    : '';
}

export function toCoordinateFields(text: string): CoordinateFields {
  return parseCoordinates(text) ?? {lat: null, lng: null};
}

/** An optional text field for a latitude and a longitude, typed or pasted together. */
export function CoordinatesField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const {t} = useTranslation();
  const {value, onChange, inputRef, error} = useFormField(form, name, {
    validate: (text: string) =>
      text.trim() === '' ||
      parseCoordinates(text) !== null ||
      t('customers.location.invalidCoordinates'),
  });

  return (
    <Input
      isOptional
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
