import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import { recordAuditEvents } from '../audit/service.js';
import { sendInvitations } from '../memberAdmin/inviteService.js';
import { listLeaderIds } from '../members/service.js';
import { markAsRead, notifyMembers } from '../notifications/service.js';
import { approvePendingInvite, revokePendingInvite } from './inviteRepository.js';
import * as repository from './repository.js';
import { reverseInductionOf } from './reversalService.js';
import type { Induction } from './schemas.js';

type InductionParties = Pick<Induction, 'id' | 'chapterId' | 'inductedByMemberId' | 'newMemberId'>;

/** Locks the new member's row, which every change to an induction does first, and then reads the induction. */
export async function findInductionForUpdate(context: RequestContext, id: string): Promise<Induction | undefined> {
  const [, induction] = await runPipelined([
    repository.lockNewMember(getSystemTransaction(context), id),
    repository.findInduction(context.transaction, id),
  ]);
  return induction;
}

export function listPendingInductions(
  { transaction, caller }: RequestContext,
  chapterId: string = caller.chapterId,
): Promise<Induction[]> {
  assertChapterAccess(caller, chapterId);
  return repository.listPendingInductions(transaction, chapterId);
}

export async function approveInduction(context: RequestContext, id: string): Promise<Induction> {
  const induction = await getManagedInduction(context, id);
  if (induction.status === 'rejected') {
    throw createConflictError('inductionRejected', 'This induction was already rejected');
  }
  if (induction.status !== 'pendingApproval') return induction;

  await runPipelined([
    markAsRead(context, { targetId: id }),
    approveInvite(getSystemTransaction(context), context.caller.id, induction),
  ]);
  return { ...induction, status: 'invited' };
}

export async function rejectInduction(context: RequestContext, id: string): Promise<Induction> {
  const induction = await getManagedInduction(context, id);
  if (induction.status === 'rejected') return induction;
  if (induction.status !== 'pendingApproval') {
    throw createConflictError('inductionApproved', 'This induction was already approved. Revoke the invite instead.');
  }

  const memberId = induction.newMemberId;
  const system = getSystemTransaction(context);
  await runPipelined([
    markAsRead(context, { targetId: id }),
    revokePendingInvite(system, memberId),
    recordAuditEvents(system, [{ memberId, actorId: context.caller.id, action: 'inductionRejected' }]),
    reverseInductionOf(context, memberId),
  ]);
  return { ...induction, status: 'rejected', points: 0 };
}

export async function requestApproval(
  system: SystemTransaction,
  actorId: string,
  induction: InductionParties,
): Promise<void> {
  const leaderIds = await listLeaderIds(system, induction.chapterId);
  const title = '{actor} logged an induction that needs approval';
  await notifyMembers(
    system,
    leaderIds.map((memberId) => ({ memberId, kind: 'inductionPending', actorId, targetId: induction.id, title })),
  );
}

export async function approveInvite(
  system: SystemTransaction,
  actorId: string,
  induction: InductionParties,
): Promise<void> {
  const { id, newMemberId, inductedByMemberId } = induction;
  const title = '{actor} approved your induction';
  await runPipelined([
    approvePendingInvite(system, newMemberId),
    recordAuditEvents(system, [{ memberId: newMemberId, actorId, action: 'inductionApproved' }]),
    sendInvitations(system, actorId, [newMemberId]),
    notifyMembers(system, [{ memberId: inductedByMemberId, kind: 'inductionApproved', actorId, targetId: id, title }]),
  ]);
}

async function getManagedInduction(context: RequestContext, id: string): Promise<Induction> {
  const induction = await findInductionForUpdate(context, id);
  if (!induction) throw createNotFoundError('induction');
  assertChapterAccess(context.caller, induction.chapterId);
  return induction;
}
