import {recordMeterReading} from '../../../../domain/ftth/readings';
import {
  Button,
  FormDialog,
  NumberField,
  useOpenDialog,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission} from '../../../store/hooks';

interface ReadingTarget {
  serviceId: string;
  ticketId?: string;
}

function MeterReadingDialog({
  onDismiss,
  ...target
}: ReadingTarget & {onDismiss: () => void}) {
  const {t} = useTranslation();
  const form = useWriteForm(recordMeterReading, {
    defaultValues: {signalDbm: null as number | null},
    toInput: values => ({...values, ...target}),
    onSaved: onDismiss,
  });
  return (
    <FormDialog form={form} title={t('ftth.meter.title')} onDismiss={onDismiss}>
      <NumberField
        autoFocus
        form={form}
        name="signalDbm"
        label={t('ftth.meter.signal')}
        hint={t('ftth.meter.hint')}
        suffix="dBm"
        allowsDecimals
        allowsNegative
      />
    </FormDialog>
  );
}

export function MeterReadingButton(target: ReadingTarget) {
  const {t} = useTranslation();
  const canRecord = usePermission('ftth.edit');
  const openDialog = useOpenDialog();
  if (!canRecord) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="speed"
      label={t('ftth.meter.add')}
      onPress={() => openDialog(MeterReadingDialog, target)}
    />
  );
}
