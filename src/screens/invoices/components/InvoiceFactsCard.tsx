import {formatMoney} from '../../../../domain/invoices/money';
import type {Invoice} from '../../../../domain/invoices/records';
import {
  Card,
  Column,
  FactList,
  FactRow,
  Notice,
  Text,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';

export function InvoiceFactsCard({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const company = useCompany();
  const {
    description,
    paidAt,
    paymentMethod,
    paymentReference,
    voided,
    reversalReason,
  } = invoice;

  return (
    <Card role="group" aria-label={t('invoices.details')}>
      <Column gap="xs">
        <Text variant="figure" selectable>
          {formatMoney(invoice.amount, company)}
        </Text>
        {description ? <Text selectable>{description}</Text> : null}
      </Column>
      <FactList>
        <FactRow
          label={t('fields.invoices.createdAt')}
          value={formatDate(invoice.createdAt)}
        />
        <FactRow
          label={t('fields.invoices.dueDate')}
          value={formatDate(invoice.dueDate)}
        />
        {paidAt ? (
          <FactRow
            label={t('fields.invoices.paidAt')}
            value={formatDate(paidAt)}
            tone="green"
          />
        ) : null}
        {paymentMethod && (
          <FactRow
            label={t('fields.invoices.paymentMethod')}
            value={t(`values.invoices.paymentMethod.${paymentMethod}`)}
          />
        )}
        {paymentReference ? (
          <FactRow
            label={t('fields.invoices.paymentReference')}
            value={paymentReference}
            isMono
          />
        ) : null}
      </FactList>
      {reversalReason ? (
        <Notice
          tone="slate"
          icon={voided ? 'block' : 'undo'}
          title={`${t(
            `invoices.reversals.${voided ? 'voidInvoice' : 'undoPayment'}.done`,
          )}:`}
          message={reversalReason}
        />
      ) : null}
    </Card>
  );
}
