import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startFakeSmtpServer } from '../../dev/fakeSmtpServer.js';
import { createMailSender } from '../../src/gateways/mailSender.js';
import { createChapterMembers, getDateFromToday } from '../fixtures.js';
import { database, dependencies, retryFailedJobs, runQueuedJobs } from '../testServer.js';

/** Runs `action` and its jobs while SMTP is down, then brings SMTP back and returns the addresses that get mail. */
async function listRecipientsAfterOutage(action) {
  const recipients = [];
  const recordMail = ({ to }) => recipients.push(to);
  const stoppedServer = await startFakeSmtpServer(recordMail);
  await stoppedServer.close();
  dependencies.mailSender = createMailSender(stoppedServer.url, dependencies.config.MAIL_FROM);
  await action();
  await runQueuedJobs();

  const restartedServer = await startFakeSmtpServer(recordMail, Number(new URL(stoppedServer.url).port));
  onTestFinished(restartedServer.close);
  await retryFailedJobs();
  return recipients;
}

describe('after an SMTP outage', () => {
  it('an invitation arrives once', async () => {
    const [president] = await createChapterMembers({ role: 'president' });
    const invite = { id: randomUUID(), chapterId: president.chapterId, fullName: 'Gauri', email: 'gauri@example.com' };

    const recipients = await listRecipientsAfterOutage(() => president.api.post('/members').send(invite).expect(201));

    expect(recipients).toEqual([invite.email]);
  });

  it('a meeting notice arrives once', async () => {
    const [president, member] = await createChapterMembers({ role: 'president' }, {});
    const meeting = {
      id: randomUUID(),
      chapterId: president.chapterId,
      date: getDateFromToday({ days: 3 }),
      time: '07:30',
    };
    await database.insertInto('chapterMeetings').values(meeting).execute();

    const recipients = await listRecipientsAfterOutage(() =>
      president.api.patch(`/meetings/${meeting.id}`).send({ kind: 'cancelled' }).expect(200),
    );

    expect(recipients.filter((email) => email === member.email)).toHaveLength(1);
  });
});
