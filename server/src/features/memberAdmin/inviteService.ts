import type { Database } from '../../database/connection.js';
import { runPipelined } from '../../database/pipeline.js';
import {
  getSystemTransaction,
  type Caller,
  type RequestContext,
  type SystemTransaction,
} from '../../database/transactions.js';
import { assertChapterAccess, isSuperAdmin } from '../../http/access.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { recordAuditEvents } from '../audit/service.js';
import type { Member } from '../members/schemas.js';
import { getMemberForUpdate, guardUniqueEmail, writeMemberRows, type ManagedMember } from './changeService.js';
import { clearInvitedAt, insertMembers, markInvited } from './inviteRepository.js';
import { sendInvitationJob } from './jobs.js';
import { addTerm } from './membershipTerm.js';
import { assertActionAllowed } from './permissions.js';
import { findChapter, findManagedMembersByEmail, syncStatuses } from './repository.js';
import type { CreateMember } from './schemas.js';

/** A resend within this time is taken as a retry of the same request. */
const RESEND_INTERVAL_MS = 60_000;

export type Invite = Omit<CreateMember, 'chapterId' | 'role' | 'photoUrl' | 'sendInvitation'>;
export type InviteDefaults = Pick<Member, 'category' | 'city' | 'joinedOn' | 'membershipExpiry'>;

export async function getInviteDefaults(transaction: Database, chapterId: string): Promise<InviteDefaults> {
  const chapter = await findChapter(transaction, chapterId);
  if (!chapter) throw createNotFoundError('chapter');
  return { category: 'other', city: chapter.city, joinedOn: chapter.today, membershipExpiry: addTerm(chapter.today) };
}

/** Adds any number of invited members to a chapter, in a fixed number of statements. It sends no mail. */
export async function createInvites(
  context: RequestContext,
  chapterId: string,
  invites: Invite[],
  action: 'created' | 'createdByImport',
): Promise<void> {
  const { transaction, caller } = context;
  assertChapterAccess(caller, chapterId);
  const defaults = await getInviteDefaults(transaction, chapterId);
  const rows = invites.map((invite) => ({
    ...invite,
    chapterId,
    category: invite.category ?? defaults.category,
    city: invite.city ?? defaults.city,
    joinedOn: invite.joinedOn ?? defaults.joinedOn,
    membershipExpiry: invite.membershipExpiry ?? defaults.membershipExpiry,
  }));

  const ids = invites.map(({ id }) => id);
  const events = ids.map((memberId) => ({
    memberId,
    actorId: caller.id,
    action,
    requestId: action === 'created' ? memberId : undefined,
  }));
  const system = getSystemTransaction(context);
  await runPipelined([
    guardUniqueEmail(insertMembers(transaction, rows)),
    syncStatuses(system, ids),
    recordAuditEvents(system, events),
  ]);
}

/** Returns the member's id, which differs from `invite.id` when an earlier invite is reopened. */
export async function createOrReopenInvite(
  context: RequestContext,
  chapterId: string,
  invite: Invite,
): Promise<string> {
  const [owner] = await findManagedMembersByEmail(context.transaction, [invite.email]);
  if (!owner) {
    await createInvites(context, chapterId, [invite], 'created');
    return invite.id;
  }

  const system = getSystemTransaction(context);
  const isReopened = await reopenInvite(system, owner.id, { ...invite, chapterId, isPendingApproval: false });
  if (!isReopened) throw createEmailInUseError(context.caller, owner);
  await recordAuditEvents(system, [
    { memberId: owner.id, actorId: context.caller.id, action: 'created', requestId: invite.id },
  ]);
  return owner.id;
}

/**
 * Reuses the member `id`, from any chapter, if it is a revoked or rejected invite.
 * Returns false if it is not, or if that person has signed in or has private records.
 */
export async function reopenInvite(
  system: SystemTransaction,
  id: string,
  invite: Omit<Invite, 'id'> & { chapterId: string; isPendingApproval: boolean },
): Promise<boolean> {
  const { accessRevokedAt, isEmailLocked } = await getMemberForUpdate(system, id);
  if (!accessRevokedAt || isEmailLocked) return false;

  const defaults = await getInviteDefaults(system, invite.chapterId);
  await writeMemberRows(system, [{ ...defaults, ...invite, id, accessRevokedAt: null }]);
  await clearInvitedAt(system, id);
  await syncStatuses(system, [id]);
  return true;
}

/** Queues an invitation email, signed by `actorId`, to each member. */
export async function sendInvitations(system: SystemTransaction, actorId: string, memberIds: string[]): Promise<void> {
  const payloads = memberIds.map((memberId) => ({ memberId, actorId }));
  const events = payloads.map((payload) => ({ ...payload, action: 'invitationSent' as const }));
  await runPipelined([
    markInvited(system, memberIds),
    recordAuditEvents(system, events),
    enqueueJobs(system, sendInvitationJob, payloads),
  ]);
}

export async function resendInvitation(context: RequestContext, id: string): Promise<void> {
  const member = await getMemberForUpdate(context.transaction, id);
  assertActionAllowed(context.caller, member, 'sendInvitation');
  if (member.invitedAt && Date.now() - Date.parse(member.invitedAt) < RESEND_INTERVAL_MS) return;
  await sendInvitations(getSystemTransaction(context), context.caller.id, [id]);
}

export async function assertEmailAvailable({ transaction, caller }: RequestContext, email: string): Promise<void> {
  const [owner] = await findManagedMembersByEmail(transaction, [email]);
  if (owner) throw createEmailInUseError(caller, owner);
}

/** A 409 that tells a leader who has the email and what to do about it. */
function createEmailInUseError(caller: Caller, owner: ManagedMember): Error {
  const createError = (message: string) => createConflictError('emailInUse', message, 'email');
  if (owner.chapterId !== caller.chapterId && !isSuperAdmin(caller)) {
    return createError('Someone in another chapter uses this email. A Super Admin can move them to yours.');
  }
  if (owner.accessRevokedAt) {
    return createError(
      `${owner.fullName} has this email, but their access to ${owner.chapterName} was revoked. Restore it instead.`,
    );
  }
  return createError(`${owner.fullName} of ${owner.chapterName} already uses this email`);
}
