import type {Feasibility} from '../../../domain/feasibility/records';
import {toWorkOrder} from '../../../domain/workOrders/workOrder';
import {DetailScreen, MissingRecordScreen, SyncNotice} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecordOrFetch} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {PhotosCard} from '../attachments/components/PhotosCard';
import {SignatureCard} from '../attachments/components/SignatureCard';
import {HistoryCard} from '../workOrders/components/HistoryCard';
import {describeState} from '../workOrders/describeState';
import {ConversionCard} from './components/ConversionCard';
import {FeasibilityContactCard} from './components/FeasibilityContactCard';
import {FeasibilityFactsCard} from './components/FeasibilityFactsCard';
import {NearestBoxesCard} from './components/NearestBoxesCard';
import {useFeasibilityButtons} from './hooks/useFeasibilityButtons';

function FeasibilityDetail({feasibility}: {feasibility: Feasibility}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const buttons = useFeasibilityButtons(feasibility);
  const canSign =
    usePermission('feasibility.state') && feasibility.state !== 'cancelled';
  const workOrder = toWorkOrder(feasibility);

  function openSignatureScreen() {
    navigation.navigate('SignFeasibility', {feasibilityId: feasibility.id});
  }

  return (
    <DetailScreen
      title={feasibility.name}
      subtitle={t('feasibility.request')}
      status={describeState(t, 'feasibility', feasibility.state)}
      actions={buttons}
      aside={
        <>
          <HistoryCard workOrder={workOrder} />
          <AuditLink collection="feasibilities" recordId={feasibility.id} />
        </>
      }>
      <SyncNotice collection="feasibilities" id={feasibility.id} />
      <FeasibilityContactCard feasibility={feasibility} />
      <ConversionCard feasibility={feasibility} />
      <NearestBoxesCard lat={feasibility.lat} lng={feasibility.lng} />
      <FeasibilityFactsCard feasibility={feasibility} />
      <PhotosCard workOrder={workOrder} />
      <SignatureCard
        parentId={feasibility.id}
        kind="signature"
        onSign={canSign ? openSignatureScreen : undefined}
      />
    </DetailScreen>
  );
}

export function FeasibilityDetailScreen({
  route,
}: ScreenProps<'FeasibilityDetail'>) {
  const {data: feasibility, isLoading} = useRecordOrFetch(
    'feasibilities',
    route.params.feasibilityId,
  );
  return feasibility ? (
    <FeasibilityDetail feasibility={feasibility} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
