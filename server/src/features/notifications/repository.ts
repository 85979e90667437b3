import type { NotificationKind } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';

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

export async function insertNotifications(system: SystemTransaction, notifications: NewNotification[]): Promise<void> {
  await system
    .insertInto('notifications')
    .values(notifications)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
