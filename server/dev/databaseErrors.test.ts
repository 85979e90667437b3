import { expect, it } from 'vitest';

import { describeDatabaseError } from './databaseErrors.js';

const DATABASE_URL = 'postgres://asha:hunter2@localhost:5433/mandali_dev';

it.each([
  ['ECONNREFUSED', 'PostgreSQL is not reachable at localhost:5433.\nStart it'],
  ['28P01', 'PostgreSQL at localhost:5433 refused the login for "asha"'],
  ['42501', 'ALTER ROLE "asha" CREATEDB CREATEROLE'],
])('explains error %s', (code, expected) => {
  expect(describeDatabaseError({ code }, DATABASE_URL)).toContain(expected);
});

it('leaves any other error unexplained', () => {
  expect(describeDatabaseError({ code: '42601' }, DATABASE_URL)).toBeUndefined();
});
