import {useWatch} from 'react-hook-form';
import {swapEquipment} from '../../../domain/loans/swapEquipment';
import {
  FactList,
  FactRow,
  FormScreen,
  MissingRecordScreen,
  Notice,
  SectionCard,
  SelectField,
  SwitchField,
  Text,
  TextField,
  useToast,
  useWriteForm,
} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordQuery} from '../../store/hooks';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {LoanItemFields} from './components/LoanItemFields';

const NO_LOAN = 'none';

async function loadSwapRecords(reader: LocalReader, serviceId: string) {
  const service = await reader.get('services', serviceId);
  const ftth = await reader.get('ftth', serviceId);
  const customer =
    service && (await reader.get('customers', service.customerId));
  if (!service || !ftth || !customer) {
    return null;
  }
  const loans = await reader.find('loans', 'customerId', customer.id);
  const openLoans = loans.filter(loan => loan.state === 'loaned');
  return {service, ftth, customer, openLoans};
}

type SwapRecords = NonNullable<Awaited<ReturnType<typeof loadSwapRecords>>>;

function SwapForm({service, ftth, customer, openLoans}: SwapRecords) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const onuLoan = openLoans.find(loan => loan.serialKey === ftth.onuSerial);
  const form = useWriteForm(swapEquipment, {
    record: ftth,
    defaultValues: {
      loanId: onuLoan?.id ?? NO_LOAN,
      faulty: false,
      productId: '',
      serial: '',
      note: '',
    },
    toInput: ({loanId, ...fields}) => ({
      ...fields,
      loanId: loanId === NO_LOAN ? null : loanId,
    }),
    onSaved() {
      toast.showSuccess(t('loans.swap.saved'));
      navigation.goBack();
    },
  });
  const pickedLoanId = useWatch({control: form.control, name: 'loanId'});
  const loanOptions = openLoans.map(loan => ({
    value: loan.id,
    label: loan.productName,
    description: loan.serial,
  }));

  return (
    <FormScreen
      form={form}
      title={t('loans.swap.title')}
      subtitle={joinFacts(customer.name, service.plan)}
      submit={{label: t('loans.swap.submit'), icon: 'swap-horiz'}}>
      <SectionCard icon="move-to-inbox" title={t('loans.swap.oldUnit')}>
        <FactList>
          <FactRow
            isMono
            label={t('loans.swap.currentSerial')}
            value={ftth.onuSerial}
          />
        </FactList>
        {openLoans.length === 0 ? (
          <Text variant="secondary">{t('loans.swap.noOpenLoan')}</Text>
        ) : (
          <SelectField
            form={form}
            name="loanId"
            label={t('loans.swap.unitToReturn')}
            options={[
              ...loanOptions,
              {value: NO_LOAN, label: t('loans.swap.keepLoans')},
            ]}
          />
        )}
        {pickedLoanId !== NO_LOAN && (
          <SwitchField
            form={form}
            name="faulty"
            label={t('stock.faulty')}
            hint={t('loans.faultyHint')}
          />
        )}
      </SectionCard>
      <SectionCard icon="router" title={t('loans.swap.newUnit')}>
        <LoanItemFields
          requiresSerial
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
        <Notice icon="info" message={t('loans.swap.provisionHint')} />
      </SectionCard>
    </FormScreen>
  );
}

export function SwapFormScreen({route}: ScreenProps<'SwapForm'>) {
  const {serviceId} = route.params;
  const {data: records, isLoading} = useRecordQuery(
    reader => loadSwapRecords(reader, serviceId),
    [serviceId],
  );

  return records ? (
    <SwapForm {...records} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
