import pg from 'pg';

/** Awaits `query`, and throws `createError()` in place of a violation of `constraintName`. */
export async function mapConstraintViolation<Result>(
  query: Promise<Result>,
  constraintName: string,
  createError: () => Error,
): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    throw error instanceof pg.DatabaseError && error.constraint === constraintName ? createError() : error;
  }
}
