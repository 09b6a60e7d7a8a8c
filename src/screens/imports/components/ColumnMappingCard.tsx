import {
  IMPORT_FIELDS,
  isIdentifyingField,
  type ImportField,
} from '../../../../domain/imports/columns';
import type {CustomerImportInput} from '../../../../domain/imports/endpoints';
import type {CustomerReport} from '../../../../domain/imports/reports';
import {
  Notice,
  SectionCard,
  Select,
  SwitchRow,
  Text,
  type Option,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

export type ColumnSettings = Pick<
  CustomerImportInput,
  'mapping' | 'sheet' | 'hasHeader'
>;

type ColumnTarget = ImportField | 'skip';

interface ColumnMappingCardProps {
  report: CustomerReport;
  hasHeader: boolean;
  disabled: boolean;
  onChange: (changes: Partial<ColumnSettings>) => void;
}

export function ColumnMappingCard({
  report: {columns, sheet, sheets},
  hasHeader,
  disabled,
  onChange,
}: ColumnMappingCardProps) {
  const {t} = useTranslation();
  const options: Option<ColumnTarget>[] = [
    {value: 'skip', label: t('imports.skip')},
    ...IMPORT_FIELDS.map(field => ({
      value: field,
      label: t(`imports.columns.${field}`),
    })),
  ];

  /** Sends every field's column, so that no other column changes with this one. */
  function mapColumn(columnIndex: number, target: ColumnTarget) {
    const mapping: ColumnSettings['mapping'] = {};
    for (const field of IMPORT_FIELDS) {
      const index = columns.findIndex(column => column.field === field);
      mapping[field] = index < 0 || index === columnIndex ? null : index;
    }
    if (target !== 'skip') {
      mapping[target] = columnIndex;
    }
    onChange({mapping});
  }

  return (
    <SectionCard icon="view-column" title={t('imports.customers.columns')}>
      <Text variant="secondary">{t('imports.customers.columnsHint')}</Text>
      {!columns.some(({field}) => isIdentifyingField(field)) && (
        <Notice tone="amber" message={t('problems.name_column_missing')} />
      )}
      {sheets.length > 1 && (
        <Select
          label={t('imports.customers.sheet')}
          description={t('imports.customers.sheetHint', {total: sheets.length})}
          options={sheets.map(name => ({value: name, label: name}))}
          value={sheet}
          disabled={disabled}
          onChange={name => onChange({sheet: name, mapping: {}})}
        />
      )}
      {columns.map(({header, sample, field}, index) =>
        header || sample ? (
          <Select
            key={index}
            label={
              header || t('imports.customers.columnNumber', {number: index + 1})
            }
            description={sample || undefined}
            options={options}
            value={field ?? 'skip'}
            disabled={disabled}
            onChange={target => mapColumn(index, target)}
          />
        ) : null,
      )}
      <SwitchRow
        label={t('imports.customers.hasHeader')}
        value={hasHeader}
        disabled={disabled}
        onChange={value => onChange({hasHeader: value})}
      />
    </SectionCard>
  );
}
