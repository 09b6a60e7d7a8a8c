import {useIsFocused} from '@react-navigation/native';
import type {ParentType} from '../../../../domain/history/parents';
import type {
  StateFilter,
  WorkOrderFilter,
} from '../../../../domain/workOrders/filterWorkOrders';
import type {WorkOrderState} from '../../../../domain/workOrders/workOrder';
import {
  Button,
  Chip,
  Column,
  FilterChips,
  Row,
  SearchField,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAndroidBack} from '../../../navigation/useAndroidBack';
import {describeState} from '../describeState';

interface WorkOrderFilterBarProps {
  type: ParentType;
  states: readonly WorkOrderState[];
  filter: WorkOrderFilter;
  onFilterChange: (state: StateFilter, isMine: boolean) => void;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
}

interface SearchBarProps {
  type: ParentType;
  text: string;
  /** Null closes the search. */
  onChange: (text: string | null) => void;
}

function SearchBar({type, text, onChange}: SearchBarProps) {
  const {t} = useTranslation();
  const closeSearch = () => onChange(null);

  useAndroidBack(useIsFocused(), closeSearch);

  return (
    <Row gap="xs">
      <Column fill>
        <SearchField
          autoFocus
          value={text}
          onChange={onChange}
          placeholder={t(`tickets.list.search.${type}`)}
        />
      </Column>
      <Button variant="text" label={t('common.cancel')} onPress={closeSearch} />
    </Row>
  );
}

/** The filter chips. An open search replaces them, because it covers every state and assignee. */
export function WorkOrderFilterBar({
  type,
  states,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: WorkOrderFilterBarProps) {
  const {t} = useTranslation();
  const isMine = filter.assigneeId !== undefined;

  /** An open ticket has no assignee, so "Open" and "Mine" replace each other. */
  function canBeAssigned(state: StateFilter): boolean {
    return type !== 'ticket' || state !== 'open';
  }

  function toggleMine() {
    onFilterChange(
      canBeAssigned(filter.state) ? filter.state : 'unfinished',
      !isMine,
    );
  }

  if (searchText !== null) {
    return (
      <SearchBar type={type} text={searchText} onChange={onSearchTextChange} />
    );
  }
  return (
    <FilterChips<StateFilter>
      label={t('tickets.list.filter')}
      leading={
        <>
          <Chip
            icon="search"
            aria-label={t('common.search')}
            onPress={() => onSearchTextChange('')}
          />
          <Chip
            role="checkbox"
            icon={isMine ? 'check' : 'person'}
            label={t('tickets.list.mine')}
            isSelected={isMine}
            onPress={toggleMine}
          />
        </>
      }
      options={[
        {value: 'unfinished', label: t('tickets.list.unfinished')},
        ...states.map(state => ({
          value: state,
          label: describeState(t, type, state).label,
        })),
      ]}
      value={filter.state}
      onChange={state => onFilterChange(state, isMine && canBeAssigned(state))}
    />
  );
}
