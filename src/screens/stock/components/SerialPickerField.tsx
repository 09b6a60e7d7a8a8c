import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {splitSerials} from '../../../../domain/stock/fields';
import {
  FactList,
  FactRow,
  IconButton,
  SelectButton,
  useFormField,
  type FieldProps,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useUnitsOnHand} from '../hooks/useUnitsOnHand';
import {SerialPickerDialog} from './SerialPickerDialog';

interface SerialPickerFieldProps<Values extends FieldValues>
  extends Pick<FieldProps<Values>, 'form' | 'name'> {
  productId: string;
  allowsFaulty?: boolean;
  allowsMultiple?: boolean;
}

/** Picks serials from those on hand. The field's value has one serial on each line. */
export function SerialPickerField<Values extends FieldValues>({
  form,
  name,
  productId,
  allowsFaulty,
  allowsMultiple,
}: SerialPickerFieldProps<Values>) {
  const {t} = useTranslation();
  const {value, onChange, error} = useFormField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const pickedSerials = allowsMultiple ? splitSerials(value) : [];
  const offeredUnits = useUnitsOnHand(productId).filter(
    unit =>
      (allowsFaulty || !unit.faulty) && !pickedSerials.includes(unit.serial),
  );

  function removeSerial(removedSerial: string) {
    onChange(
      pickedSerials.filter(serial => serial !== removedSerial).join('\n'),
    );
  }

  return (
    <>
      <SelectButton
        label={t('fields.stock-moves.serial')}
        selection={value && !allowsMultiple ? {label: value} : null}
        placeholder={allowsMultiple ? t('stock.form.addSerial') : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {pickedSerials.length > 0 && (
        <FactList>
          {pickedSerials.map((serial, index) => (
            <FactRow
              key={serial}
              isMono
              label={String(index + 1)}
              value={serial}>
              <IconButton
                icon="close"
                tone="slate"
                label={t('stock.form.removeSerial', {serial})}
                onPress={() => removeSerial(serial)}
              />
            </FactRow>
          ))}
        </FactList>
      )}
      {isOpen && (
        <SerialPickerDialog
          units={offeredUnits}
          onPick={serial => onChange([...pickedSerials, serial].join('\n'))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
