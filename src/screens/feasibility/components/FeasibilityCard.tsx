import type {Feasibility} from '../../../../domain/feasibility/records';
import {ListCard, SyncMarker} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {describeState} from '../../workOrders/describeState';

export const FEASIBILITY_ICON = 'travel-explore';

export function FeasibilityCard({feasibility}: {feasibility: Feasibility}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDay} = useFormatter();
  const isSelected = useSelectedId('feasibilityId') === feasibility.id;

  return (
    <ListCard
      icon={FEASIBILITY_ICON}
      tone="violet"
      title={feasibility.name}
      subtitle={joinFacts(
        t('feasibility.title'),
        formatDay(feasibility.createdAt),
      )}
      status={describeState(t, 'feasibility', feasibility.state)}
      fact={feasibility.address}
      value={feasibility.customerId && t('feasibility.conversion.converted')}
      valueTone="green"
      marker={<SyncMarker collection="feasibilities" id={feasibility.id} />}
      isSelected={isSelected}
      onPress={() =>
        navigation.navigate('FeasibilityDetail', {
          feasibilityId: feasibility.id,
        })
      }
    />
  );
}
