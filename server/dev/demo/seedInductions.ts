import { randomUUID } from 'node:crypto';

import { getSystemTransaction } from '../../src/database/transactions.js';
import { createInduction } from '../../src/features/inductions/service.js';
import { awardPoints, getScoringRule } from '../../src/features/scoring/service.js';
import { addToDate } from '../../src/utils/dates.js';
import { getDemoMember, runAsMember, type DemoContext, type DemoMember } from './context.js';
import { DEMO_LOGINS } from './logins.js';

/** Who inducted the chapter's newest members, newest first. */
const INDUCTING_LOGINS = ['member', 'vp', 'president', 'member', 'treasury', 'member'] as const;

async function seedPastInductions(demo: DemoContext): Promise<void> {
  const { chapterId } = getDemoMember(demo, DEMO_LOGINS.president);
  const newestMembers = demo.members
    .filter((member) => member.chapterId === chapterId)
    .sort((first, second) => second.joinedOn.localeCompare(first.joinedOn));

  for (const [index, login] of INDUCTING_LOGINS.entries()) {
    const newMember = newestMembers[index];
    if (newMember) await insertPastInduction(demo, getDemoMember(demo, DEMO_LOGINS[login]), newMember);
  }
}

/** `createInduction` would refuse these members, because they exist already. */
async function insertPastInduction(demo: DemoContext, inductedBy: DemoMember, newMember: DemoMember): Promise<void> {
  const id = randomUUID();
  const { id: newMemberId, chapterId, joinedOn: date } = newMember;
  const parties = { inductedByMemberId: inductedBy.id, createdBy: inductedBy.id, newMemberId };
  const recipients = [{ memberId: inductedBy.id, counterpartId: newMemberId }];

  await demo.transaction
    .insertInto('inductions')
    .values({ ...parties, id, chapterId, date, createdAt: date })
    .execute();
  const rule = await getScoringRule(demo.transaction, 'induction');
  await runAsMember(demo, inductedBy, date, (context) =>
    awardPoints(getSystemTransaction(context), rule, { sourceId: id, occurredOn: date, recipients }),
  );
  await demo.transaction.updateTable('scoreEvents').set({ createdAt: date }).where('sourceId', '=', id).execute();
}

async function seedPendingInduction(demo: DemoContext): Promise<void> {
  const member = getDemoMember(demo, DEMO_LOGINS.member);
  await runAsMember(demo, member, demo.today, (context) =>
    createInduction(context, {
      id: randomUUID(),
      fullName: 'Manasi Apte',
      email: 'manasi@example.com',
      inductedByMemberId: member.id,
      date: addToDate(demo.today, { days: -1 }),
    }),
  );
}

export async function seedInductions(demo: DemoContext): Promise<void> {
  await seedPastInductions(demo);
  await seedPendingInduction(demo);
}
