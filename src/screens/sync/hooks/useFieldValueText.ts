import type {CollectionName} from '../../../../domain/core/collections';
import {dateSchema, instantSchema} from '../../../../domain/core/fields';
import {formatMoney} from '../../../../domain/invoices/money';
import {EMPTY_VALUE} from '../../../components';
import {describeEnumValue} from '../../../i18n/describe';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useRecordQuery} from '../../../store/hooks';
import {readRecordLabel, REFERENCE_FIELDS} from '../readRecordLabel';

/** Any field's value in the user's words: a name for an id, a label for an enum value. */
export function useFieldValueText(
  collection: CollectionName,
  field: string,
  value: unknown,
): string {
  const {t} = useTranslation();
  const company = useCompany();
  const {formatDate, formatDateTime} = useFormatter();
  const referencedCollection = REFERENCE_FIELDS[field];
  const text = String(value ?? '');
  const {data: referenceLabel} = useRecordQuery(
    async reader =>
      referencedCollection &&
      text &&
      readRecordLabel(reader, referencedCollection, text),
    [referencedCollection, text],
  );

  if (text === '') {
    return EMPTY_VALUE;
  }
  if (referencedCollection) {
    return referenceLabel || EMPTY_VALUE;
  }
  if (typeof value === 'boolean') {
    return t(value ? 'common.yes' : 'common.no');
  }
  if (field === 'amount' && typeof value === 'number') {
    return formatMoney(value, company);
  }
  if (field.endsWith('At') && instantSchema.safeParse(value).success) {
    return formatDateTime(text);
  }
  if (field.endsWith('Date') && dateSchema.safeParse(value).success) {
    return formatDate(text);
  }
  return describeEnumValue(t, collection, field, text) ?? text;
}
