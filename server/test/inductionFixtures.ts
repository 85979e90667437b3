import { randomUUID } from 'node:crypto';

import { createChapterMembers, createEmail, getDateFromToday } from './fixtures.js';

export function postInduction(author, overrides = {}) {
  return author.api.post('/inductions').send({
    id: randomUUID(),
    fullName: 'Manasi Apte',
    email: createEmail(),
    inductedByMemberId: author.id,
    date: getDateFromToday(),
    ...overrides,
  });
}

/** `decision` is `approve` or `reject`. */
export function postInductionDecision(leader, induction, decision) {
  return leader.api.post(`/inductions/${induction.id}/${decision}`);
}

/** An induction by a plain member, which awaits the approval of `leader`. */
export async function createInductionFixture(overrides = {}) {
  const [member, leader] = await createChapterMembers({}, { role: 'president' });
  const { body: induction } = await postInduction(member, overrides).expect(201);
  return { member, leader, induction };
}
