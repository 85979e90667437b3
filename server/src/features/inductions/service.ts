import { createOnce } from '../../database/createOnce.js';
import { runAsSystem, type Caller, type RequestContext } from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { toActivityPage } from '../activity/pagination.js';
import { markRecordDeleted } from '../activity/records.js';
import { assertEditable, assertNotFuture } from '../activity/rules.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { recordAuditEvents } from '../audit/service.js';
import { findManagedMembersByEmail, type ManagedMember } from '../memberAdmin/changeService.js';
import { getInviteDefaults, reopenInvite } from '../memberAdmin/inviteService.js';
import type { Member } from '../members/schemas.js';
import { getSelectableMember } from '../members/service.js';
import { awardPoints, movePointsToDate, reversePoints } from '../scoring/service.js';
import { approveInvite, findInductionForUpdate, requestApproval } from './approvalService.js';
import { insertPendingInvite, renamePendingInvite, revokePendingInvite } from './inviteRepository.js';
import * as repository from './repository.js';
import type { CreateInduction, Induction, UpdateInduction } from './schemas.js';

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
    create: async () => {
      const { chapterId } = await getInductingMember(context, inductedByMemberId);
      assertNotFuture(caller, date);

      const newMemberId = await createPendingInvite(context, chapterId, input);
      const induction = { id, chapterId, inductedByMemberId, newMemberId };
      await repository.insertInduction(transaction, { ...induction, date, createdBy: caller.id });
      await runAsSystem(context, async (system) => {
        const recipients = [{ memberId: inductedByMemberId, counterpartId: newMemberId }];
        await awardPoints(system, { kind: 'induction', sourceId: id, occurredOn: date, recipients });
        if (isLeader(caller)) await approveInvite(system, caller.id, induction);
        else await requestApproval(system, caller.id, induction);
      });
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
  if (fullName !== induction.newMember.fullName && induction.status !== 'pendingApproval') {
    throw createConflictError('inductionApproved', 'The name can’t be changed here after approval', 'fullName');
  }

  await repository.updateDate(context.transaction, id, date);
  await runAsSystem(context, async (system) => {
    await renamePendingInvite(system, induction.newMemberId, fullName);
    await movePointsToDate(system, { kind: 'induction', sourceId: id }, date);
  });
  return getInduction(context, id);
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

  await markRecordDeleted(context.transaction, 'inductions', id);
  await runAsSystem(context, async (system) => {
    await revokePendingInvite(system, induction.newMemberId);
    await reversePoints(system, { kind: 'induction', sourceId: id });
  });
}

async function getInductingMember(context: RequestContext, memberId: string): Promise<Member> {
  const { caller } = context;
  if (memberId !== caller.id && !isLeader(caller)) {
    throw createForbiddenError('Only chapter leaders can log an induction for another member');
  }
  const member = await getSelectableMember(context, memberId, 'inductedByMemberId');
  if (member.chapterId !== caller.chapterId && !isSuperAdmin(caller)) {
    throw createFieldError('inductedByMemberId', 'Choose a member of your chapter');
  }
  return member;
}

/** Returns the id of the invited member. */
function createPendingInvite(
  context: RequestContext,
  chapterId: string,
  { fullName, email }: CreateInduction,
): Promise<string> {
  return runAsSystem(context, async (system) => {
    const invite = { ...(await getInviteDefaults(system, chapterId)), chapterId, fullName, email };
    const reopenedId = await reopenInvite(system, { ...invite, isPendingApproval: true });
    const memberId = reopenedId ?? (await insertPendingInvite(system, invite));
    if (!memberId) {
      const [owner] = await findManagedMembersByEmail(system, [email]);
      throw createConflictError('emailInUse', describeEmailOwner(owner), 'email');
    }
    await recordAuditEvents(system, [{ memberId, actorId: context.caller.id, action: 'createdByInduction' }]);
    return memberId;
  });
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
