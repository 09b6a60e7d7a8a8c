import {useTranslation} from 'react-i18next';
import {findReplacedOnu} from '../../../../domain/ftth/provisioning';
import type {FtthData} from '../../../../domain/ftth/records';
import {Button, Notice} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {ManualResultButtons} from './ManualResultButtons';

export function ProvisionFailureNotice({ftth}: {ftth: FtthData}) {
  const {t} = useTranslation();
  const failure = ftth.provisionJob?.failure;
  const message = failure
    ? describeProblem(t, {code: failure.code, params: {detail: failure.detail}})
    : ftth.provisionMessage ?? '';
  return (
    <Notice tone="red" title={t('ftth.provision.failed')} message={message} />
  );
}

interface ProvisionNoticeProps {
  ftth: FtthData;
  isManual: boolean;
  onShowProgress: () => void;
}

/** What provisioning is waiting for. Renders nothing when no step is left to take. */
export function ProvisionNotice({
  ftth,
  isManual,
  onShowProgress,
}: ProvisionNoticeProps) {
  const {t} = useTranslation();

  if (ftth.provisionState === 'failed') {
    return <ProvisionFailureNotice ftth={ftth} />;
  }
  const replacedOnu = findReplacedOnu(ftth);
  const oldOnuMessage = replacedOnu
    ? t('ftth.provision.oldOnuRemains', {serial: replacedOnu.serial})
    : '';
  if (ftth.provisionState !== 'requested') {
    return replacedOnu && <Notice tone="amber" message={oldOnuMessage} />;
  }
  return isManual ? (
    <Notice
      message={`${t('ftth.provision.manual.waiting')} ${oldOnuMessage}`.trim()}>
      <ManualResultButtons serviceId={ftth.id} />
    </Notice>
  ) : (
    <Notice message={t('ftth.provision.running')}>
      <Button
        label={t('ftth.provision.showProgress')}
        onPress={onShowProgress}
      />
    </Notice>
  );
}
