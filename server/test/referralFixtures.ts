import { randomUUID } from 'node:crypto';

import { createChapterMembers } from './fixtures.js';

export function buildReferral(receiver, overrides = {}) {
  return {
    id: randomUUID(),
    type: 'inside',
    receiverId: receiver.id,
    contactName: 'Sanjay Bhosale',
    contactInfo: '98220 12345',
    need: 'Printed cartons for a snack brand',
    heat: 'warm',
    ...overrides,
  };
}

export function postReferral(giver, receiver, overrides = {}) {
  return giver.api.post('/referrals').send(buildReferral(receiver, overrides));
}

export function putReferralStatus(member, referral, status) {
  return member.api.put(`/referrals/${referral.id}/status`).send({ status });
}

export async function createReferralFixture(overrides = {}) {
  const [giver, receiver] = await createChapterMembers({ fullName: 'Asha Giver' }, { fullName: 'Bala Receiver' });
  const { body: referral } = await postReferral(giver, receiver, overrides).expect(201);
  return { giver, receiver, referral };
}
