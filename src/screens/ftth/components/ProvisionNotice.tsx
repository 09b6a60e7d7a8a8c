import {
  findReplacedOnu,
  isManualRequest,
} from '../../../../domain/ftth/provisioning';
import type {FtthData} from '../../../../domain/ftth/records';
import {Notice} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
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

/** What provisioning is waiting for. Renders nothing when no step is left to take. */
export function ProvisionNotice({ftth}: {ftth: FtthData}) {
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
  return isManualRequest(ftth) ? (
    <Notice
      message={`${t('ftth.provision.manual.waiting')} ${oldOnuMessage}`.trim()}>
      <ManualResultButtons serviceId={ftth.id} />
    </Notice>
  ) : (
    <Notice message={t('ftth.provision.running')} />
  );
}
