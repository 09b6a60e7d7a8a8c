import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '../../../api/failures';
import {
  PickerDialog,
  SelectButton,
  useToast,
  type Option,
} from '../../../components';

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
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.customers.status');

  async function changeStatus(nextStatus: Status) {
    if (nextStatus === status) {
      return;
    }
    const outcome = await saveStatus(nextStatus);
    if (outcome.ok) {
      toast.showSuccess(t('customers.statusSaved'));
    } else {
      toast.showProblem(outcome.problem);
    }
  }

  return (
    <>
      <SelectButton
        label={label}
        selection={options.find(option => option.value === status)}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={label}
        options={options}
        value={status}
        onPick={changeStatus}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
