import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { MemberRole } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { DeletionQueueQuery, DeletionRequest } from './schemas.js';

const COMPLETION_DEADLINE_DAYS = 30;

export type DeletionRequestRow = Omit<DeletionRequest, 'completionBlockedReason'> & {
  chapterId: string;
  role: MemberRole;
};

interface DeletionQueueSummary {
  openCount: number;
  nextDueOn: string | null;
}

const dueOn = sql<string>`(requested_at at time zone time_zone)::date + ${sql.lit(COMPLETION_DEADLINE_DAYS)}`;
/** A literal, so that the planner can use the partial index. */
const isOpen = sql<boolean>`state = 'open'`;

function joinMembers(transaction: Database) {
  return transaction
    .selectFrom('deletionRequests as request')
    .innerJoin('memberProfiles', 'memberProfiles.id', 'memberId');
}

function selectRequests(transaction: Database) {
  return joinMembers(transaction)
    .select(['request.id', 'memberId', 'requestedAt', 'state', 'chapterId', 'role'])
    .select([dueOn.as('dueOn'), selectMemberSummary('request.memberId').as('member')]);
}

export function findRequest(transaction: Database, id: string): Promise<DeletionRequestRow | undefined> {
  return selectRequests(transaction).where('request.id', '=', id).executeTakeFirst();
}

export function findOpenRequest(transaction: Database, memberId: string): Promise<DeletionRequestRow | undefined> {
  return selectRequests(transaction).where('memberId', '=', memberId).where(isOpen).executeTakeFirst();
}

export function listOpenRequests(
  transaction: Database,
  chapterId: string,
  cursor: DeletionQueueQuery['cursor'],
): Promise<DeletionRequestRow[]> {
  let query = selectRequests(transaction).where('chapterId', '=', chapterId).where(isOpen);
  if (cursor) query = query.where(sql<boolean>`(requested_at, request.id) > (${cursor.requestedAt}, ${cursor.id})`);
  return query.orderBy('requestedAt').orderBy('request.id').limit(PAGE_QUERY_LIMIT).execute();
}

export function getQueueSummary(transaction: Database, chapterId: string): Promise<DeletionQueueSummary> {
  return joinMembers(transaction)
    .select([sql<number>`count(*)`.as('openCount'), sql<string | null>`min(${dueOn})`.as('nextDueOn')])
    .where('chapterId', '=', chapterId)
    .where(isOpen)
    .executeTakeFirstOrThrow();
}

export function listDueRequests(system: SystemTransaction): Promise<{ id: string; memberId: string }[]> {
  return joinMembers(system)
    .select(['request.id', 'memberId'])
    .where(isOpen)
    .where(sql<boolean>`${dueOn} <= today`)
    .execute();
}

export async function insertRequest(transaction: Database, id: string, memberId: string): Promise<void> {
  await transaction.insertInto('deletionRequests').values({ id, memberId }).execute();
}

/** Returns false when the request was no longer open. */
export async function closeRequest(transaction: Database, id: string, state: 'done' | 'cancelled'): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('deletionRequests')
    .set({ state })
    .where('id', '=', id)
    .where(isOpen)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Whether a Super Admin other than `memberId` exists who has not requested deletion. */
export async function hasRemainingSuperAdmin(transaction: Database, memberId: string): Promise<boolean> {
  const superAdmin = await transaction
    .selectFrom('members')
    .select('id')
    .where('role', '=', sql.lit('superAdmin' as const))
    .where('id', '<>', memberId)
    .where('id', 'not in', transaction.selectFrom('deletionRequests').select('memberId').where(isOpen))
    .executeTakeFirst();
  return superAdmin !== undefined;
}
