import {
  STOCK_MOVE_TYPES,
  type StockMoveType,
} from '../../../../domain/stock/records';
import {
  FieldFrame,
  FilterChips,
  useFormField,
  type AppForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {StockMoveValues} from '../stockMoveValues';

interface MoveTypeFieldProps {
  form: AppForm<StockMoveValues>;
  canLend: boolean;
  onChanged: () => void;
}

/** Wrapping chips, because four segments do not fit a small phone in every language. */
export function MoveTypeField({form, canLend, onChanged}: MoveTypeFieldProps) {
  const {t} = useTranslation();
  const {value, onChange, error} = useFormField(form, 'type');
  const label = t('fields.stock-moves.type');
  const types = STOCK_MOVE_TYPES.filter(type => canLend || type !== 'loan');

  function changeType(type: StockMoveType) {
    if (type !== value) {
      onChange(type);
      onChanged();
    }
  }

  return (
    <FieldFrame label={label} error={error}>
      <FilterChips
        wrap
        label={label}
        options={types.map(type => ({
          value: type,
          label: t(`values.stock-moves.type.${type}`),
        }))}
        value={value}
        onChange={changeType}
      />
    </FieldFrame>
  );
}
