import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDateFromToday, insertChapter, insertMember } from './factories.js';
import { createClient, database, dependencies } from './testServer.js';

export { getDateFromToday };

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createChapter(overrides = {}) {
  return insertChapter(database, overrides);
}

/** Inserts a member and returns the row with `api`, an HTTP client signed in as them. */
export async function createMember(overrides = {}) {
  const member = await insertMember(database, overrides);
  const accessToken = dependencies.tokenSigner.signAccessToken({ ...member, memberId: member.id });
  return { ...member, api: createClient(accessToken) };
}

/** Creates one member for each element of `overridesList`, all in one new chapter. */
export async function createChapterMembers(...overridesList) {
  const { id: chapterId } = await createChapter();
  return Promise.all(overridesList.map((overrides) => createMember({ chapterId, ...overrides })));
}

export async function updateMember(member, changes) {
  await database.updateTable('members').set(changes).where('id', '=', member.id).execute();
}

export function expireMember(member) {
  return updateMember(member, { membershipExpiry: getDateFromToday({ days: -1 }) });
}

export async function getPoints(member) {
  const row = await database
    .selectFrom('members')
    .select('points')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return row.points;
}

/** Adds a score event that has no record behind it. */
export async function grantPoints(member, points, occurredOn = getDateFromToday()) {
  const event = { memberId: member.id, kind: 'referralGiven', sourceId: sql`gen_random_uuid()`, occurredOn };
  await database
    .insertInto('scoreEvents')
    .values({ ...event, points, rulePoints: points })
    .execute();
}

/** Moves a row's timestamp back by a PostgreSQL interval, such as `8 days`. */
export async function backdateRow(tableName, id, interval, columnName = 'createdAt') {
  await database
    .updateTable(tableName)
    .set({ [columnName]: sql`now() - ${interval}::interval` })
    .where('id', '=', id)
    .execute();
}

export function listNotifications(member) {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('memberId', '=', member.id)
    .orderBy('createdAt')
    .execute();
}
