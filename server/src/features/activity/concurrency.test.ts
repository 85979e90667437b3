import { expect, it } from 'vitest';

import { postLinkedNote, postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { createChapterMembers, getDateFromToday, getPoints } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';

const ROUND_COUNT = 10;

it('completes reciprocal writes between two members without a deadlock', async () => {
  const [first, second] = await createChapterMembers({}, {});
  const postEachKind = (author, counterpart, daysAgo) => [
    postReferral(author, counterpart),
    postThankYouNote(author, counterpart),
    postOneToOne(author, counterpart, { date: getDateFromToday({ days: -daysAgo }) }),
  ];
  const requests = Array.from({ length: ROUND_COUNT }, (_, index) => [
    ...postEachKind(first, second, 2 * index),
    ...postEachKind(second, first, 2 * index + 1),
  ]);

  await Promise.all(requests.flat().map((request) => request.expect(201)));

  const expectedPoints = ROUND_COUNT * (10 + 25 + 2 * 5);
  expect([await getPoints(first), await getPoints(second)]).toEqual([expectedPoints, expectedPoints]);
});

it('saves one 1-to-1 when both members log it at the same moment', async () => {
  const [first, second] = await createChapterMembers({}, {});

  const responses = await Promise.all([postOneToOne(first, second), postOneToOne(second, first)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
});

it.each([
  ['deletion', ({ giver, referral }) => giver.api.delete(`/referrals/${referral.id}`)],
  ['loss', ({ receiver, referral }) => putReferralStatus(receiver, referral, 'closedLost')],
])('accepts only one of a linked note and the referral’s concurrent %s', async (_description, changeReferral) => {
  const fixture = await createReferralFixture();

  const responses = await Promise.all([postLinkedNote(fixture), changeReferral(fixture)]);

  expect(responses.map(({ statusType }) => statusType).toSorted()).toEqual([2, 4]);
});
