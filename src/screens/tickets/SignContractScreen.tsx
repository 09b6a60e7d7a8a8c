import {useState} from 'react';
import {loadContractTerms} from '../../../domain/attachments/loadContractTerms';
import type {ContractTerms} from '../../../domain/documents/records';
import {Button, DetailScreen, MissingRecordScreen} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useCompany, useRecordQuery} from '../../store/hooks';
import {SignatureCapture} from '../attachments/components/SignatureCapture';
import {ContractTermsCards} from './components/ContractTermsCards';
import {useFinishDraft} from './hooks/useFinishDraft';

interface ContractSigningProps {
  ticketId: string;
  initialTerms: ContractTerms;
}

function ContractSigning({ticketId, initialTerms}: ContractSigningProps) {
  const {t} = useTranslation();
  const {updateDraft} = useFinishDraft(ticketId);
  // A sync must not change the terms between reading and signing.
  const [terms] = useState(initialTerms);
  const [isAccepted, setIsAccepted] = useState(false);

  if (isAccepted) {
    return (
      <SignatureCapture
        title={t('values.attachments.kind.contract_signature')}
        signerName={terms.customerName}
        onCapture={signature =>
          updateDraft(() => ({contractSignature: {...signature, terms}}))
        }
      />
    );
  }
  return (
    <DetailScreen
      title={t('tickets.contract.title')}
      subtitle={terms.companyName}
      actions={
        <Button
          icon="draw"
          label={t('tickets.contract.accept')}
          onPress={() => setIsAccepted(true)}
        />
      }>
      <ContractTermsCards terms={terms} />
    </DetailScreen>
  );
}

export function SignContractScreen({route}: ScreenProps<'SignContract'>) {
  const {ticketId} = route.params;
  const company = useCompany();
  const {data: terms, isLoading} = useRecordQuery(
    async reader => {
      const ticket = await reader.get('tickets', ticketId);
      const customer =
        ticket && (await reader.get('customers', ticket.customerId));
      return (
        ticket &&
        customer &&
        loadContractTerms(reader, {ticket, customer, company})
      );
    },
    [ticketId, company],
  );
  return terms ? (
    <ContractSigning ticketId={ticketId} initialTerms={terms} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
