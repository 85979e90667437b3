import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { NotificationKind } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { createEnqueueCall, type Job } from '../../jobs/defineJob.js';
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

function selectNotifications(transaction: Database) {
  return transaction
    .selectFrom('notifications')
    .select(['id', 'kind', 'targetId', 'body', 'createdAt'])
    .select([
      sql<string>`replace(title, '{actor}', coalesce((select full_name from members where id = actor_id), ''))`.as(
        'title',
      ),
      sql<boolean>`read_at is not null`.as('isRead'),
    ]);
}

/** Queues `pushJob` for each new notification whose member has a push token. One statement takes any number of rows. */
export async function insertNotifications(
  system: SystemTransaction,
  notifications: NewNotification[],
  pushJob: Job<{ notificationId: string }>,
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
    )
    select ${createEnqueueCall(pushJob, sql`json_agg(json_build_object('notificationId', id))`)} from inserted
    where exists (select from push_tokens where push_tokens.member_id = inserted.member_id)
    having count(*) > 0`.execute(system);
}

export function listNotifications(
  { transaction, caller }: RequestContext,
  { cursor }: NotificationListQuery,
): Promise<InboxNotification[]> {
  let query = selectNotifications(transaction).where('memberId', '=', caller.id);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  return query
    .orderBy(sql`created_at desc, id desc`)
    .limit(sql.lit(PAGE_QUERY_LIMIT))
    .execute();
}

export function findNotification(
  system: SystemTransaction,
  id: string,
): Promise<(InboxNotification & { memberId: string }) | undefined> {
  return selectNotifications(system).select('memberId').where('id', '=', id).executeTakeFirst();
}

/** Marks the caller's notification `id` as read, or all of them without an id. */
export async function markAsRead({ transaction, caller }: RequestContext, id?: string): Promise<void> {
  let query = transaction
    .updateTable('notifications')
    .set({ readAt: sql`now()` })
    .where('memberId', '=', caller.id)
    .where('readAt', 'is', null);
  if (id) query = query.where('id', '=', id);
  await query.execute();
}
