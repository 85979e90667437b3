import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { ThankYouNotes } from '../../database/schema.generated.js';
import type { RequestContext } from '../../database/transactions.js';
import { editDeadline, selectActivityPage } from '../activity/expressions.js';
import { selectMemberSummary } from '../members/expressions.js';
import { selectEarnedPoints } from '../scoring/expressions.js';
import type { ThankYouNote, ThankYouNoteListQuery, UpdateThankYouNote } from './schemas.js';

const referralContactName = sql<string | null>`(select contact_name from referrals where id = referral_id)`;

function selectNotes(transaction: Database) {
  return transaction
    .selectFrom('thankYouNotes')
    .select(['id', 'fromMemberId', 'toMemberId', 'referralId', 'hasClosedReferral', 'amountInr', 'note'])
    .select([
      'occurredOn',
      'createdAt',
      editDeadline.as('editableUntil'),
      selectMemberSummary('thankYouNotes.fromMemberId').as('fromMember'),
      selectMemberSummary('thankYouNotes.toMemberId').as('toMember'),
      selectEarnedPoints('thankYouNotes.id').as('points'),
      referralContactName.as('referralContactName'),
    ]);
}

export function findNote(transaction: Database, id: string): Promise<ThankYouNote | undefined> {
  return selectNotes(transaction).where('id', '=', id).where('deletedAt', 'is', null).executeTakeFirst();
}

/** Includes a deleted note. */
export function findOwnNote({ transaction, caller }: RequestContext, id: string): Promise<ThankYouNote | undefined> {
  return selectNotes(transaction).where('id', '=', id).where('fromMemberId', '=', caller.id).executeTakeFirst();
}

/** The id of the referral that the note moved to closedWon, if it moved one. */
export async function findClosedReferralId(transaction: Database, id: string): Promise<string | undefined> {
  const note = await transaction
    .selectFrom('thankYouNotes')
    .select('referralId')
    .where((where) => where.and({ id, hasClosedReferral: true }))
    .executeTakeFirst();
  return note?.referralId ?? undefined;
}

export function listNotes(
  { transaction, caller }: RequestContext,
  filter: ThankYouNoteListQuery,
): Promise<ThankYouNote[]> {
  const notes = selectNotes(transaction).where('deletedAt', 'is', null);
  // A note to oneself counts only as business closed, so it is not listed as received.
  const query =
    filter.direction === 'given'
      ? notes.where('fromMemberId', '=', caller.id)
      : notes.where('toMemberId', '=', caller.id).where('fromMemberId', '<>', caller.id);
  return selectActivityPage(query, 'occurredOn', caller.today, filter).execute();
}

export async function insertNote(transaction: Database, note: Insertable<ThankYouNotes>): Promise<void> {
  await transaction.insertInto('thankYouNotes').values(note).execute();
}

export async function updateNote(transaction: Database, id: string, changes: UpdateThankYouNote): Promise<void> {
  await transaction
    .updateTable('thankYouNotes')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}
