import {useState} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import type {Option} from '../controls/Option';
import {PickerDialog} from '../dialogs/PickerDialog';
import type {FieldFrameProps} from './FieldFrame';
import {SelectButton} from './SelectButton';

const NO_VALUE = '';

interface SelectProps<Value extends string> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Runs only for a value other than the current one. */
  onChange: (value: Value) => void;
  /** Adds the option "None". */
  onClear?: () => void;
  /** Replaces the selected option's own description. */
  description?: string;
  placeholder?: string;
  emptyTitle?: string;
  disabled?: boolean;
}

/** A select that belongs to no form. In a form, use `SelectField`. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  description,
  emptyTitle,
  ...buttonProps
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find(option => option.value === value);
  const currentValue = value ?? NO_VALUE;

  function pickValue(pickedValue: Value | typeof NO_VALUE) {
    if (pickedValue === currentValue) {
      return;
    }
    if (pickedValue === NO_VALUE) {
      onClear?.();
    } else {
      onChange(pickedValue);
    }
  }

  return (
    <>
      <SelectButton
        {...buttonProps}
        selection={
          selection && description ? {...selection, description} : selection
        }
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog<Value | typeof NO_VALUE>
        visible={isOpen}
        title={buttonProps.label}
        options={
          onClear
            ? [{value: NO_VALUE, label: t('common.none')}, ...options]
            : options
        }
        value={currentValue}
        emptyTitle={emptyTitle}
        onPick={pickValue}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
