import { describe, expect, it } from 'vitest';

import { createOneToOneFixture, postOneToOne } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';

const listOneToOnes = async (member, query = {}) =>
  (await member.api.get('/one-to-ones').query(query).expect(200)).body;

describe('GET /one-to-ones', () => {
  it('pages through the 1-to-1s that either member logged, newest first', async () => {
    const [member, partner] = await createChapterMembers({}, {});
    const dates = Array.from({ length: 33 }, (_, index) => getDateFromToday({ days: -index }));
    await Promise.all(
      dates.map((date, index) =>
        index % 2 === 0 ? postOneToOne(member, partner, { date }) : postOneToOne(partner, member, { date }),
      ),
    );

    const firstPage = await listOneToOnes(member);
    const lastPage = await listOneToOnes(member, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ date }) => date)).toEqual(dates);
  });

  it.each([
    ['6m', { months: -6 }, 1],
    ['6m', { months: -6, days: -1 }, 0],
    ['12m', { months: -8 }, 1],
    ['lifetime', { years: -9 }, 1],
  ])('for period %s and a date at %o lists %i', async (period, duration, expectedCount) => {
    const { author } = await createOneToOneFixture({ date: getDateFromToday(duration) });

    expect((await listOneToOnes(author, { period })).items).toHaveLength(expectedCount);
  });

  it('leaves out a deleted 1-to-1', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();
    await author.api.delete(`/one-to-ones/${oneToOne.id}`);

    expect((await listOneToOnes(partner)).items).toEqual([]);
  });
});

describe('GET /one-to-ones/{id}', () => {
  it('returns the same record to the partner', async () => {
    const { partner, oneToOne } = await createOneToOneFixture();

    expect((await partner.api.get(`/one-to-ones/${oneToOne.id}`)).body).toEqual(oneToOne);
  });

  it('answers 404 to a leader who is not a party', async () => {
    const { author, oneToOne } = await createOneToOneFixture();
    const president = await createMember({ chapterId: author.chapterId, role: 'president' });

    expect((await president.api.get(`/one-to-ones/${oneToOne.id}`)).status).toBe(404);
  });
});
