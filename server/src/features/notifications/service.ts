import type { Database } from '../../database/connection.js';
import {
  runAsSystem,
  runSystemTransaction,
  type RequestContext,
  type SystemTransaction,
} from '../../database/transactions.js';
import { toPage, type Page } from '../../http/pagination.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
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
  await enqueueJobs(system, sendPushJob, await repository.insertNotifications(system, deliverable));
}

export async function listNotifications(
  context: RequestContext,
  query: NotificationListQuery,
): Promise<Page<InboxNotification>> {
  return toPage(await repository.listNotifications(context, query), ({ createdAt, id }) => ({ createdAt, id }));
}

export function registerPushToken(context: RequestContext, registration: PushRegistration): Promise<void> {
  // As system, because the token may still belong to the phone's previous member.
  return runAsSystem(context, (system) => upsertPushToken(system, context.caller.id, registration));
}

export function unregisterPushToken(database: Database, token: string): Promise<void> {
  return runSystemTransaction(database, (system) => deletePushToken(system, token));
}
