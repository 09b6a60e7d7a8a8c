import {useState} from 'react';
import {foldText, splitWords} from '../../../domain/core/text';
import {ListCard, ListScreen, RecordList, SearchField} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordsByName} from '../../store/hooks';
import {describeOperatorStatus} from './describeStaff';

export function OperatorsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('operatorId');
  const {records: operators, isLoading} = useRecordsByName('operators');
  const {records: groups} = useRecordsByName('permission-groups');
  const [query, setQuery] = useState('');

  const words = splitWords(query);
  const rows = operators
    .map(operator => ({
      ...operator,
      groupName: groups.find(({id}) => id === operator.groupId)?.name ?? '',
    }))
    .filter(({name, email, groupName}) =>
      words.every(word =>
        foldText(`${name} ${email} ${groupName}`).includes(word),
      ),
    );

  return (
    <ListScreen
      title={t('admin.routes.Operators.label')}
      subtitle={t('admin.operators.count', {
        count: operators.filter(operator => operator.active).length,
      })}
      headerContent={
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('admin.operators.search')}
        />
      }
      addAction={{
        label: t('admin.operators.add'),
        icon: 'person-add',
        onPress: () => navigation.navigate('OperatorForm'),
      }}>
      <RecordList
        items={[
          ...rows.filter(row => row.active),
          ...rows.filter(row => !row.active),
        ]}
        isLoading={isLoading}
        scrollResetKey={query}
        empty={{icon: 'search-off', title: t('admin.operators.noMatches')}}
        renderItem={operator => (
          <ListCard
            initialsOf={operator.name}
            tone={operator.active ? 'blue' : 'slate'}
            title={operator.name}
            subtitle={operator.groupName}
            status={describeOperatorStatus(t, operator)}
            fact={operator.email}
            isSelected={operator.id === selectedId}
            onPress={() =>
              navigation.navigate('OperatorDetail', {operatorId: operator.id})
            }
          />
        )}
      />
    </ListScreen>
  );
}
