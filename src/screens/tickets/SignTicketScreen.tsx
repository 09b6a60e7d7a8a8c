import {MissingRecordScreen} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecord} from '../../store/hooks';
import {SignatureCapture} from '../attachments/components/SignatureCapture';
import {useFinishDraft} from './hooks/useFinishDraft';

export function SignTicketScreen({route}: ScreenProps<'SignTicket'>) {
  const {t} = useTranslation();
  const {data: ticket, isLoading} = useRecord('tickets', route.params.ticketId);
  const {data: customer} = useRecord('customers', ticket?.customerId);
  const {updateDraft} = useFinishDraft(route.params.ticketId);

  if (!ticket) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <SignatureCapture
      title={t('values.attachments.kind.signature')}
      signerName={customer?.name}
      onCapture={signature => updateDraft(() => ({signature}))}
    />
  );
}
