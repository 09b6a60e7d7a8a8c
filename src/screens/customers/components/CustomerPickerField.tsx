import {useState} from 'react';
import type {Customer} from '../../../../domain/customers/records';
import {PickerDialog, SelectButton, type Option} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecord, useRecordQuery} from '../../../store/hooks';
import {searchCustomers} from '../../../sync/cache/searchCustomers';

const MAX_OPTIONS = 50;

interface CustomerPickerFieldProps {
  value: string | null | undefined;
  onChange: (customerId: string) => void;
  error?: string;
  disabled?: boolean;
}

function toOption({id, name, address, phone}: Customer): Option {
  return {
    value: id,
    label: name,
    description: joinFacts(address, phone),
  };
}

function CustomerPickerDialog({
  value,
  onChange,
  onDismiss,
}: CustomerPickerFieldProps & {onDismiss: () => void}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const {data: customers} = useRecordQuery(
    reader => searchCustomers(reader, {text, limit: MAX_OPTIONS}),
    [text],
  );

  return (
    <PickerDialog
      title={t('customers.customer')}
      options={customers?.map(toOption) ?? []}
      value={value}
      search={{query: text, onChange: setText}}
      searchPlaceholder={t('customers.searchPlaceholder')}
      emptyTitle={t(customers ? 'customers.noMatches' : 'common.loading')}
      onPick={onChange}
      onDismiss={onDismiss}
    />
  );
}

export function CustomerPickerField({
  value,
  onChange,
  error,
  disabled,
}: CustomerPickerFieldProps) {
  const {t} = useTranslation();
  const {data: customer} = useRecord('customers', value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectButton
        label={t('customers.customer')}
        selection={customer && toOption(customer)}
        error={error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerPickerDialog
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
