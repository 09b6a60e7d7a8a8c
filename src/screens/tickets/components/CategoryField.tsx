import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  rankCategories,
  suggestCategories,
} from '../../../../domain/tickets/categories';
import {Column, FilterChips, TextField} from '../../../components';
import {useCompany, useRecordQuery} from '../../../store/hooks';
import type {TicketForm} from '../hooks/useTicketForm';

/** Free text, with the company's most used categories as suggestions. */
export function CategoryField({form}: {form: TicketForm}) {
  const {t} = useTranslation();
  const {language} = useCompany();
  const category = useWatch({control: form.control, name: 'category'});
  const {data: rankedCategories = []} = useRecordQuery(
    async reader =>
      rankCategories(await reader.listSummaries('tickets'), language),
    [language],
  );
  const suggestions = suggestCategories(rankedCategories, category);

  return (
    <Column gap="xs">
      <TextField
        form={form}
        name="category"
        label={t('fields.tickets.category')}
      />
      {suggestions.length > 0 && (
        <FilterChips
          wrap
          label={t('tickets.form.suggestions')}
          options={suggestions.map(value => ({value, label: value}))}
          value={category}
          onChange={value =>
            form.setValue('category', value, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </Column>
  );
}
