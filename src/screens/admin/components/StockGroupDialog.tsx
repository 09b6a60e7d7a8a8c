import type {StockGroup} from '../../../../domain/stock/records';
import {
  createStockGroup,
  updateStockGroup,
} from '../../../../domain/stock/stockGroupWrites';
import {FormDialog, TextField, useWriteForm} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

interface StockGroupDialogProps {
  /** The group to rename. Without it, the dialog creates one. */
  stockGroup?: StockGroup;
  onDismiss: () => void;
}

export function StockGroupDialog({
  stockGroup,
  onDismiss,
}: StockGroupDialogProps) {
  const {t} = useTranslation();
  const form = useWriteForm(stockGroup ? updateStockGroup : createStockGroup, {
    record: stockGroup,
    defaultValues: {name: stockGroup?.name ?? ''},
    onSaved: onDismiss,
  });

  return (
    <FormDialog
      form={form}
      title={t(stockGroup ? 'admin.stock.rename' : 'admin.stock.addGroup')}
      submit={{needsConnection: true}}
      onDismiss={onDismiss}>
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('fields.stock-groups.name')}
      />
    </FormDialog>
  );
}
