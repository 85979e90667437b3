import { isAxiosError } from 'axios';

import { NEEDS_CONNECTION_MESSAGE, UNEXPECTED_ERROR_MESSAGE } from '@/constants/messages';
import type { ErrorBody } from '@/types/api';

const TRANSIENT_STATUSES = [401, 408, 429];

/** The API answered with an error. `message` and `fields` are in members' words. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** No answer came from the API: there is no network, the request timed out, or a Wi-Fi login page answered. */
export class ConnectionError extends Error {
  constructor() {
    super(NEEDS_CONNECTION_MESSAGE);
  }
}

export function toRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const { code, message, fields } = error.response?.data ?? {};
  if (!error.response || typeof code !== 'string' || typeof message !== 'string') return new ConnectionError();
  return new ApiError(error.response.status, { code, message, fields });
}

/** Whether the same request may succeed later. Only a refusal by the API itself is final. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500 || TRANSIENT_STATUSES.includes(error.status);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** The text to show a member for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof ConnectionError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
