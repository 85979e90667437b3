// A plain member may not write another member's row, so a pending invite is written on the server's authority.
import { sql, type Insertable } from 'kysely';

import type { Members } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';

/**
 * Inserts a pending invite, or reuses the row of an invite that was rejected or revoked before any sign-in.
 * A row that is party to private records is reused only within its chapter.
 * Returns the member's id, or undefined when the email belongs to anyone else.
 */
export async function upsertPendingInvite(
  system: SystemTransaction,
  invite: Omit<Insertable<Members>, 'id'>,
): Promise<string | undefined> {
  const values = {
    ...invite,
    status: 'invited',
    isPendingApproval: true,
    invitedAt: null,
    accessRevokedAt: null,
  } as const;
  const member = await system
    .insertInto('members')
    .values({ ...values, id: sql`gen_random_uuid()` })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet(values)
        .where('members.accessRevokedAt', 'is not', null)
        .where('members.authId', 'is', null)
        .where(sql<boolean>`(members.chapter_id = excluded.chapter_id or not has_private_records(members.id))`),
    )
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
