import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob } from '../../jobs/defineJob.js';
import { notifyMembers } from '../notifications/service.js';
import { listUncontactedReferrals } from './reminderRepository.js';

const REMINDER_AGE_DAYS = 5;
/** Bounds the scan, and still covers weeks of missed runs. */
const MAX_REMINDER_AGE_DAYS = 30;

export const remindReferralReceiversJob = defineJob({
  name: 'remindReferralReceivers',
  // 10:00 in India.
  schedule: '30 4 * * *',
  run: ({ pool }) =>
    runSystemTransaction(pool, async (system) => {
      const referrals = await listUncontactedReferrals(system, REMINDER_AGE_DAYS, MAX_REMINDER_AGE_DAYS);
      await notifyMembers(
        system,
        referrals.map(({ id, giverId, receiverId }) => ({
          memberId: receiverId,
          kind: 'referralReminder',
          targetId: id,
          deduplicationKey: `referralReminder:${id}`,
          ...(giverId === receiverId
            ? { title: 'Your self referral is still waiting for a call' }
            : { title: 'A referral from {actor} is still waiting for your call', actorId: giverId }),
        })),
      );
    }),
});

export const referralJobs = [remindReferralReceiversJob];
