import { sql } from 'kysely';

import type { Database } from '../../src/database/connection.js';
import type { DatabaseSession } from '../../src/database/session.js';
import type { Caller, RequestContext } from '../../src/database/transactions.js';
import type { Dependencies } from '../../src/dependencies.js';

export interface DemoMember extends Caller {
  email: string;
  phone: string | null;
  speciality: string;
  joinedOn: string;
  /** The expiry date that the member ends up with. Until seeding ends, every membership is current. */
  finalExpiry: string;
}

export interface DemoContext {
  dependencies: Dependencies;
  /** The one transaction that holds all the demo data. */
  session: DatabaseSession;
  /** Runs in `session` as the schema owner. */
  transaction: Database;
  today: string;
  members: DemoMember[];
  /** Returns a repeatable pseudo-random number from 0 up to 1. */
  getRandom(): number;
}

export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function pickRandom<Item>({ getRandom }: Pick<DemoContext, 'getRandom'>, items: readonly Item[]): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

export function getDemoMember({ members }: DemoContext, email: string): DemoMember {
  const member = members.find((candidate) => candidate.email === email);
  if (!member) throw new Error(`No demo member has email ${email}`);
  return member;
}

/** Calls a real service with `member`'s database permissions, as if `date` were today. */
export async function runAsMember<Result>(
  { session }: DemoContext,
  member: DemoMember,
  date: string,
  callback: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  const transaction = session.getDatabase('mandali_member');
  await sql`set local mandali.member_id = ${sql.lit(member.id)}`.execute(transaction);
  return callback({ session, transaction, caller: { ...member, today: date } });
}
