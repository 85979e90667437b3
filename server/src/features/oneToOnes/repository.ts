import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { OneToOnes } from '../../database/schema.generated.js';
import type { RequestContext } from '../../database/transactions.js';
import { editDeadline, selectActivityPage } from '../activity/expressions.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { selectMemberSummary } from '../members/expressions.js';
import { selectEarnedPoints } from '../scoring/expressions.js';
import type { OneToOne, UpdateOneToOne } from './schemas.js';

function selectOneToOnes(transaction: Database) {
  return transaction
    .selectFrom('oneToOnes')
    .select(['id', 'fromMemberId', 'withMemberId', 'date', 'mode', 'topics', 'createdAt'])
    .select([
      editDeadline.as('editableUntil'),
      selectMemberSummary('oneToOnes.fromMemberId').as('fromMember'),
      selectMemberSummary('oneToOnes.withMemberId').as('withMember'),
      selectEarnedPoints('oneToOnes.id').as('points'),
    ]);
}

export function findOneToOne(transaction: Database, id: string): Promise<OneToOne | undefined> {
  return selectOneToOnes(transaction).where('id', '=', id).where('deletedAt', 'is', null).executeTakeFirst();
}

/** Includes a deleted 1-to-1. */
export function findOwnOneToOne({ transaction, caller }: RequestContext, id: string): Promise<OneToOne | undefined> {
  return selectOneToOnes(transaction).where('id', '=', id).where('fromMemberId', '=', caller.id).executeTakeFirst();
}

export function listOneToOnes({ transaction, caller }: RequestContext, filter: ActivityListQuery): Promise<OneToOne[]> {
  // One page from each party's index: an OR would read and sort the member's whole history.
  const selectPageIds = (partyColumn: 'fromMemberId' | 'withMemberId') => {
    const ids = transaction.selectFrom('oneToOnes').select('id').where(partyColumn, '=', caller.id);
    return selectActivityPage(ids.where('deletedAt', 'is', null), 'date', caller.today, filter);
  };
  const candidateIds = sql<string>`any(array(${selectPageIds('fromMemberId')} union all ${selectPageIds('withMemberId')}))`;
  const candidates = selectOneToOnes(transaction).where('id', '=', candidateIds);
  return selectActivityPage(candidates, 'date', caller.today, {}).execute();
}

export async function insertOneToOne(transaction: Database, oneToOne: Insertable<OneToOnes>): Promise<void> {
  await transaction.insertInto('oneToOnes').values(oneToOne).execute();
}

export async function updateOneToOne(transaction: Database, id: string, changes: UpdateOneToOne): Promise<void> {
  await transaction
    .updateTable('oneToOnes')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}
