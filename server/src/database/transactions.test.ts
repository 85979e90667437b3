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

it('sends a system statement before a member statement that is started after it', async () => {
  const member = await createMember();

  const [, row] = await runMemberTransaction(dependencies.pool, member.id, (context) =>
    runPipelined([
      getSystemTransaction(context)
        .updateTable('members')
        .set({ city: 'Nashik' })
        .where('id', '=', member.id)
        .execute(),
      context.transaction.selectFrom('members').select('city').where('id', '=', member.id).executeTakeFirst(),
    ]),
  );

  expect(row).toEqual({ city: 'Nashik' });
});

it('runs each pipelined statement under the role of its own query builder', async () => {
  const member = await createMember();

  const roles = await runMemberTransaction(dependencies.pool, member.id, (context) =>
    runPipelined([context.transaction, getSystemTransaction(context), context.transaction].map(getCurrentRole)),
  );

  expect(roles).toEqual(['mandali_member', 'mandali_system', 'mandali_member']);
});
