import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.js';
import { HttpError } from './errors.js';

/** Logs the method, path and status only: headers hold tokens, and query strings hold search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      err: serializeError,
    },
  });
}

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new HttpError(403, 'httpsRequired', 'Mandali needs a secure (https) connection');
  }
  next();
};
