import { describe, expect, it } from 'vitest';

import { serverConfigSchema } from './config.js';
import { isTlsRequired } from './gateways/mailSender.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://user:password@localhost/mandali',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Mandali <no-reply@example.org>',
  PORT: '4000',
};

const listInvalidNames = (changes) =>
  serverConfigSchema.safeParse({ ...VALID_ENVIRONMENT, ...changes }).error?.issues.map(({ path }) => path[0]);

describe('the server configuration', () => {
  it('trusts only a loopback proxy by default', () => {
    expect(serverConfigSchema.parse(VALID_ENVIRONMENT).TRUST_PROXY).toBe('loopback');
  });

  it.each(Object.keys(VALID_ENVIRONMENT))('names a missing %s', (name) => {
    expect(listInvalidNames({ [name]: undefined })).toEqual([name]);
  });

  it.each([
    ['JWT_SECRET', 'secret'],
    ['JWT_SECRET', 'a'.repeat(64)],
    ['SMTP_URL', 'mail.example.org'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['PUSH_RELAY_URL', 'relay'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(listInvalidNames({ [name]: value })).toEqual([name]);
  });
});

it.each([
  ['smtp://127.0.0.1:25', false],
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
  ['smtp://localhost.example.org', true],
  ['smtp://mail.example.org:587', true],
])('for %s, TLS is required: %s', (smtpUrl, expected) => {
  expect(isTlsRequired(smtpUrl)).toBe(expected);
});
