/** Sign-in, sync and administration. */
import {COMPANY_ID} from '../../domain/admin/records';
import {createId} from '../../domain/core/ids';
import {createChallenge} from '../../server/auth/challenges';
import {createSession, resumeSession} from '../../server/auth/sessions';
import {createCustomerFile, createImageFile, createMapFile} from './files';
import {createMarker, referTo, type Samples} from './Sample';

export const adminSamples: Samples = {
  async requestSignIn({context, operator}) {
    await context.pool.query('delete from rate_limits');
    return {email: operator.email};
  },
  async verifySignIn({context, operator: {email}}) {
    await context.pool.query('delete from rate_limits');
    return {email, code: (await createChallenge(context, email)).code};
  },
  getArchivePage: {collection: 'tickets'},

  updateCompany: {id: COMPANY_ID, address: '1 Exchange Road'},
  setCompanyLogo: {id: COMPANY_ID, file: createImageFile},
  removeCompanyLogo: {id: referTo('setCompanyLogo')},
  getCompanyLogo: {id: referTo('setCompanyLogo')},

  createPermissionGroup: {name: createMarker, perms: ['customer.view']},
  updatePermissionGroup: {
    id: referTo('createPermissionGroup'),
    perms: ['map.view'],
  },
  createOperator: {
    name: createMarker,
    email: () => `${createMarker()}@provider.example`,
    groupId: referTo('createPermissionGroup'),
  },
  updateOperator: {id: referTo('createOperator'), name: createMarker},
  deactivateOperator: {id: referTo('createOperator')},
  reactivateOperator: {id: referTo('deactivateOperator')},

  importCustomers: {file: createCustomerFile},
  importMap: {file: createMapFile},
  getImportProgress: {id: createId},

  listDevices: {id: ({operator}) => operator.id},
  revokeDevice: {
    async id({context, operator}) {
      const token = await createSession(context.database, operator.id, 'Phone');
      return (await resumeSession(context.database, token))?.id;
    },
  },
};
