import type {Customer} from '../../../../domain/customers/records';
import {
  ActionTile,
  Card,
  Column,
  IconTile,
  Row,
  Text,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {getDestination} from '../../location/hooks/useOpenDirections';
import {useSetCustomerLocation} from '../hooks/useSetCustomerLocation';
import {ContactTiles} from './ContactTiles';

export function CustomerProfileCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const {canSetLocation, setLocation, dialog} =
    useSetCustomerLocation(customer);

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
        <ContactTiles
          phone={customer.phone}
          destination={getDestination(customer)}
          routeLabel={t('customers.routeToAddress')}
        />
        {canSetLocation && (
          <ActionTile
            icon="my-location"
            label={t('customers.location.setFromDevice')}
            onPress={setLocation}
          />
        )}
      </Row>
      {dialog}
    </Card>
  );
}
