import { expect, it } from 'vitest';

import { dependencies } from '../../test/testServer.js';

it.each([
  ['2027-01-14 07:30:00+05:30', '2027-01-14T02:00:00.000Z'],
  ['2027-01-14 02:00:00.5+00', '2027-01-14T02:00:00.500Z'],
  ['2027-01-14 00:00:00.012345+01', '2027-01-13T23:00:00.012Z'],
])('reads the timestamp %s as %s', async (input, expected) => {
  const { rows } = await dependencies.pool.query('select $1::timestamptz as value', [input]);

  expect(rows[0].value).toBe(expected);
});
