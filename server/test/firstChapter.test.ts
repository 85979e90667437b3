import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { extractSignInCode } from '../dev/fakeSmtpServer.js';
import { postCodeRequest } from './authFixtures.js';
import { runCreateAdmin } from './commands.js';
import { postReferral } from './referralFixtures.js';
import { buildRosterRows, saveRoster } from './rosterFixtures.js';
import { createClient, listSentMail, runQueuedJobs } from './testServer.js';

async function signInByMail(email) {
  await postCodeRequest({ email });
  await runQueuedJobs();
  const code = listSentMail(email).map(extractSignInCode).find(Boolean);
  const { body: tokens } = await createClient().post('/auth/verify').send({ email, code }).expect(200);
  return { api: createClient(tokens.accessToken) };
}

it('goes from an empty database through a 60-row import to an imported member’s first referral', async () => {
  await runCreateAdmin({ email: 'founder@example.com', name: 'Lakshmi Iyer', chapter: 'Founders', city: 'Mumbai' });
  const admin = await signInByMail('founder@example.com');

  const chapter = {
    id: randomUUID(),
    name: 'Nashik Navigators',
    city: 'Nashik',
    defaultWeekday: 3,
    defaultTime: '07:30',
  };
  await admin.api.post('/chapters').send(chapter).expect(201);
  const { rows } = await saveRoster(admin, buildRosterRows(60), { chapterId: chapter.id });
  expect(rows.map(({ action }) => action)).toEqual(Array(60).fill('create'));

  const giver = await signInByMail(rows[59].member.email);
  const { body: directory } = await giver.api.get('/members?scope=chapter');
  await postReferral(giver, directory.items[0]).expect(201);

  const { body: member } = await giver.api.get('/members/me');
  expect(member).toMatchObject({ fullName: 'Member 60', chapterName: chapter.name, status: 'active', points: 10 });
});
