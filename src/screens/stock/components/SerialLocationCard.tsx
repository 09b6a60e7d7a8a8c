import {compareText} from '../../../../domain/core/text';
import type {Loan} from '../../../../domain/loans/records';
import type {StockUnit} from '../../../../domain/stock/records';
import {ItemHeader, SectionCard, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord, useRecordsBy} from '../../../store/hooks';

function UnitHeader({unit}: {unit: StockUnit}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: stockGroup} = useRecord('stock-groups', unit.stockGroupId);
  const {data: product} = useRecord('products', unit.productId);

  return (
    <ItemHeader
      icon="inventory-2"
      title={stockGroup?.name ?? ''}
      subtitle={product?.name}
      status={
        unit.faulty
          ? {label: t('stock.faulty'), tone: 'red'}
          : {label: t('stock.trace.inStock'), tone: 'green'}
      }
      onPress={() =>
        navigation.navigate('ProductDetail', {productId: unit.productId})
      }
    />
  );
}

function LoanHeader({loan}: {loan: Loan}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useAppNavigation();
  const {customerId, loanedAt, returnedAt} = loan;
  const name = useRecord('customers', customerId).data?.name ?? '';

  return (
    <ItemHeader
      initialsOf={name}
      title={name}
      subtitle={
        returnedAt
          ? `${formatDate(loanedAt)} – ${formatDate(returnedAt)}`
          : t('loans.loanedSince', {date: formatDate(loanedAt)})
      }
      status={
        returnedAt
          ? undefined
          : {label: t('values.loans.state.loaned'), tone: 'blue'}
      }
      onPress={() => navigation.navigate('CustomerDetail', {customerId})}
    />
  );
}

/** The stock group or customer that has a serial now, and the customers who had it. */
export function SerialLocationCard({serialKey}: {serialKey: string}) {
  const {t} = useTranslation();
  const {data: units} = useRecordsBy('stock-units', 'serialKey', serialKey);
  const {data: loans} = useRecordsBy('loans', 'serialKey', serialKey);
  const unitOnHand = units?.find(unit => unit.removedAt === null);
  const openLoan = loans?.find(loan => loan.state === 'loaned');
  const earlierLoans = (loans ?? [])
    .filter(loan => loan.state === 'returned')
    .sort((left, right) => compareText(right.loanedAt, left.loanedAt));

  return (
    <>
      <SectionCard icon="place" title={t('stock.trace.currentLocation')}>
        {unitOnHand && <UnitHeader unit={unitOnHand} />}
        {openLoan && <LoanHeader loan={openLoan} />}
        {!unitOnHand && !openLoan && (
          <Text variant="secondary">
            {t(units && loans ? 'stock.trace.notLocated' : 'common.loading')}
          </Text>
        )}
      </SectionCard>
      {earlierLoans.length > 0 && (
        <SectionCard icon="history" title={t('stock.trace.earlierLoans')}>
          {earlierLoans.map(loan => (
            <LoanHeader key={loan.id} loan={loan} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
