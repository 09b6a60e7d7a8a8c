import {updateCompany} from '../../../domain/admin/companyWrites';
import {LANGUAGES} from '../../../domain/admin/records';
import {
  FormScreen,
  ProblemNotice,
  SectionCard,
  SelectField,
  TextField,
  useToast,
  useWriteForm,
} from '../../components';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCompany, useRecordQuery} from '../../store/hooks';
import {LogoCard} from './components/LogoCard';
import {useRegionalOptions} from './hooks/useRegionalOptions';

export function CompanyProfileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const company = useCompany();
  const {data: hasInvoices} = useRecordQuery(
    async reader => (await reader.count('invoices')) > 0,
    [],
  );
  const form = useWriteForm(updateCompany, {
    record: company,
    defaultValues: {
      name: company.name,
      address: company.address,
      currency: company.currency,
      timeZone: company.timeZone,
      language: company.language,
      numberLocale: company.numberLocale,
      paymentInstructions: company.paymentInstructions,
    },
    onSaved() {
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const options = useRegionalOptions({
    currency: form.watch('currency'),
    numberLocale: form.watch('numberLocale'),
  });

  return (
    <FormScreen
      form={form}
      title={t('admin.routes.CompanyProfile.label')}
      submit={{needsConnection: true}}>
      <SectionCard icon="business" title={t('admin.company.identity')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('fields.company.name')}
        />
        <TextField
          form={form}
          name="address"
          label={t('fields.company.address')}
          multiline
          isOptional
        />
      </SectionCard>
      <LogoCard />
      <SectionCard icon="public" title={t('admin.company.region')}>
        <ProblemNotice problem={options.problem} onRetry={options.reload} />
        <SelectField
          form={form}
          name="currency"
          label={t('fields.company.currency')}
          hint={t(
            hasInvoices
              ? 'admin.company.currencyLocked'
              : 'admin.company.currencyHint',
          )}
          disabled={hasInvoices && !form.formState.dirtyFields.currency}
          options={options.currencies}
        />
        <SelectField
          form={form}
          name="numberLocale"
          label={t('fields.company.numberLocale')}
          options={options.numberFormats}
        />
        <SelectField
          form={form}
          name="timeZone"
          label={t('fields.company.timeZone')}
          hint={t('admin.company.timeZoneHint')}
          options={options.timeZones}
        />
        <SelectField
          form={form}
          name="language"
          label={t('fields.company.language')}
          hint={t('admin.company.languageHint')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
        />
      </SectionCard>
      <SectionCard icon="receipt-long" title={t('admin.company.billing')}>
        <TextField
          form={form}
          name="paymentInstructions"
          label={t('fields.company.paymentInstructions')}
          hint={t('admin.company.paymentHint')}
          multiline
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}
