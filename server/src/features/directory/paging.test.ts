import { beforeAll, expect, it } from 'vitest';

import { createChapter, createMember } from '../../../test/fixtures.js';
import { dependencies } from '../../../test/testServer.js';

/** More names than search_members scans before it turns to the text index. */
const FILLER_COUNT = 6010;

let caller;
let expectedIds;

async function insertMembers(chapterId, count, fullName, businessName) {
  const { rows } = await dependencies.pool.query(
    `insert into members (id, auth_id, chapter_id, full_name, business_name, category, email, city, joined_on, membership_expiry)
     select id, id, $1, $3, $4, 'retail', id || '@example.com', 'Pune', current_date, current_date + 30
     from (select gen_random_uuid() as id from generate_series(1, $2)) as ids returning id`,
    [chapterId, count, fullName, businessName],
  );
  return rows.map(({ id }) => id).sort();
}

async function listPages(query) {
  const pages = [];
  let cursor;
  do {
    const { body } = await caller.api
      .get('/members')
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

beforeAll(async () => {
  caller = await createMember();
  await insertMembers((await createChapter()).id, FILLER_COUNT, 'Mohan Lal', 'Motors');
  expectedIds = [
    ...(await insertMembers(caller.chapterId, 40, 'Asha Rao', 'Textiles')),
    ...(await insertMembers(caller.chapterId, 25, 'Zoya Khan', 'Textiles')),
  ];
});

it.each([
  { scope: 'chapter', category: 'retail' },
  { scope: 'chapter', search: 'textiles' },
  { scope: 'worldwide', search: 'textiles' },
  { scope: 'worldwide', search: 'txetiles', category: 'retail' },
])('pages %j through equal names, 30 at a time, without repeats or gaps', async (query) => {
  expect(await listPages(query)).toEqual([expectedIds.slice(0, 30), expectedIds.slice(30, 60), expectedIds.slice(60)]);
});

it('counts every match in the chapter on the first page', async () => {
  const { body } = await caller.api.get('/members').query({ scope: 'chapter' });

  expect(body.totalCount).toBe(expectedIds.length + 1);
});
