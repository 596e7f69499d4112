import express, { type Express } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';

import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLog } from './http/request-log.js';
import { createRoutes } from './routes.js';
import type { Services } from './services.js';

export function createApp(dependencies: Dependencies, services: Services): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLog(dependencies.logger));
  // The server sends no HTML, so it sets only the security headers that apply to data and media.
  app.disable('x-powered-by');
  app.use(strictTransportSecurity(), xContentTypeOptions());
  app.use(createRoutes(dependencies, services).expressRouter);
  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
