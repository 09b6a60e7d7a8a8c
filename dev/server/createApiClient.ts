/** A plain HTTP client of the API, for tests and benchmarks. */
import type {Operator} from '../../domain/admin/records';
import {parseSignInMessage, type Inbox} from './startInbox';

type Fields = Record<string, unknown>;

interface RequestOptions {
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export type SignedInClient = ApiClient & {token: string; operator: Operator};

function encodeTextFields(fields: Fields): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
}

export function createApiClient(baseUrl: string, token?: string) {
  /** The result's `body` is parsed JSON, or else a Buffer. */
  async function send(
    method: string,
    path: string,
    content?: string | FormData,
    {idempotencyKey, headers}: RequestOptions = {},
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      body: content,
      headers: {
        ...(typeof content === 'string' && {
          'Content-Type': 'application/json',
        }),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson && bytes.length > 0 ? JSON.parse(`${bytes}`) : bytes;
    return {status: response.status, headers: response.headers, body};
  }

  const createJsonSender =
    (method: string) =>
    (path: string, body: unknown = {}, options?: RequestOptions) =>
      send(method, path, JSON.stringify(body), options);

  return {
    send,
    post: createJsonSender('POST'),
    patch: createJsonSender('PATCH'),
    delete: createJsonSender('DELETE'),
    get(path: string, query?: Fields) {
      const search = query && new URLSearchParams(encodeTextFields(query));
      return send('GET', search ? `${path}?${search}` : path);
    },
    upload(
      path: string,
      fields: Fields,
      content: Uint8Array | string,
      options: RequestOptions & {fileName?: string} = {},
    ) {
      const form = new FormData();
      for (const [name, value] of encodeTextFields(fields)) {
        form.append(name, value);
      }
      const blob = new Blob([Buffer.from(content)]);
      form.append('file', blob, options.fileName ?? 'upload');
      return send('POST', path, form, options);
    },
  };
}

/** Signs in with the code that the server mails to `inbox`. */
export async function signInByCode(
  baseUrl: string,
  inbox: Inbox,
  email: string,
): Promise<SignedInClient> {
  const anonymous = createApiClient(baseUrl);
  const request = await anonymous.post('/auth/link', {email});
  if (request.status !== 200) {
    throw new Error(`POST /auth/link for ${email} gave ${request.body.code}`);
  }
  const {code} = parseSignInMessage(await inbox.waitForMessage(email));
  const {status, body} = await anonymous.post('/auth/verify', {email, code});
  if (status !== 200) {
    throw new Error(`POST /auth/verify for ${email} gave ${body.code}`);
  }
  const {token, operator} = body;
  return {...createApiClient(baseUrl, token), token, operator};
}
