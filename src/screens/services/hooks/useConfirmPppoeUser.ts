import {foldIdentifier} from '../../../../domain/core/text';
import type {Service} from '../../../../domain/services/records';
import {toPppoeUserKey} from '../../../../domain/services/toPppoeUserKey';
import {useConfirm} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useWorkspace} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';

/** Search keys ignore punctuation, so several different users can share one. */
const MAX_CANDIDATES = 50;

async function findPppoeUserHolder(reader: LocalReader, pppoeUser: string) {
  const searchKey = foldIdentifier(pppoeUser);
  const candidates = await reader.search('services', {
    matcher: {anchor: searchKey, matches: key => key === searchKey},
    limit: MAX_CANDIDATES,
  });
  const service = candidates.find(
    candidate =>
      candidate.status !== 'cancelled' &&
      toPppoeUserKey(candidate.pppoeUser) === toPppoeUserKey(pppoeUser),
  );
  return service && reader.get('customers', service.customerId);
}

/** Asks before `service` takes a PPPoE user that another service has. */
export function useConfirmPppoeUser(service: Service | undefined) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();

  return async ({pppoeUser}: {pppoeUser: string}): Promise<boolean> => {
    const userKey = toPppoeUserKey(pppoeUser);
    if (userKey === '' || userKey === toPppoeUserKey(service?.pppoeUser)) {
      return true;
    }
    const holder = await workspace.runQuery(reader =>
      findPppoeUserHolder(reader, pppoeUser),
    );
    return (
      !holder ||
      confirm({
        title: t('services.duplicateUser.title'),
        message: t('services.duplicateUser.message', {name: holder.name}),
        confirmLabel: t('customers.duplicate.saveAnyway'),
      })
    );
  };
}
