import {useEffect} from 'react';
import {compareText} from '../../../../domain/core/text';
import type {EmailRecord} from '../../../../domain/documents/records';
import {
  Column,
  Inset,
  Row,
  StatusPill,
  Text,
  type Tone,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordsBy, useWorkspace} from '../../../store/hooks';

const MAX_ROW_COUNT = 5;

/** Most e-mails leave within seconds, well before the next periodic sync. */
const OUTCOME_SYNC_DELAYS_MS = [1000, 3000, 7000, 15000];

const STATE_TONES: Record<EmailRecord['state'], Tone> = {
  waiting: 'amber',
  sent: 'green',
  failed: 'red',
};

function EmailRow({email}: {email: EmailRecord}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const workspace = useWorkspace();
  const {state, error} = email;
  const tone = STATE_TONES[state];

  useEffect(() => {
    const delays = state === 'waiting' ? OUTCOME_SYNC_DELAYS_MS : [];
    const timers = delays.map(delay =>
      setTimeout(() => workspace.requestSync(), delay),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [state, workspace]);

  return (
    <Inset testID="email-row">
      <Row>
        <Column fill gap="none">
          <Text variant="value">{email.to}</Text>
          <Text variant="secondary">
            {formatDateTime(email.sentAt ?? email.requestedAt)}
          </Text>
        </Column>
        <StatusPill label={t(`values.emails.state.${state}`)} tone={tone} />
      </Row>
      {error !== null ? (
        <Text variant="secondary" tone={tone}>
          {t(state === 'failed' ? 'documents.notSent' : 'documents.willRetry', {
            error,
          })}
        </Text>
      ) : null}
    </Inset>
  );
}

/** The latest e-mails of a document, newest first, with the outcome of each. */
export function EmailList({documentId}: {documentId: string}) {
  const {data: emails = []} = useRecordsBy('emails', 'documentId', documentId);
  return [...emails]
    .sort((left, right) => compareText(right.requestedAt, left.requestedAt))
    .slice(0, MAX_ROW_COUNT)
    .map(email => <EmailRow key={email.id} email={email} />);
}
