import {findCustomerName} from '../../../../domain/ftth/splitterBox';
import {updateFtth} from '../../../../domain/ftth/updateFtth';
import {
  Button,
  FieldFrame,
  useConfirm,
  useFormField,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {
  useRecord,
  useRecordsBy,
  useSubmitWrite,
  useWorkspace,
} from '../../../store/hooks';
import type {FtthForm} from '../hooks/useFtthForm';
import {PortGrid} from './PortGrid';

interface PortFieldProps {
  form: FtthForm;
  serviceId: string;
  ctoId: string;
}

/** Picks a port from the box's grid. Picking a used port names its holder and offers to free it. */
export function PortField({form, serviceId, ctoId}: PortFieldProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const workspace = useWorkspace();
  const submitWrite = useSubmitWrite();
  const {value, onChange, error} = useFormField(form, 'port');
  const {data: box} = useRecord('map-features', ctoId);
  const {data: lines = []} = useRecordsBy('ftth', 'ctoId', ctoId);
  const otherLines = lines.filter(line => line.id !== serviceId);
  if (!box) {
    return null;
  }

  async function freePort(port: number, holderId: string): Promise<boolean> {
    const customerName = await workspace.runQuery(reader =>
      findCustomerName(reader, holderId),
    );
    const isConfirmed = await confirm({
      title: t('ftth.ports.heldTitle', {port, customerName}),
      message: t('ftth.ports.heldMessage'),
      confirmLabel: t('ftth.ports.release', {port}),
      tone: 'red',
    });
    if (!isConfirmed) {
      return false;
    }
    const outcome = await submitWrite(updateFtth, {id: holderId, ctoId: null});
    toast.showOutcome(outcome);
    return outcome.ok;
  }

  async function selectPort(port: number) {
    const holder = otherLines.find(line => line.port === port);
    if (!holder || (await freePort(port, holder.id))) {
      onChange(port);
    }
  }

  return (
    <>
      <FieldFrame
        label={t('fields.ftth.port')}
        hint={t('ftth.ports.hint')}
        error={error}>
        <PortGrid
          portCount={box.ports ?? 0}
          usedPorts={otherLines.flatMap(line => line.port ?? [])}
          selectedPort={value}
          onSelect={selectPort}
        />
      </FieldFrame>
      {value !== null && (
        <Button
          variant="text"
          icon="link-off"
          label={t('ftth.ports.release', {port: value})}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}
