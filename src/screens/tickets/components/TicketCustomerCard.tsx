import {useTranslation} from 'react-i18next';
import {getCoordinates} from '../../../../domain/core/geo';
import type {Customer} from '../../../../domain/customers/records';
import type {Service} from '../../../../domain/services/records';
import type {Ticket} from '../../../../domain/tickets/records';
import {ActionTile, Card, ItemHeader, Row, Text} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord} from '../../../store/hooks';
import {useCustomerActions} from '../../customers/hooks/useCustomerActions';
import {
  getDestination,
  useOpenDirections,
} from '../../location/hooks/useOpenDirections';
import {joinFacts} from '../../workOrders/joinFacts';

function CustomerActionTiles({
  customer,
  service,
}: {
  customer: Customer;
  service: Service | undefined;
}) {
  const {t} = useTranslation();
  const {canCall, dialPhone, canSetLocation, setLocation, dialog} =
    useCustomerActions(customer);
  // The work is at the service's site, which may differ from the customer's address.
  const destination =
    (service && getCoordinates(service)) ?? getDestination(customer);
  const openDirections = useOpenDirections(destination);

  return (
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
        disabled={!destination}
        onPress={openDirections}
      />
      {canSetLocation && (
        <ActionTile
          icon="my-location"
          label={t('tickets.detail.setLocation')}
          accessibilityLabel={t('customers.location.setForCustomer')}
          onPress={setLocation}
        />
      )}
      {dialog}
    </Row>
  );
}

export function TicketCustomerCard({ticket}: {ticket: Ticket}) {
  const navigation = useAppNavigation();
  const {data: customer} = useRecord('customers', ticket.customerId);
  const {data: service} = useRecord('services', ticket.serviceId);

  if (!customer && !ticket.description) {
    return null;
  }
  return (
    <Card>
      {customer && (
        <ItemHeader
          initialsOf={customer.name}
          title={customer.name}
          subtitle={joinFacts(customer.address, service?.plan)}
          onPress={() =>
            navigation.navigate('CustomerDetail', {customerId: customer.id})
          }
        />
      )}
      {ticket.description !== '' && (
        <Text selectable>{ticket.description}</Text>
      )}
      {customer && (
        <CustomerActionTiles customer={customer} service={service} />
      )}
    </Card>
  );
}
