import {useState} from 'react';
import {PickerDialog, SelectButton, type Option} from '../../../components';

interface OptionSelectProps<Value extends string> {
  label: string;
  /** Shown below the selected option. */
  description?: string;
  options: Option<Value>[];
  value: Value;
  disabled: boolean;
  onChange: (value: Value) => void;
}

/** A select that applies its choice at once, outside any form. */
export function OptionSelect<Value extends string>({
  label,
  description,
  options,
  value,
  disabled,
  onChange,
}: OptionSelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);

  return (
    <>
      <SelectButton
        label={label}
        selection={selected && {label: selected.label, description}}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title={label}
          options={options}
          value={value}
          onPick={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
