import type { Database } from '../../database/connection.js';
import { mapConstraintViolation } from '../../database/constraints.js';
import { lockMembersForEdit } from '../../database/locks.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { recordAuditEvents, toAuditChanges } from '../audit/service.js';
import { notifyMembers } from '../notifications/service.js';
import type { ManagedMember } from './expressions.js';
import { createChangeNotifications } from './messages.js';
import { assertChangeAllowed } from './permissions.js';
import * as repository from './repository.js';
import type { UpdateMember } from './schemas.js';

export type { ManagedMember } from './expressions.js';
export { findManagedMembersByEmail } from './repository.js';

export interface MemberUpdate {
  member: ManagedMember;
  /** The changed fields only: see `pickChangedFields`. */
  changes: UpdateMember;
  /** The image behind `changes.photoUrl`. */
  photoImageId?: string | null;
  /** The name behind `changes.chapterId`, for the history. */
  chapterName?: string;
}

export async function getManagedMember(transaction: Database, id: string): Promise<ManagedMember> {
  const [member] = await repository.findManagedMembers(transaction, [id]);
  if (!member) throw createNotFoundError('member');
  return member;
}

/** Locks the member until the transaction ends, then reads them, so that the checks see current values. */
export async function getMemberForUpdate(transaction: Database, id: string): Promise<ManagedMember> {
  const [, member] = await runPipelined([lockMembersForEdit(transaction, [id]), getManagedMember(transaction, id)]);
  return member;
}

/** Awaits `query`, and throws a 409 if it would leave no Super Admin. */
export function guardLastSuperAdmin<Result>(query: Promise<Result>): Promise<Result> {
  return mapConstraintViolation(query, 'members_last_super_admin', () =>
    createConflictError('lastSuperAdmin', 'Mandali needs at least one Super Admin. Appoint another one first.'),
  );
}

/** Awaits `query`, and throws a 409 if it would give two members one email. */
export function guardUniqueEmail<Result>(query: Promise<Result>): Promise<Result> {
  return mapConstraintViolation(query, 'members_email_key', () =>
    createConflictError('emailInUse', 'Another member already uses this email', 'email'),
  );
}

/** Throws if a constraint or a policy refuses any of `rows`. */
export async function writeMemberRows(transaction: Database, rows: repository.MemberRowUpdate[]): Promise<void> {
  const rowCount = await guardLastSuperAdmin(guardUniqueEmail(repository.updateMembers(transaction, rows)));
  if (rowCount < rows.length) throw createForbiddenError();
}

/** Checks, saves, audits and notifies any number of updates, in a fixed number of statements. */
export async function saveMemberUpdates(
  context: RequestContext,
  allUpdates: MemberUpdate[],
  action: 'updated' | 'updatedByImport' = 'updated',
): Promise<void> {
  const { transaction, caller } = context;
  const updates = allUpdates.filter(({ changes }) => Object.keys(changes).length > 0);
  if (updates.length === 0) return;
  for (const { member, changes } of updates) assertChangeAllowed(caller, member, changes);

  const rows = updates.map(({ member, changes, photoImageId }) => ({ ...changes, photoImageId, id: member.id }));
  const redatedIds = rows.filter((row) => row.membershipExpiry ?? row.chapterId).map(({ id }) => id);
  const events = updates.map(({ member, changes, chapterName }) => ({
    memberId: member.id,
    actorId: caller.id,
    action,
    changes: toAuditChanges(member, { ...changes, chapterName }),
  }));
  const notifications = updates.flatMap(({ member, changes }) => createChangeNotifications(member, changes, caller.id));
  const system = getSystemTransaction(context);
  await runPipelined([
    writeMemberRows(transaction, rows),
    repository.syncStatuses(system, redatedIds),
    recordAuditEvents(system, events),
    notifyMembers(system, notifications),
  ]);
}
