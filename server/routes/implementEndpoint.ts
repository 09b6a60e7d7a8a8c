/** Binds declared endpoints to their handlers: authorize, validate, run, respond. */
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {
  AnyEndpoint,
  FileEndpoint,
  JsonEndpoint,
} from '../../domain/core/defineEndpoint';
import {parseInput} from '../../domain/core/parseInput';
import {canCallRoute, type Actor} from '../../domain/core/permissions';
import {refuse, type Result} from '../../domain/core/result';
import type {Session} from '../auth/sessions';
import type {ServerContext} from '../context';
import {authenticateRequest} from '../middleware/authenticate';
import {EncodedJson} from '../middleware/EncodedJson';
import {ProblemError, unwrapResult} from '../middleware/problems';
import {
  decodeTextFields,
  readJsonBody,
  readMultipartBody,
  type UploadedFile,
} from '../middleware/readRequest';

export interface FileResponse {
  content: Buffer | Readable;
  /** Defaults to the endpoint's. */
  contentType?: string;
  fileName?: string;
}

export interface PublicCall<Endpoint extends AnyEndpoint> {
  context: ServerContext;
  input: z.output<Endpoint['input']>;
  /** Present, and not empty, when the endpoint declares `maxFileBytes`. */
  file?: UploadedFile;
  clientAddress: string;
  userAgent: string;
}

export interface EndpointCall<Endpoint extends AnyEndpoint>
  extends PublicCall<Endpoint> {
  actor: Actor;
  session: Session;
}

/** A JSON endpoint may return its output already encoded. */
export type EndpointResult<Endpoint extends AnyEndpoint> = Result<
  Endpoint extends JsonEndpoint
    ? z.output<Endpoint['output']> | EncodedJson
    : FileResponse
>;

export interface EndpointHandler {
  endpoint: AnyEndpoint;
  handle(
    context: ServerContext,
    request: Request,
    response: Response,
  ): Promise<void>;
}

async function readCall<Endpoint extends AnyEndpoint>(
  {input: schema, maxFileBytes}: Endpoint,
  request: Request,
  response: Response,
) {
  const {fields, file} = maxFileBytes
    ? await readMultipartBody(request, response, schema.shape, maxFileBytes)
    : await readJsonBody(request, response);
  if (maxFileBytes && !file?.content.length) {
    throw new ProblemError(refuse('required', {field: 'file'}).problem);
  }
  const urlFields = {...request.query, ...request.params};
  const parsed = parseInput<Endpoint['input']>(schema, {
    ...fields,
    ...decodeTextFields(schema.shape, urlFields),
  });
  return {
    input: unwrapResult(parsed),
    file,
    clientAddress: request.ip ?? '',
    userAgent: request.get('User-Agent') ?? '',
  };
}

async function sendFile(
  response: Response,
  endpoint: FileEndpoint,
  {content, contentType, fileName}: FileResponse,
): Promise<void> {
  if (fileName) {
    response.attachment(fileName);
  }
  response.type(contentType ?? endpoint.contentType);
  if (Buffer.isBuffer(content)) {
    response.send(content);
  } else {
    await pipeline(content, response);
  }
}

async function sendResult(
  response: Response,
  endpoint: AnyEndpoint,
  result: Result<unknown>,
): Promise<void> {
  const output = unwrapResult(result);
  if (output instanceof EncodedJson) {
    output.send(response);
  } else if ('output' in endpoint) {
    response.json(output);
  } else {
    await sendFile(response, endpoint, output as FileResponse);
  }
}

export function implementEndpoint<Endpoint extends AnyEndpoint>(
  endpoint: Endpoint,
  run: (call: EndpointCall<Endpoint>) => Promise<EndpointResult<Endpoint>>,
): EndpointHandler {
  return {
    endpoint,
    async handle(context, request, response) {
      const session = await authenticateRequest(context, request);
      const {actor} = session;
      if (!canCallRoute(actor, endpoint)) {
        throw new ProblemError({code: 'forbidden'});
      }
      const call = await readCall(endpoint, request, response);
      const result = await run({...call, context, actor, session});
      await sendResult(response, endpoint, result);
    },
  };
}

/** For an endpoint that takes no bearer token. */
export function implementPublicEndpoint<Endpoint extends AnyEndpoint>(
  endpoint: Endpoint,
  run: (call: PublicCall<Endpoint>) => Promise<EndpointResult<Endpoint>>,
): EndpointHandler {
  if (endpoint.permission !== 'public') {
    throw new Error(`Endpoint ${endpoint.name} is not declared public`);
  }
  return {
    endpoint,
    async handle(context, request, response) {
      const call = await readCall(endpoint, request, response);
      await sendResult(response, endpoint, await run({...call, context}));
    },
  };
}
