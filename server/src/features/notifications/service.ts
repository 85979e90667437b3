import type { SystemTransaction } from '../../database/transactions.js';
import * as repository from './repository.js';

export type { NewNotification } from './repository.js';

/** Adds each notification to its member's inbox. No one is notified of their own action. */
export async function notifyMembers(
  system: SystemTransaction,
  notifications: repository.NewNotification[],
): Promise<void> {
  const deliverable = notifications.filter(({ memberId, actorId }) => memberId !== actorId);
  if (deliverable.length > 0) await repository.insertNotifications(system, deliverable);
}
