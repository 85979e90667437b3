import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Referrals, ReferralStatus } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { editDeadline, selectActivityPage } from '../activity/expressions.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { MemberSummary } from '../members/schemas.js';
import { selectEarnedPoints } from '../scoring/expressions.js';
import type { Referral, ReferralListQuery, UpdateReferral } from './schemas.js';

interface OpenReferral extends Pick<Referral, 'id' | 'contactName' | 'occurredOn'> {
  status: Exclude<ReferralStatus, 'closedWon' | 'closedLost'>;
  counterpart: MemberSummary;
  openCount: number;
}

const statusLogColumn = sql<Referral['statusLog']>`status_log`.as('statusLog');

const fromLinkedNote = sql`from thank_you_notes as note where note.referral_id = referrals.id and note.deleted_at is null`;
const linkedNote = sql<Referral['thankYouNote']>`(
  select json_build_object('id', note.id, 'amountInr', note.amount_inr::text) ${fromLinkedNote})`;
const isThankable = sql<boolean>`status <> 'closedLost' and not exists (select ${fromLinkedNote})`;

function selectReferrals(transaction: Database) {
  return transaction
    .selectFrom('referrals')
    .select(['id', 'type', 'giverId', 'receiverId', 'contactName', 'contactInfo', 'need', 'heat', 'status'])
    .select([
      'occurredOn',
      'createdAt',
      statusLogColumn,
      editDeadline.as('editableUntil'),
      selectMemberSummary('referrals.giverId').as('giver'),
      selectMemberSummary('referrals.receiverId').as('receiver'),
      selectEarnedPoints('referrals.id').as('points'),
      linkedNote.as('thankYouNote'),
    ]);
}

export function findReferral(transaction: Database, id: string): Promise<Referral | undefined> {
  return selectReferrals(transaction).where('id', '=', id).where('deletedAt', 'is', null).executeTakeFirst();
}

/** Includes a deleted referral. */
export function findOwnReferral({ transaction, caller }: RequestContext, id: string): Promise<Referral | undefined> {
  return selectReferrals(transaction).where('id', '=', id).where('giverId', '=', caller.id).executeTakeFirst();
}

export function listReferrals({ transaction, caller }: RequestContext, filter: ReferralListQuery): Promise<Referral[]> {
  let query = selectReferrals(transaction)
    .where(filter.direction === 'given' ? 'giverId' : 'receiverId', '=', caller.id)
    .where('deletedAt', 'is', null);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.thankable) query = query.where(isThankable);
  return selectActivityPage(query, 'occurredOn', caller.today, filter).execute();
}

/** The caller's first `rowLimit` open referrals, by status and then newest first, with the count of all of them. */
export function listOpenReferrals(
  { transaction, caller }: RequestContext,
  { direction, counterpartId }: { direction: ReferralListQuery['direction']; counterpartId?: string },
  rowLimit: number,
): Promise<OpenReferral[]> {
  const [ownColumn, counterpartColumn] =
    direction === 'given' ? (['giverId', 'receiverId'] as const) : (['receiverId', 'giverId'] as const);
  // Every other column is in the party indexes, so only the returned rows are read from the table.
  const contactName = sql<string>`(select contact_name from referrals as stored where stored.id = referrals.id)`;
  let query = transaction
    .selectFrom('referrals')
    .select(['id', contactName.as('contactName'), 'status', 'occurredOn'])
    .select([selectMemberSummary(counterpartColumn).as('counterpart'), sql<number>`count(*) over ()`.as('openCount')])
    .where(ownColumn, '=', caller.id)
    .where('status', 'not in', ['closedWon', 'closedLost'])
    .where('deletedAt', 'is', null);
  if (counterpartId) query = query.where(counterpartColumn, '=', counterpartId);
  return query
    .orderBy(sql`status, occurred_on desc, created_at desc, id desc`)
    .limit(rowLimit)
    .$narrowType<Pick<OpenReferral, 'status'>>()
    .execute();
}

export async function insertReferral(transaction: Database, referral: Insertable<Referrals>): Promise<void> {
  await transaction.insertInto('referrals').values(referral).execute();
}

export async function updateReferral(transaction: Database, id: string, changes: UpdateReferral): Promise<void> {
  await transaction
    .updateTable('referrals')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Returns the log with its new entry. */
export async function appendStatus(
  transaction: Database,
  id: string,
  status: ReferralStatus,
): Promise<Referral['statusLog']> {
  const logEntry = JSON.stringify({ status, at: new Date().toISOString() });
  const { statusLog } = await transaction
    .updateTable('referrals')
    .set({ status, statusLog: sql`status_log || ${logEntry}::jsonb` })
    .where('id', '=', id)
    .returning(statusLogColumn)
    .executeTakeFirstOrThrow();
  return statusLog;
}

export async function removeLastStatus(system: SystemTransaction, id: string): Promise<void> {
  await system
    .updateTable('referrals')
    .set({ status: sql`(status_log -> -2 ->> 'status')::referral_status`, statusLog: sql`status_log - (-1)` })
    .where('id', '=', id)
    .execute();
}
