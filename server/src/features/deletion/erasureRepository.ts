import { sql, type RawBuilder } from 'kysely';

import type { DB } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { buildMentionPattern, type PersonalDetails } from './mentionPattern.js';

const FORMER_MEMBER_NAME = 'Former member';

export interface ErasedMember extends PersonalDetails {
  id: string;
  chapterId: string;
  photoImageId: string | null;
}

export function lockMember(system: SystemTransaction, id: string): Promise<ErasedMember> {
  return system
    .selectFrom('members')
    .select(['id', 'chapterId', 'fullName', 'email', 'phone', 'photoImageId'])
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
  await system.updateTable('referrals').set({ need: '' }).where('giverId', '=', id).execute();
  await system.updateTable('thankYouNotes').set({ note: '' }).where('fromMemberId', '=', id).execute();
  await system.updateTable('oneToOnes').set({ topics: '' }).where('fromMemberId', '=', id).execute();
  for (const table of ['referrals', 'thankYouNotes', 'oneToOnes', 'inductions'] as const) {
    await system.updateTable(table).set({ voidReason: '' }).where('voidedBy', '=', id).execute();
  }
  await system
    .updateTable('highlights')
    .set({ title: '', caption: '', imageId: null, deletedAt: sql`now()` })
    .where('createdBy', '=', id)
    .execute();
  // An emergency reschedule must keep a reason.
  await system
    .updateTable('chapterMeetings')
    .set({ reason: sql`case when kind = 'emergency' then 'Reason removed' end` })
    .where('changedBy', '=', id)
    .execute();
  await system
    .updateTable('notifications')
    .set({ body: '' })
    .where('actorId', '=', id)
    .where(sql<boolean>`body <> ''`)
    .execute();
  await system.deleteFrom('notifications').where('memberId', '=', id).execute();
  await system
    .deleteFrom('testimonials')
    .where((where) => where.or({ authorId: id, aboutMemberId: id }))
    .execute();
}

/** Anonymises the referrals whose contact is the member. A name alone counts only on their chapter's inside referrals. */
export async function eraseContactFields(
  system: SystemTransaction,
  { chapterId, fullName, email, phone }: ErasedMember,
): Promise<void> {
  const update = system.updateTable('referrals').set({ contactName: FORMER_MEMBER_NAME, contactInfo: '' });
  await update.where('contactInfo', '=', sql<string>`any(${[email, phone]})`).execute();
  await update
    .where('type', '=', 'inside')
    .where('giverId', 'in', system.selectFrom('members').select('id').where('chapterId', '=', chapterId))
    .where(sql<boolean>`lower(contact_name) = lower(${fullName})`)
    // A namesake's referral carries that other member's phone or email.
    .where(sql<boolean>`not exists (select from members where contact_info in (members.email, members.phone))`)
    .execute();
}

/** Replaces the member's name, email and phone in what others wrote in the member's records and chapter. */
export async function replaceMentions(system: SystemTransaction, member: ErasedMember): Promise<void> {
  const { id, chapterId, email, phone } = member;
  const pattern = buildMentionPattern(member);

  async function replaceInColumns<Table extends keyof DB>(
    table: Table,
    columns: (keyof DB[Table] & string)[],
    scope: RawBuilder<unknown>,
  ): Promise<void> {
    for (const column of columns.map((name) => sql.ref(name))) {
      // A shorter name than its replacement could take the text past its limit, so a mention becomes one character.
      await sql`
        update ${sql.table(table)} set ${column} = regexp_replace(${column}, ${pattern}, '…', 'gi')
        where (${scope}) and ${column} ~* ${pattern}`.execute(system);
    }
  }

  await replaceInColumns(
    'referrals',
    ['need', 'voidReason'],
    sql`${id} in (giver_id, receiver_id) or contact_info = any(${[email, phone]})`,
  );
  await replaceInColumns('thankYouNotes', ['note', 'voidReason'], sql`${id} in (from_member_id, to_member_id)`);
  await replaceInColumns('oneToOnes', ['topics', 'voidReason'], sql`${id} in (from_member_id, with_member_id)`);
  await replaceInColumns('inductions', ['voidReason'], sql`${id} in (inducted_by_member_id, new_member_id)`);
  await replaceInColumns('highlights', ['title', 'caption'], sql`chapter_id = ${chapterId}`);
  await replaceInColumns('chapterMeetings', ['reason'], sql`chapter_id = ${chapterId}`);
  await replaceInColumns('chapters', ['venue'], sql`id = ${chapterId}`);
  await replaceInColumns(
    'notifications',
    ['body'],
    sql`member_id in (select id from members where chapter_id = ${chapterId})`,
  );
}
