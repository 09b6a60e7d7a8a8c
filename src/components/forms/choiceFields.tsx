import type {FieldValues} from 'react-hook-form';
import {SwitchRow} from '../controls/MenuRow';
import type {Option} from '../controls/Option';
import {Segments} from '../controls/Segments';
import {FieldFrame} from './FieldFrame';
import {Select} from './Select';
import {useFormField, type FieldProps} from './useFormField';

interface ChoiceFieldProps<Values extends FieldValues>
  extends FieldProps<Values> {
  options: readonly Option[];
  /** Runs after the field has changed, to reset the fields that depend on it. */
  onChanged?: (value: string | null) => void;
}

interface SelectFieldProps<Values extends FieldValues>
  extends ChoiceFieldProps<Values> {
  placeholder?: string;
  emptyTitle?: string;
  disabled?: boolean;
}

/** An optional field also offers "None", which sets it to null. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  onChanged,
  ...selectProps
}: SelectFieldProps<Values>) {
  const {value, onChange, error} = useFormField(form, name);

  function changeValue(nextValue: string | null) {
    onChange(nextValue);
    onChanged?.(nextValue);
  }

  return (
    <Select<string>
      {...selectProps}
      value={value}
      error={error}
      onChange={changeValue}
      onClear={selectProps.isOptional ? () => changeValue(null) : undefined}
    />
  );
}

export function SegmentsField<Values extends FieldValues>({
  form,
  name,
  options,
  onChanged,
  ...frameProps
}: ChoiceFieldProps<Values>) {
  const {value, onChange, error} = useFormField(form, name);

  function pickValue(pickedValue: string) {
    if (pickedValue !== value) {
      onChange(pickedValue);
      onChanged?.(pickedValue);
    }
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <Segments
        label={frameProps.label}
        options={options}
        value={value}
        onChange={pickValue}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values> & {disabled?: boolean}) {
  const {value, onChange, error} = useFormField(form, name);
  return (
    <FieldFrame isLabelHidden label={label} error={error}>
      <SwitchRow
        label={label}
        description={hint}
        value={Boolean(value)}
        onChange={onChange}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
