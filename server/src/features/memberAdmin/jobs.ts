import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob, type Job } from '../../jobs/defineJob.js';
import { processExpiries } from './expiryService.js';
import type { ManagedMember } from './expressions.js';
import { createInvitationMessage, createReminderMessage, type Message } from './messages.js';
import { findManagedMembers } from './repository.js';

interface MailPayload {
  memberId: string;
  /** The leader who signs the message. */
  actorId: string;
}

export const sendInvitationJob = defineMailJob('sendInvitation', createInvitationMessage);
export const sendRenewalReminderJob = defineMailJob('sendRenewalReminder', createReminderMessage);

/** Hourly, because each time zone starts its day at a different hour. */
const processExpiriesJob = defineJob({
  name: 'processExpiries',
  schedule: '35 * * * *',
  run: ({ pool }) => processExpiries(pool, new Date()),
});

export const memberAdminJobs = [sendInvitationJob, sendRenewalReminderJob, processExpiriesJob];

function defineMailJob(
  name: string,
  createMessage: (member: ManagedMember, sender: ManagedMember) => Message,
): Job<MailPayload> {
  return defineJob<MailPayload>({
    name,
    async run({ pool, mailSender }, { memberId, actorId }) {
      const members = await runSystemTransaction(pool, (system) => findManagedMembers(system, [memberId, actorId]));
      const member = members.find(({ id }) => id === memberId);
      const sender = members.find(({ id }) => id === actorId);
      if (!member?.email || member.accessRevokedAt || !sender) return;
      await mailSender.send({ to: member.email, ...createMessage(member, sender) });
    },
  });
}
