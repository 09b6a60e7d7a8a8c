import type {
  AnyEndpoint,
  EndpointOutput,
  FileEndpoint,
} from '../../domain/core/defineEndpoint';
import {parseInput} from '../../domain/core/parseInput';
import {canCallRoute} from '../../domain/core/permissions';
import {accept, refuse, type Result} from '../../domain/core/result';
import type {Api, Connection} from '../../src/api/Api';
import {fail} from '../../src/api/failures';
import {HANDLERS, type HandlerOutput} from './memoryHandlers';
import type {MemoryServer} from './MemoryServer';

/** Resolves to a stored file as a data URL, or to null when it does not exist. */
type ReadDataUrl = (fileName: string) => Promise<string | null>;

/** Copies `value` as HTTP would, so that the app and the server share no object. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

async function handleRequest(
  server: MemoryServer,
  {token = ''}: Connection,
  endpoint: AnyEndpoint,
  input: unknown,
): Promise<Result<unknown>> {
  const actor = await server.auth.authenticate(token);
  if (endpoint.permission !== 'public') {
    if (!actor) {
      return refuse('unauthorized');
    }
    if (!canCallRoute(actor, endpoint)) {
      return refuse('forbidden');
    }
  }
  const parsed = parseInput(endpoint.input, copyAsJson(input));
  if (!parsed.ok) {
    return parsed;
  }
  const handler = HANDLERS.find(candidate => candidate.endpoint === endpoint);
  const request = {server, input: parsed.value, actor: actor!, token};
  return copyAsJson((await handler?.handle(request)) ?? refuse('unavailable'));
}

/** One device's connection to `server`. */
export function createMemoryApi(
  server: MemoryServer,
  readDataUrl: ReadDataUrl,
): Api {
  return {
    async call(connection, endpoint, input) {
      const result = await handleRequest(server, connection, endpoint, input);
      return result as Result<EndpointOutput<typeof endpoint>>;
    },

    async sendWrite({token}, write, {changeId, body, file}) {
      const fileUri =
        file && 'storedName' in file
          ? await readDataUrl(file.storedName)
          : file?.uri;
      if (fileUri === null) {
        return fail('file_missing');
      }
      const actor = await server.auth.authenticate(token);
      if (!actor) {
        return refuse('unauthorized');
      }
      const call = {write, actor, changeId, body: copyAsJson(body), fileUri};
      return copyAsJson(await server.executeWrite(call));
    },

    async download(connection, endpoint, input, name) {
      const result = await handleRequest(server, connection, endpoint, input);
      return result.ok
        ? accept({...(result.value as HandlerOutput<FileEndpoint>), name})
        : result;
    },
  };
}
