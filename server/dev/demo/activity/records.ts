// Logs demo records through the real services, then moves their timestamps into the past.
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { ReferralStatus } from '../../../src/database/schema.generated.js';
import type { CreateOneToOne } from '../../../src/features/oneToOnes/schemas.js';
import { createOneToOne } from '../../../src/features/oneToOnes/service.js';
import type { CreateReferral } from '../../../src/features/referrals/schemas.js';
import { createReferral, updateReferralStatus } from '../../../src/features/referrals/service.js';
import type { CreateThankYouNote } from '../../../src/features/thankYouNotes/schemas.js';
import { createThankYouNote } from '../../../src/features/thankYouNotes/service.js';
import { addToDate } from '../../../src/utils/dates.js';
import { runAsMember, type DemoContext, type DemoMember } from '../context.js';

const UNREAD_DAY_COUNT = 3;
const WORKDAY_START = '08:00:00+05:30';
const WORKDAY_DURATION_MS = 11 * 3_600_000;

/** Who logs a record, its other party, and the day on which it is logged. */
export interface DemoEvent {
  author: DemoMember;
  counterpart: DemoMember;
  date: string;
}

export async function logReferral(
  demo: DemoContext,
  { author, counterpart, date }: DemoEvent,
  fields: Omit<CreateReferral, 'id' | 'receiverId'>,
): Promise<string> {
  const input = { ...fields, id: randomUUID(), receiverId: counterpart.id };
  await runAsMember(demo, author, date, (context) => createReferral(context, input));
  const timestamp = pickTimestamp(demo, date);
  await backdateRecord(demo, 'referrals', input.id, timestamp);
  await backdateLastStatus(demo, input.id, timestamp);
  return input.id;
}

export async function logStatus(
  demo: DemoContext,
  { author, date }: DemoEvent,
  referralId: string,
  status: ReferralStatus,
): Promise<void> {
  await runAsMember(demo, author, date, (context) => updateReferralStatus(context, referralId, status));
  const timestamp = pickTimestamp(demo, date);
  await backdateLastStatus(demo, referralId, timestamp);
  await backdateNotifications(demo, referralId, timestamp);
}

export async function logThankYouNote(
  demo: DemoContext,
  { author, counterpart, date }: DemoEvent,
  fields: Omit<CreateThankYouNote, 'id' | 'toMemberId'>,
): Promise<void> {
  const input = { ...fields, id: randomUUID(), toMemberId: counterpart.id };
  const note = await runAsMember(demo, author, date, (context) => createThankYouNote(context, input));
  const timestamp = pickTimestamp(demo, date);
  await backdateRecord(demo, 'thankYouNotes', note.id, timestamp);
  if (note.referralId && note.hasClosedReferral) await backdateLastStatus(demo, note.referralId, timestamp);
}

export async function logOneToOne(
  demo: DemoContext,
  { author, counterpart, date }: DemoEvent,
  fields: Pick<CreateOneToOne, 'mode' | 'topics'>,
): Promise<void> {
  const input = { ...fields, id: randomUUID(), withMemberId: counterpart.id, date };
  await runAsMember(demo, author, date, (context) => createOneToOne(context, input));
  await backdateRecord(demo, 'oneToOnes', input.id, pickTimestamp(demo, date));
}

export async function backdateScoreEvents({ transaction }: DemoContext): Promise<void> {
  await sql`
    update score_events set created_at = records.created_at
    from (
      select id, created_at from referrals
      union all select id, created_at from thank_you_notes
      union all select id, created_at from one_to_ones
    ) as records
    where records.id = source_id`.execute(transaction);
}

/** A time during the working hours of `date`, and never in the future. */
function pickTimestamp({ getRandom }: DemoContext, date: string): string {
  const timeMs = Date.parse(`${date}T${WORKDAY_START}`) + getRandom() * WORKDAY_DURATION_MS;
  return new Date(Math.min(timeMs, Date.now())).toISOString();
}

async function backdateRecord(
  demo: DemoContext,
  table: 'referrals' | 'thankYouNotes' | 'oneToOnes',
  id: string,
  createdAt: string,
): Promise<void> {
  await demo.transaction.updateTable(table).set({ createdAt }).where('id', '=', id).execute();
  await backdateNotifications(demo, id, createdAt);
}

async function backdateLastStatus({ transaction }: DemoContext, referralId: string, timestamp: string): Promise<void> {
  await transaction
    .updateTable('referrals')
    .set({ statusLog: sql`jsonb_set(status_log, '{-1,at}', to_jsonb(${timestamp}::text))` })
    .where('id', '=', referralId)
    .execute();
}

/** Moves the record's notifications that still have the transaction's timestamp, and marks old ones as read. */
async function backdateNotifications(
  { transaction, today }: DemoContext,
  targetId: string,
  createdAt: string,
): Promise<void> {
  const isUnread = createdAt >= addToDate(today, { days: -UNREAD_DAY_COUNT });
  await transaction
    .updateTable('notifications')
    .set({ createdAt, readAt: isUnread ? null : createdAt })
    .where('targetId', '=', targetId)
    .where('createdAt', '=', sql<string>`now()::timestamptz(3)`)
    .execute();
}
