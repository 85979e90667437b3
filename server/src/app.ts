import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { routes } from './features/index.js';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger, requireHttps } from './http/middleware.js';
import { createRouter } from './http/router.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), requireHttps);
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
