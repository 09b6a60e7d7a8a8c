import {useState} from 'react';
import {toRecordKey} from '../../../../domain/core/collections';
import {
  collectFtthInfo,
  OLT_READ_PERMISSIONS,
} from '../../../../domain/ftth/endpoints';
import type {Failure} from '../../../api/failures';
import type {ButtonProps} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCallEndpoint, usePermission} from '../../../store/hooks';

/** Returns the props of the "Collect info" button (false without permission) and its last failure. */
export function useCollectInfo(serviceId: string, ticketId?: string) {
  const {t} = useTranslation();
  const callEndpoint = useCallEndpoint();
  const canCollect = usePermission(OLT_READ_PERMISSIONS);
  const [problem, setProblem] = useState<Failure>();

  async function collectInfo() {
    setProblem(undefined);
    const outcome = await callEndpoint(
      collectFtthInfo,
      {id: serviceId, ticketId},
      {settledKeys: [toRecordKey('ftth', serviceId)]},
    );
    if (!outcome.ok) {
      setProblem(outcome.problem);
    }
  }

  const button: ButtonProps | false = canCollect && {
    label: t('ftth.collectInfo'),
    needsConnection: true,
    onPress: collectInfo,
  };
  return {button, problem};
}
