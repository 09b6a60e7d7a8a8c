import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../controls/MenuRow';
import type {Option} from '../controls/Option';
import {Segments} from '../controls/Segments';
import {PickerDialog} from '../dialogs/PickerDialog';
import {FieldFrame} from './FieldFrame';
import {SelectButton} from './SelectButton';
import {useFormField, type FieldProps} from './useFormField';

const NO_VALUE = '';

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
  options,
  onChanged,
  emptyTitle,
  ...buttonProps
}: SelectFieldProps<Values>) {
  const {t} = useTranslation();
  const {value, onChange, error} = useFormField(form, name);
  const [isOpen, setIsOpen] = useState(false);

  function pickValue(pickedValue: string) {
    const nextValue = pickedValue === NO_VALUE ? null : pickedValue;
    if (nextValue !== value) {
      onChange(nextValue);
      onChanged?.(nextValue);
    }
  }

  return (
    <>
      <SelectButton
        {...buttonProps}
        selection={options.find(option => option.value === value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={buttonProps.label}
        options={
          buttonProps.isOptional
            ? [{value: NO_VALUE, label: t('common.none')}, ...options]
            : options
        }
        value={value ?? NO_VALUE}
        emptyTitle={emptyTitle}
        onPick={pickValue}
        onDismiss={() => setIsOpen(false)}
      />
    </>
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
