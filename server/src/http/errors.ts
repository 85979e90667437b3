/** An error that reaches the app. `message` and `fields` are shown to members, so they are in members' words. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** A 400 that a form shows beside `field`. */
export function createFieldError(field: string, message: string): HttpError {
  return new HttpError(400, 'invalidInput', message, { [field]: message });
}

export function createMalformedRequestError(): HttpError {
  return new HttpError(400, 'malformedRequest', 'This request couldn’t be read');
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Please sign in again');
}

export function createForbiddenError(message = 'You don’t have permission to do this'): HttpError {
  return new HttpError(403, 'forbidden', message);
}

export function createMembershipExpiredError(): HttpError {
  return new HttpError(403, 'membershipExpired', 'Membership expired – contact your chapter');
}

/** `subject` is the record's name as members know it, such as "referral". */
export function createNotFoundError(subject: string): HttpError {
  return new HttpError(404, 'notFound', `This ${subject} is no longer available`);
}

export function createConflictError(code: string, message: string, field?: string): HttpError {
  return new HttpError(409, code, message, field ? { [field]: message } : undefined);
}

/** The client-generated id belongs to a record of another author. */
export function createIdConflictError(): HttpError {
  return createConflictError('idInUse', 'This couldn’t be saved. Please enter it again.');
}

export function createTooLargeError(message: string): HttpError {
  return new HttpError(413, 'tooLarge', message);
}

export function createRateLimitError(code: string, message: string): HttpError {
  return new HttpError(429, code, message);
}
