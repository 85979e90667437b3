import { isIP } from 'node:net';

import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

const requiredText = z.string({ error: 'is required' });
const createUrlSchema = (protocol: RegExp, example: string) =>
  requiredText.refine(
    (value) => URL.canParse(value) && protocol.test(new URL(value).protocol),
    `must be a URL such as ${example}`,
  );

function isProxyAddress(text: string): boolean {
  const address = text.trim().replace(/\/\d+$/, '');
  return isIP(address) !== 0 || ['loopback', 'linklocal', 'uniquelocal'].includes(address);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:$/, 'postgres://user:password@host:5432/mandali'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: requiredText.refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
    `must be at least ${MIN_SECRET_LENGTH} random characters; generate one with "openssl rand -hex 32"`,
  ),
  SMTP_URL: createUrlSchema(/^smtps?:$/, 'smtps://user:password@host:465'),
  MAIL_FROM: requiredText.regex(/\S@\S/, 'must be an address such as "Mandali <no-reply@example.org>"'),
  PORT: requiredText
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a port number')
    .transform(Number),
  HOST: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isProxyAddress),
      'must list the proxy’s addresses or subnets, such as "loopback, 10.0.0.0/8"',
    )
    .default('loopback'),
  PUSH_RELAY_URL: createUrlSchema(/^https?:$/, 'http://127.0.0.1:8088').optional(),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Reads the environment, treating an empty variable as unset. Names each invalid variable and exits. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join('.')} ${issue.message}`);
  process.exit(1);
}
