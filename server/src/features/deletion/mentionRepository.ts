// Removes a deleted member's name, email and phone from what other members wrote.
import { sql, type RawBuilder } from 'kysely';

import { runPipelined } from '../../database/pipeline.js';
import type { DB } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { MIN_TESTIMONIAL_LENGTH } from '../testimonials/schemas.js';
import { FORMER_MEMBER_NAME, type ErasedMember } from './erasureRepository.js';
import { buildMentionPattern } from './mentionPattern.js';

/** The text `columns` of the rows of `table` that match `scope`. */
type TextSource = {
  [Table in keyof DB]: [table: Table, columns: (keyof DB[Table] & string)[], scope: RawBuilder<unknown>];
}[keyof DB];

export async function eraseMentions(system: SystemTransaction, member: ErasedMember): Promise<void> {
  const { id, chapterId, names } = member;
  const relatedIds = await listRelatedMemberIds(system, member);
  const referralIds = await eraseContactFields(system, member, relatedIds);

  await replaceMatches(system, buildMentionPattern(member), [
    ['referrals', ['need', 'voidReason'], sql`${id} in (giver_id, receiver_id) or id = any(${referralIds})`],
    ['referrals', ['contactName'], sql`${id} in (giver_id, receiver_id) and contact_info <> ''`],
    ['thankYouNotes', ['note', 'voidReason'], sql`${id} in (from_member_id, to_member_id)`],
    ['oneToOnes', ['topics', 'voidReason'], sql`${id} in (from_member_id, with_member_id)`],
    ['inductions', ['voidReason'], sql`${id} in (inducted_by_member_id, new_member_id)`],
    ['highlights', ['title', 'caption'], sql`chapter_id = ${chapterId}`],
    ['chapterMeetings', ['reason'], sql`chapter_id = ${chapterId}`],
    ['chapters', ['venue'], sql`id = ${chapterId}`],
    ['notifications', ['body'], sql`member_id = any(${relatedIds}) and char_length(body) > 0`],
  ]);

  // In a record between two other members, a one-word name is as likely to mean someone else.
  const distinctiveNames = names.filter((name) => name.includes(' '));
  await replaceMatches(system, buildMentionPattern({ ...member, names: distinctiveNames }), [
    ['referrals', ['need', 'voidReason'], sql`giver_id = any(${relatedIds})`],
    ['thankYouNotes', ['note', 'voidReason'], sql`from_member_id = any(${relatedIds})`],
    ['oneToOnes', ['topics', 'voidReason'], sql`from_member_id = any(${relatedIds})`],
    ['inductions', ['voidReason'], sql`inducted_by_member_id = any(${relatedIds})`],
    ['testimonials', ['text'], sql`author_id = any(${relatedIds})`],
  ]);
}

/** The member's chapter and everyone who shares a record with them. No index could find a mention by anyone else. */
async function listRelatedMemberIds(system: SystemTransaction, { id, chapterId }: ErasedMember): Promise<string[]> {
  const selectParties = (table: keyof DB, parties: RawBuilder<unknown>) =>
    sql`select unnest(array[${parties}]) from ${sql.table(table)} where ${id} in (${parties})`;
  const { rows } = await sql<{ id: string }>`
    select id from members where chapter_id = ${chapterId}
    union ${selectParties('referrals', sql`giver_id, receiver_id`)}
    union ${selectParties('thankYouNotes', sql`from_member_id, to_member_id`)}
    union ${selectParties('oneToOnes', sql`from_member_id, with_member_id`)}`.execute(system);
  return rows.map((row) => row.id);
}

/** Anonymises the referrals whose contact is the member, and returns their ids. */
async function eraseContactFields(
  system: SystemTransaction,
  { names, emails, phones }: ErasedMember,
  relatedIds: string[],
): Promise<string[]> {
  // An outside contact is never a member, and a namesake's referral has that other member's phone or email.
  const { rows } = await sql<{ id: string }>`
    update referrals set contact_name = ${FORMER_MEMBER_NAME}, contact_info = ''
    where contact_info = any(${[...emails, ...phones]})
      or (
        giver_id = any(${relatedIds}) and type <> 'outside'
        and lower(contact_name) in (select lower(unnest(${names}::text[])))
        and not exists (select from members where contact_info in (members.email, members.phone))
      )
    returning id`.execute(system);
  return rows.map((row) => row.id);
}

/** A match becomes one character, because a longer replacement could take the text past its maximum length. */
async function replaceMatches(system: SystemTransaction, pattern: string, sources: TextSource[]): Promise<void> {
  const updates = sources.map(([table, columnNames, scope]) => {
    const columns = columnNames.map((columnName) => sql.ref(columnName));
    const minLength = table === 'testimonials' ? MIN_TESTIMONIAL_LENGTH : 0;
    const assignments = columns.map((column) => {
      const text = sql`regexp_replace(${column}, ${pattern}, '…', 'gi')`;
      return sql`${column} = rpad(${text}, greatest(${minLength}, char_length(${text})))`;
    });
    return sql`
      update ${sql.table(table)} set ${sql.join(assignments)}
      where (${scope}) and concat_ws('|', ${sql.join(columns)}) ~* ${pattern}`;
  });
  await runPipelined(updates.map((update) => update.execute(system)));
}
