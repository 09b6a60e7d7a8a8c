import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {RETENTION_DAYS} from '../../../../domain/core/defineCollection';
import {selectFirst} from '../../../../domain/core/selectFirst';
import {
  PARENT_COLLECTIONS,
  type ParentType,
} from '../../../../domain/history/parents';
import {
  compareWorkOrders,
  matchesFilter,
  type StateFilter,
} from '../../../../domain/workOrders/filterWorkOrders';
import {
  isFinished,
  type WorkOrderState,
} from '../../../../domain/workOrders/workOrder';
import {
  ListScreen,
  RecordList,
  useToast,
  type IconName,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  useLoadOlder,
  usePermission,
  useRecordQuery,
} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {
  useWorkOrderFilter,
  type WorkOrderListParams,
} from '../hooks/useWorkOrderFilter';
import {WorkOrderFilterBar} from './WorkOrderFilterBar';

const PAGE_SIZE = 40;

interface WorkOrderListProps<Item> {
  type: ParentType;
  title: string;
  states: readonly WorkOrderState[];
  params: WorkOrderListParams | undefined;
  isMineByDefault?: boolean;
  headerContent?: ReactNode;
  addAction: {label: string; onPress: () => void};
  empty: {icon: IconName; title: string};
  /** Must keep its identity between renders. */
  loadItems: (reader: LocalReader, ids: string[]) => Promise<Item[]>;
  /** Resolves to the matches in list order. Must keep its identity between renders. */
  searchItems: (reader: LocalReader, text: string) => Promise<{id: string}[]>;
  renderItem: (item: Item) => ReactElement;
}

/** The list screen of tickets and of feasibility requests. */
export function WorkOrderList<Item extends {id: string}>({
  type,
  title,
  states,
  params,
  isMineByDefault = false,
  headerContent,
  addAction,
  empty,
  loadItems,
  searchItems,
  renderItem,
}: WorkOrderListProps<Item>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const toast = useToast();
  const canCreate = usePermission(`${type}.create`);

  const collection = PARENT_COLLECTIONS[type];
  const filter = useWorkOrderFilter(params ?? {}, states, isMineByDefault);
  const {state, assigneeId} = filter;
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim();
  const finalState =
    state !== 'unfinished' && isFinished({type, state}) ? state : undefined;
  const archive = useLoadOlder(collection, {state: finalState, assigneeId});
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);

  async function findPage(reader: LocalReader) {
    if (query) {
      const matches = await searchItems(reader, query);
      return {page: matches.slice(0, itemLimit), matchCount: matches.length};
    }
    const summaries = await reader.listSummaries(collection);
    const matches = summaries.filter(summary => matchesFilter(summary, filter));
    return {
      page: selectFirst(matches, itemLimit, compareWorkOrders),
      matchCount: matches.length,
    };
  }

  const {data, isLoading} = useRecordQuery(
    async reader => {
      const {page, matchCount} = await findPage(reader);
      const ids = page.map(({id}) => id);
      return {items: await loadItems(reader, ids), matchCount};
    },
    [collection, state, assigneeId, query, itemLimit, loadItems, searchItems],
  );
  const hasMoreOnDevice = (data?.matchCount ?? 0) > itemLimit;
  const countKey = assigneeId && !query ? 'mine' : type;

  // A link from Home selects a filter, which a search left open would hide.
  useEffect(() => setSearchText(null), [params]);

  function changeFilter(nextState: StateFilter, isMine: boolean) {
    setItemLimit(PAGE_SIZE);
    navigation.setParams({
      filter: nextState,
      assignee: isMine ? 'me' : undefined,
    });
  }

  function getEmptyState(): {icon: IconName; title: string; message: string} {
    if (query) {
      return {
        icon: 'search-off',
        title: t('common.noMatches'),
        message: t('tickets.list.emptySearchHint', {days: RETENTION_DAYS}),
      };
    }
    if (assigneeId && state === 'unfinished') {
      return {
        icon: 'task-alt',
        title: t('tickets.list.emptyMine'),
        message: t('tickets.list.emptyMineHint'),
      };
    }
    return {...empty, message: t('tickets.list.emptyHint')};
  }

  async function loadOlder() {
    const outcome = await archive.loadOlder();
    if (outcome.ok) {
      setItemLimit(limit => limit + PAGE_SIZE);
    } else {
      toast.showProblem(outcome.problem);
    }
  }

  return (
    <ListScreen
      title={title}
      subtitle={
        data &&
        t(`tickets.list.counts.${countKey}`, {
          count: data.matchCount,
          total: formatNumber(data.matchCount),
        })
      }
      headerContent={headerContent}
      addAction={canCreate && addAction}>
      <RecordList
        items={data?.items ?? []}
        isLoading={isLoading}
        header={
          <WorkOrderFilterBar
            type={type}
            states={states}
            filter={filter}
            onFilterChange={changeFilter}
            searchText={searchText}
            onSearchTextChange={setSearchText}
          />
        }
        empty={getEmptyState()}
        renderItem={renderItem}
        onEndReached={() =>
          hasMoreOnDevice && setItemLimit(itemLimit + PAGE_SIZE)
        }
        onLoadOlder={
          !query &&
          finalState &&
          archive.hasMore &&
          !hasMoreOnDevice &&
          loadOlder
        }
      />
    </ListScreen>
  );
}
