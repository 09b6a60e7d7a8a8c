import {getCoordinates} from '../../../../domain/core/geo';
import type {Customer} from '../../../../domain/customers/records';
import type {Service} from '../../../../domain/services/records';
import type {Ticket} from '../../../../domain/tickets/records';
import {
  ActionTile,
  Button,
  Card,
  ItemHeader,
  Row,
  Text,
} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord} from '../../../store/hooks';
import {ContactTiles} from '../../customers/components/ContactTiles';
import {useSetCustomerLocation} from '../../customers/hooks/useSetCustomerLocation';
import {getDestination} from '../../location/hooks/useOpenDirections';

function CustomerActionTiles({
  customer,
  service,
}: {
  customer: Customer;
  service: Service | undefined;
}) {
  const {t} = useTranslation();
  const {canSetLocation, setLocation, dialog} =
    useSetCustomerLocation(customer);
  // The work is at the service's site, which may differ from the customer's address.
  const destination =
    (service && getCoordinates(service)) ?? getDestination(customer);

  return (
    <Row gap="sm" align="stretch">
      <ContactTiles
        phone={customer.phone}
        destination={destination}
        routeLabel={t('tickets.detail.route')}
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
  const {t} = useTranslation();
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
      {service?.status === 'pending' && ticket.finishedAt === null && (
        <Button
          variant="outlined"
          icon="cable"
          label={t('tickets.detail.openPendingService')}
          onPress={() =>
            navigation.navigate('ServiceDetail', {serviceId: service.id})
          }
        />
      )}
    </Card>
  );
}
