import {rankCategories} from '../../../../domain/tickets/categories';
import {SuggestionField} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useRecordQuery} from '../../../store/hooks';
import type {TicketForm} from '../hooks/useTicketForm';

/** Free text, with the company's most used categories as suggestions. */
export function CategoryField({form}: {form: TicketForm}) {
  const {t} = useTranslation();
  const {language} = useCompany();
  const {data: rankedCategories = []} = useRecordQuery(
    async reader =>
      rankCategories(await reader.listSummaries('tickets'), language),
    [language],
  );

  return (
    <SuggestionField
      form={form}
      name="category"
      label={t('fields.tickets.category')}
      candidates={rankedCategories}
    />
  );
}
