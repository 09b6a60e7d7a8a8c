import type {Outcome} from '../../../api/failures';
import {Select, useToast, type Option} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

interface StatusSelectorProps<Status extends string> {
  status: Status;
  options: readonly Option<Status>[];
  saveStatus: (status: Status) => Promise<Outcome<unknown>>;
}

/** Saves the status of a customer or a service as soon as one is picked. */
export function StatusSelector<Status extends string>({
  status,
  options,
  saveStatus,
}: StatusSelectorProps<Status>) {
  const {t} = useTranslation();
  const toast = useToast();

  async function changeStatus(nextStatus: Status) {
    toast.showOutcome(await saveStatus(nextStatus), t('customers.statusSaved'));
  }

  return (
    <Select
      label={t('fields.customers.status')}
      options={options}
      value={status}
      onChange={changeStatus}
    />
  );
}
