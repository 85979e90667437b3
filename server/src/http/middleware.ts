import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { HttpError } from './errors.js';

/** Logs the method, path and status only: headers hold tokens, and query strings hold search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const entry = { method, path, status: response.statusCode, durationMs: Date.now() - startTime };
      logger.info(entry, response.writableFinished ? 'request completed' : 'request aborted');
    });
    next();
  };
}

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new HttpError(403, 'httpsRequired', 'Mandali needs a secure (https) connection');
  }
  next();
};
