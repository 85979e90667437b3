import { describe, expect, it } from 'vitest';

import { createMember } from '../test/fixtures.js';
import { createClient, dependencies, logLines, PRIVILEGE_ERROR, queryAsMember } from '../test/testServer.js';

describe('behind the TLS proxy', () => {
  it('refuses a request that did not arrive over https', async () => {
    const response = await createClient().get('/members/me').set('X-Forwarded-Proto', 'http');

    expect(response.body.code).toBe('httpsRequired');
  });

  it('answers /health without https', async () => {
    expect((await createClient().get('/health').set('X-Forwarded-Proto', 'http')).status).toBe(200);
  });

  it('sends HSTS', async () => {
    expect((await createClient().get('/health')).get('Strict-Transport-Security')).toMatch(/^max-age=\d+/);
  });
});

it('checks the role before the body', async () => {
  const member = await createMember();

  expect((await member.api.post('/highlights').type('json').send('{not json')).status).toBe(403);
});

it('logs no token, email, phone or search text', async () => {
  const member = await createMember({ email: 'logged@example.com' });

  await member.api.get('/members?scope=worldwide&search=confidential');
  await member.api.patch(`/members/${member.id}`).send({ phone: '9812300000' });
  await createClient().post('/auth/code').send({ email: member.email });

  expect(logLines.join('')).toContain('"path":"/members"');
  expect(logLines.join('')).not.toMatch(/eyJ|Bearer|logged@|9812300000|confidential/);
});

describe('the database', () => {
  it('has row-level security on every table', async () => {
    const { rows } = await dependencies.pool.query(
      `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
    );

    expect(rows).toEqual([]);
  });

  it.each([
    'select * from sign_in_codes',
    'select * from refresh_tokens',
    'select * from push_tokens',
    'delete from sign_in_failures',
    'delete from rate_limits',
    'select * from graphile_worker.jobs',
    `select enqueue_jobs('sendPush', '[{}]', 1, 0)`,
  ])('refuses a member’s "%s"', async (statement) => {
    await expect(queryAsMember(await createMember(), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});
