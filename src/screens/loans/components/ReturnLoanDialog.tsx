import type {Loan} from '../../../../domain/loans/records';
import {returnLoan} from '../../../../domain/loans/returnLoan';
import {
  FormDialog,
  ItemHeader,
  SwitchField,
  Text,
  TextField,
  useToast,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

interface ReturnLoanDialogProps {
  loan: Loan;
  onDismiss: () => void;
}

export function ReturnLoanDialog({loan, onDismiss}: ReturnLoanDialogProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useWriteForm(returnLoan, {
    defaultValues: {id: loan.id, faulty: false, note: ''},
    onSaved() {
      toast.showSuccess(t('loans.returned'));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('loans.returnEquipment')}
      submit={{label: t('loans.return')}}
      onDismiss={onDismiss}>
      <ItemHeader
        icon="router"
        title={loan.productName}
        subtitle={loan.serial}
      />
      <Text color="label">{t('loans.returnHint')}</Text>
      <SwitchField
        form={form}
        name="faulty"
        label={t('stock.faulty')}
        hint={t('loans.faultyHint')}
      />
      <TextField
        form={form}
        name="note"
        label={t('fields.stock-moves.note')}
        isOptional
      />
    </FormDialog>
  );
}
