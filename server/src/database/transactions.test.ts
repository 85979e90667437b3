import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createMember } from '../../test/fixtures.js';
import { dependencies } from '../../test/testServer.js';
import { runPipelined } from './pipeline.js';
import { getSystemTransaction, runMemberTransaction } from './transactions.js';

async function getCurrentRole(transaction) {
  const { rows } = await sql`select current_user as role`.execute(transaction);
  return rows[0].role;
}

it('runs each pipelined statement under the role of its own query builder', async () => {
  const member = await createMember();

  const roles = await runMemberTransaction(dependencies.pool, member.id, (context) =>
    runPipelined([context.transaction, getSystemTransaction(context), context.transaction].map(getCurrentRole)),
  );

  expect(roles).toEqual(['mandali_member', 'mandali_system', 'mandali_member']);
});
