import {convertFeasibility} from '../../../domain/feasibility/convertFeasibility';
import type {Feasibility} from '../../../domain/feasibility/records';
import {
  DateTimeField,
  FormScreen,
  MissingRecordScreen,
  Notice,
  SectionCard,
  SuggestionField,
  TextField,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {AssigneeField} from '../workOrders/components/AssigneeField';
import {usePlanNames} from '../services/hooks/usePlanNames';

function ConversionForm({feasibility}: {feasibility: Feasibility}) {
  const {t} = useTranslation();
  const planNames = usePlanNames();
  const navigation = useAppNavigation();
  const form = useWriteForm(convertFeasibility, {
    record: feasibility,
    defaultValues: {
      plan: '',
      document: '',
      email: '',
      appointmentAt: null,
      assigneeId: null,
      description: '',
    },
    onSaved: navigation.goBack,
  });

  return (
    <FormScreen
      form={form}
      title={t('feasibility.conversion.title')}
      subtitle={feasibility.name}
      submit={{label: t('feasibility.conversion.convert'), tone: 'green'}}>
      <Notice icon="info" message={t('feasibility.conversion.explanation')} />
      <SectionCard icon="person" title={t('feasibility.conversion.customer')}>
        <SuggestionField
          form={form}
          name="plan"
          candidates={planNames}
          kind="name"
          label={t('fields.services.plan')}
        />
        <TextField
          isOptional
          form={form}
          name="document"
          kind="code"
          label={t('fields.customers.document')}
        />
        <TextField
          isOptional
          form={form}
          name="email"
          kind="email"
          label={t('fields.customers.email')}
        />
      </SectionCard>
      <SectionCard
        icon="router"
        title={t('feasibility.conversion.installation')}>
        <DateTimeField
          isOptional
          form={form}
          name="appointmentAt"
          label={t('fields.tickets.appointmentAt')}
        />
        <AssigneeField form={form} name="assigneeId" type="ticket" />
        <TextField
          multiline
          isOptional
          form={form}
          name="description"
          label={t('fields.tickets.description')}
        />
      </SectionCard>
    </FormScreen>
  );
}

export function ConvertFeasibilityScreen({
  route,
}: ScreenProps<'ConvertFeasibility'>) {
  const {data: feasibility, isLoading} = useRecord(
    'feasibilities',
    route.params.feasibilityId,
  );
  return feasibility ? (
    <ConversionForm feasibility={feasibility} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
