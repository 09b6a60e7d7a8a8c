import {compareNames} from '../../../../domain/core/text';
import type {ParentType} from '../../../../domain/history/parents';
import {listAssignableOperators} from '../../../../domain/workOrders/assignment';
import {matchesFilter} from '../../../../domain/workOrders/filterWorkOrders';
import type {Option} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';

async function loadCandidates(reader: LocalReader, type: ParentType) {
  const [operators, groups, tickets] = await Promise.all([
    listAssignableOperators(reader, type),
    reader.list('permission-groups'),
    reader.listSummaries('tickets'),
  ]);
  return operators.sort(compareNames).map(operator => ({
    operator,
    groupName: groups.find(group => group.id === operator.groupId)?.name,
    ticketCount: tickets.filter(ticket =>
      matchesFilter(ticket, {state: 'unfinished', assigneeId: operator.id}),
    ).length,
  }));
}

/** The operators who may be assigned work of `type`, each with their workload. */
export function useAssigneeOptions(type: ParentType): Option[] {
  const {t} = useTranslation();
  const {data: candidates = []} = useRecordQuery(
    reader => loadCandidates(reader, type),
    [type],
  );
  return candidates.map(({operator, groupName, ticketCount}) => ({
    value: operator.id,
    label: operator.name,
    description: joinFacts(
      groupName,
      t('tickets.assignment.workload', {count: ticketCount}),
    ),
  }));
}
