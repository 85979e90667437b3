import type { ErrorRequestHandler, RequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import {
  createForbiddenError,
  createIdConflictError,
  createMalformedRequestError,
  createTooLargeError,
  HttpError,
} from './errors.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export const handleUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'unknownRoute', 'This isn’t available. Please update the app.');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fields } = toHttpError(error);
    if (status >= 500) logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    response.status(status).json({ code, message, fields });
  };
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError) {
    if (error.code === INSUFFICIENT_PRIVILEGE) return createForbiddenError();
    if (error.constraint?.endsWith('_pkey')) return createIdConflictError();
  }

  // Express and its body parser set `status` on errors that the request caused.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return createTooLargeError('This is too large to send');
  if (status < 500) return createMalformedRequestError();
  return new HttpError(500, 'internalError', 'Something went wrong on our side. Please try again.');
}
