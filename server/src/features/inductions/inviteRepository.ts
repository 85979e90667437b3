// A plain member may not write another member's row, so a pending invite is written on the server's authority.
import { sql, type Insertable } from 'kysely';

import type { Members } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';

/** Returns the new member's id, or undefined when the email is in use. */
export async function insertPendingInvite(
  system: SystemTransaction,
  invite: Omit<Insertable<Members>, 'id'>,
): Promise<string | undefined> {
  const member = await system
    .insertInto('members')
    .values({ ...invite, id: sql`gen_random_uuid()`, isPendingApproval: true })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return member?.id;
}

function updatePendingInvite(system: SystemTransaction, memberId: string) {
  return system.updateTable('members').where('id', '=', memberId).where('isPendingApproval', '=', true);
}

export async function renamePendingInvite(
  system: SystemTransaction,
  memberId: string,
  fullName: string,
): Promise<void> {
  await updatePendingInvite(system, memberId).set({ fullName }).execute();
}

export async function approvePendingInvite(system: SystemTransaction, memberId: string): Promise<void> {
  await updatePendingInvite(system, memberId).set({ isPendingApproval: false }).execute();
}

/** Does nothing to an invite that a leader has approved. */
export async function revokePendingInvite(system: SystemTransaction, memberId: string): Promise<void> {
  await updatePendingInvite(system, memberId)
    .set({ isPendingApproval: false, role: 'member', accessRevokedAt: sql`now()` })
    .execute();
}
