// Row factories shared by the server's tests and, through startFixtureServer.ts, the app's.
import { randomUUID } from 'node:crypto';

import { addToDate } from '../src/utils/dates.js';

/** Today's date in India plus `duration`, such as `{ months: -8 }`. */
export function getDateFromToday(duration = {}) {
  return addToDate(new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' }), duration);
}

export function insertChapter(database, overrides = {}) {
  const defaults = { id: randomUUID(), name: 'Test Chapter', city: 'Pune', defaultWeekday: 4, defaultTime: '07:30' };
  return database
    .insertInto('chapters')
    .values({ ...defaults, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Inserts an active member, in a new chapter unless `chapterId` is given. Pass `authId: null` for an invited one. */
export async function insertMember(database, overrides = {}) {
  const id = randomUUID();
  const defaults = {
    id,
    authId: randomUUID(),
    chapterId: overrides.chapterId ?? (await insertChapter(database)).id,
    fullName: 'Test Member',
    email: `${id}@example.com`,
    businessName: 'Test Business',
    city: 'Pune',
    status: overrides.authId === null ? 'invited' : 'active',
    joinedOn: getDateFromToday({ years: -2 }),
    membershipExpiry: getDateFromToday({ months: 6 }),
    profileCompletedAt: new Date().toISOString(),
  };
  return database
    .insertInto('members')
    .values({ ...defaults, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
