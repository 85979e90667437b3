import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';

const getOverview = (reader, chapterId = reader.chapterId) => reader.api.get('/admin/overview').query({ chapterId });

describe('GET /admin/overview', () => {
  it.each(listLeaderAccessCases())(
    'answers a %s with %i for their chapter and %i for another',
    async (role, ownStatus, otherStatus) => {
      const [reader, outsider] = [await createMember({ role }), await createMember()];

      expect((await getOverview(reader)).status).toBe(ownStatus);
      expect((await getOverview(reader, outsider.chapterId)).status).toBe(otherStatus);
    },
  );

  it('answers 404 for an unknown chapter', async () => {
    expect((await getOverview(await createMember({ role: 'superAdmin' }), randomUUID())).status).toBe(404);
  });

  it('totals the last 30 days, today included', async () => {
    const [leader, member] = await createChapterMembers({ role: 'vp' }, {});
    await postThankYouNote(leader, member, { amountInr: '250000' });
    await postOneToOne(leader, member, { date: getDateFromToday({ days: -29 }) });
    await postOneToOne(leader, member, { date: getDateFromToday({ days: -30 }) });

    expect((await getOverview(leader)).body.totals).toEqual({
      businessClosedInr: '250000.00',
      referralsGivenCount: 0,
      oneToOneCount: 1,
      attendancePercentage: null,
    });
  });

  it.each([
    ['president', true],
    ['vp', false],
  ])('says of a chapter led only by a %s that hasPresident is %s', async (role, expected) => {
    expect((await getOverview(await createMember({ role }))).body.hasPresident).toBe(expected);
  });

  it('reports what needs attention', async () => {
    const [leader, member] = await createChapterMembers(
      { role: 'vp' },
      { membershipExpiry: getDateFromToday({ days: 10 }) },
    );
    const date = getDateFromToday({ days: -1 });
    await leader.api.post('/meetings').send({ id: randomUUID(), chapterId: leader.chapterId, date, time: '07:30' });
    await member.api.post('/deletion-requests').send({ id: randomUUID() });
    await createMember({ chapterId: leader.chapterId, authId: null, isPendingApproval: true });

    expect((await getOverview(leader)).body).toMatchObject({
      memberCounts: { expiring: 1, pendingApproval: 1 },
      unmarkedMeeting: { date },
      deletionRequests: { openCount: 1, nextDueOn: getDateFromToday({ days: 30 }) },
    });
  });
});
