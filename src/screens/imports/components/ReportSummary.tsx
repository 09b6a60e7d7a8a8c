import type {ReactNode} from 'react';
import type {
  ImportReport,
  RecordCounts,
} from '../../../../domain/imports/reports';
import {FactList, FactRow, Notice, SectionCard} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';

export interface RecordTotal extends RecordCounts {
  label: string;
}

interface ReportSummaryProps {
  report: ImportReport;
  totals: RecordTotal[];
  children?: ReactNode;
}

export function ReportSummary({report, totals, children}: ReportSummaryProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {dryRun, counts} = report;
  const hasChanges = counts.created + counts.updated > 0;

  return (
    <SectionCard
      icon={dryRun ? 'fact-check' : 'check-circle'}
      title={t(dryRun ? 'imports.preview' : 'imports.complete')}>
      <FactList>
        {totals.map(({label, created, updated}) => (
          <FactRow
            key={label}
            label={label}
            value={t('imports.recordCounts', {
              created: formatNumber(created),
              updated: formatNumber(updated),
            })}
          />
        ))}
      </FactList>
      {children}
      {counts.refused > 0 && (
        <Notice
          tone={dryRun ? 'red' : 'amber'}
          icon="error-outline"
          message={t(dryRun ? 'imports.refusedHint' : 'imports.leftOut', {
            count: counts.refused,
          })}
        />
      )}
      {dryRun && counts.refused === 0 && (
        <Notice
          tone="blue"
          message={t(hasChanges ? 'imports.previewHint' : 'imports.noChanges')}
        />
      )}
    </SectionCard>
  );
}
