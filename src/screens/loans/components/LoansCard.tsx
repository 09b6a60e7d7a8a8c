import {useState} from 'react';
import {compareText} from '../../../../domain/core/text';
import type {Loan} from '../../../../domain/loans/records';
import {Button, SectionCard, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useRecordsBy} from '../../../store/hooks';
import {LoanRow} from './LoanRow';
import {ReturnLoanDialog} from './ReturnLoanDialog';

interface LoansCardProps {
  customerId: string;
  /** Adds "Swap equipment" for this service. */
  serviceId?: string;
}

/** Open loans first, then the newest first. */
function compareLoans(left: Loan, right: Loan): number {
  return (
    Number(left.state === 'returned') - Number(right.state === 'returned') ||
    compareText(right.loanedAt, left.loanedAt)
  );
}

export function LoansCard({customerId, serviceId}: LoansCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canReturn = usePermission('loan.manage');
  const canLend = usePermission('stock.view') && canReturn;
  const canSwap = usePermission('ftth.edit') && canLend;
  const {data: loans = [], isLoading} = useRecordsBy(
    'loans',
    'customerId',
    customerId,
  );
  const [returningLoan, setReturningLoan] = useState<Loan | null>(null);

  return (
    <SectionCard
      icon="router"
      title={t('loans.title')}
      action={
        canLend && {
          label: t('loans.lend'),
          accessibilityLabel: t('loans.lendEquipment'),
          onPress: () => navigation.navigate('LoanForm', {customerId}),
        }
      }>
      {[...loans].sort(compareLoans).map(loan => (
        <LoanRow
          key={loan.id}
          loan={loan}
          onReturn={canReturn ? setReturningLoan : undefined}
        />
      ))}
      {loans.length === 0 && (
        <Text variant="secondary">
          {t(isLoading ? 'common.loading' : 'loans.noLoans')}
        </Text>
      )}
      {canSwap && serviceId !== undefined && (
        <Button
          variant="outlined"
          icon="swap-horiz"
          label={t('loans.swap.title')}
          onPress={() => navigation.navigate('SwapForm', {serviceId})}
        />
      )}
      {returningLoan && (
        <ReturnLoanDialog
          loan={returningLoan}
          onDismiss={() => setReturningLoan(null)}
        />
      )}
    </SectionCard>
  );
}
