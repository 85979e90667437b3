import { runPipelined } from '../../database/pipeline.js';
import type { RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import { addToDate } from '../../utils/dates.js';
import { findUnmarkedMeeting } from '../attendance/service.js';
import { getQueueSummary } from '../deletion/service.js';
import { countMembersByFilter } from '../memberAdmin/listService.js';
import { getChapterTotals } from '../reports/service.js';
import { findChapterSummary } from './repository.js';
import { adminOverviewSchema, type AdminOverview } from './schemas.js';

const TOTALS_DAY_COUNT = 30;

export async function getAdminOverview(context: RequestContext, chapterId: string): Promise<AdminOverview> {
  assertChapterAccess(context.caller, chapterId);
  const chapter = await findChapterSummary(context.transaction, chapterId);
  if (!chapter) throw createNotFoundError('chapter');

  const from = addToDate(chapter.today, { days: 1 - TOTALS_DAY_COUNT });
  const [totals, memberCounts, unmarkedMeeting = null, deletionRequests] = await runPipelined([
    getChapterTotals(context, { chapterId, from, to: chapter.today }),
    countMembersByFilter(context, chapterId),
    findUnmarkedMeeting(context, chapterId),
    getQueueSummary(context.transaction, chapterId),
  ]);
  // Parsing drops the figures that these services return for other screens.
  return adminOverviewSchema.parse({
    ...chapter,
    totals,
    memberCounts,
    unmarkedMeeting,
    deletionRequests,
  } satisfies AdminOverview);
}
