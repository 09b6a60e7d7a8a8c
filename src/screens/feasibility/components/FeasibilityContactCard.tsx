import {useTranslation} from 'react-i18next';
import type {Feasibility} from '../../../../domain/feasibility/records';
import {ActionTile, Card, ItemHeader, Row} from '../../../components';
import {useContactActions} from '../../customers/hooks/useCustomerActions';

export function FeasibilityContactCard({
  feasibility,
}: {
  feasibility: Feasibility;
}) {
  const {t} = useTranslation();
  const {canCall, dialPhone, openDirections} = useContactActions(feasibility);
  return (
    <Card>
      <ItemHeader
        tone="violet"
        initialsOf={feasibility.name}
        title={feasibility.name}
        subtitle={feasibility.address}
      />
      <Row gap="sm" align="stretch">
        <ActionTile
          icon="call"
          label={t('tickets.detail.call')}
          disabled={!canCall}
          onPress={dialPhone}
        />
        <ActionTile
          icon="directions"
          label={t('tickets.detail.route')}
          onPress={openDirections}
        />
      </Row>
    </Card>
  );
}
