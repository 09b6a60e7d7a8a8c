import {useState} from 'react';
import {isProblemCode} from '../../../../domain/core/problems';
import type {
  ImportReport,
  RowProblem,
  RowReport,
} from '../../../../domain/imports/reports';
import {
  Button,
  Column,
  DividedList,
  FilterChips,
  Row,
  SectionCard,
  StatusPill,
  Text,
  type Tone,
} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useStyles} from './ReportRows.styles';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

/** The groups that need attention come first. */
const GROUPS = [
  'refused',
  'warnings',
  'created',
  'updated',
  'skipped',
  'unchanged',
] as const;
type Group = (typeof GROUPS)[number];

const GROUP_TONES: Record<Group, Tone> = {
  refused: 'red',
  warnings: 'amber',
  created: 'green',
  updated: 'blue',
  skipped: 'slate',
  unchanged: 'slate',
};

export type ImportSubject = 'customers' | 'network';

function ProblemText({problem, tone}: {problem: RowProblem; tone: Tone}) {
  const {t} = useTranslation();
  const {code, params, field, value} = problem;
  const cell = [field && t(`imports.columns.${field}`), value && `“${value}”`]
    .filter(Boolean)
    .join(' ');
  const reason = isProblemCode(code)
    ? describeProblem(t, {code, params})
    : t('common.unexpectedError');

  return (
    <Text selectable variant="secondary" tone={tone}>
      {cell ? `${cell}: ${reason}` : reason}
    </Text>
  );
}

interface ReportRowProps {
  row: RowReport;
  subject: ImportSubject;
  tone: Tone;
}

function ReportRow({row, subject, tone}: ReportRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fields = row.changedFields
    ?.map(field => t(`imports.columns.${field}`))
    .join(', ');

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Text variant="bodyStrong" style={styles.label}>
          {row.label || t('imports.unnamed')}
        </Text>
        <StatusPill
          tone={tone}
          label={t(`imports.${subject}.rowNumber`, {row: row.row})}
        />
      </Row>
      {row.summary ? <Text variant="secondary">{row.summary}</Text> : null}
      {fields ? (
        <Text variant="secondary" tone="blue">
          {t('imports.changedFields', {fields})}
        </Text>
      ) : null}
      {row.problem && <ProblemText problem={row.problem} tone={tone} />}
    </Column>
  );
}

interface ReportRowsProps {
  report: ImportReport;
  subject: ImportSubject;
}

/** The rows of a report, grouped by outcome. */
export function ReportRows({report, subject}: ReportRowsProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const [selectedGroup, setSelectedGroup] = useState<Group>();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const counts = {...report.counts, warnings: report.warnings.length};
  const groups = GROUPS.filter(name => counts[name] > 0);
  const group = groups.find(name => name === selectedGroup) ?? groups[0];
  if (!group) {
    return null;
  }
  const title = t(`imports.${subject}.rows`);
  const rows =
    group === 'warnings'
      ? report.warnings
      : report.rows.filter(({outcome}) => outcome === group);
  const hasMore = rows.length > visibleCount;

  function selectGroup(name: Group) {
    setSelectedGroup(name);
    setVisibleCount(FIRST_PAGE_SIZE);
  }

  return (
    <SectionCard icon="list-alt" title={title}>
      <FilterChips
        wrap
        label={title}
        options={groups.map(name => ({
          value: name,
          label: `${t(`imports.groups.${name}`)} ${formatNumber(counts[name])}`,
        }))}
        value={group}
        onChange={selectGroup}
      />
      <DividedList>
        {rows.slice(0, visibleCount).map(row => (
          <ReportRow
            key={row.row}
            row={row}
            subject={subject}
            tone={GROUP_TONES[group]}
          />
        ))}
      </DividedList>
      {hasMore && (
        <Button
          variant="text"
          label={t('imports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && counts[group] > rows.length && (
        <Text variant="secondary">
          {t('imports.listTruncated', {listed: formatNumber(rows.length)})}
        </Text>
      )}
    </SectionCard>
  );
}
