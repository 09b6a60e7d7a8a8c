import {getConversionIds} from '../../../../domain/feasibility/convertFeasibility';
import type {Feasibility} from '../../../../domain/feasibility/records';
import {DividedList, MenuRow, SectionCard} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord} from '../../../store/hooks';

/** Links a converted request to the records that it became. */
export function ConversionCard({feasibility}: {feasibility: Feasibility}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: customer} = useRecord('customers', feasibility.customerId);
  const {data: ticket} = useRecord(
    'tickets',
    getConversionIds(feasibility.id).ticketId,
  );

  if (!customer) {
    return null;
  }
  return (
    <SectionCard
      icon="how-to-reg"
      title={t('feasibility.conversion.converted')}>
      <DividedList>
        <MenuRow
          icon="person"
          label={t('feasibility.conversion.openCustomer')}
          onPress={() =>
            navigation.navigate('CustomerDetail', {customerId: customer.id})
          }
        />
        {ticket && (
          <MenuRow
            icon="router"
            label={t('feasibility.conversion.openTicket')}
            onPress={() =>
              navigation.navigate('TicketDetail', {ticketId: ticket.id})
            }
          />
        )}
      </DividedList>
    </SectionCard>
  );
}
