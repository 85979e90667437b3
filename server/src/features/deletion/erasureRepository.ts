import { sql } from 'kysely';

import { runPipelined } from '../../database/pipeline.js';
import type { SystemTransaction } from '../../database/transactions.js';
import type { PersonalDetails } from './mentionPattern.js';

export const FORMER_MEMBER_NAME = 'Former member';
const VOIDABLE_TABLES = ['referrals', 'thankYouNotes', 'oneToOnes', 'inductions'] as const;

export interface ErasedMember extends PersonalDetails {
  id: string;
  chapterId: string;
  photoImageId: string | null;
}

/** The member's `field` now and in their history, except an earlier value that is another member's today. */
function selectKnownValues(field: 'fullName' | 'email' | 'phone') {
  const isInScope = field === 'fullName' ? sql`other.chapter_id = members.chapter_id` : sql`true`;
  return sql<string[]>`array_remove(array(
    select ${sql.ref(field)}
    union
    select change ->> 'from' from audit_events, jsonb_array_elements(changes) as change
    where member_id = members.id and change ->> 'field' = ${field}
      and not exists (select from members as other where ${sql.ref(`other.${field}`)} = change ->> 'from' and ${isInScope})
  ), null)`;
}

export function getMemberForErasure(system: SystemTransaction, id: string): Promise<ErasedMember> {
  return system
    .selectFrom('members')
    .select(['id', 'chapterId', 'photoImageId'])
    .select([
      selectKnownValues('fullName').as('names'),
      selectKnownValues('email').as('emails'),
      selectKnownValues('phone').as('phones'),
    ])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function anonymiseProfile(system: SystemTransaction, { id, photoImageId }: ErasedMember): Promise<void> {
  await system
    .updateTable('members')
    .set({
      fullName: FORMER_MEMBER_NAME,
      email: null,
      phone: null,
      businessName: '',
      speciality: '',
      category: 'other',
      city: '',
      website: null,
      role: 'member',
      accessRevokedAt: sql`coalesce(access_revoked_at, now())`,
      anonymisedAt: sql`now()`,
    })
    .where('id', '=', id)
    .execute();
  if (photoImageId) await system.deleteFrom('images').where('id', '=', photoImageId).execute();
}

/** Erases what the member wrote, and what exists only for or about them. Score events stay. */
export async function eraseOwnContent(system: SystemTransaction, id: string): Promise<void> {
  await runPipelined([
    system.updateTable('referrals').set({ need: '' }).where('giverId', '=', id).execute(),
    system.updateTable('thankYouNotes').set({ note: '' }).where('fromMemberId', '=', id).execute(),
    system.updateTable('oneToOnes').set({ topics: '' }).where('fromMemberId', '=', id).execute(),
    ...VOIDABLE_TABLES.map((table) =>
      system.updateTable(table).set({ voidReason: '' }).where('voidedBy', '=', id).execute(),
    ),
    system
      .updateTable('highlights')
      .set({ title: '', caption: '', imageId: null, deletedAt: sql`now()` })
      .where('createdBy', '=', id)
      .execute(),
    // An emergency reschedule must keep a reason.
    system
      .updateTable('chapterMeetings')
      .set({ reason: sql`case when kind = 'emergency' then 'Reason removed' end` })
      .where('changedBy', '=', id)
      .execute(),
    system
      .updateTable('notifications')
      .set({ body: '' })
      .where('actorId', '=', id)
      .where(sql<boolean>`body <> ''`)
      .execute(),
    system.deleteFrom('notifications').where('memberId', '=', id).execute(),
    system
      .deleteFrom('testimonials')
      .where((where) => where.or({ authorId: id, aboutMemberId: id }))
      .execute(),
  ]);
}
