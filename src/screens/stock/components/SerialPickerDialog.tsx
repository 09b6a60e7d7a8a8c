import {useState} from 'react';
import type {StockUnit} from '../../../../domain/stock/records';
import {toSerialKey} from '../../../../domain/stock/serialKey';
import {PickerDialog} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

/** A longer list gets a search field. */
const MAX_UNSEARCHED_UNITS = 8;

interface SerialPickerDialogProps {
  units: readonly StockUnit[];
  onPick: (serial: string) => void;
  onDismiss: () => void;
}

/** Its search accepts any spelling of a serial, as a barcode scanner may type it. */
export function SerialPickerDialog({
  units,
  ...dialogProps
}: SerialPickerDialogProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const queryKey = toSerialKey(query);
  const options = units
    .filter(
      unit => unit.serialKey.includes(queryKey) || unit.serial.includes(query),
    )
    .map(({serial, faulty}) => ({
      value: serial,
      label: serial,
      description: faulty ? t('stock.faulty') : undefined,
    }));

  return (
    <PickerDialog
      {...dialogProps}
      title={t('stock.serialsOnHand')}
      options={options}
      search={
        units.length > MAX_UNSEARCHED_UNITS
          ? {query, onChange: setQuery}
          : undefined
      }
      emptyTitle={t('stock.noSerialsOnHand')}
    />
  );
}
