import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';

import type { Route, UploadedFile, UploadLimit } from './defineRoute.js';
import { createFieldError, createMalformedRequestError, createTooLargeError, HttpError } from './errors.js';

const parseJsonBody = promisify(express.json({ limit: '200kb' }));

interface RequestInput {
  params: unknown;
  query: unknown;
  body: unknown;
}

/** Reads the request's body, then validates its parameters, query and body against the route's schemas. */
export async function readInput(route: Route, request: Request, response: Response): Promise<RequestInput> {
  if (route.upload) request.body = await readUpload(route.upload, request, response);
  else if (route.body) await parseJsonBody(request, response);
  // The parser skips a body that is not JSON, and an update must not report success for changes that were never read.
  if (route.body && request.body === undefined) throw createMalformedRequestError();

  return {
    params: validateInput(route.params, request.params),
    query: validateInput(route.query, request.query),
    body: validateInput(route.body, request.body),
  };
}

async function readUpload(limit: UploadLimit, request: Request, response: Response): Promise<UploadedFile> {
  const parseUpload = promisify(multer({ limits: { fileSize: limit.maxBytes, files: 1, fields: 5 } }).single('file'));
  try {
    await parseUpload(request, response);
  } catch (error) {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge
      ? createTooLargeError(limit.tooLargeMessage)
      : createFieldError('file', 'The file didn’t arrive in full. Please try again.');
  }
  if (!request.file) throw createFieldError('file', 'Choose a file');
  return { name: request.file.originalname, content: request.file.buffer };
}

function validateInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  // A schema's own message takes precedence over this default.
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'This is required' : 'This value isn’t valid'),
  });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new HttpError(400, 'invalidInput', [...new Set(Object.values(fields))].join('. '), fields);
}
