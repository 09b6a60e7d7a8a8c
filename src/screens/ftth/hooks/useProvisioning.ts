import {useEffect, useState} from 'react';
import {getFtth} from '../../../../domain/ftth/endpoints';
import {
  findReplacedOnu,
  isManualRequest,
  isRemovalOnly,
  requestProvisioning,
} from '../../../../domain/ftth/provisioning';
import type {FtthData} from '../../../../domain/ftth/records';
import type {Failure} from '../../../api/failures';
import {useConfirm, type ButtonProps} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {
  useIsOnline,
  usePermission,
  useSubmitWrite,
  useWorkspace,
} from '../../../store/hooks';

const POLL_INTERVAL_MS = 700;

function getProgressKey({provisionState, provisionJob}: FtthData): string {
  return [
    provisionState,
    provisionJob?.currentStep,
    provisionJob?.failure?.code,
  ].join();
}

/** Polls a running job, and syncs as soon as its progress differs from the cached one. */
function useProgressPolling(ftth: FtthData, isRunning: boolean) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const {id} = ftth;
  const cachedProgress = getProgressKey(ftth);

  useEffect(() => {
    if (!isRunning || !isOnline) {
      return undefined;
    }
    let isPolling = false;
    const timer = setInterval(async () => {
      if (isPolling) {
        return;
      }
      isPolling = true;
      const outcome = await workspace.request(getFtth, {id});
      isPolling = false;
      if (outcome.ok && getProgressKey(outcome.value) !== cachedProgress) {
        workspace.requestSync();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [workspace, id, cachedProgress, isRunning, isOnline]);
}

/** Returns the props of the "Provision" button (false without permission) and its dialog's state. */
export function useProvisioning(ftth: FtthData) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const submitWrite = useSubmitWrite();
  const canProvision = usePermission('ftth.provision');
  const [problem, setProblem] = useState<Failure>();
  const [isProgressOpen, setIsProgressOpen] = useState(false);
  const isManual = isManualRequest(ftth);
  const isRequested = ftth.provisionState === 'requested';
  const isRunning = isRequested && !isManual;
  useProgressPolling(ftth, isRunning);

  function confirmRemoval(serial: string) {
    const kind = isRemovalOnly(ftth) ? 'removal' : 'swap';
    return confirm({
      title: t(`ftth.provision.${kind}.title`, {serial}),
      message: t(`ftth.provision.${kind}.message`, {newSerial: ftth.onuSerial}),
      confirmLabel: t(`ftth.provision.${kind}.confirm`),
      tone: 'red',
    });
  }

  /** Repeating a running request joins it, and retries it at once if it is waiting. */
  async function startProvisioning() {
    setProblem(undefined);
    const replacedSerial = findReplacedOnu(ftth)?.serial;
    if (
      replacedSerial &&
      !isRunning &&
      !(await confirmRemoval(replacedSerial))
    ) {
      return;
    }
    const outcome = await submitWrite(requestProvisioning, {
      id: ftth.id,
      replacedSerial,
    });
    if (outcome.ok) {
      setIsProgressOpen(true);
    } else {
      setProblem(outcome.problem);
    }
  }

  const startLabel = t(
    isRemovalOnly(ftth)
      ? 'ftth.provision.removal.confirm'
      : 'ftth.provision.start',
  );
  const button: ButtonProps | false = canProvision && {
    label: isRunning ? t('ftth.provision.showProgress') : startLabel,
    needsConnection: true,
    disabled: isRequested && isManual,
    onPress: startProvisioning,
  };
  return {
    button,
    problem,
    isProgressOpen: isProgressOpen && !isManual,
    closeProgress: () => setIsProgressOpen(false),
  };
}
