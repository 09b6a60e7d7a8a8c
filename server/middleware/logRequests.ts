import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../config/logger';

/** Logs one line per request, without its headers, query or body. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({id, method, originalUrl, ip}: Request) => ({
        id,
        method,
        path: originalUrl.split('?')[0],
        ip,
      }),
      res: ({statusCode}: Response) => ({statusCode}),
      err: serializeError,
    },
  });
}
