import type {ContractTerms} from '../../../../domain/documents/records';
import {
  FactList,
  FactRow,
  Notice,
  SectionCard,
  Text,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

/** Shows every part of `terms` that the contract PDF prints. */
export function ContractTermsCards({terms}: {terms: ContractTerms}) {
  const {t} = useTranslation();
  // iOS does not draw a text view beyond a certain height, so each paragraph gets its own.
  const paragraphs = terms.text.split(/\n\s*\n/);

  return (
    <>
      <SectionCard icon="handshake" title={t('tickets.contract.parties')}>
        <FactList>
          <FactRow
            label={t('tickets.contract.provider')}
            value={terms.companyName}
          />
          <FactRow
            label={t('tickets.contract.providerAddress')}
            value={terms.companyAddress}
          />
          <FactRow
            label={t('fields.tickets.customerId')}
            value={terms.customerName}
          />
          <FactRow
            label={t('tickets.contract.document')}
            value={terms.customerDocument}
          />
          <FactRow
            label={t('tickets.contract.address')}
            value={terms.customerAddress}
          />
          <FactRow label={t('tickets.contract.plan')} value={terms.plan} />
        </FactList>
      </SectionCard>
      {terms.equipment.length > 0 && (
        <SectionCard icon="router" title={t('tickets.contract.equipment')}>
          <FactList>
            {terms.equipment.map(({name, serial}, index) => (
              <FactRow key={index} isMono label={name} value={serial} />
            ))}
          </FactList>
        </SectionCard>
      )}
      <SectionCard icon="description" title={t('tickets.contract.terms')}>
        {terms.text === '' ? (
          <Notice
            tone="amber"
            icon="warning"
            message={t('tickets.contract.noText')}
          />
        ) : (
          paragraphs.map((paragraph, index) => (
            <Text key={index}>{paragraph}</Text>
          ))
        )}
      </SectionCard>
    </>
  );
}
