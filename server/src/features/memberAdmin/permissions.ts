// Every function here is pure, so a single edit, a bulk action and an import row pass the same checks.
import type { Caller } from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import {
  createConflictError,
  createForbiddenError,
  createMembershipExpiredError,
  HttpError,
} from '../../http/errors.js';
import type { ManagedMember } from './expressions.js';
import type { MemberAction, UpdateMember } from './schemas.js';

type Field = keyof UpdateMember;
type Refusal = HttpError | undefined;

const PROFILE_FIELDS: Field[] = [
  'fullName',
  'phone',
  'photoUrl',
  'businessName',
  'speciality',
  'category',
  'city',
  'website',
];

/** Returns the fields of `input` whose values differ from the member's. */
export function pickChangedFields(member: ManagedMember, input: UpdateMember): UpdateMember {
  const entries = Object.entries(input).filter(
    ([field, value]) => value !== undefined && value !== member[field as Field],
  );
  return Object.fromEntries(entries);
}

/** Returns the error that refuses `changes`, which must hold changed fields only, or undefined if they are allowed. */
export function findChangeRefusal(caller: Caller, member: ManagedMember, changes: UpdateMember): Refusal {
  return findFieldRefusal(caller, member, Object.keys(changes) as Field[]) ?? findRoleRefusal(caller, member, changes);
}

export function assertChangeAllowed(caller: Caller, member: ManagedMember, changes: UpdateMember): void {
  const refusal = findChangeRefusal(caller, member, changes);
  if (refusal) throw refusal;
}

export function findActionRefusal(caller: Caller, member: ManagedMember, action: MemberAction): Refusal {
  switch (action) {
    case 'edit':
      return findFieldRefusal(caller, member, PROFILE_FIELDS);
    case 'changeEmail':
      return findFieldRefusal(caller, member, ['email']);
    case 'changeDates':
      return findFieldRefusal(caller, member, ['joinedOn', 'membershipExpiry']);
    case 'renew':
      return findFieldRefusal(caller, member, ['membershipExpiry']) ?? findPendingRefusal(member);
    case 'assignOffice':
      // The three offices follow the same rules.
      return findChangeRefusal(caller, member, { role: 'president' });
    case 'move':
      return findFieldRefusal(caller, member, ['chapterId']);
    case 'remind':
      return findMailRefusal(caller, member) ?? findReminderRefusal(caller, member);
    case 'sendInvitation':
      return findMailRefusal(caller, member) ?? findInvitationRefusal(member);
    case 'revoke':
      if (member.id === caller.id) return createForbiddenError('You can’t revoke your own access');
      return findAuthorityRefusal(caller, member);
    case 'restore':
      return findAuthorityRefusal(caller, member);
  }
}

export function assertActionAllowed(caller: Caller, member: ManagedMember, action: MemberAction): void {
  const refusal = findActionRefusal(caller, member, action);
  if (refusal) throw refusal;
}

function findFieldRefusal(caller: Caller, member: ManagedMember, fields: Field[]): Refusal {
  const isOwnRecord = member.id === caller.id;
  if (isOwnRecord && fields.every((field) => PROFILE_FIELDS.includes(field))) return undefined;

  const refusal = findAuthorityRefusal(caller, member) ?? findRevokedRefusal(member);
  if (refusal) return refusal;
  if (fields.includes('points')) return createForbiddenError('Points come from activity, so they can’t be edited');
  if (fields.includes('status')) return createForbiddenError('To change a member’s status, change their expiry date');
  if (isSuperAdmin(caller)) return fields.includes('chapterId') ? findPendingRefusal(member) : undefined;

  if (fields.includes('chapterId')) {
    return createForbiddenError('Only a Super Admin can move a member to another chapter');
  }
  if (isOwnRecord && (fields.includes('membershipExpiry') || fields.includes('joinedOn'))) {
    return createForbiddenError('Only another leader can renew your membership or change its dates');
  }
  if (fields.includes('email') && member.isEmailLocked) {
    const message = 'Once a member has signed in or has activity, only a Super Admin can change their email';
    return new HttpError(403, 'forbidden', message, { email: message });
  }
  return undefined;
}

function findRoleRefusal(caller: Caller, member: ManagedMember, { role }: UpdateMember): Refusal {
  if (role === undefined || role === 'member') return undefined;
  if (!isSuperAdmin(caller)) {
    if (role === 'superAdmin') return createForbiddenError('Only a Super Admin can appoint another Super Admin');
    if (member.id === caller.id) return createForbiddenError('Only another leader can give you an office');
  }
  return findPendingRefusal(member);
}

/** Refuses a caller who has no admin rights over `member`. */
function findAuthorityRefusal(caller: Caller, member: ManagedMember): Refusal {
  if (isSuperAdmin(caller)) return undefined;
  if (!isLeader(caller)) return createForbiddenError('Only chapter leaders can do this');
  if (caller.status === 'expired') return createMembershipExpiredError();
  if (member.chapterId !== caller.chapterId) return createForbiddenError('This member belongs to another chapter');
  if (isSuperAdmin(member)) return createForbiddenError('Only a Super Admin can change a Super Admin’s record');
  return undefined;
}

function findMailRefusal(caller: Caller, member: ManagedMember): Refusal {
  return findAuthorityRefusal(caller, member) ?? findRevokedRefusal(member) ?? findPendingRefusal(member);
}

function findRevokedRefusal({ accessRevokedAt, fullName }: ManagedMember): Refusal {
  if (!accessRevokedAt) return undefined;
  return createConflictError('accessRevoked', `${fullName}’s access was revoked. Restore it to make changes.`);
}

function findPendingRefusal({ isPendingApproval, fullName }: ManagedMember): Refusal {
  return isPendingApproval
    ? createConflictError('pendingApproval', `Approve ${fullName}’s induction first`)
    : undefined;
}

function findInvitationRefusal({ hasSignedIn, fullName }: ManagedMember): Refusal {
  return hasSignedIn ? createConflictError('alreadySignedIn', `${fullName} has already signed in`) : undefined;
}

function findReminderRefusal(caller: Caller, member: ManagedMember): Refusal {
  if (member.id === caller.id) return createForbiddenError('You can’t send a reminder to yourself');
  if (member.isExpiring || member.status === 'expired') return undefined;
  return createConflictError('renewalNotDue', `${member.fullName}’s membership isn’t due for renewal yet`);
}
