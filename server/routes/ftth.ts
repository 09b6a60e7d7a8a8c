import {accept, refuse} from '../../domain/core/result';
import {
  collectFtthInfo,
  getFtth,
  listUnauthorizedOnus,
  testOltConnection,
} from '../../domain/ftth/endpoints';
import {
  getProvisioningOltId,
  isManualRequest,
  requestProvisioning,
} from '../../domain/ftth/provisioning';
import type {Olt} from '../../domain/ftth/records';
import {collectInfo} from '../ftth/collectInfo';
import {readFromOlt} from '../ftth/oltSession';
import {provisionTask} from '../ftth/provisionTask';
import {enqueueJob} from '../jobs/tasks';
import type {OltDriver} from '../olt/OltDriver';
import {defineEffect, type AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

async function runConnectionTest(driver: OltDriver, olt: Olt) {
  const unauthorizedOnus = await driver.listUnauthorizedOnus();
  const canVerifyProfiles = Boolean(
    driver.verifyProfiles && olt.lineProfile && olt.serviceProfile,
  );
  if (canVerifyProfiles) {
    await driver.verifyProfiles?.();
  }
  return {
    unauthorizedOnuCount: unauthorizedOnus.length,
    areProfilesVerified: canVerifyProfiles,
  };
}

const enqueueProvisioning = defineEffect(
  requestProvisioning,
  async ({input, transaction: {records, database}}) => {
    const ftth = await records.get('ftth', input.id);
    if (!ftth?.provisionJob || isManualRequest(ftth)) {
      return;
    }
    await enqueueJob(
      database,
      provisionTask,
      {serviceId: ftth.id, requestId: ftth.provisionJob.requestId},
      {
        queueName: `olt/${getProvisioningOltId(ftth)}`,
        jobKey: `provision/${ftth.id}`,
      },
    );
  },
);

export const ftthModule: AreaModule = {
  handlers: [
    implementEndpoint(getFtth, async ({input, context}) => {
      const ftth = await context.records.get('ftth', input.id);
      return ftth ? accept(ftth) : refuse('not_found');
    }),
    implementEndpoint(collectFtthInfo, collectInfo),
    implementEndpoint(listUnauthorizedOnus, ({input, context}) =>
      readFromOlt(context, input.id, async driver => ({
        items: await driver.listUnauthorizedOnus(),
      })),
    ),
    implementEndpoint(testOltConnection, ({input, context}) =>
      readFromOlt(context, input.id, runConnectionTest),
    ),
  ],
  effects: [enqueueProvisioning],
  tasks: [provisionTask],
};
