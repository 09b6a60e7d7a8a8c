import type {MapImportInput} from '../../../../domain/imports/endpoints';
import type {FolderTarget, MapReport} from '../../../../domain/imports/reports';
import {MAP_FEATURE_KINDS} from '../../../../domain/map/records';
import {SectionCard, Select, Text, type Option} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

const PORT_COUNT_OPTIONS = ['4', '8', '12', '16', '24', '32', '48', '64'].map(
  value => ({value, label: value}),
);

export type FolderSettings = Pick<MapImportInput, 'mapping' | 'defaultPorts'>;

interface FolderMappingCardProps {
  folders: MapReport['folders'];
  settings: FolderSettings;
  disabled: boolean;
  onChange: (changes: Partial<FolderSettings>) => void;
}

export function FolderMappingCard({
  folders,
  settings,
  disabled,
  onChange,
}: FolderMappingCardProps) {
  const {t} = useTranslation();
  const options: Option<FolderTarget>[] = [
    ...MAP_FEATURE_KINDS.map(kind => ({
      value: kind,
      label: t(`imports.network.kinds.${kind}`),
    })),
    {value: 'auto', label: t('imports.network.byName')},
    {value: 'skip', label: t('imports.skip')},
  ];

  /** Sends every folder's target, so that no subfolder changes with this one. */
  function mapFolder(path: string, target: FolderTarget) {
    const mapping = Object.fromEntries(
      folders.map(folder => [folder.path, folder.target]),
    );
    onChange({mapping: {...mapping, [path]: target}});
  }

  return (
    <SectionCard icon="folder-open" title={t('imports.network.folders')}>
      <Text variant="secondary">{t('imports.network.foldersHint')}</Text>
      {folders.map(({path, pointCount, target}) => (
        <Select
          key={path}
          label={path || t('imports.network.noFolder')}
          description={t('imports.network.pointCount', {count: pointCount})}
          options={options}
          value={target}
          disabled={disabled}
          onChange={newTarget => mapFolder(path, newTarget)}
        />
      ))}
      <Select
        label={t('imports.network.defaultPorts')}
        description={t('imports.network.defaultPortsHint')}
        options={PORT_COUNT_OPTIONS}
        value={String(settings.defaultPorts)}
        disabled={disabled}
        onChange={value => onChange({defaultPorts: Number(value)})}
      />
    </SectionCard>
  );
}
