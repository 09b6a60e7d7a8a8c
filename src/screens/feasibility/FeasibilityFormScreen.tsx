import type {Feasibility} from '../../../domain/feasibility/records';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  TextField,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecord} from '../../store/hooks';
import {AssigneeField} from '../workOrders/components/AssigneeField';
import {PositionCard} from '../location/components/PositionCard';
import {useFeasibilityForm} from './hooks/useFeasibilityForm';

function FeasibilityEditor({
  feasibility,
}: {
  feasibility: Feasibility | undefined;
}) {
  const {t} = useTranslation();
  const form = useFeasibilityForm(feasibility);

  return (
    <FormScreen
      form={form}
      title={t(
        feasibility ? 'feasibility.editRequest' : 'feasibility.newRequest',
      )}
      subtitle={t('feasibility.title')}>
      <SectionCard icon="person" title={t('feasibility.form.contact')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('fields.feasibilities.name')}
        />
        <TextField
          isOptional
          form={form}
          name="phone"
          kind="phone"
          label={t('fields.feasibilities.phone')}
        />
        <TextField
          form={form}
          name="address"
          label={t('fields.feasibilities.address')}
        />
      </SectionCard>
      <PositionCard form={form} name="coordinates" />
      {!feasibility && (
        <SectionCard icon="engineering" title={t('feasibility.form.survey')}>
          <AssigneeField form={form} name="assigneeId" type="feasibility" />
          <TextField
            multiline
            isOptional
            form={form}
            name="note"
            label={t('fields.history.note')}
          />
        </SectionCard>
      )}
    </FormScreen>
  );
}

export function FeasibilityFormScreen({route}: ScreenProps<'FeasibilityForm'>) {
  const feasibilityId = route.params?.feasibilityId;
  const {data: feasibility, isLoading} = useRecord(
    'feasibilities',
    feasibilityId,
  );

  if (feasibilityId && !feasibility) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <FeasibilityEditor feasibility={feasibility} />;
}
