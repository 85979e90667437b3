import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Inductions } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { editDeadline, selectActivityPage } from '../activity/expressions.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { Induction } from './schemas.js';

const isVisible = sql<boolean>`(deleted_at is null or rejected_at is not null)`;

const newMemberEmail = sql<string | null>`(select email from members where members.id = new_member_id)`;

const inductionStatus = sql<Induction['status']>`(
  select case
    when rejected_at is not null then 'rejected'
    when is_pending_approval then 'pendingApproval'
    when auth_id is null then 'invited'
    else 'joined'
  end
  from members where members.id = new_member_id)`;

function selectInductions(transaction: Database) {
  return transaction
    .selectFrom('inductions')
    .select(['id', 'chapterId', 'inductedByMemberId', 'newMemberId', 'date', 'createdBy', 'createdAt'])
    .select([
      editDeadline.as('editableUntil'),
      selectMemberSummary('inductions.inductedByMemberId').as('inductedBy'),
      selectMemberSummary('inductions.newMemberId').as('newMember'),
      sql<number>`get_induction_points(id)`.as('points'),
      newMemberEmail.as('email'),
      inductionStatus.as('status'),
    ]);
}

export function findInduction(transaction: Database, id: string): Promise<Induction | undefined> {
  return selectInductions(transaction).where('id', '=', id).where(isVisible).executeTakeFirst();
}

/** Includes a deleted induction. */
export function findOwnInduction({ transaction, caller }: RequestContext, id: string): Promise<Induction | undefined> {
  return selectInductions(transaction).where('id', '=', id).where('createdBy', '=', caller.id).executeTakeFirst();
}

/** Leaves out rejected inductions, of which one person can have several. */
export function findInductionOf(transaction: Database, newMemberId: string): Promise<Induction | undefined> {
  return selectInductions(transaction)
    .where('newMemberId', '=', newMemberId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export function listPendingInductions(transaction: Database, chapterId: string): Promise<Induction[]> {
  const pendingMemberIds = transaction
    .selectFrom('members')
    .select('id')
    .where('chapterId', '=', chapterId)
    .where('isPendingApproval', '=', true);
  return selectInductions(transaction)
    .where('newMemberId', 'in', pendingMemberIds)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export function listInductions(
  { transaction, caller }: RequestContext,
  filter: ActivityListQuery,
): Promise<Induction[]> {
  const query = selectInductions(transaction)
    .where((where) => where.or({ inductedByMemberId: caller.id, createdBy: caller.id }))
    .where(isVisible);
  return selectActivityPage(query, 'date', caller.today, filter).execute();
}

export async function lockNewMember(system: SystemTransaction, inductionId: string): Promise<void> {
  const newMemberId = system.selectFrom('inductions').select('newMemberId').where('id', '=', inductionId);
  await system.selectFrom('members').select('id').where('id', '=', newMemberId).forNoKeyUpdate().execute();
}

export async function insertInduction(transaction: Database, induction: Insertable<Inductions>): Promise<void> {
  await transaction.insertInto('inductions').values(induction).execute();
}

export async function updateDate(transaction: Database, id: string, date: string): Promise<void> {
  await transaction
    .updateTable('inductions')
    .set({ date })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function markRejected(system: SystemTransaction, id: string): Promise<void> {
  await system
    .updateTable('inductions')
    .set({ deletedAt: sql`now()`, rejectedAt: sql`now()` })
    .where('id', '=', id)
    .execute();
}
