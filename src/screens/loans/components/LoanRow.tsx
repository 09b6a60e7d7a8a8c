import type {Loan} from '../../../../domain/loans/records';
import {
  Button,
  Column,
  Inset,
  Row,
  StatusPill,
  SyncMarker,
  Text,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';

interface LoanRowProps {
  loan: Loan;
  onReturn?: (loan: Loan) => void;
}

export function LoanRow({loan, onReturn}: LoanRowProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {productName, serial, state, loanedAt, returnedAt, faulty} = loan;

  return (
    <Inset>
      <Row gap="sm">
        <Column fill gap="xs">
          <Text variant="bodyStrong">{productName}</Text>
          {serial !== '' && (
            <Text variant="mono" selectable>
              {serial}
            </Text>
          )}
          <Row wrap gap="sm">
            {faulty ? (
              <StatusPill label={t('loans.returnedFaulty')} tone="red" />
            ) : (
              <StatusPill
                label={t(`values.loans.state.${state}`)}
                tone={state === 'loaned' ? 'blue' : 'slate'}
              />
            )}
            <Text variant="secondary">
              {returnedAt
                ? formatDate(returnedAt)
                : t('loans.loanedSince', {date: formatDate(loanedAt)})}
            </Text>
            <SyncMarker collection="loans" id={loan.id} />
          </Row>
        </Column>
        {state === 'loaned' && onReturn && (
          <Button
            variant="text"
            label={t('loans.return')}
            accessibilityLabel={t('loans.returnNamed', {
              name: serial || productName,
            })}
            onPress={() => onReturn(loan)}
          />
        )}
      </Row>
    </Inset>
  );
}
