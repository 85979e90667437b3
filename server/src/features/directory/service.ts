import { runPipelined } from '../../database/pipeline.js';
import type { RequestContext } from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import { toPage } from '../../http/pagination.js';
import { getTierProgress } from '../scoring/points.js';
import { getTestimonialOverview } from '../testimonials/service.js';
import * as repository from './repository.js';
import type { MemberOptions, MemberPage, MemberProfile, MemberSearchQuery } from './schemas.js';

export { getSharedActivity, listChapterMembers } from './repository.js';

const NO_CONTACT_DETAILS = { email: null, phone: null, website: null };

/** Returns one page in name order. Only when nothing matches exactly, each word may have one typo. */
export async function searchMembers({ transaction }: RequestContext, query: MemberSearchQuery): Promise<MemberPage> {
  let allowsTypo = query.cursor?.allowsTypo ?? false;
  let rows = await repository.searchMembers(transaction, query, allowsTypo);
  if (rows.length === 0 && query.search && !query.cursor) {
    allowsTypo = true;
    rows = await repository.searchMembers(transaction, query, allowsTypo);
  }

  const { items, nextCursor } = toPage(rows, ({ sortName, id }) => ({ sortName, id, allowsTypo }));
  return {
    items: items.map(({ sortName, matchCount, ...member }) => member),
    nextCursor,
    totalCount: query.scope === 'chapter' ? (rows[0]?.matchCount ?? 0) : null,
    isApproximate: allowsTypo && rows.length > 0,
  };
}

export async function getMemberProfile(context: RequestContext, id: string): Promise<MemberProfile> {
  const { transaction, caller } = context;
  const [profile, sharedActivity, testimonials] = await runPipelined([
    repository.findProfile(transaction, id),
    id === caller.id ? undefined : repository.getSharedActivity(context, id),
    getTestimonialOverview(context, id),
  ]);
  if (!profile) throw createNotFoundError('member');

  const { tiers, ...member } = profile;
  const { tier, tierIndex } = getTierProgress(tiers, member.points);
  const isTheirLeader = isSuperAdmin(caller) || (isLeader(caller) && caller.chapterId === member.chapterId);
  return {
    ...member,
    ...(member.listing !== 'listed' && !isTheirLeader && NO_CONTACT_DETAILS),
    tier,
    tierIndex,
    sharedActivity,
    testimonials,
  };
}

export async function getMemberOptions(context: RequestContext): Promise<MemberOptions> {
  const [recent, chapter] = await runPipelined([
    repository.listRecentCounterparts(context),
    repository.listChapterMembers(context),
  ]);
  return { recent, chapter };
}
