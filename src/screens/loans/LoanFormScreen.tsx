import {createLoan} from '../../../domain/loans/createLoan';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  TextField,
  useToast,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {LoanItemFields} from './components/LoanItemFields';

export function LoanFormScreen({route}: ScreenProps<'LoanForm'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {customerId} = route.params;
  const {data: customer, isLoading} = useRecord('customers', customerId);
  const form = useWriteForm(createLoan, {
    defaultValues: {customerId, productId: '', serial: '', note: ''},
    onSaved() {
      toast.showSuccess(t('loans.lent'));
      navigation.goBack();
    },
  });

  if (!customer) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <FormScreen
      form={form}
      title={t('loans.lendEquipment')}
      subtitle={customer.name}
      submit={{label: t('loans.lend')}}>
      <SectionCard icon="inventory-2" title={t('loans.fromYourStock')}>
        <LoanItemFields
          form={form}
          productField="productId"
          serialField="serial"
        />
        <TextField
          form={form}
          name="note"
          label={t('fields.stock-moves.note')}
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}
