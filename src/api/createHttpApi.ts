import axios from 'axios';
import type {z} from 'zod';
import {parseHttpRoute, type HttpRoute} from '../../domain/core/httpRoute';
import {accept} from '../../domain/core/result';
import {API_MARKER_HEADER} from '../../domain/sync/endpoints';
import type {Device} from '../device/Device';
import type {TextResponse, TransferFailure} from '../device/FileTransfer';
import {runTransfer} from '../device/shared/transfers';
import type {Api, CallOptions, Connection} from './Api';
import {fail, type Outcome} from './failures';
import {
  parseRefusal,
  parseResponse,
  writeResponseSchema,
} from './parseResponse';

type Fields = Record<string, unknown>;

type HttpRequest = ReturnType<typeof buildRequest>;

/** Splits `input` between the path and either the query (GET) or the body. */
function buildRequest(connection: Connection, route: HttpRoute, input: Fields) {
  const {method, path, pathFields} = parseHttpRoute(route);
  const fields = Object.fromEntries(
    Object.entries(input).filter(([name]) => !pathFields.includes(name)),
  );
  const url = axios.getUri({
    baseURL: connection.serverUrl,
    url: path.replace(/:(\w+)/g, (_, name) =>
      encodeURIComponent(String(input[name])),
    ),
    params: method === 'GET' ? fields : undefined,
  });
  const headers: Record<string, string> = connection.token
    ? {Authorization: `Bearer ${connection.token}`}
    : {};
  return {method, url, headers, data: method === 'GET' ? undefined : fields};
}

/** A multipart field is text: null is omitted and any other non-string is JSON. */
function encodeFormFields(fields: Fields = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
  );
}

/** `contentType` may end in a wildcard, as in `image/*`, or have parameters. */
function matchesContentType(mimeType: string, contentType: string): boolean {
  return mimeType.startsWith(contentType.replace(/[*;].*/, ''));
}

export function createHttpApi({transfer}: Pick<Device, 'transfer'>): Api {
  const client = axios.create({
    responseType: 'text',
    validateStatus: () => true,
    // The API uses no cookies, and the asynchronous cookie read delays each request.
    withXSRFToken: false,
  });

  /** Times out on a stall, not on total time, so a large page arrives over a slow link. */
  function sendJson(request: HttpRequest, timeoutMs?: number) {
    return runTransfer<TextResponse | TransferFailure>(async stallTimer => {
      stallTimer.restart(timeoutMs);
      const {status, headers, data} = await client.request<string>({
        ...request,
        signal: stallTimer.signal,
        onDownloadProgress: () => stallTimer.restart(timeoutMs),
      });
      return headers[API_MARKER_HEADER.toLowerCase()]
        ? {kind: 'response', status, body: data}
        : {kind: 'network_error'};
    });
  }

  async function sendRequest<Schema extends z.ZodType>(
    request: HttpRequest,
    schema: Schema,
    {file, onProgress, timeoutMs}: CallOptions = {},
  ): Promise<Outcome<z.output<Schema>>> {
    const result = file
      ? await transfer.upload({
          url: request.url,
          headers: request.headers,
          fields: encodeFormFields(request.data),
          file,
          onProgress,
          responseTimeoutMs: timeoutMs,
        })
      : await sendJson(request, timeoutMs);
    return result.kind === 'response'
      ? parseResponse(result, schema)
      : fail(result.kind);
  }

  return {
    call(connection, endpoint, input, options) {
      const request = buildRequest(connection, endpoint.route, input);
      return sendRequest<(typeof endpoint)['output']>(
        request,
        endpoint.output,
        options,
      );
    },

    sendWrite(connection, write, {changeId, body, file}) {
      const request = buildRequest(connection, write.route, body);
      request.headers['Idempotency-Key'] = changeId;
      return sendRequest(request, writeResponseSchema, {file});
    },

    async download(connection, endpoint, input, fileName) {
      const {url, headers} = buildRequest(connection, endpoint.route, input);
      const result = await transfer.download({url, headers, fileName});
      switch (result.kind) {
        case 'file':
          return matchesContentType(result.file.mimeType, endpoint.contentType)
            ? accept(result.file)
            : fail('network_error');
        case 'response':
          return parseRefusal(result);
        default:
          return fail(result.kind);
      }
    },
  };
}
