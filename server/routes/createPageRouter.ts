/** The routes that browsers open: the app under /app/ and the sign-in link's page. */
import path from 'node:path';
import {Router, static as serveStatic} from 'express';
import {COMPANY_ID} from '../../domain/admin/records';
import {
  renderSignInPage,
  SIGN_IN_PAGE_PATH,
  SIGN_IN_PAGE_POLICY,
} from '../auth/signInPage';
import type {ServerContext} from '../context';
import {setPageSecurityHeaders} from '../middleware/securityHeaders';

export function createPageRouter(
  {records, settings}: ServerContext,
  webAppDirectory: string,
): Router {
  const router = Router();
  const assetDirectory = path.join(webAppDirectory, 'assets', path.sep);

  router.use(['/app', SIGN_IN_PAGE_PATH], setPageSecurityHeaders(settings));

  // A string path would match /app/ as well.
  router.get(['/', /^\/app$/], (_request, response) =>
    response.redirect('/app/'),
  );

  router.get(SIGN_IN_PAGE_PATH, async (_request, response) => {
    const company = await records.get('company', COMPANY_ID);
    response
      .set('Content-Security-Policy', SIGN_IN_PAGE_POLICY)
      .send(renderSignInPage(company?.language ?? 'en'));
  });

  router.get('/app/settings.json', (_request, response) => {
    response.json({googleMapsApiKey: settings.googleMapsApiKey});
  });

  router.use(
    '/app',
    serveStatic(webAppDirectory, {
      // The name of an asset contains the hash of its content.
      setHeaders: (response, filePath) =>
        response.setHeader(
          'Cache-Control',
          filePath.startsWith(assetDirectory)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    }),
  );

  router.get('/app/*screenPath', (request, response, next) => {
    if (path.extname(request.path)) {
      next();
    } else {
      response
        .set('Cache-Control', 'no-cache')
        .sendFile('index.html', {root: webAppDirectory});
    }
  });
  return router;
}
