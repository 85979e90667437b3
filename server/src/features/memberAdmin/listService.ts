import { runPipelined } from '../../database/pipeline.js';
import type { Caller, RequestContext } from '../../database/transactions.js';
import { assertChapterAccess, isSuperAdmin } from '../../http/access.js';
import { toPage, type Page } from '../../http/pagination.js';
import type { AuditEvent } from '../audit/schemas.js';
import { listAuditEvents } from '../audit/service.js';
import { memberRoleSchema } from '../members/schemas.js';
import { getManagedMember } from './changeService.js';
import type { ManagedMember } from './expressions.js';
import * as listRepository from './listRepository.js';
import { proposeExpiry } from './membershipTerm.js';
import { createReminderMessage } from './messages.js';
import { findActionRefusal, findChangeRefusal } from './permissions.js';
import { hasOtherSuperAdmin, listOfficeHolders } from './repository.js';
import {
  memberActionSchema,
  type AdminMember,
  type AdminMemberDetail,
  type AdminMemberListQuery,
  type AdminMemberPage,
  type AssignableRole,
} from './schemas.js';

export async function countMembersByFilter(
  { transaction, caller }: RequestContext,
  chapterId: string,
): Promise<listRepository.MemberCounts> {
  assertChapterAccess(caller, chapterId);
  return listRepository.countMembers(transaction, chapterId);
}

export async function listAdminMembers(context: RequestContext, query: AdminMemberListQuery): Promise<AdminMemberPage> {
  assertChapterAccess(context.caller, query.chapterId);
  const [counts, members] = await runPipelined([
    listRepository.countMembers(context.transaction, query.chapterId, query.search),
    listRepository.listMembers(context.transaction, query),
  ]);
  const items = members.map((member) => toAdminMember(context.caller, member));
  return { ...toPage(items, ({ membershipExpiry, fullName, id }) => ({ membershipExpiry, fullName, id })), counts };
}

export async function getAdminMember(context: RequestContext, id: string): Promise<AdminMemberDetail> {
  const { transaction, caller } = context;
  const member = await getChapterMember(context, id);
  const [assignableRoles, history] = await runPipelined([
    listAssignableRoles(context, member),
    listAuditEvents(transaction, id),
  ]);
  return {
    ...toAdminMember(caller, member),
    assignableRoles,
    restriction: getRestriction(caller, member),
    emailRestriction: findActionRefusal(caller, member, 'changeEmail')?.message ?? null,
    reminder: createReminderMessage(member, caller),
    history,
  };
}

export async function listMemberHistory(
  context: RequestContext,
  id: string,
  beforeId?: number,
): Promise<Page<AuditEvent>> {
  await getChapterMember(context, id);
  return listAuditEvents(context.transaction, id, beforeId);
}

async function getChapterMember({ transaction, caller }: RequestContext, id: string): Promise<ManagedMember> {
  const member = await getManagedMember(transaction, id);
  assertChapterAccess(caller, member.chapterId);
  return member;
}

function toAdminMember(caller: Caller, member: ManagedMember): AdminMember {
  const { isEmailLocked, today, ...fields } = member;
  // Repeating a revocation or a restoration is accepted, but changes nothing.
  const redundantAction = member.accessRevokedAt ? 'revoke' : 'restore';
  return {
    proposedExpiry: proposeExpiry(member.membershipExpiry, today),
    allowedActions: memberActionSchema.options.filter(
      (action) => action !== redundantAction && !findActionRefusal(caller, member, action),
    ),
    ...fields,
  };
}

function getRestriction(caller: Caller, member: ManagedMember): string | null {
  const refusal = findActionRefusal(caller, member, 'changeDates');
  // Beside another member's record, the usual message would read as if their membership had expired.
  if (refusal?.code === 'membershipExpired') return 'Your own membership has expired, so you can’t manage members';
  return refusal?.message ?? null;
}

async function listAssignableRoles(
  { transaction, caller }: RequestContext,
  member: ManagedMember,
): Promise<AssignableRole[]> {
  if (isSuperAdmin(member) && !(await hasOtherSuperAdmin(transaction, member.id))) return [];
  const holders = await listOfficeHolders(transaction, member.chapterId);
  return memberRoleSchema.options
    .filter((role) => role !== member.role && !findChangeRefusal(caller, member, { role }))
    .map((role) => {
      const holder = holders.find((candidate) => candidate.role === role);
      return { role, holder: holder ? { id: holder.id, fullName: holder.fullName } : null };
    });
}
