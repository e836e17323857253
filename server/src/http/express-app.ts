import compression from 'compression';
import express, { type Express } from 'express';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { CONSOLE_DIRECTORY } from '../paths';
import { createAppVersionCheck } from './app-version';
import { createErrorHandler } from './error-handler';
import { createRequestLog } from './request-log';
import type { Route } from './route';
import { setSecurityHeaders } from './security-headers';
import { createStaticApp } from './static-app';

export function createExpressApp(
  context: ServerContext,
  routes: Route[],
  constraintErrors: Record<string, ApiError>,
): Express {
  const { config, log } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(createRequestLog(log), setSecurityHeaders, compression());
  if (config.minAppVersion) app.use(createAppVersionCheck(config.minAppVersion));
  for (const route of routes) {
    app[route.method](route.path, (request, response) => route.serve(context, request, response));
  }
  app.get('/', (_request, response) => response.redirect('/app'));
  app.use('/app', createStaticApp(CONSOLE_DIRECTORY));
  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(log, constraintErrors));
  return app;
}
