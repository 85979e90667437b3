const URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/mandali_dev npm run dev';
const UNREACHABLE_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
];
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns the cause and the fix for an error in reaching PostgreSQL, or undefined for any other error. */
export function describeDatabaseError(error: unknown, databaseUrl: string): string | undefined {
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL is not a URL. Set it like this:\n  ${URL_EXAMPLE}`;
  const { code = '', message = '' } = error as { code?: string; message?: string };
  const { host, username } = new URL(databaseUrl);

  if (UNREACHABLE_CODES.includes(code) || message === 'timeout expired') {
    return `PostgreSQL is not reachable at ${host}.\nStart it, or give its address:\n  ${URL_EXAMPLE}`;
  }
  if (code.startsWith(INVALID_AUTHORIZATION_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login for "${username}".\nGive a user and password that it accepts:\n  ${URL_EXAMPLE}`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL at ${host} refused "${username}": ${message}.\nAs a superuser, run:\n  ALTER ROLE "${username}" CREATEDB CREATEROLE;`;
  }
  return undefined;
}
