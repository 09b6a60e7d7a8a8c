import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../domain/customers/records';
import {
  ActionTile,
  Card,
  Column,
  IconTile,
  Row,
  Text,
} from '../../../components';
import {useCustomerActions} from '../hooks/useCustomerActions';

export function CustomerProfileCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const actions = useCustomerActions(customer);

  return (
    <Card>
      <Row>
        <IconTile initialsOf={customer.name} size={56} />
        <Column fill gap="none">
          <Text variant="cardTitle" selectable>
            {customer.name}
          </Text>
          {customer.address !== '' && (
            <Text variant="secondary" selectable>
              {customer.address}
            </Text>
          )}
        </Column>
      </Row>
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
