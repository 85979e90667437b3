import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../src/app.js';
import type { ServerConfig } from '../src/config.js';
import type { Dependencies } from '../src/dependencies.js';
import { STALE_CLAIMS_HEADER } from '../src/http/router.js';

/** The app's dev entry expects the API on this port of the machine that serves the bundle. */
const DEV_API_PORT = 4000;

export function createDevConfig(databaseUrl: string, smtpUrl: string): ServerConfig {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    JWT_SECRET: 'development-secret-never-used-in-production',
    MAIL_FROM: 'Mandali <no-reply@example.com>',
    PORT: DEV_API_PORT,
    // The proxy stand-in runs in this process, so every peer address counts as the proxy's.
    TRUST_PROXY: '0.0.0.0/1, 128.0.0.0/1, ::/1, 8000::/1',
  };
}

/** The real app behind a stand-in for the TLS proxy, with CORS for the browser preview. */
export function createDevApp(dependencies: Dependencies): Express {
  return express()
    .use(
      cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: [STALE_CLAIMS_HEADER], maxAge: 600 }),
    )
    .use((request, _response, next) => {
      request.headers['x-forwarded-proto'] = 'https';
      next();
    })
    .use(createApp(dependencies));
}
