import type pg from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createMailSender, type MailSender } from './gateways/mailSender.js';
import { createPushSender, type PushSender } from './gateways/pushSender.js';
import { createTokenSigner, type TokenSigner } from './http/tokenSigner.js';

export interface Dependencies {
  config: ServerConfig;
  logger: Logger;
  /** Connected as the schema owner. Query it through `runMemberTransaction` or `runSystemTransaction`. */
  pool: pg.Pool;
  mailSender: MailSender;
  /** Undefined when no push relay is configured. */
  pushSender: PushSender | undefined;
  tokenSigner: TokenSigner;
}

export function createDependencies(config: ServerConfig, logger: Logger): Dependencies {
  const pool = createPool(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    pool,
    mailSender: createMailSender(config.SMTP_URL, config.MAIL_FROM),
    pushSender: config.PUSH_RELAY_URL ? createPushSender(config.PUSH_RELAY_URL) : undefined,
    tokenSigner: createTokenSigner(config.JWT_SECRET),
  };
}
