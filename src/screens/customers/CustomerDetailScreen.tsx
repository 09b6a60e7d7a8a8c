import {memo} from 'react';
import {DetailScreen, MissingRecordScreen, SyncNotice} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecord} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {CustomerInvoicesCard} from '../invoices/components/CustomerInvoicesCard';
import {LoansCard} from '../loans/components/LoansCard';
import {CustomerServicesCard} from '../services/components/CustomerServicesCard';
import {CustomerTicketsCard} from '../tickets/components/CustomerTicketsCard';
import {CustomerContactCard} from './components/CustomerContactCard';
import {CustomerProfileCard} from './components/CustomerProfileCard';
import {describeCustomerStatus} from './describeStatus';

// Memoized, so that saving the customer does not render the related records again.
const ServicesAndTickets = memo(({customerId}: {customerId: string}) => (
  <>
    <CustomerServicesCard customerId={customerId} />
    <CustomerTicketsCard customerId={customerId} />
  </>
));

const LoansAndInvoices = memo(({customerId}: {customerId: string}) => (
  <>
    <LoansCard customerId={customerId} />
    <CustomerInvoicesCard customerId={customerId} />
    <AuditLink collection="customers" recordId={customerId} />
  </>
));

export function CustomerDetailScreen({route}: ScreenProps<'CustomerDetail'>) {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const {data: customer, isLoading} = useRecord('customers', customerId);

  if (!customer) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <DetailScreen
      title={customer.name}
      subtitle={t('customers.customer')}
      status={describeCustomerStatus(t, customer.status)}
      aside={<LoansAndInvoices customerId={customerId} />}>
      <SyncNotice collection="customers" id={customerId} />
      <CustomerProfileCard customer={customer} />
      <CustomerContactCard customer={customer} />
      <ServicesAndTickets customerId={customerId} />
    </DetailScreen>
  );
}
