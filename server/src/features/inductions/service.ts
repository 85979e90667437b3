import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import {
  getSystemTransaction,
  type Caller,
  type RequestContext,
  type SystemTransaction,
} from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { toActivityPage } from '../activity/pagination.js';
import { markRecordDeleted } from '../activity/records.js';
import { assertEditable, assertNotFuture } from '../activity/rules.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { recordAuditEvents } from '../audit/service.js';
import { findManagedMembersByEmail, type ManagedMember } from '../memberAdmin/changeService.js';
import { getInviteDefaults, reopenInvite, type InviteDefaults } from '../memberAdmin/inviteService.js';
import { getSelectableMember } from '../members/service.js';
import { awardPoints, getScoringRule, movePointsToDate, reversePoints } from '../scoring/service.js';
import { approveInvite, findInductionForUpdate, requestApproval } from './approvalService.js';
import { insertPendingInvite, renamePendingInvite, revokePendingInvite } from './inviteRepository.js';
import * as repository from './repository.js';
import type { CreateInduction, Induction, UpdateInduction } from './schemas.js';

type InductionInvite = InviteDefaults & { chapterId: string; fullName: string; email: string };

export async function getInduction({ transaction }: RequestContext, id: string): Promise<Induction> {
  const induction = await repository.findInduction(transaction, id);
  if (!induction) throw createNotFoundError('induction');
  return induction;
}

export async function listInductions(context: RequestContext, query: ActivityListQuery): Promise<Page<Induction>> {
  return toActivityPage(await repository.listInductions(context, query));
}

export function createInduction(context: RequestContext, input: CreateInduction): Promise<Induction> {
  const { transaction, caller } = context;
  const { id, inductedByMemberId, date } = input;
  return createOnce(context, {
    id,
    findOwn: () => repository.findOwnInduction(context, id),
    prepare: () => runPipelined([getScoringRule(transaction, 'induction'), buildInvite(context, input)]),
    create: async ([rule, invite]) => {
      assertNotFuture(caller, date);

      const system = getSystemTransaction(context);
      const newMemberId = await createPendingInvite(system, invite);
      const induction = { id, chapterId: invite.chapterId, inductedByMemberId, newMemberId };
      const recipients = [{ memberId: inductedByMemberId, counterpartId: newMemberId }];
      await runPipelined([
        repository.insertInduction(transaction, { ...induction, date, createdBy: caller.id }),
        recordAuditEvents(system, [{ memberId: newMemberId, actorId: caller.id, action: 'createdByInduction' }]),
        awardPoints(system, rule, { sourceId: id, occurredOn: date, recipients }),
        isLeader(caller) ? approveInvite(system, caller.id, induction) : requestApproval(system, caller.id, induction),
      ]);
    },
  });
}

export async function updateInduction(
  context: RequestContext,
  id: string,
  changes: UpdateInduction,
): Promise<Induction> {
  const induction = await findInductionForUpdate(context, id);
  if (!induction) throw createNotFoundError('induction');
  assertChangeable(context.caller, induction);
  const { fullName = induction.newMember.fullName, date = induction.date } = changes;
  assertNotFuture(context.caller, date);
  const isRenamed = fullName !== induction.newMember.fullName;
  if (isRenamed && induction.status !== 'pendingApproval') {
    throw createConflictError('inductionApproved', 'The name can’t be changed here after approval', 'fullName');
  }

  const system = getSystemTransaction(context);
  await runPipelined([
    repository.updateDate(context.transaction, id, date),
    isRenamed && renamePendingInvite(system, induction.newMemberId, fullName),
    movePointsToDate(system, { kind: 'induction', sourceId: id }, date),
  ]);
  return { ...induction, date, newMember: { ...induction.newMember, fullName } };
}

/** Removes the record and its points. An invite that a leader has approved stays. */
export async function deleteInduction(context: RequestContext, id: string): Promise<void> {
  const induction = await findInductionForUpdate(context, id);
  if (!induction) {
    const isAlreadyDeleted = await repository.findOwnInduction(context, id);
    if (isAlreadyDeleted) return;
    throw createNotFoundError('induction');
  }
  assertChangeable(context.caller, induction);

  const system = getSystemTransaction(context);
  await runPipelined([
    markRecordDeleted(context.transaction, 'inductions', id),
    revokePendingInvite(system, induction.newMemberId),
    reversePoints(system, { kind: 'induction', sourceId: id }),
  ]);
}

/** The chapter of `memberId`, if the caller may log an induction for them. */
async function getInductingChapterId(context: RequestContext, memberId: string): Promise<string> {
  const { caller } = context;
  if (memberId === caller.id) return caller.chapterId;
  if (!isLeader(caller)) {
    throw createForbiddenError('Only chapter leaders can log an induction for another member');
  }
  const member = await getSelectableMember(context, memberId, 'inductedByMemberId');
  if (member.chapterId !== caller.chapterId && !isSuperAdmin(caller)) {
    throw createFieldError('inductedByMemberId', 'Choose a member of your chapter');
  }
  return member.chapterId;
}

async function buildInvite(
  context: RequestContext,
  { inductedByMemberId, fullName, email }: CreateInduction,
): Promise<InductionInvite> {
  const chapterId = await getInductingChapterId(context, inductedByMemberId);
  return { chapterId, fullName, email, ...(await getInviteDefaults(context.transaction, chapterId)) };
}

/** Returns the id of the invited member. */
async function createPendingInvite(system: SystemTransaction, invite: InductionInvite): Promise<string> {
  const memberId = await insertPendingInvite(system, invite);
  if (memberId) return memberId;

  const [owner] = await findManagedMembersByEmail(system, [invite.email]);
  if (owner && (await reopenInvite(system, owner.id, { ...invite, isPendingApproval: true }))) return owner.id;
  throw createConflictError('emailInUse', describeEmailOwner(owner), 'email');
}

function describeEmailOwner(owner: ManagedMember | undefined): string {
  if (owner?.accessRevokedAt) return 'This person has been a member before. Ask a leader to restore their access.';
  if (owner?.isPendingApproval) return 'This person’s induction is already waiting for approval';
  return owner?.hasSignedIn ? 'This person is already a member' : 'This person has already been invited';
}

function assertChangeable(caller: Caller, { createdBy, editableUntil, status }: Induction): void {
  assertEditable(caller, createdBy, editableUntil);
  if (status === 'rejected') {
    throw createConflictError('inductionRejected', 'This induction was rejected, so it can’t be changed');
  }
}
