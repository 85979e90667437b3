import { sql, type Insertable } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection.js';
import { jsonKeysPlugin } from '../../database/identifiers.js';
import type { Testimonials, TestimonialStatus } from '../../database/schema.generated.js';
import type { RequestContext } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectMemberSummary } from '../members/expressions.js';
import { selectEarnedPoints } from '../scoring/expressions.js';
import type { Testimonial, TestimonialListQuery, TestimonialOverview, TestimonialPageQuery } from './schemas.js';

const OVERVIEW_SIZE = 3;

type Parties = Pick<Testimonial, 'authorId' | 'aboutMemberId'>;

function selectTestimonials(transaction: Database) {
  return transaction
    .selectFrom('testimonials')
    .select(['id', 'aboutMemberId', 'authorId', 'text', 'status', 'createdAt'])
    .select([
      selectMemberSummary('testimonials.aboutMemberId').as('aboutMember'),
      selectMemberSummary('testimonials.authorId').as('author'),
      selectEarnedPoints('testimonials.id').as('points'),
    ]);
}

function selectNewest(transaction: Database, rowLimit: number, cursor?: TestimonialPageQuery['cursor']) {
  const query = selectTestimonials(transaction)
    .where('deletedAt', 'is', null)
    .orderBy(sql`created_at desc, id desc`)
    .limit(sql.lit(rowLimit));
  return cursor ? query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`) : query;
}

export function findTestimonial(transaction: Database, id: string): Promise<Testimonial | undefined> {
  return selectTestimonials(transaction).where('id', '=', id).where('status', '<>', 'requested').executeTakeFirst();
}

/** Includes a closed request. */
export function findRequest(transaction: Database, id: string): Promise<Testimonial | undefined> {
  return selectTestimonials(transaction).where('id', '=', id).where('status', '=', 'requested').executeTakeFirst();
}

export function listOwnTestimonials(
  { transaction, caller }: RequestContext,
  { segment, cursor }: TestimonialListQuery,
): Promise<Testimonial[]> {
  const partyFilters = {
    requests: { authorId: caller.id, aboutMemberId: caller.id },
    received: { aboutMemberId: caller.id },
    written: { authorId: caller.id },
  };
  return selectNewest(transaction, PAGE_QUERY_LIMIT, cursor)
    .where((where) => where.or(partyFilters[segment]))
    .where('status', segment === 'requests' ? '=' : '<>', 'requested')
    .execute();
}

export function listVerifiedTestimonials(
  transaction: Database,
  aboutMemberId: string,
  { cursor }: TestimonialPageQuery,
): Promise<Testimonial[]> {
  return selectNewest(transaction, PAGE_QUERY_LIMIT, cursor)
    .where((where) => where.and({ aboutMemberId, status: 'verified' }))
    .execute();
}

export function getTestimonialOverview(
  { transaction, caller }: RequestContext,
  memberId: string,
): Promise<TestimonialOverview> {
  const isVerified = sql<boolean>`about_member_id = ${memberId} and status = 'verified'`;
  const writtenByCaller = selectNewest(transaction, 1)
    .where((where) => where.and({ authorId: caller.id, aboutMemberId: memberId }))
    .where('status', '<>', 'requested');
  return transaction
    .selectNoFrom([
      sql<number>`(select count(*) from testimonials where ${isVerified} and deleted_at is null)`.as('verifiedCount'),
      jsonArrayFrom(selectNewest(transaction, OVERVIEW_SIZE).where(isVerified)).as('newest'),
      jsonObjectFrom(writtenByCaller).as('writtenByCaller'),
      sql<boolean>`exists (
        select from testimonials
        where author_id = ${memberId} and about_member_id = ${caller.id} and status = 'requested' and deleted_at is null
      )`.as('isRequestedByCaller'),
    ])
    .withPlugin(jsonKeysPlugin)
    .executeTakeFirstOrThrow();
}

export async function insertTestimonial(transaction: Database, testimonial: Insertable<Testimonials>): Promise<void> {
  await transaction.insertInto('testimonials').values(testimonial).execute();
}

export async function updateTestimonial(
  transaction: Database,
  id: string,
  changes: { status: TestimonialStatus; text?: string },
): Promise<void> {
  await transaction
    .updateTable('testimonials')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Returns whether an open request matched `filter`. */
export async function closeRequest(transaction: Database, filter: { id: string } | Parties): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('testimonials')
    .set({ deletedAt: sql`now()` })
    .where((where) => where.and({ ...filter, status: 'requested' }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
