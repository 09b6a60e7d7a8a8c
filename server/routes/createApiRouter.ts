import {Router, type RequestHandler} from 'express';
import {
  parseHttpRoute,
  type HttpMethod,
  type HttpRoute,
} from '../../domain/core/httpRoute';
import {WRITES} from '../../domain/core/writes';
import type {ServerContext} from '../context';
import {DECORATORS, HANDLERS} from './areas';
import {implementCollectionReads} from './collections';
import {buildOpenApiDocument} from './openApi';
import {createWriteHandler} from './writes';

/** The areas' handlers, then the generic reads that no area replaces. */
const handlers = [
  ...HANDLERS,
  ...implementCollectionReads(DECORATORS).filter(generic =>
    HANDLERS.every(({endpoint}) => endpoint.route !== generic.endpoint.route),
  ),
];

export const SERVED_ENDPOINTS = handlers.map(handler => handler.endpoint);

export function createApiRouter(context: ServerContext): Router {
  const router = Router();

  function addRoute(route: HttpRoute, handler: RequestHandler) {
    const {method, path} = parseHttpRoute(route);
    router[method.toLowerCase() as Lowercase<HttpMethod>](
      path,
      async (request, response, next) => {
        const running = Promise.resolve(handler(request, response, next));
        context.runningHandlers.add(running);
        try {
          await running;
        } finally {
          context.runningHandlers.delete(running);
        }
      },
    );
  }

  for (const {endpoint, handle} of handlers) {
    addRoute(endpoint.route, (request, response) =>
      handle(context, request, response),
    );
  }
  for (const write of WRITES) {
    addRoute(write.route, createWriteHandler(context, write));
  }

  let openApiDocument: object | undefined;
  addRoute('GET /openapi.json', (_request, response) => {
    openApiDocument ??= buildOpenApiDocument(
      SERVED_ENDPOINTS,
      WRITES,
      context.settings.publicUrl,
    );
    response.json(openApiDocument);
  });
  return router;
}
