import { describe, expect, it } from 'vitest';

import {
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  grantPoints,
} from '../../../test/fixtures.js';

async function createScoredMembers(pointsByName) {
  const members = await createChapterMembers(...Object.keys(pointsByName).map((fullName) => ({ fullName })));
  await Promise.all(members.map((member) => grantPoints(member, pointsByName[member.fullName])));
  return members;
}

describe('GET /leaderboard', () => {
  it('ranks 1, 2, 2, 4 and orders a tie by name', async () => {
    const [member] = await createScoredMembers({ Zoya: 20, Dev: 5, Asha: 20, Meera: 30 });

    const { body } = await member.api.get('/leaderboard');

    expect(body.items.map(({ rank, fullName }) => `${rank} ${fullName}`)).toEqual([
      '1 Meera',
      '2 Asha',
      '2 Zoya',
      '4 Dev',
    ]);
  });

  it.each([
    { points: 180, tier: 'Bronze', nextTier: 'Silver', pointsToNextTier: 20 },
    { points: 200, tier: 'Silver', nextTier: 'Gold', pointsToNextTier: 300 },
    { points: 1000, tier: 'Platinum', nextTier: null, pointsToNextTier: null },
  ])('puts $points points in $tier', async (expected) => {
    const [member] = await createScoredMembers({ Meera: expected.points });

    expect((await member.api.get('/leaderboard')).body.currentMember).toMatchObject(expected);
  });

  it('lists only the active members of the caller’s chapter', async () => {
    const [member, expiredMember] = await createChapterMembers(
      {},
      {},
      { authId: null },
      { accessRevokedAt: '2026-01-01' },
    );
    await expireMember(expiredMember);
    await createMember();

    expect((await member.api.get('/leaderboard')).body.items).toMatchObject([{ memberId: member.id }]);
  });

  it('gives an expired member their points and no rank', async () => {
    const [member] = await createScoredMembers({ Anil: 40 });
    await expireMember(member);

    expect((await member.api.get('/leaderboard')).body.currentMember).toMatchObject({ points: 40, rank: null });
  });

  it('ranks this month by its own points and keeps the lifetime tier', async () => {
    const [newcomer, veteran] = await createScoredMembers({ Newcomer: 15, Veteran: 5 });
    await grantPoints(veteran, 600, getDateFromToday({ months: -1 }));

    const { body } = await newcomer.api.get('/leaderboard?period=month');

    expect(body.items).toMatchObject([
      { fullName: 'Newcomer', points: 15, tier: 'Bronze' },
      { fullName: 'Veteran', points: 5, tier: 'Gold' },
    ]);
  });

  it('continues a tie on the next page', async () => {
    const [member] = await createChapterMembers(...Array.from({ length: 33 }, () => ({})));

    const { body: firstPage } = await member.api.get('/leaderboard');
    const { body: lastPage } = await member.api.get('/leaderboard').query({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ memberId }) => memberId)).size).toBe(33);
    expect(lastPage.items).toHaveLength(3);
  });
});
