import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../domain/customers/records';
import {ActionTile, Card, ItemHeader, Row} from '../../../components';
import {useCustomerActions} from '../hooks/useCustomerActions';

export function CustomerProfileCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const actions = useCustomerActions(customer);

  return (
    <Card>
      <ItemHeader
        initialsOf={customer.name}
        title={customer.name}
        subtitle={customer.address}
      />
      <Row gap="sm">
        <ActionTile
          icon="call"
          label={t('customers.call')}
          disabled={!actions.canCall}
          onPress={actions.dialPhone}
        />
        <ActionTile
          icon="directions"
          label={t('customers.routeToAddress')}
          disabled={!actions.canRoute}
          onPress={actions.openDirections}
        />
        {actions.canSetLocation && (
          <ActionTile
            icon="my-location"
            label={t('customers.location.setFromDevice')}
            onPress={actions.setLocation}
          />
        )}
      </Row>
      {actions.dialog}
    </Card>
  );
}
