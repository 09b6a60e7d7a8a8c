import {format, toUSVString} from 'node:util';
import type {AnyEndpoint} from '../../domain/core/defineEndpoint';
import type {AnyWrite} from '../../domain/core/defineWrite';
import {parseHttpRoute} from '../../domain/core/httpRoute';
import {createId} from '../../domain/core/ids';
import {WRITES} from '../../domain/core/writes';
import type {UploadedFile} from '../../server/middleware/readRequest';
import {SERVED_ENDPOINTS} from '../../server/routes/createApiRouter';
import type {ApiClient} from '../server/createApiClient';

export type Route = AnyWrite | AnyEndpoint;

/** Every route of the API. Writes come first, because the generic reads need their records. */
export const ROUTES: readonly Route[] = [...WRITES, ...SERVED_ENDPOINTS];

export interface RouteRequest {
  /** The path fields, and the query or the body. */
  fields: Record<string, unknown>;
  file?: UploadedFile;
}

/** Fills the path of `route` from `fields`, and returns the fields that remain. */
export function buildPath({route}: Route, fields: RouteRequest['fields']) {
  const {method, path, pathFields} = parseHttpRoute(route);
  return {
    method,
    path: path.replace(/:(\w+)/g, (_match, name) =>
      encodeURIComponent(toUSVString(format(fields[name]))),
    ),
    otherFields: Object.fromEntries(
      Object.entries(fields).filter(([name]) => !pathFields.includes(name)),
    ),
  };
}

export function sendRequest(
  client: ApiClient,
  route: Route,
  {fields, file}: RouteRequest,
) {
  const {method, path, otherFields} = buildPath(route, fields);
  const options = {idempotencyKey: createId(), fileName: file?.name};
  if (file) {
    return client.upload(path, otherFields, file.content, options);
  }
  return method === 'GET'
    ? client.get(path, otherFields)
    : client.send(method, path, JSON.stringify(otherFields), options);
}
