import { sql, type RawBuilder } from 'kysely';

/** A subquery for the number of open requests that ask `memberId` to write a testimonial. */
export function selectOpenRequestCount(memberId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*) from testimonials where author_id = ${memberId} and status = 'requested' and deleted_at is null)`;
}

/** A subquery for the number of testimonials that wait for the approval of `memberId`. */
export function selectAwaitingApprovalCount(memberId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*) from testimonials where about_member_id = ${memberId} and status = 'written' and deleted_at is null)`;
}
