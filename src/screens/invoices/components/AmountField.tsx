import type {FieldValues} from 'react-hook-form';
import {formatMoney, getDecimalCount} from '../../../../domain/invoices/money';
import {parseMoney} from '../../../../domain/invoices/parseMoney';
import {Input, useFormField, type FieldProps} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';

/** The field's value is the typed text. Its hint shows how that text is read. */
export function AmountField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>) {
  const {t} = useTranslation();
  const company = useCompany();
  const {value, onChange, inputRef, error} = useFormField(form, name, {
    validate(text) {
      const result = parseMoney(text, company);
      return result.ok || describeProblem(t, result.problem);
    },
  });
  const amount = parseMoney(value, company);

  return (
    <Input
      ref={inputRef}
      label={label}
      inputMode={getDecimalCount(company.currency) > 0 ? 'decimal' : 'numeric'}
      suffix={company.currency}
      hint={
        amount.ok
          ? t('invoices.amountPreview', {
              amount: formatMoney(amount.value, company),
            })
          : undefined
      }
      value={value}
      onChangeText={onChange}
      onSubmitEditing={form.submit}
      error={error}
    />
  );
}
