import {useIsFocused} from '@react-navigation/native';
import type {Ticket} from '../../../domain/tickets/records';
import {
  Button,
  Card,
  DetailScreen,
  Input,
  MessageScreen,
  MissingRecordScreen,
  Notice,
  SectionCard,
  SwitchRow,
} from '../../components';
import {describeProblem, formatRecordNumber} from '../../i18n/describe';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {SigningLocationCard} from '../attachments/components/SigningLocationCard';
import {
  ContractSignatureCard,
  CustomerSignatureCard,
} from './components/DraftSignatureCards';
import {useFinishDraft, type FinishDraftState} from './hooks/useFinishDraft';
import {useFinishTicket} from './hooks/useFinishTicket';
import {useSigningLocation} from './hooks/useSigningLocation';

interface FinishFormProps {
  ticket: Ticket;
  draftState: FinishDraftState;
}

function FinishForm({ticket, draftState}: FinishFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: customer} = useRecord('customers', ticket.customerId);
  const {
    resolution,
    changeResolution,
    errors,
    problem,
    activation,
    finishTicket,
  } = useFinishTicket(ticket, draftState);
  const {location, refreshLocation} = useSigningLocation(draftState);
  const {draft, updateDraft} = draftState;
  const ticketId = ticket.id;
  const bannerMessage = problem
    ? describeProblem(t, problem.errors?.resolution ?? problem)
    : errors?.contractSignature;

  return (
    <DetailScreen
      title={t('tickets.finish.title')}
      subtitle={joinFacts(formatRecordNumber(t, ticket), customer?.name)}
      banner={
        bannerMessage && (
          <Notice tone="red" icon="error" message={bannerMessage} />
        )
      }
      actions={
        <Button
          tone="green"
          icon="check"
          label={t('tickets.actions.finish')}
          onPress={finishTicket}
        />
      }>
      <SectionCard icon="edit-note" title={t('fields.tickets.resolution')}>
        <Input
          multiline
          isLabelHidden
          label={t('fields.tickets.resolution')}
          placeholder={t('tickets.finish.resolutionPlaceholder')}
          value={resolution}
          onChangeText={changeResolution}
          error={errors?.resolution}
        />
      </SectionCard>
      {activation && (
        <Card>
          <SwitchRow
            label={t('tickets.finish.activateService')}
            description={t('tickets.finish.activateServiceHint', {
              plan: activation.plan,
            })}
            value={activation.isChosen}
            onChange={activation.setChoice}
          />
        </Card>
      )}
      <CustomerSignatureCard
        signature={draft.signature}
        error={errors?.signature}
        onSign={() => navigation.navigate('SignTicket', {ticketId})}
      />
      <ContractSignatureCard
        signature={draft.contractSignature}
        onSign={() => navigation.navigate('SignContract', {ticketId})}
        onRemove={() => updateDraft(() => ({contractSignature: null}))}
      />
      <SigningLocationCard location={location} onRefresh={refreshLocation} />
    </DetailScreen>
  );
}

export function FinishTicketScreen({route}: ScreenProps<'FinishTicket'>) {
  const {t} = useTranslation();
  const {data: ticket, isLoading} = useRecord('tickets', route.params.ticketId);
  const draftState = useFinishDraft(route.params.ticketId);
  // After finishing, the screen stays mounted with a closed ticket while it animates out.
  const isFocused = useIsFocused();

  if (!ticket || draftState.isLoading) {
    return (
      <MissingRecordScreen isLoading={isLoading || draftState.isLoading} />
    );
  }
  if (ticket.state !== 'in_progress' && isFocused) {
    return (
      <MessageScreen
        icon="info"
        title={t('tickets.finish.notInProgress')}
        message={t('tickets.finish.notInProgressHint')}
      />
    );
  }
  return <FinishForm key={ticket.id} ticket={ticket} draftState={draftState} />;
}
