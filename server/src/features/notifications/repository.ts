import { sql } from 'kysely';

import type { NotificationKind } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { MAX_PUSHES_PER_REQUEST, type Push } from '../../gateways/pushSender.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { createEnqueueCall, type Job } from '../../jobs/defineJob.js';
import { MAX_DEVICES_PER_MEMBER } from './pushTokenRepository.js';
import type { InboxNotification, NotificationListQuery } from './schemas.js';

export interface NewNotification {
  memberId: string;
  kind: NotificationKind;
  actorId?: string;
  /** The record that a tap opens. */
  targetId?: string;
  /** Also the push text, so it holds no amount or contact detail. Write `{actor}` for the actor's name. */
  title: string;
  /** Shown in the inbox only. It holds no member's name, phone or email. */
  body?: string;
  /** A member gets at most one notification with this key. */
  deduplicationKey?: string;
}

/** One request to the relay carries a whole job, so a job is never partly sent. */
const NOTIFICATIONS_PER_PUSH_JOB = MAX_PUSHES_PER_REQUEST / MAX_DEVICES_PER_MEMBER;

const titleWithActor = sql<string>`replace(title, '{actor}', coalesce((select full_name from members where id = actor_id), ''))`;

/** Queues `pushJob` for the new notifications whose members have a push token. One statement takes any number of rows. */
export async function insertNotifications(
  system: SystemTransaction,
  notifications: NewNotification[],
  pushJob: Job<{ notificationIds: string[] }>,
): Promise<void> {
  await sql`
    with inserted as (
      insert into notifications (member_id, kind, actor_id, target_id, title, body, deduplication_key)
      select "memberId", kind, "actorId", "targetId", title, coalesce(body, ''), "deduplicationKey"
      from json_to_recordset(${JSON.stringify(notifications)}) as input (
        "memberId" uuid, kind notification_kind, "actorId" uuid, "targetId" uuid,
        title text, body text, "deduplicationKey" text
      )
      on conflict do nothing
      returning id, member_id
    ), pushable as (
      select id, (row_number() over () - 1) / ${sql.lit(NOTIFICATIONS_PER_PUSH_JOB)} as job_index from inserted
      where exists (select from push_tokens where push_tokens.member_id = inserted.member_id)
    ), payloads as (
      select json_build_object('notificationIds', array_agg(id)) as payload from pushable group by job_index
    )
    select ${createEnqueueCall(pushJob, sql`json_agg(payload)`)} from payloads having count(*) > 0`.execute(system);
}

export function listNotifications(
  { transaction, caller }: RequestContext,
  { cursor }: NotificationListQuery,
): Promise<InboxNotification[]> {
  let query = transaction
    .selectFrom('notifications')
    .select(['id', 'kind', 'targetId', 'body', 'createdAt'])
    .select([titleWithActor.as('title'), sql<boolean>`read_at is not null`.as('isRead')])
    .where('memberId', '=', caller.id);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  return query
    .orderBy(sql`created_at desc, id desc`)
    .limit(sql.lit(PAGE_QUERY_LIMIT))
    .execute();
}

export function listPushes(system: SystemTransaction, notificationIds: string[]): Promise<Push[]> {
  return system
    .selectFrom('notifications')
    .innerJoin('pushTokens', 'pushTokens.memberId', 'notifications.memberId')
    .select(['token', 'platform', 'bundleId', titleWithActor.as('text'), 'id as notificationId', 'kind', 'targetId'])
    .where('id', '=', sql<string>`any(${notificationIds})`)
    .execute();
}

/** Marks as read the caller's notifications that match `filter`. An empty filter matches all of them. */
export async function markAsRead(
  { transaction, caller }: RequestContext,
  filter: { id?: string; targetId?: string; kind?: NotificationKind; actorId?: string },
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ readAt: sql`now()` })
    .where((where) => where.and({ memberId: caller.id, ...filter }))
    .where('readAt', 'is', null)
    .execute();
}
