// Every function here is pure, so a single edit, a bulk action and an import row pass the same checks.
import type { Caller } from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import { createMembershipExpiredError, HttpError } from '../../http/errors.js';
import type { ManagedMember } from './expressions.js';
import type { MemberAction, UpdateMember } from './schemas.js';

type Field = keyof UpdateMember;
/** It need not be an Error, which is slow to create: a member list evaluates over a hundred refusals. */
type Refusal = Pick<HttpError, 'status' | 'code' | 'message' | 'fields'> | undefined;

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

/** Returns the refusal of `changes`, which must hold changed fields only, or undefined if they are allowed. */
export function findChangeRefusal(caller: Caller, member: ManagedMember, changes: UpdateMember): Refusal {
  return findFieldRefusal(caller, member, Object.keys(changes) as Field[]) ?? findRoleRefusal(caller, member, changes);
}

export function assertChangeAllowed(caller: Caller, member: ManagedMember, changes: UpdateMember): void {
  assertNoRefusal(findChangeRefusal(caller, member, changes));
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
      if (member.id === caller.id) return createForbiddenRefusal('You can’t revoke your own access');
      return findAuthorityRefusal(caller, member);
    case 'restore':
      return findAuthorityRefusal(caller, member);
  }
}

export function assertActionAllowed(caller: Caller, member: ManagedMember, action: MemberAction): void {
  assertNoRefusal(findActionRefusal(caller, member, action));
}

function findFieldRefusal(caller: Caller, member: ManagedMember, fields: Field[]): Refusal {
  const isOwnRecord = member.id === caller.id;
  if (isOwnRecord && fields.every((field) => PROFILE_FIELDS.includes(field))) return undefined;

  const refusal = findAuthorityRefusal(caller, member) ?? findRevokedRefusal(member);
  if (refusal) return refusal;
  if (fields.includes('points')) return createForbiddenRefusal('Points come from activity, so they can’t be edited');
  if (fields.includes('status')) return createForbiddenRefusal('To change a member’s status, change their expiry date');
  if (isSuperAdmin(caller)) return fields.includes('chapterId') ? findPendingRefusal(member) : undefined;

  if (fields.includes('chapterId')) {
    return createForbiddenRefusal('Only a Super Admin can move a member to another chapter');
  }
  if (isOwnRecord && (fields.includes('membershipExpiry') || fields.includes('joinedOn'))) {
    return createForbiddenRefusal('Only another leader can renew your membership or change its dates');
  }
  if (fields.includes('email') && member.isEmailLocked) {
    const message = 'Once a member has signed in or has activity, only a Super Admin can change their email';
    return createForbiddenRefusal(message, { email: message });
  }
  return undefined;
}

function findRoleRefusal(caller: Caller, member: ManagedMember, { role }: UpdateMember): Refusal {
  if (role === undefined || role === 'member') return undefined;
  if (!isSuperAdmin(caller)) {
    if (role === 'superAdmin') return createForbiddenRefusal('Only a Super Admin can appoint another Super Admin');
    if (member.id === caller.id) return createForbiddenRefusal('Only another leader can give you an office');
  }
  return findPendingRefusal(member);
}

/** Refuses a caller who has no admin rights over `member`. */
function findAuthorityRefusal(caller: Caller, member: ManagedMember): Refusal {
  if (isSuperAdmin(caller)) return undefined;
  if (!isLeader(caller)) return createForbiddenRefusal('Only chapter leaders can do this');
  if (caller.status === 'expired') return createMembershipExpiredError();
  if (member.chapterId !== caller.chapterId) return createForbiddenRefusal('This member belongs to another chapter');
  if (isSuperAdmin(member)) return createForbiddenRefusal('Only a Super Admin can change a Super Admin’s record');
  return undefined;
}

function findMailRefusal(caller: Caller, member: ManagedMember): Refusal {
  return findAuthorityRefusal(caller, member) ?? findRevokedRefusal(member) ?? findPendingRefusal(member);
}

function findRevokedRefusal({ accessRevokedAt, fullName }: ManagedMember): Refusal {
  if (!accessRevokedAt) return undefined;
  return createConflictRefusal('accessRevoked', `${fullName}’s access was revoked. Restore it to make changes.`);
}

function findPendingRefusal({ isPendingApproval, fullName }: ManagedMember): Refusal {
  return isPendingApproval
    ? createConflictRefusal('pendingApproval', `Approve ${fullName}’s induction first`)
    : undefined;
}

function findInvitationRefusal({ hasSignedIn, fullName }: ManagedMember): Refusal {
  return hasSignedIn ? createConflictRefusal('alreadySignedIn', `${fullName} has already signed in`) : undefined;
}

function findReminderRefusal(caller: Caller, member: ManagedMember): Refusal {
  if (member.id === caller.id) return createForbiddenRefusal('You can’t send a reminder to yourself');
  if (member.isExpiring || member.status === 'expired') return undefined;
  return createConflictRefusal('renewalNotDue', `${member.fullName}’s membership isn’t due for renewal yet`);
}

function createForbiddenRefusal(message: string, fields?: HttpError['fields']): Refusal {
  return { status: 403, code: 'forbidden', message, fields };
}

function createConflictRefusal(code: string, message: string): Refusal {
  return { status: 409, code, message };
}

function assertNoRefusal(refusal: Refusal): void {
  if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message, refusal.fields);
}
