import {accept} from '../../domain/core/result';
import {getArchivePage, pullChanges} from '../../domain/sync/endpoints';
import {recordActivity} from '../auth/sessions';
import {readArchivePage} from '../sync/readArchivePage';
import {readSyncPage} from '../sync/readSyncPage';
import type {AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

export const syncModule: AreaModule = {
  handlers: [
    implementEndpoint(pullChanges, async ({context, actor, session, input}) => {
      const page = await readSyncPage(context, actor, input);
      if (!session.hasRecentSync) {
        await recordActivity(context.database, session.id, 'lastSyncAt');
      }
      return accept(page);
    }),
    implementEndpoint(getArchivePage, ({context, actor, input}) =>
      readArchivePage(context.records, actor, input),
    ),
  ],
};
