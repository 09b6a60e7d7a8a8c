import {getLatestInstant} from '../../../../domain/routes/points';
import type {Route} from '../../../../domain/routes/records';
import {endRoute} from '../../../../domain/routes/writes';
import {Button, Notice, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useActor, usePermission, useSubmitWrite} from '../../../store/hooks';

/** Lets an operator end their own route that another device left open. */
export function UnfinishedRouteNotice({route}: {route: Route}) {
  const {t} = useTranslation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const {operatorId} = useActor();
  const canRecord = usePermission('route.record');

  async function endAtLastPoint() {
    const outcome = await submitWrite(endRoute, {
      id: route.id,
      endedAt: getLatestInstant(route),
    });
    toast.showOutcome(outcome);
  }

  if (route.endedAt !== null || route.operatorId !== operatorId || !canRecord) {
    return null;
  }
  return (
    <Notice tone="amber" icon="info" message={t('routes.unfinished')}>
      <Button
        variant="outlined"
        label={t('routes.endRoute')}
        onPress={endAtLastPoint}
      />
    </Notice>
  );
}
