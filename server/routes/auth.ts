import {
  checkHealth,
  endSession,
  requestSignIn,
  verifySignIn,
} from '../../domain/auth/endpoints';
import {accept} from '../../domain/core/result';
import {describeBrowser} from '../auth/describeBrowser';
import {deleteSession} from '../auth/sessions';
import {completeSignIn, startSignIn} from '../auth/signIn';
import type {AreaModule} from './areaModule';
import {implementEndpoint, implementPublicEndpoint} from './implementEndpoint';

export const authModule: AreaModule = {
  handlers: [
    implementPublicEndpoint(checkHealth, async ({context}) => {
      await context.pool.query('select 1');
      return accept({service: 'lastspan', status: 'ok'});
    }),
    implementPublicEndpoint(requestSignIn, ({context, input, clientAddress}) =>
      startSignIn(context, input.email, clientAddress),
    ),
    implementPublicEndpoint(verifySignIn, call => {
      const {context, input, clientAddress, userAgent} = call;
      const deviceName = input.deviceName || describeBrowser(userAgent);
      return completeSignIn(context, {...input, deviceName}, clientAddress);
    }),
    implementEndpoint(endSession, async ({context, session}) => {
      await deleteSession(context.database, session.id);
      return accept({});
    }),
  ],
};
