import {OLT_VENDORS, type Olt} from '../../../domain/ftth/records';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  SelectField,
  TextField,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {
  OltConnectionSection,
  OltProvisioningSection,
} from './components/OltFormSections';
import {useOltForm} from './hooks/useOltForm';

function LoadedOltForm({olt}: {olt?: Olt}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const form = useOltForm(olt, ({id}) =>
    olt ? navigation.goBack() : navigation.replace('OltDetail', {oltId: id}),
  );
  const vendor = form.watch('vendor');

  return (
    <FormScreen
      form={form}
      title={t(olt ? 'ftth.olts.edit' : 'ftth.olts.add')}
      submit={{needsConnection: true}}>
      <SectionCard icon="dns" title={t('ftth.olts.equipmentSection')}>
        <TextField form={form} name="name" label={t('fields.olts.name')} />
        <SelectField
          form={form}
          name="vendor"
          label={t('fields.olts.vendor')}
          hint={vendor === 'manual' ? t('ftth.olts.manualHint') : undefined}
          options={OLT_VENDORS.map(value => ({
            value,
            label: t(`values.olts.vendor.${value}`),
          }))}
        />
      </SectionCard>
      {vendor !== 'manual' && (
        <>
          <OltConnectionSection
            form={form}
            hasStoredPassword={olt !== undefined && olt.vendor !== 'manual'}
          />
          <OltProvisioningSection form={form} vendor={vendor} />
        </>
      )}
    </FormScreen>
  );
}

export function OltFormScreen({route}: ScreenProps<'OltForm'>) {
  const oltId = route.params?.oltId;
  const {data: olt, isLoading} = useRecord('olts', oltId);
  if (oltId && !olt) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <LoadedOltForm key={oltId} olt={olt} />;
}
