import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { insertMember } from '../../test/factories.js';
import { listActivityRecords } from '../features/activityReview/service.js';
import { createReferral, deleteReferral } from '../features/referrals/service.js';
import { createLogger } from '../logger.js';
import { createDatabase } from './connection.js';
import { migrateDatabase } from './migrations.js';
import { createPool } from './pool.js';
import { runMemberTransaction } from './transactions.js';

const FIRST_RELEASE_MIGRATION_COUNT = 14;

/** A database of release 1.0.0, whose one member has 20 points from two self referrals. */
async function createFirstReleaseFixture() {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await ensureDatabase(databaseUrl);
  const pool = createPool(databaseUrl, createLogger('silent'));
  onTestFinished(() => pool.end().then(() => dropDatabase(databaseUrl)));
  await migrateDatabase(databaseUrl, FIRST_RELEASE_MIGRATION_COUNT);

  const member = await insertMember(createDatabase(pool), { role: 'president' });
  const referralIds = [randomUUID(), randomUUID()];
  const input = {
    type: 'self',
    receiverId: member.id,
    contactName: 'Asha Rao',
    contactInfo: 'asha@example.org',
    need: 'Tiles',
    heat: 'warm',
  };
  for (const id of referralIds) {
    await runMemberTransaction(pool, member.id, (context) => createReferral(context, { ...input, id }));
  }
  return { databaseUrl, pool, member, referralIds };
}

async function dumpTables(pool) {
  const { rows } = await pool.query(`
    select tablename, table_to_xml(tablename::regclass, false, false, '') from pg_tables
    where schemaname = 'public' and tablename <> 'pgmigrations' order by tablename`);
  return rows;
}

it('keeps every row of a first-release database', async () => {
  const { databaseUrl, pool } = await createFirstReleaseFixture();
  const expectedTables = await dumpTables(pool);

  const appliedNames = await migrateDatabase(databaseUrl);

  expect(appliedNames).not.toEqual([]);
  expect(await dumpTables(pool)).toEqual(expect.arrayContaining(expectedTables));
});

it('reverses points that were scored in the first release', async () => {
  const { databaseUrl, pool, member, referralIds } = await createFirstReleaseFixture();
  await migrateDatabase(databaseUrl);

  await runMemberTransaction(pool, member.id, (context) => deleteReferral(context, referralIds[0]));

  expect((await pool.query('select points from members')).rows).toEqual([{ points: 10 }]);
});

it('lists the records of the first release in the chapter’s review', async () => {
  const { databaseUrl, pool, member, referralIds } = await createFirstReleaseFixture();
  await migrateDatabase(databaseUrl);

  const { items } = await runMemberTransaction(pool, member.id, (context) =>
    listActivityRecords(context, { chapterId: member.chapterId }),
  );

  expect(items.map(({ id }) => id).toSorted()).toEqual(referralIds.toSorted());
});
