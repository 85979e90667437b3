import { ROLE_LABELS } from '@/constants/members';
import { useDependencies } from '@/context/DependenciesContext';
import {
  createMember,
  getAdminMember,
  renewMemberships,
  resendInvitation,
  restoreAccess,
  revokeAccess,
  sendRenewalReminders,
  sendUnsentInvitations,
} from '@/services/api/memberAdmin';
import { updateMember } from '@/services/api/members';
import { showWarning } from '@/services/feedback';
import type {
  AdminMember,
  AssignableRole,
  Chapter,
  CreateMember,
  Member,
  RenewMemberships,
  UpdateMember,
} from '@/types/api';
import { formatDate } from '@/utils/dates';
import {
  buildInvitationsConfirmation,
  buildMoveConfirmation,
  buildReminderConfirmation,
  buildRevokeConfirmation,
  buildRoleConfirmation,
} from '@/utils/memberConfirmations';
import { formatCount, getFirstName, joinDetails } from '@/utils/text';

import { useApiMutation, useCreateMutation, type ApiMutation } from './useApiMutation';
import { useAsyncAction, useConfirmedAction, type AsyncAction } from './useAsyncAction';
import { useCurrentMember } from './useCurrentMember';

export function useInviteMember(): ApiMutation<Member, CreateMember> {
  return useCreateMutation({
    create: createMember,
    // A reopened invite keeps its own id, so the form's id is not used.
    update: async ({ id, chapterId, sendInvitation, ...changes }, created) => {
      const member = await updateMember(created.id, changes);
      if (sendInvitation && !(await getAdminMember(member.id)).invitedAt) await resendInvitation(member.id);
      return member;
    },
    successMessage: ({ fullName }, { sendInvitation }) =>
      sendInvitation ? `Invitation sent to ${fullName}` : `${fullName} added · no email sent`,
  });
}

export function useEditMember(id: string): ApiMutation<Member, UpdateMember> {
  return useApiMutation({
    mutationFn: (changes: UpdateMember) => updateMember(id, changes),
    successMessage: 'Details saved',
  });
}

export function useRenewMemberships(): ApiMutation<void, RenewMemberships> {
  return useApiMutation({
    mutationFn: renewMemberships,
    successMessage: (_result, { renewals }) =>
      renewals[0] && renewals.length === 1
        ? `Renewed until ${formatDate(renewals[0].membershipExpiry)}`
        : `${formatCount(renewals.length, 'membership')} renewed`,
  });
}

export function useRemindAction(members: AdminMember[], onSent?: () => void): AsyncAction<[]> {
  const { mutateAsync } = useApiMutation({
    mutationFn: sendRenewalReminders,
    successMessage: ({ sentCount }, memberIds) => {
      if (sentCount === 0) return 'Already reminded today';
      const skippedCount = memberIds.length - sentCount;
      return joinDetails(
        `${formatCount(sentCount, 'reminder')} sent`,
        skippedCount > 0 && `${skippedCount} already reminded today`,
      );
    },
  });
  return useConfirmedAction(buildReminderConfirmation(members), async () => {
    await mutateAsync(members.map(({ id }) => id));
    onSent?.();
  });
}

export function useAssignRoleAction(
  onAssigned?: () => void,
): AsyncAction<[member: Member, assignment: AssignableRole]> {
  const { dialogs } = useDependencies();
  const { id: callerId } = useCurrentMember();
  const { mutateAsync } = useApiMutation({
    mutationFn: ({ id, role }: Pick<Member, 'id' | 'role'>) => updateMember(id, { role }),
    successMessage: ({ fullName, role }) => `${fullName} is now ${role === 'member' ? 'a member' : ROLE_LABELS[role]}`,
  });
  return useAsyncAction(async (member: Member, assignment: AssignableRole) => {
    if (!(await dialogs.confirm(buildRoleConfirmation(member, assignment, callerId)))) return;
    await mutateAsync({ id: member.id, role: assignment.role });
    onAssigned?.();
  });
}

export function useMoveAction(member: Member): AsyncAction<[chapter: Chapter]> {
  const { dialogs } = useDependencies();
  const { mutateAsync } = useApiMutation({
    mutationFn: (chapterId: string) => updateMember(member.id, { chapterId }),
    successMessage: ({ chapterName }) => `Moved to ${chapterName}`,
  });
  return useAsyncAction(async (chapter: Chapter) => {
    if (chapter.id === member.chapterId) showWarning(`${member.fullName} is already in ${chapter.name}`);
    else if (await dialogs.confirm(buildMoveConfirmation(member, chapter.name))) await mutateAsync(chapter.id);
  });
}

export function useResendInvitationAction({ id, email }: Member): AsyncAction<[]> {
  const { mutateAsync } = useApiMutation({
    mutationFn: () => resendInvitation(id),
    successMessage: `Invitation sent to ${email}`,
  });
  return useAsyncAction(() => mutateAsync());
}

export function useUnsentInvitationsAction(chapterId: string, memberCount: number): AsyncAction<[]> {
  const { mutateAsync } = useApiMutation({
    mutationFn: () => sendUnsentInvitations(chapterId),
    successMessage: `${formatCount(memberCount, 'invitation')} sent`,
  });
  return useConfirmedAction(buildInvitationsConfirmation(memberCount), () => mutateAsync());
}

export function useRevokeAction(member: AdminMember): AsyncAction<[]> {
  const { mutateAsync } = useApiMutation({
    mutationFn: () => revokeAccess(member.id),
    successMessage: member.hasSignedIn ? 'Access revoked' : 'Invite revoked',
  });
  return useConfirmedAction(buildRevokeConfirmation(member), () => mutateAsync());
}

export function useRestoreAction({ id, fullName }: Member): AsyncAction<[]> {
  const { mutateAsync } = useApiMutation({
    mutationFn: () => restoreAccess(id),
    successMessage: `Access restored · ${getFirstName(fullName)} can sign in`,
  });
  return useAsyncAction(() => mutateAsync());
}
