import { lockMembersForEdit } from '../../database/locks.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { formatDate } from '../../utils/dates.js';
import { recordAuditEvents } from '../audit/service.js';
import { notifyMembers, type NewNotification } from '../notifications/service.js';
import { saveMemberUpdates } from './changeService.js';
import type { ManagedMember } from './expressions.js';
import { sendRenewalReminderJob } from './jobs.js';
import { createReminderMessage } from './messages.js';
import { assertActionAllowed, pickChangedFields } from './permissions.js';
import { listIdsRemindedToday } from './renewalRepository.js';
import { findManagedMembers } from './repository.js';
import type { MemberAction, ReminderResult, RenewMemberships } from './schemas.js';

/** Renews all of the members or none. The dates are absolute, so a retry changes nothing. */
export async function renewMemberships(context: RequestContext, { renewals }: RenewMemberships): Promise<void> {
  const expiryById = new Map(renewals.map(({ memberId, membershipExpiry }) => [memberId, membershipExpiry]));
  const members = await getSelectionForUpdate(context, [...expiryById.keys()], 'renew');
  const updates = members.map((member) => {
    const changes = pickChangedFields(member, { membershipExpiry: expiryById.get(member.id) });
    if (changes.membershipExpiry) validateRenewalDate(member, changes.membershipExpiry);
    return { member, changes };
  });
  await saveMemberUpdates(context, updates);
}

/** Sends each member an email and a notification, at most once a day. */
export async function sendReminders(context: RequestContext, memberIds: string[]): Promise<ReminderResult> {
  const { transaction, caller } = context;
  const members = await getSelectionForUpdate(context, memberIds, 'remind');
  const remindedIds = new Set(await listIdsRemindedToday(transaction, memberIds));
  const recipients = members.filter(({ id }) => !remindedIds.has(id));

  const payloads = recipients.map(({ id }) => ({ memberId: id, actorId: caller.id }));
  const events = payloads.map((payload) => ({ ...payload, action: 'reminderSent' as const }));
  const notifications = recipients.map((member): NewNotification => ({
    memberId: member.id,
    targetId: member.id,
    actorId: caller.id,
    kind: member.status === 'expired' ? 'membershipExpired' : 'membershipExpiring',
    title: '{actor} reminded you to renew your membership',
    body: `${createReminderMessage(member, caller).subject}.`,
  }));
  const system = getSystemTransaction(context);
  await runPipelined([
    recordAuditEvents(system, events),
    notifyMembers(system, notifications),
    enqueueJobs(system, sendRenewalReminderJob, payloads),
  ]);
  return { sentCount: recipients.length };
}

async function getSelectionForUpdate(
  { transaction, caller }: RequestContext,
  ids: string[],
  action: MemberAction,
): Promise<ManagedMember[]> {
  const [, members] = await runPipelined([lockMembersForEdit(transaction, ids), findManagedMembers(transaction, ids)]);
  if (members.length < new Set(ids).size) throw createNotFoundError('member');
  for (const member of members) assertActionAllowed(caller, member, action);
  return members;
}

/** A renewal sent from an outdated list must not shorten a membership that another leader has since extended. */
function validateRenewalDate(member: ManagedMember, date: string): void {
  if (date < member.today) throw createFieldError('membershipExpiry', 'Choose a date that isn’t in the past');
  if (date < member.membershipExpiry) {
    const message = `${member.fullName}’s membership already runs until ${formatDate(member.membershipExpiry)}`;
    throw createFieldError('membershipExpiry', message);
  }
}
