import {deactivateOperator} from '../../domain/admin/deactivateOperator';
import {
  getCompanyLogo,
  listAuditEntries,
  listDevices,
  listRegionalOptions,
  revokeDevice,
} from '../../domain/admin/endpoints';
import {accept, refuse} from '../../domain/core/result';
import {companyEffects} from '../admin/companyEffects';
import {
  deleteOperatorSessions,
  readDevices,
  revokeSession,
} from '../admin/devices';
import {readAuditPage} from '../admin/readAuditPage';
import {buildRegionalOptions} from '../admin/regionalOptions';
import {readStoredFile} from '../database/files';
import {defineEffect, type AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

export const adminModule: AreaModule = {
  handlers: [
    implementEndpoint(getCompanyLogo, async ({context, input}) => {
      const company = await context.records.get('company', input.id);
      const file =
        company?.logoKey &&
        (await readStoredFile(context.database, company.logoKey));
      return file ? accept(file) : refuse('not_found');
    }),
    implementEndpoint(listRegionalOptions, async ({input}) =>
      accept(buildRegionalOptions(input.language)),
    ),
    implementEndpoint(listDevices, async ({context, input, session}) =>
      accept({
        items: await readDevices(context.database, input.id, session.id),
      }),
    ),
    implementEndpoint(revokeDevice, async ({context, input, actor}) => {
      await revokeSession(context.database, input.id, {
        action: revokeDevice.name,
        operatorId: actor.operatorId,
      });
      return accept({});
    }),
    implementEndpoint(listAuditEntries, async ({context, actor, input}) =>
      accept(await readAuditPage(context, actor, input)),
    ),
  ],
  effects: [
    ...companyEffects,
    // Otherwise a reactivation would make the old tokens valid again.
    defineEffect(deactivateOperator, ({input, transaction}) =>
      deleteOperatorSessions(transaction.database, input.id),
    ),
  ],
};
