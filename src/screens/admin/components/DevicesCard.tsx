import {
  listDevices,
  revokeDevice,
  type SignedInDevice,
} from '../../../../domain/admin/endpoints';
import {
  Button,
  Column,
  DividedList,
  LoadingState,
  ProblemNotice,
  Row,
  SectionCard,
  StatusPill,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCallEndpoint, useEndpointQuery} from '../../../store/hooks';
import {useStyles} from './DevicesCard.styles';

interface DeviceRowProps {
  device: SignedInDevice;
  onRevoked: () => void;
}

function DeviceRow({device, onRevoked}: DeviceRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTimestamp} = useFormatter();
  const confirm = useConfirm();
  const toast = useToast();
  const callEndpoint = useCallEndpoint();
  const name = device.deviceName || t('admin.devices.unnamed');

  async function submitRevocation() {
    const isConfirmed = await confirm({
      title: t('admin.devices.revokeTitle', {name}),
      message: t('admin.devices.revokeMessage'),
      confirmLabel: t('admin.devices.revoke'),
      tone: 'red',
    });
    if (!isConfirmed) {
      return;
    }
    const outcome = await callEndpoint(revokeDevice, {id: device.id});
    if (outcome.ok) {
      toast.showSuccess(t('admin.devices.revoked'));
      onRevoked();
    } else {
      toast.showProblem(outcome.problem);
    }
  }

  return (
    <Row style={styles.row}>
      <Column fill gap="none">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary">
          {device.lastSyncAt
            ? t('sync.lastSyncedAt', {time: formatTimestamp(device.lastSyncAt)})
            : t('sync.neverSynced')}
        </Text>
        <Text variant="secondary">
          {t('admin.devices.signedIn', {
            time: formatTimestamp(device.createdAt),
          })}
        </Text>
      </Column>
      {device.isCurrent ? (
        <StatusPill tone="blue" label={t('admin.devices.current')} />
      ) : (
        <Button
          needsConnection
          variant="text"
          tone="red"
          label={t('admin.devices.revoke')}
          accessibilityLabel={t('admin.devices.revokeNamed', {name})}
          onPress={submitRevocation}
        />
      )}
    </Row>
  );
}

export function DevicesCard({operatorId}: {operatorId: string}) {
  const {t} = useTranslation();
  const {data, problem, isLoading, reload} = useEndpointQuery(listDevices, {
    id: operatorId,
  });

  return (
    <SectionCard icon="devices" title={t('admin.devices.title')}>
      <ProblemNotice problem={problem} onRetry={reload} />
      {isLoading && !data && <LoadingState />}
      {data && (
        <DividedList>
          {data.items.length === 0 && (
            <Text variant="secondary">{t('admin.devices.none')}</Text>
          )}
          {data.items.map(device => (
            <DeviceRow key={device.id} device={device} onRevoked={reload} />
          ))}
        </DividedList>
      )}
    </SectionCard>
  );
}
