import { ROLE_LABELS } from '@/constants/members';
import type { AdminMember, AssignableRole, Member } from '@/types/api';
import type { ConfirmOptions } from '@/types/dependencies';

import { isOffice } from './adminMembers';
import { formatCount } from './text';

export function buildRoleConfirmation(
  member: Member,
  { role, holder }: AssignableRole,
  callerId: string,
): ConfirmOptions {
  const getSubject = ({ id, fullName }: Pick<Member, 'id' | 'fullName'>): string =>
    id === callerId ? 'You' : fullName;
  const currentLabel = ROLE_LABELS[member.role];
  if (role === 'member') {
    return {
      title: `Remove the ${currentLabel} role?`,
      message: `${getSubject(member)} will become a member and lose the Admin tab.`,
      confirmLabel: 'Remove role',
      isDestructive: true,
    };
  }

  const label = ROLE_LABELS[role];
  const scope = role === 'superAdmin' ? 'every chapter' : member.chapterName;
  return {
    title: holder ? `Hand over ${label} to ${member.fullName}?` : `Make ${member.fullName} ${label}?`,
    message: joinSentences(
      `${getSubject(member)} will manage ${scope} as ${label}${member.role === 'member' ? '' : `, and no longer be ${currentLabel}`}.`,
      holder && `${getSubject(holder)} will stop being ${label} and lose the Admin tab.`,
    ),
    confirmLabel: holder ? 'Hand over' : 'Appoint',
  };
}

export function buildMoveConfirmation({ fullName, role }: Member, chapterName: string): ConfirmOptions {
  return {
    title: `Move ${fullName} to ${chapterName}?`,
    message: joinSentences(
      'Their points move with them, and their attendance there counts from today.',
      isOffice(role) && `They will no longer be ${ROLE_LABELS[role]}.`,
    ),
    confirmLabel: 'Move',
  };
}

export function buildRevokeConfirmation({ fullName, role, hasSignedIn }: AdminMember): ConfirmOptions {
  return {
    title: `Revoke ${fullName}’s ${hasSignedIn ? 'access' : 'invite'}?`,
    message: joinSentences(
      hasSignedIn
        ? 'They will be signed out and leave the directory. Their records stay.'
        : 'They won’t be able to sign in, and any points for inducting them are reversed.',
      role !== 'member' && `They will no longer be ${ROLE_LABELS[role]}.`,
      'You can restore their access later.',
    ),
    confirmLabel: 'Revoke',
    isDestructive: true,
  };
}

export function buildReminderConfirmation(members: Member[]): ConfirmOptions {
  const recipients = members.length === 1 ? members[0]?.fullName : formatCount(members.length, 'member');
  return {
    title: `Remind ${recipients} to renew?`,
    message: 'Mandali will send an email and a notification in your name, with their expiry date.',
    confirmLabel: 'Send',
  };
}

export function buildInvitationsConfirmation(memberCount: number): ConfirmOptions {
  return {
    title: `Email ${formatCount(memberCount, 'invitation')}?`,
    message: 'Each is sent in your name, with how to sign in.',
    confirmLabel: 'Send',
  };
}

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}
