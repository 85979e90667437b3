import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { dependencies } from '../../test/testServer.js';
import { createPool } from './pool.js';

async function selectTimestamp(pool, text) {
  return (await pool.query('select $1::timestamptz as value', [text])).rows[0].value;
}

it('reads any timestamp in the form of toISOString()', async () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });

  await fc.assert(
    fc.asyncProperty(dates, async (date) => {
      expect(await selectTimestamp(dependencies.pool, date.toISOString())).toBe(date.toISOString());
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-01-14 02:00:00Z', '2027-01-14T02:00:00.000Z'],
  ['2027-01-14 02:00:00.5Z', '2027-01-14T02:00:00.500Z'],
  ['2027-01-14 02:00:00.123456Z', '2027-01-14T02:00:00.123Z'],
])('reads %s with three decimals', async (text, expected) => {
  expect(await selectTimestamp(dependencies.pool, text)).toBe(expected);
});

it('reads a timestamp in UTC from a database that defaults to another time zone', async () => {
  const databaseUrl = new URL(dependencies.config.DATABASE_URL);
  databaseUrl.searchParams.set('options', '-c timezone=Asia/Kolkata');
  const pool = createPool(databaseUrl.href, dependencies.logger);
  onTestFinished(() => pool.end());

  expect(await selectTimestamp(pool, '2027-01-14 07:30+05:30')).toBe('2027-01-14T02:00:00.000Z');
});
