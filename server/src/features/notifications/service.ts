import type pg from 'pg';

import {
  getSystemTransaction,
  runSystemTransaction,
  type RequestContext,
  type SystemTransaction,
} from '../../database/transactions.js';
import { toPage, type Page } from '../../http/pagination.js';
import { sendPushJob } from './jobs.js';
import { deletePushToken, upsertPushToken } from './pushTokenRepository.js';
import * as repository from './repository.js';
import type { InboxNotification, NotificationListQuery, PushRegistration } from './schemas.js';

export { markAsRead, type NewNotification } from './repository.js';

/** Adds each notification to its member's inbox and queues its push. No one is notified of their own action. */
export async function notifyMembers(
  system: SystemTransaction,
  notifications: repository.NewNotification[],
): Promise<void> {
  const deliverable = notifications.filter(({ memberId, actorId }) => memberId !== actorId);
  if (deliverable.length === 0) return;
  await repository.insertNotifications(system, deliverable, sendPushJob);
}

export async function listNotifications(
  context: RequestContext,
  query: NotificationListQuery,
): Promise<Page<InboxNotification>> {
  return toPage(await repository.listNotifications(context, query), ({ createdAt, id }) => ({ createdAt, id }));
}

export function registerPushToken(context: RequestContext, registration: PushRegistration): Promise<void> {
  // As system, because the token may still belong to the phone's previous member.
  return upsertPushToken(getSystemTransaction(context), context.caller.id, registration);
}

export function unregisterPushToken(pool: pg.Pool, token: string): Promise<void> {
  return runSystemTransaction(pool, (system) => deletePushToken(system, token));
}
