import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  PARENT_COLLECTIONS,
  type ParentType,
} from '../../../../domain/history/parents';
import {
  filterWorkOrders,
  type WorkOrderFilter,
} from '../../../../domain/workOrders/filterWorkOrders';
import {
  isFinished,
  type WorkOrderState,
} from '../../../../domain/workOrders/workOrder';
import {
  FilterChips,
  ListScreen,
  RecordList,
  useToast,
  type IconName,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  useActor,
  useLoadOlder,
  usePermission,
  useRecordQuery,
} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {describeState} from '../describeState';

const PAGE_SIZE = 40;

interface WorkOrderListProps<Item> {
  type: ParentType;
  title: string;
  states: readonly WorkOrderState[];
  /** The route's `filter` param. An absent or unknown value selects `defaultFilter`. */
  filterParam: string | undefined;
  defaultFilter: WorkOrderFilter;
  headerContent?: ReactNode;
  addAction: {label: string; onPress: () => void};
  empty: {icon: IconName; title: string};
  /** Must keep its identity between renders. */
  loadItems: (reader: LocalReader, ids: string[]) => Promise<Item[]>;
  renderItem: (item: Item) => ReactElement;
}

/** The list screen of tickets and of feasibility requests. */
export function WorkOrderList<Item extends {id: string}>({
  type,
  title,
  states,
  filterParam,
  defaultFilter,
  headerContent,
  addAction,
  empty,
  loadItems,
  renderItem,
}: WorkOrderListProps<Item>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {operatorId} = useActor();
  const canCreate = usePermission(`${type}.create`);

  const collection = PARENT_COLLECTIONS[type];
  const filterOptions: {value: WorkOrderFilter; label: string}[] = [
    {value: 'mine', label: t('tickets.list.mine')},
    {value: 'unfinished', label: t('tickets.list.unfinished')},
    ...states.map(state => ({
      value: state,
      label: describeState(t, type, state).label,
    })),
  ];
  const filter =
    filterOptions.find(({value}) => value === filterParam)?.value ??
    defaultFilter;
  const finalState = states.find(
    state => state === filter && isFinished({type, state}),
  );
  const archive = useLoadOlder(collection, {state: finalState});
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);

  const {data, isLoading} = useRecordQuery(
    async reader => {
      const summaries = await reader.listSummaries(collection);
      const matches = filterWorkOrders(summaries, filter, operatorId);
      const ids = matches.slice(0, itemLimit).map(({id}) => id);
      return {items: await loadItems(reader, ids), matchCount: matches.length};
    },
    [collection, filter, operatorId, itemLimit, loadItems],
  );
  const hasMoreOnDevice = (data?.matchCount ?? 0) > itemLimit;
  const countKey = filter === 'mine' ? 'mine' : type;

  function changeFilter(nextFilter: WorkOrderFilter) {
    setItemLimit(PAGE_SIZE);
    navigation.setParams({filter: nextFilter});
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
        data && t(`tickets.list.counts.${countKey}`, {count: data.matchCount})
      }
      headerContent={headerContent}
      addAction={canCreate && addAction}>
      <RecordList
        items={data?.items ?? []}
        isLoading={isLoading}
        header={
          <FilterChips
            label={t('tickets.list.filter')}
            options={filterOptions}
            value={filter}
            onChange={changeFilter}
          />
        }
        empty={
          filter === 'mine'
            ? {
                icon: 'task-alt',
                title: t('tickets.list.emptyMine'),
                message: t('tickets.list.emptyMineHint'),
              }
            : {...empty, message: t('tickets.list.emptyHint')}
        }
        renderItem={renderItem}
        onEndReached={() =>
          hasMoreOnDevice && setItemLimit(itemLimit + PAGE_SIZE)
        }
        onLoadOlder={
          finalState && archive.hasMore && !hasMoreOnDevice && loadOlder
        }
      />
    </ListScreen>
  );
}
