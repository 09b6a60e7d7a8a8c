import {constants as zlibConstants} from 'node:zlib';
import compression from 'compression';
import express, {type Express} from 'express';
import {API_MARKER_HEADER} from '../domain/sync/endpoints';
import type {ServerContext} from './context';
import {logRequests} from './middleware/logRequests';
import {handleError, sendProblem} from './middleware/problems';
import {setApiSecurityHeaders} from './middleware/securityHeaders';
import {createApiRouter} from './routes/createApiRouter';
import {createPageRouter} from './routes/createPageRouter';

const COMPRESSION_CHUNK_BYTES = 64 * 1024;

/** On records, the default levels take several times the CPU to save a tenth more. */
const FAST_COMPRESSION = {
  threshold: 2048,
  level: zlibConstants.Z_BEST_SPEED,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: {[zlibConstants.BROTLI_PARAM_QUALITY]: 1},
  },
};

export function createApp(
  context: ServerContext,
  webAppDirectory: string,
): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy);
  // API responses are never cached, so hashing them would be wasted.
  app.set('etag', false);

  app.use(logRequests(context.logger));
  app.use(setApiSecurityHeaders(context.settings));
  app.use((_request, response, next) => {
    response.set({[API_MARKER_HEADER]: '1', 'Cache-Control': 'no-store'});
    next();
  });
  app.use('/app', compression());
  app.use(createPageRouter(context, webAppDirectory));
  app.use(compression(FAST_COMPRESSION));
  app.use(createApiRouter(context));
  app.use((_request, response) => sendProblem(response, {code: 'not_found'}));
  app.use(handleError);
  return app;
}
