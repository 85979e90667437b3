import { createDecoder } from 'fast-jwt';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { extractSignInCode } from '../../../dev/fakeSmtpServer.js';
import { postCodeRequest } from '../../../test/authFixtures.js';
import { findTablesContaining } from '../../../test/databaseScan.js';
import { createMember, expireMember } from '../../../test/fixtures.js';
import { createClient, database, listSentMail, logLines, runQueuedJobs } from '../../../test/testServer.js';

const postCode = ({ email }, code) => createClient().post('/auth/verify').send({ email, code });

async function requestCode({ email }) {
  await postCodeRequest({ email }).expect(204);
  await runQueuedJobs();
  return extractSignInCode(listSentMail(email).at(-1));
}

async function postWrongCodes(member, count) {
  for (let attempt = 0; attempt < count; attempt += 1) await postCode(member, '000000');
}

function endLockout(member) {
  return database.updateTable('signInFailures').set({ lockedUntil: null }).where('memberId', '=', member.id).execute();
}

describe('POST /auth/code', () => {
  it('refuses an email that was not invited', async () => {
    const response = await postCodeRequest({ email: 'stranger@example.com' });

    expect(response).toMatchObject({ status: 403, body: { message: 'Ask your chapter admin for an invite' } });
  });

  it.each([{ accessRevokedAt: '2026-01-01' }, { isPendingApproval: true }])(
    'refuses a member with %o',
    async (state) => {
      const member = await createMember(state);

      expect((await postCodeRequest(member)).status).toBe(403);
    },
  );

  it('ignores letter case and surrounding spaces in the email', async () => {
    const member = await createMember();

    expect((await postCodeRequest({ email: ` ${member.email.toUpperCase()} ` })).status).toBe(204);
  });

  it('refuses the eleventh code in an hour', async () => {
    const member = await createMember();
    for (let count = 0; count < 10; count += 1) await postCodeRequest(member).expect(204);

    expect((await postCodeRequest(member)).status).toBe(429);
  });

  it('stores and logs no code in clear', async () => {
    const member = await createMember();
    const code = await requestCode(member);
    await postCode(member, code).expect(200);

    expect(await findTablesContaining(`"${code}"`)).toEqual([]);
    expect(logLines.join('')).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe('POST /auth/verify', () => {
  it('returns a 15-minute token with the member id, chapter id and role', async () => {
    const member = await createMember({ role: 'vp' });

    const { body } = await postCode(member, await requestCode(member));

    const claims = createDecoder()(body.accessToken);
    expect(claims).toMatchObject({
      memberId: member.id,
      chapterId: member.chapterId,
      role: 'vp',
      exp: claims.iat + 900,
    });
  });

  it('makes an invited member active and sets authId', async () => {
    const member = await createMember({ authId: null });

    await postCode(member, await requestCode(member));

    expect((await member.api.get('/members/me')).body).toMatchObject({ status: 'active', authId: expect.any(String) });
  });

  it('lets an expired member sign in', async () => {
    const member = await createMember();
    await expireMember(member);

    expect((await postCode(member, await requestCode(member))).status).toBe(200);
  });

  it('accepts a code only once', async () => {
    const member = await createMember();
    const code = await requestCode(member);
    await postCode(member, code).expect(200);

    expect((await postCode(member, code)).body.fields).toEqual({ code: 'That code is wrong or has expired' });
  });

  it('refuses a code after 10 minutes', async () => {
    const member = await createMember();
    const code = await requestCode(member);
    await database
      .updateTable('signInCodes')
      .set({ expiresAt: sql`expires_at - interval '10 minutes'` })
      .execute();

    expect((await postCode(member, code)).status).toBe(400);
  });

  it.each([
    { resendCount: 2, expectedStatus: 200 },
    { resendCount: 3, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to the first code after $resendCount resends',
    async ({ resendCount, expectedStatus }) => {
      const member = await createMember();
      const firstCode = await requestCode(member);
      for (let count = 0; count < resendCount; count += 1) await requestCode(member);

      expect((await postCode(member, firstCode)).status).toBe(expectedStatus);
    },
  );

  it('locks the email for 15 minutes after five wrong attempts, despite a resend', async () => {
    const member = await createMember();
    await postWrongCodes(member, 5);

    const response = await postCode(member, await requestCode(member));

    expect(response).toMatchObject({
      status: 429,
      body: { message: 'Too many wrong codes. Try again in 15 minutes.' },
    });
  });

  it('locks the email for the day after twenty wrong attempts', async () => {
    const member = await createMember();
    for (let round = 0; round < 4; round += 1) {
      await endLockout(member);
      await postWrongCodes(member, 5);
    }

    expect((await postCode(member, '000000')).body.message).toBe('Too many wrong codes. Try again tomorrow.');
  });

  it('checks only five of many concurrent attempts', async () => {
    const member = await createMember();

    const responses = await Promise.all(Array.from({ length: 30 }, () => postCode(member, '000000')));

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(5);
  });

  it('lets 100 members sign in from one IP address', async () => {
    const members = await Promise.all(Array.from({ length: 100 }, () => createMember()));
    await Promise.all(members.map(postCodeRequest));
    await Promise.all(Array.from({ length: 8 }, runQueuedJobs));

    const responses = await Promise.all(
      members.map((member) => postCode(member, extractSignInCode(listSentMail(member.email)[0]))),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
  });
});
