/** The endpoints that the in-memory API implements. */
import type {z} from 'zod';
import {
  getCompanyLogo,
  listDevices,
  listRegionalOptions,
  revokeDevice,
} from '../../domain/admin/endpoints';
import {getAttachmentFile} from '../../domain/attachments/endpoints';
import {
  checkHealth,
  endSession,
  requestSignIn,
  verifySignIn,
} from '../../domain/auth/endpoints';
import {canReadRecord} from '../../domain/core/access';
import type {
  AnyEndpoint,
  EndpointOutput,
  JsonEndpoint,
} from '../../domain/core/defineEndpoint';
import type {WriteResponse} from '../../domain/core/defineWrite';
import type {Actor} from '../../domain/core/permissions';
import {accept, refuse, type Result} from '../../domain/core/result';
import {getFtth} from '../../domain/ftth/endpoints';
import {getBoxPorts} from '../../domain/map/endpoints';
import {loadBoxPorts} from '../../domain/map/ports';
import {listNotifications} from '../../domain/notifications/endpoints';
import {getRoute} from '../../domain/routes/endpoints';
import {loadRouteWithPoints} from '../../domain/routes/points';
import {getArchivePage, pullChanges} from '../../domain/sync/endpoints';
import {buildRegionalOptions} from '../../server/admin/regionalOptions';
import type {TemporaryFile} from '../../src/device/FileStore';
import {readArchivePage, readSyncPage} from './memoryPages';
import type {MemoryServer} from './MemoryServer';

interface HandlerRequest<Endpoint extends AnyEndpoint> {
  server: MemoryServer;
  input: z.output<Endpoint['input']>;
  /** Unset for a public endpoint, like `token`. */
  actor: Actor;
  token: string;
}

export type HandlerOutput<Endpoint extends AnyEndpoint> =
  Endpoint extends JsonEndpoint
    ? EndpointOutput<Endpoint>
    : Omit<TemporaryFile, 'name'>;

interface Handler<Endpoint extends AnyEndpoint = AnyEndpoint> {
  endpoint: Endpoint;
  handle(request: HandlerRequest<Endpoint>): Promise<Result<unknown>>;
}

function implementEndpoint<Endpoint extends AnyEndpoint>(
  endpoint: Endpoint,
  handle: (
    request: HandlerRequest<Endpoint>,
  ) => Promise<Result<HandlerOutput<Endpoint>>>,
): Handler<Endpoint> {
  return {endpoint, handle};
}

export const HANDLERS: readonly Handler[] = [
  implementEndpoint(checkHealth, async () =>
    accept({service: 'lastspan', status: 'ok'}),
  ),

  implementEndpoint(requestSignIn, ({server, input}) =>
    server.auth.createChallenge(input.email, server.getInstant()),
  ),

  implementEndpoint(verifySignIn, ({server, input}) =>
    server.auth.verifyChallenge(input, server.getInstant()),
  ),

  implementEndpoint(endSession, async ({server, token}) => {
    server.auth.sessions.delete(token);
    return accept({});
  }),

  implementEndpoint(pullChanges, async ({server, actor, input}) => {
    const context = server.createPageContext(actor);
    const page = readSyncPage(context, input);
    const settled: Record<string, WriteResponse> = {};
    for (const changeId of input.pending?.split(',') ?? []) {
      const response = await server.findResponse(actor, changeId);
      if (response) {
        settled[changeId] = response;
      }
    }
    return accept({...page, serverTime: context.now, settled});
  }),

  implementEndpoint(getArchivePage, async ({server, actor, input}) =>
    readArchivePage(server.createPageContext(actor), input),
  ),

  implementEndpoint(listNotifications, async ({server, actor, input}) => {
    const {database} = server;
    const {since = ''} = input;
    const rows = await database.find(
      'notifications',
      'operatorId',
      actor.operatorId,
    );
    const items = rows.filter(({createdAt}) => createdAt > since);
    return accept({items, next: null});
  }),

  implementEndpoint(getFtth, async ({server, input}) => {
    const ftth = await server.database.get('ftth', input.id);
    return ftth ? accept(ftth) : refuse('not_found');
  }),

  implementEndpoint(getBoxPorts, ({server, actor, input}) =>
    loadBoxPorts(server.database, actor, input.id),
  ),

  implementEndpoint(getRoute, ({server, actor, input}) =>
    loadRouteWithPoints(server.database, actor, input.id),
  ),

  implementEndpoint(getAttachmentFile, async ({server, actor, input}) => {
    const attachment = await server.database.get('attachments', input.id);
    const uri = server.fileUris.get(input.id);
    return uri && attachment && canReadRecord(actor, 'attachments', attachment)
      ? accept({uri, mimeType: 'image/jpeg', sizeBytes: uri.length})
      : refuse('not_found');
  }),

  implementEndpoint(getCompanyLogo, async ({server, input}) => {
    const uri = server.fileUris.get(input.id);
    return uri
      ? accept({uri, mimeType: 'image/png', sizeBytes: uri.length})
      : refuse('not_found');
  }),

  implementEndpoint(listRegionalOptions, async ({input}) =>
    accept(buildRegionalOptions(input.language)),
  ),

  // A memory session is only its token, which doubles as the device's id.
  implementEndpoint(listDevices, async ({server, input, token}) => {
    const now = server.getInstant();
    const items = [...server.auth.sessions]
      .filter(([, operatorId]) => operatorId === input.id)
      .map(([id]) => ({
        id,
        deviceName: '',
        createdAt: now,
        lastSyncAt: now,
        isCurrent: id === token,
      }));
    return accept({items});
  }),

  implementEndpoint(revokeDevice, async ({server, input}) => {
    server.auth.sessions.delete(input.id);
    return accept({});
  }),
];
