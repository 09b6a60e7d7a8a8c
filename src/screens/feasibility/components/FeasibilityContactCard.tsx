import type {Feasibility} from '../../../../domain/feasibility/records';
import {Card, ItemHeader, Row} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {ContactTiles} from '../../customers/components/ContactTiles';
import {getDestination} from '../../location/hooks/useOpenDirections';

export function FeasibilityContactCard({
  feasibility,
}: {
  feasibility: Feasibility;
}) {
  const {t} = useTranslation();

  return (
    <Card>
      <ItemHeader
        tone="violet"
        initialsOf={feasibility.name}
        title={feasibility.name}
        subtitle={feasibility.address}
      />
      <Row gap="sm" align="stretch">
        <ContactTiles
          phone={feasibility.phone}
          destination={getDestination(feasibility)}
          routeLabel={t('tickets.detail.route')}
        />
      </Row>
    </Card>
  );
}
