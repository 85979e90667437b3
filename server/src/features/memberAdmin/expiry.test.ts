import { describe, expect, it } from 'vitest';

import { createChapter, createMember, expireMember, listNotifications, updateMember } from '../../../test/fixtures.js';
import { getMemberRow } from '../../../test/memberAdminFixtures.js';
import { dependencies } from '../../../test/testServer.js';
import { addToDate } from '../../utils/dates.js';
import { processExpiries } from './expiryService.js';
import { memberAdminJobs } from './jobs.js';

const EXPIRY = '2090-03-31';

const createExpiringMember = (overrides = {}) => createMember({ membershipExpiry: EXPIRY, ...overrides });

/** Runs at `time` in India, `days` after the expiry date. */
function runJob(days, time = '10:00') {
  return processExpiries(dependencies.pool, new Date(`${addToDate(EXPIRY, { days })}T${time}+05:30`));
}

async function listTitles(member) {
  return (await listNotifications(member)).map(({ title }) => title);
}

describe('the recorded status', () => {
  it('is set by the scheduled job', async () => {
    const member = await createMember();
    await expireMember(member);

    await memberAdminJobs.find((job) => job.schedule).run(dependencies, {});

    expect((await getMemberRow(member)).status).toBe('expired');
  });

  it('stays active through the expiry date', async () => {
    const member = await createExpiringMember();

    await runJob(0, '23:59');

    expect((await getMemberRow(member)).status).toBe('active');
  });

  it('expires at midnight in each chapter’s own time zone', async () => {
    const dubai = await createChapter({ timeZone: 'Asia/Dubai' });
    const indiaMember = await createExpiringMember();
    const dubaiMember = await createExpiringMember({ chapterId: dubai.id });

    await runJob(1, '00:05');

    expect((await getMemberRow(indiaMember)).status).toBe('expired');
    expect((await getMemberRow(dubaiMember)).status).toBe('active');
  });
});

describe('expiry notices', () => {
  it('go out once each at 30, 7 and 1 days, and after expiry', async () => {
    const member = await createExpiringMember();

    for (let days = -33; days <= 3; days++) await runJob(days);

    expect(await listTitles(member)).toEqual([
      'Your membership expires in 30 days',
      'Your membership expires in 7 days',
      'Your membership expires tomorrow',
      'Your membership has expired',
    ]);
  });

  it('go out once when two servers run the job together', async () => {
    const member = await createExpiringMember();

    await Promise.all([runJob(-7), runJob(-7)]);

    expect(await listTitles(member)).toHaveLength(1);
  });

  it('catch up after missed runs with only the latest notice', async () => {
    const member = await createExpiringMember();

    await runJob(-5);

    expect(await listTitles(member)).toEqual(['Your membership expires in 5 days']);
  });

  it('start again after a renewal', async () => {
    const member = await createExpiringMember();
    await runJob(-30);
    await updateMember(member, { membershipExpiry: addToDate(EXPIRY, { days: 365 }) });

    await runJob(365 - 30);

    expect(await listTitles(member)).toHaveLength(2);
  });

  it('wait for the morning', async () => {
    const member = await createExpiringMember();

    await runJob(-7, '00:05');

    expect(await listTitles(member)).toEqual([]);
  });

  it.each([
    ['was revoked', { accessRevokedAt: new Date() }],
    ['has never signed in', { authId: null }],
  ])('skip a member who %s', async (_description, overrides) => {
    const member = await createExpiringMember(overrides);

    await runJob(-7);

    expect(await listTitles(member)).toEqual([]);
  });
});
