import {ListCard, ListScreen, RecordList} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordsByName} from '../../store/hooks';
import {describePermissionCount} from './describeStaff';

export function PermissionGroupsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('groupId');
  const {records: groups, isLoading} = useRecordsByName('permission-groups');
  const {records: operators} = useRecordsByName('operators');

  function countMembers(groupId: string): number {
    return operators.filter(
      operator => operator.active && operator.groupId === groupId,
    ).length;
  }

  return (
    <ListScreen
      title={t('admin.routes.PermissionGroups.label')}
      addAction={{
        label: t('admin.groups.add'),
        onPress: () => navigation.navigate('PermissionGroupForm'),
      }}>
      <RecordList
        items={groups}
        isLoading={isLoading}
        empty={{icon: 'verified-user', title: t('sync.neverSynced')}}
        renderItem={group => (
          <ListCard
            icon="verified-user"
            tone="violet"
            title={group.name}
            subtitle={describePermissionCount(t, group)}
            fact={t('admin.operators.count', {count: countMembers(group.id)})}
            value={
              group.perms.includes('admin.manage')
                ? t('admin.groups.administrators')
                : undefined
            }
            valueTone="violet"
            isSelected={group.id === selectedId}
            onPress={() =>
              navigation.navigate('PermissionGroupForm', {groupId: group.id})
            }
          />
        )}
      />
    </ListScreen>
  );
}
