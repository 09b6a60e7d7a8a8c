import {useWatch} from 'react-hook-form';
import type {AnyWrite} from '../../../domain/core/defineWrite';
import type {MapFeature} from '../../../domain/map/records';
import {createMapFeature, updateMapFeature} from '../../../domain/map/writes';
import {
  FormScreen,
  MissingRecordScreen,
  NumberField,
  SectionCard,
  SegmentsField,
  SelectField,
  TextField,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecord, useRecordsByName} from '../../store/hooks';
import {PositionCard} from '../location/components/PositionCard';
import {
  toCoordinateFields,
  toCoordinatesText,
} from '../location/coordinatesText';
import {FEATURE_TILES} from './describeFeature';

const KINDS = ['marker', 'pole', 'cto'] as const;

function MapFeatureForm({
  feature,
  initialCoordinates,
}: {
  feature?: MapFeature;
  initialCoordinates?: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canEditNetwork = usePermission('map.edit');
  const {records: olts} = useRecordsByName('olts');
  const write: AnyWrite = feature ? updateMapFeature : createMapFeature;
  const form = useWriteForm(write, {
    record: feature,
    defaultValues: {
      kind: feature?.kind ?? 'marker',
      label: feature?.label ?? '',
      note: feature?.note ?? '',
      ports: feature?.ports ?? null,
      oltId: feature?.oltId ?? null,
      coordinates: feature
        ? toCoordinatesText(feature)
        : initialCoordinates ?? '',
    },
    toInput: ({coordinates, ports, oltId, ...fields}) => ({
      ...fields,
      ...toCoordinateFields(coordinates),
      ...(fields.kind === 'cto' && {ports, oltId}),
    }),
    onSaved: ({id}) => navigation.navigate('Map', {featureId: id}),
  });
  const kind = useWatch({control: form.control, name: 'kind'});
  const isMarker = kind === 'marker';
  const addTitle = t(canEditNetwork ? 'map.addFeature' : 'map.addMarker');

  return (
    <FormScreen
      form={form}
      title={feature ? t(`map.editTitles.${kind}`) : addTitle}
      subtitle={feature?.label}
      aside={<PositionCard form={form} name="coordinates" />}>
      <SectionCard
        icon={FEATURE_TILES[kind].icon}
        title={t(`values.map-features.kind.${kind}`)}>
        {canEditNetwork && !feature && (
          <SegmentsField
            form={form}
            name="kind"
            label={t('fields.map-features.kind')}
            options={KINDS.map(value => ({
              value,
              label: t(`values.map-features.kind.${value}`),
            }))}
          />
        )}
        <TextField
          form={form}
          name="label"
          label={t('fields.map-features.label')}
          isOptional={isMarker}
        />
        {kind === 'cto' && (
          <>
            <NumberField
              form={form}
              name="ports"
              label={t('fields.map-features.ports')}
            />
            <SelectField
              isOptional
              form={form}
              name="oltId"
              label={t('fields.map-features.oltId')}
              options={olts.map(({id, name}) => ({value: id, label: name}))}
            />
          </>
        )}
        <TextField
          multiline
          form={form}
          name="note"
          label={t('fields.map-features.note')}
          isOptional={!isMarker}
        />
      </SectionCard>
    </FormScreen>
  );
}

export function MapFeatureFormScreen({route}: ScreenProps<'MapFeatureForm'>) {
  const {featureId, coordinates} = route.params ?? {};
  const {data: feature, isLoading} = useRecord('map-features', featureId);

  return featureId && !feature ? (
    <MissingRecordScreen isLoading={isLoading} />
  ) : (
    <MapFeatureForm feature={feature} initialCoordinates={coordinates} />
  );
}
