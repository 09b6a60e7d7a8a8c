import {Card, ItemHeader, Notice, Text} from '../../../components';
import {describeProblem, describeWrite} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery} from '../../../store/hooks';
import type {PendingChange} from '../../../sync/outbox/PendingChange';
import {readRecordLabel} from '../readRecordLabel';
import {ChangeActions} from './ChangeActions';
import {ConflictTable} from './ConflictTable';

export function ChangeCard({change}: {change: PendingChange}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatter();
  const {entity, entityId, payload, status, problem, attempts} = change;
  const {data: recordLabel} = useRecordQuery(
    reader => readRecordLabel(reader, entity, entityId, payload),
    [entity, entityId, payload],
  );
  const writeLabel = describeWrite(t, change.writeName);
  const time = formatTimestamp(change.at);
  const tone = status === 'pending' ? 'amber' : 'red';

  return (
    <Card testID="queued-change">
      <ItemHeader
        icon={recordLabel ? undefined : 'edit'}
        initialsOf={recordLabel?.split(' · ')[0]}
        title={recordLabel || writeLabel}
        subtitle={joinFacts(recordLabel && writeLabel, time)}
        status={{label: t(`sync.statuses.${status}`), tone}}
      />
      {status === 'conflict' && (
        <>
          <Text>{t('sync.conflictMessage')}</Text>
          <ConflictTable change={change} />
        </>
      )}
      {status !== 'conflict' && problem && (
        <Notice
          tone={tone}
          title={
            attempts > 0
              ? t('sync.failedAttempts', {count: attempts})
              : undefined
          }
          message={describeProblem(t, problem)}
        />
      )}
      {status !== 'pending' && <ChangeActions change={change} />}
    </Card>
  );
}
