import type {Feasibility} from '../../../../domain/feasibility/records';
import {toWorkOrder} from '../../../../domain/workOrders/workOrder';
import {FactList, FactRow, SectionCard} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {AssigneeRow} from '../../workOrders/components/AssignButton';
import {TransitionButton} from '../../workOrders/components/TransitionButton';
import {useWorkOrderActions} from '../../workOrders/hooks/useWorkOrderActions';

export function FeasibilityFactsCard({
  feasibility,
}: {
  feasibility: Feasibility;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatCoordinates} = useFormatter();
  const workOrder = toWorkOrder(feasibility);
  const {canEdit, canChangeTo} = useWorkOrderActions(workOrder);

  return (
    <SectionCard
      icon="assignment"
      title={t('tickets.detail.details')}
      action={
        canEdit && {
          label: t('common.edit'),
          accessibilityLabel: t('feasibility.editRequest'),
          onPress: () =>
            navigation.navigate('FeasibilityForm', {
              feasibilityId: feasibility.id,
            }),
        }
      }>
      <FactList>
        <AssigneeRow workOrder={workOrder} />
        <FactRow
          label={t('fields.feasibilities.phone')}
          value={feasibility.phone}
        />
        <FactRow
          label={t('feasibility.form.position')}
          value={formatCoordinates(feasibility)}
        />
      </FactList>
      {canChangeTo('cancelled') && (
        <TransitionButton
          record={feasibility}
          to="cancelled"
          variant="text"
          tone="red"
          label={t('feasibility.cancel')}
        />
      )}
    </SectionCard>
  );
}
