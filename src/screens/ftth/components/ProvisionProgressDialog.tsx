import type {
  FtthData,
  ProvisionJob,
  ProvisionStep,
} from '../../../../domain/ftth/records';
import {
  Button,
  Column,
  Dialog,
  Icon,
  Notice,
  ProgressBar,
  Row,
  Spinner,
  Text,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useIsOnline} from '../../../store/hooks';
import {useTheme} from '../../../theme/useTheme';
import {PROVISION_STATE_TONES} from '../tones';
import {ProvisionFailureNotice} from './ProvisionNotice';

const ICON_SIZE = 24;

const STEP_ICONS = {
  done: {name: 'check-circle', tone: 'green'},
  failed: {name: 'error', tone: 'red'},
  waiting: {name: 'radio-button-unchecked', tone: 'slate'},
} as const;

type StepStatus = keyof typeof STEP_ICONS | 'running';

function StepRow({step, status}: {step: ProvisionStep; status: StepStatus}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const label = t(`ftth.provision.steps.${step}`);
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${label}: ${t(`ftth.provision.stepStatuses.${status}`)}`}>
      {status === 'running' ? (
        <Spinner size={ICON_SIZE} color={tones.blue.accent} />
      ) : (
        <Icon {...STEP_ICONS[status]} size={ICON_SIZE} />
      )}
      <Column fill>
        <Text
          variant={status === 'running' ? 'bodyStrong' : 'body'}
          color={status === 'waiting' ? 'muted' : 'text'}>
          {label}
        </Text>
      </Column>
    </Row>
  );
}

function ResultNotice({ftth}: {ftth: FtthData}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  switch (ftth.provisionState) {
    case 'requested':
      return ftth.provisionJob?.failure ? (
        <Notice tone="amber" message={t('ftth.provision.retrying')} />
      ) : (
        <Text variant="secondary">
          {t(isOnline ? 'ftth.provision.canClose' : 'ftth.provision.offline')}
        </Text>
      );
    case 'failed':
      return <ProvisionFailureNotice ftth={ftth} />;
    case 'ok':
      return (
        <Notice
          tone="green"
          message={t('ftth.provision.succeeded', {
            serial: ftth.onuSerial,
            vlan: ftth.vlan,
          })}
        />
      );
    case 'none':
      return <Notice tone="green" message={t('ftth.provision.removed')} />;
  }
}

interface ProvisionProgressDialogProps {
  ftth: FtthData;
  job: ProvisionJob;
  onDismiss: () => void;
}

export function ProvisionProgressDialog({
  ftth,
  job,
  onDismiss,
}: ProvisionProgressDialogProps) {
  const {t} = useTranslation();
  const state = ftth.provisionState;
  const hasSucceeded = state === 'ok' || state === 'none';
  const doneCount = hasSucceeded
    ? job.steps.length
    : Math.max(0, job.steps.indexOf(job.currentStep));

  function getStepStatus(index: number): StepStatus {
    if (index !== doneCount) {
      return index < doneCount ? 'done' : 'waiting';
    }
    return state === 'failed' ? 'failed' : 'running';
  }

  return (
    <Dialog
      title={t('ftth.provision.title')}
      onDismiss={onDismiss}
      actions={
        hasSucceeded && <Button label={t('common.done')} onPress={onDismiss} />
      }>
      <ProgressBar
        label={t('ftth.provision.title')}
        fraction={doneCount / job.steps.length}
        tone={hasSucceeded ? 'green' : PROVISION_STATE_TONES[state]}
      />
      <Column role="list">
        {job.steps.map((step, index) => (
          <StepRow key={step} step={step} status={getStepStatus(index)} />
        ))}
      </Column>
      <ResultNotice ftth={ftth} />
    </Dialog>
  );
}
