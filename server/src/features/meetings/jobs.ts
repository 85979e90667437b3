import { runSystemTransaction, type SystemTransaction } from '../../database/transactions.js';
import type { Mail } from '../../gateways/mailSender.js';
import { defineJob } from '../../jobs/defineJob.js';
import { describeDefaults, describeMeeting, type Announcement } from './announcements.js';
import { findMeeting } from './repository.js';
import { findDefaults, findRecipient, generateRegularMeetings } from './scheduleRepository.js';

/** Without `meetingId`, the change is to the chapter's defaults. */
export interface ScheduleChange {
  chapterId: string;
  meetingId?: string;
}

type ScheduleMailPayload = ScheduleChange & { memberId: string };

/** One job for each member, so that a retry mails no one else again. */
export const sendScheduleMailJob = defineJob<ScheduleMailPayload>({
  name: 'sendScheduleMail',
  // Twelve attempts span about a day.
  maxAttempts: 12,
  async run({ pool, mailSender }, payload) {
    const mail = await runSystemTransaction(pool, (system) => createScheduleMail(system, payload));
    if (mail) await mailSender.send(mail);
  },
});

export const generateRegularMeetingsJob = defineJob({
  name: 'generateRegularMeetings',
  schedule: '10 20 * * *',
  run: ({ pool }) => runSystemTransaction(pool, (system) => generateRegularMeetings(system)),
});

export const meetingJobs = [sendScheduleMailJob, generateRegularMeetingsJob];

async function createScheduleMail(system: SystemTransaction, payload: ScheduleMailPayload): Promise<Mail | undefined> {
  const recipient = await findRecipient(system, payload.chapterId, payload.memberId);
  const announcement = await findAnnouncement(system, payload);
  if (!recipient?.email || !announcement) return undefined;

  const { title, body } = announcement;
  const paragraphs = [`${title}.`, body, `Open Mandali for the full schedule of ${recipient.chapterName}.`];
  return { to: recipient.email, subject: title, text: paragraphs.filter(Boolean).join('\n\n') };
}

async function findAnnouncement(
  system: SystemTransaction,
  { chapterId, meetingId }: ScheduleChange,
): Promise<Announcement | undefined> {
  if (meetingId) {
    const meeting = await findMeeting(system, meetingId);
    return meeting && describeMeeting(meeting);
  }
  const defaults = await findDefaults(system, chapterId);
  return defaults && describeDefaults(defaults);
}
