import { createDecoder } from 'fast-jwt';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createSession, postRefresh } from '../../../test/authFixtures.js';
import { createMember, updateMember } from '../../../test/fixtures.js';
import { createClient, database, dependencies } from '../../../test/testServer.js';
import { deleteExpiredCredentialsJob } from './jobs.js';

async function createSessionFixture() {
  const member = await createMember();
  const { refreshToken } = await createSession(member);
  return { member, refreshToken };
}

describe('POST /auth/refresh', () => {
  it('accepts a token again while its successor is unused', async () => {
    const { refreshToken } = await createSessionFixture();
    await postRefresh(refreshToken).expect(200);

    expect((await postRefresh(refreshToken)).status).toBe(200);
  });

  it('refuses a token once its successor has been used', async () => {
    const { refreshToken } = await createSessionFixture();
    const { body: successor } = await postRefresh(refreshToken);
    await postRefresh(successor.refreshToken).expect(200);

    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  it('refuses a token after 90 days', async () => {
    const { refreshToken } = await createSessionFixture();
    await database
      .updateTable('refreshTokens')
      .set({ expiresAt: sql`expires_at - interval '90 days'` })
      .execute();

    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  it('refuses a token after sign-out', async () => {
    const { refreshToken } = await createSessionFixture();
    await createClient().post('/auth/sign-out').send({ refreshToken }).expect(204);

    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  it('issues the current role', async () => {
    const { member, refreshToken } = await createSessionFixture();
    await updateMember(member, { role: 'treasury' });

    const { body } = await postRefresh(refreshToken);

    expect(createDecoder()(body.accessToken).role).toBe('treasury');
  });
});

it('deletes only expired refresh tokens in the daily job', async () => {
  const { member } = await createSessionFixture();
  await database
    .updateTable('refreshTokens')
    .set({ expiresAt: '2020-01-01' })
    .where('memberId', '=', member.id)
    .execute();
  await createSession(member);

  await deleteExpiredCredentialsJob.run(dependencies, {});

  const tokens = database.selectFrom('refreshTokens').select(sql`expires_at > now()`.as('isValid'));
  expect(await tokens.where('memberId', '=', member.id).execute()).toEqual([{ isValid: true }]);
});

describe('an access token', () => {
  it.each([undefined, 'not-a-token'])('is refused when it is %s', async (accessToken) => {
    expect((await createClient(accessToken).get('/members/me')).status).toBe(401);
  });

  it('is refused as soon as access is revoked', async () => {
    const member = await createMember();
    await updateMember(member, { accessRevokedAt: new Date().toISOString() });

    expect((await member.api.get('/members/me')).status).toBe(401);
  });

  it('is flagged as stale after a change of role', async () => {
    const member = await createMember();
    await updateMember(member, { role: 'vp' });

    expect((await member.api.get('/members/me')).get('X-Stale-Claims')).toBe('true');
  });
});
