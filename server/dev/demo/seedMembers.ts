import { randomUUID } from 'node:crypto';

import type { Database } from '../../src/database/connection.js';
import { addToDate } from '../../src/utils/dates.js';
import type { DemoContext, DemoMember } from './context.js';
import { DEMO_CHAPTERS, DEMO_EXPIRY_DAYS, DEMO_INVITED_NAMES, DEMO_ROLES, type DemoChapter } from './roster.js';

export const DEMO_TIME_ZONE = 'Asia/Kolkata';
/** Members from this index on joined during the 14 months that the demo activity covers. */
const FIRST_NEWCOMER_INDEX = 30;

export async function seedMembers(transaction: Database, today: string): Promise<DemoMember[]> {
  const members: DemoMember[] = [];
  for (const { profiles, ...chapter } of DEMO_CHAPTERS) {
    const chapterId = randomUUID();
    await transaction
      .insertInto('chapters')
      .values({ ...chapter, id: chapterId, defaultTime: '07:30' })
      .execute();

    for (const [index, profile] of profiles.entries()) {
      const member = createMember(profile, chapterId, index, members.length, today);
      const { timeZone, today: memberToday, finalExpiry, ...columns } = member;
      const hasSignedIn = member.status !== 'invited';
      await transaction
        .insertInto('members')
        .values({
          ...columns,
          businessName: profile[2],
          category: profile[4],
          city: chapter.city,
          website: hasSignedIn && index % 4 !== 3 ? `https://${profile[0]}.example.com` : null,
          membershipExpiry: addToDate(today, { years: 1 }),
          authId: hasSignedIn ? randomUUID() : null,
          invitedAt: member.joinedOn,
          profileCompletedAt: hasSignedIn ? member.joinedOn : null,
          createdAt: member.joinedOn,
        })
        .execute();
      members.push(member);
    }
  }
  return members;
}

/** Runs last, because a member who has expired can no longer log the activity of their earlier months. */
export async function applyFinalExpiries({ transaction, members, today }: DemoContext): Promise<void> {
  for (const { id, finalExpiry, status } of members) {
    await transaction
      .updateTable('members')
      .set({ membershipExpiry: finalExpiry, status: finalExpiry < today ? 'expired' : status })
      .where('id', '=', id)
      .execute();
  }
}

function createMember(
  [emailName, fullName, , speciality]: DemoChapter['profiles'][number],
  chapterId: string,
  indexInChapter: number,
  serialNumber: number,
  today: string,
): DemoMember {
  const isInvited = DEMO_INVITED_NAMES.includes(emailName);
  const expiryDays = DEMO_EXPIRY_DAYS[emailName];
  const isNewcomer = indexInChapter >= FIRST_NEWCOMER_INDEX && expiryDays === undefined;
  const membershipDays = isNewcomer ? 25 + (indexInChapter - FIRST_NEWCOMER_INDEX) * 45 : 440 + indexInChapter * 17;
  return {
    id: randomUUID(),
    chapterId,
    fullName,
    speciality,
    email: `${emailName}@example.com`,
    phone: isInvited ? null : `+9190000000${serialNumber + 11}`,
    role: DEMO_ROLES[emailName] ?? 'member',
    status: isInvited ? 'invited' : 'active',
    joinedOn: addToDate(today, { days: isInvited ? -2 : -membershipDays }),
    finalExpiry: addToDate(today, { days: expiryDays ?? 60 + ((serialNumber * 37) % 300) }),
    timeZone: DEMO_TIME_ZONE,
    today,
  };
}
