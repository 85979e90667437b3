import { randomUUID } from 'node:crypto';

import { createChapterMembers, getDateFromToday } from './fixtures.js';

export function postThankYouNote(author, recipient, overrides = {}) {
  const defaults = { id: randomUUID(), toMemberId: recipient.id, amountInr: '250000', note: 'Signed the order today' };
  return author.api.post('/thanks').send({ ...defaults, ...overrides });
}

/** Posts the note of a `createReferralFixture` result, from its receiver to its giver. */
export function postLinkedNote({ giver, receiver, referral }, overrides = {}) {
  return postThankYouNote(receiver, giver, { referralId: referral.id, ...overrides });
}

export async function createThankYouNoteFixture(overrides = {}) {
  const [author, recipient] = await createChapterMembers({ fullName: 'Asha Author' }, { fullName: 'Bala Recipient' });
  const { body: note } = await postThankYouNote(author, recipient, overrides).expect(201);
  return { author, recipient, note };
}

export function postOneToOne(author, partner, overrides = {}) {
  const defaults = { id: randomUUID(), date: getDateFromToday(), mode: 'inPerson', topics: 'Ideal customers' };
  return author.api.post('/one-to-ones').send({ ...defaults, withMemberId: partner.id, ...overrides });
}

export async function createOneToOneFixture(overrides = {}) {
  const [author, partner] = await createChapterMembers({ fullName: 'Asha Author' }, { fullName: 'Bala Partner' });
  const { body: oneToOne } = await postOneToOne(author, partner, overrides).expect(201);
  return { author, partner, oneToOne };
}

export function postVoid(leader, record, reason = 'Logged twice') {
  return leader.api.post(`/activity-records/${record.id}/void`).send({ reason });
}
