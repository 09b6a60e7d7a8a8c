import {weakMapMemoize} from '@reduxjs/toolkit';
import {getDistanceMeters, type Coordinates} from '../../../../domain/core/geo';
import {compareText} from '../../../../domain/core/text';
import {SelectField} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery, useWorkspace} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import type {FtthForm} from '../hooks/useFtthForm';

async function listBoxesByDistance(
  reader: LocalReader,
  origin: Coordinates | null,
) {
  const features = await reader.listSummaries('map-features');
  return features
    .filter(({kind, removedAt}) => kind === 'cto' && removedAt === null)
    .map(box => ({
      id: box.id,
      label: box.label,
      distanceMeters: origin ? getDistanceMeters(origin, box) : 0,
    }))
    .sort(
      (left, right) =>
        left.distanceMeters - right.distanceMeters ||
        compareText(left.label, right.label),
    );
}

/** Returns the OLT that feeds a box and the VLAN that all of its lines share, if any. */
async function findBoxDefaults(reader: LocalReader, ctoId: string) {
  const box = await reader.get('map-features', ctoId);
  const lines = await reader.find('ftth', 'ctoId', ctoId);
  const vlans = [...new Set(lines.flatMap(line => line.vlan ?? []))];
  return {olt: box?.oltId, vlan: vlans.length === 1 ? vlans[0] : undefined};
}

interface BoxFieldProps {
  form: FtthForm;
  /** The install location. Boxes are listed nearest first. */
  origin: Coordinates | null;
}

export function BoxField({form, origin}: BoxFieldProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const workspace = useWorkspace();
  const {data: options = []} = useRecordQuery(
    async reader => {
      // Thousands of boxes share a few rounded distances.
      const describeDistance = weakMapMemoize((distance: string) =>
        t('ftth.form.boxDistance', {distance}),
      );
      return (await listBoxesByDistance(reader, origin)).map(box => ({
        value: box.id,
        label: box.label,
        description: origin
          ? describeDistance(formatDistance(box.distanceMeters))
          : undefined,
      }));
    },
    [origin?.lat, origin?.lng, t],
  );

  async function applyBoxDefaults(ctoId: string | null) {
    const saved = form.formState.defaultValues;
    const port = ctoId === saved?.ctoId ? saved.port ?? null : null;
    form.setValue('port', port, {shouldDirty: true});
    if (ctoId === null) {
      return;
    }
    const {olt, vlan} = await workspace.runQuery(reader =>
      findBoxDefaults(reader, ctoId),
    );
    if (olt) {
      form.setValue('olt', olt, {shouldDirty: true});
    }
    if (vlan && form.getValues('vlan') === null) {
      form.setValue('vlan', vlan, {shouldDirty: true});
    }
  }

  return (
    <SelectField
      form={form}
      name="ctoId"
      label={t('fields.ftth.ctoId')}
      options={options}
      onChanged={applyBoxDefaults}
      isOptional
    />
  );
}
