import { sql, type RawBuilder } from 'kysely';

import type { MemberSummary } from './schemas.js';

/** The columns of `memberProfiles` that make a `Member`. */
export const MEMBER_COLUMNS = [
  'id',
  'fullName',
  'businessName',
  'photoUrl',
  'chapterId',
  'chapterName',
  'email',
  'phone',
  'speciality',
  'category',
  'city',
  'website',
  'role',
  'status',
  'joinedOn',
  'membershipExpiry',
  'points',
  'createdAt',
] as const;

/** True for a row of `members` or `memberProfiles` that directories and pickers may list. */
export const isListedMember = sql<boolean>`(access_revoked_at is null and not is_pending_approval)`;

export const isOfficeHolder = sql<boolean>`role in ('president', 'vp', 'treasury')`;

/** Includes former members. It has no parentheses of its own. */
export function selectChapterMemberIds(chapterId: string): RawBuilder<string> {
  return sql`select id from members where chapter_id = ${chapterId}`;
}

/** A subquery for the `MemberSummary` of the member whose id is in `idColumn`, such as `referrals.giverId`. */
export function selectMemberSummary(idColumn: string): RawBuilder<MemberSummary> {
  return sql<MemberSummary>`(
    select json_build_object('id', party.id, 'fullName', party.full_name, 'businessName', party.business_name, 'photoUrl', party.photo_url)
    from members as party where party.id = ${sql.ref(idColumn)})`;
}
