import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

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
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use(createRoutes(dependencies, services).expressRouter);
  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
