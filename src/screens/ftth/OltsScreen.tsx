import {ListCard, ListScreen, RecordList} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordsByName} from '../../store/hooks';
import {formatOltAddress, getOltStatus} from './oltLabels';

export function OltsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('oltId');
  const {records: olts, isLoading} = useRecordsByName('olts');

  return (
    <ListScreen
      title={t('ftth.olts.title')}
      addAction={{
        label: t('ftth.olts.add'),
        onPress: () => navigation.navigate('OltForm'),
      }}>
      <RecordList
        items={olts}
        isLoading={isLoading}
        empty={{
          icon: 'dns',
          title: t('ftth.olts.emptyTitle'),
          message: t('ftth.olts.emptyMessage'),
        }}
        renderItem={olt => (
          <ListCard
            icon="dns"
            title={olt.name}
            subtitle={t(`values.olts.vendor.${olt.vendor}`)}
            status={getOltStatus(t, olt)}
            fact={olt.vendor === 'manual' ? undefined : formatOltAddress(olt)}
            isSelected={olt.id === selectedId}
            onPress={() => navigation.navigate('OltDetail', {oltId: olt.id})}
          />
        )}
      />
    </ListScreen>
  );
}
