import { runAsSystem, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess, isSuperAdmin } from '../../http/access.js';
import { createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { PAGE_QUERY_LIMIT, type Page } from '../../http/pagination.js';
import { addToDate, formatDate } from '../../utils/dates.js';
import { toActivityPage } from '../activity/pagination.js';
import { voidInduction } from '../inductions/reversalService.js';
import { notifyMembers } from '../notifications/service.js';
import { voidOneToOne } from '../oneToOnes/service.js';
import { voidReferral } from '../referrals/service.js';
import { voidThankYouNote } from '../thankYouNotes/service.js';
import * as repository from './repository.js';
import type { ActivityRecord, ActivityRecordListQuery } from './schemas.js';

const SEARCH_WINDOW_DAYS = [10, 120];

const RECORD_KINDS = {
  referral: { label: 'referral', markVoided: voidReferral },
  thankYouNote: { label: 'thank-you note', markVoided: voidThankYouNote },
  oneToOne: { label: '1-to-1', markVoided: voidOneToOne },
  induction: { label: 'induction', markVoided: voidInduction },
};

export async function listActivityRecords(
  context: RequestContext,
  query: ActivityRecordListQuery,
): Promise<Page<ActivityRecord>> {
  assertChapterAccess(context.caller, query.chapterId);
  const records = await repository.listRecords(context.transaction, await listPageIds(context, query));
  return toActivityPage(records);
}

/** Voiding a voided record changes nothing and keeps the first reason. */
export async function voidActivityRecord(context: RequestContext, id: string, reason: string): Promise<ActivityRecord> {
  const { caller } = context;
  const record = await getActivityRecord(context, id);
  const partyIds = [record.author.id, record.counterpart.id];
  if (partyIds.includes(caller.id) && !isSuperAdmin(caller)) {
    throw createForbiddenError('You’re part of this record, so another leader has to void it');
  }
  if (record.voidedByName !== null) return record;

  const { label, markVoided } = RECORD_KINDS[record.kind];
  await runAsSystem(context, async (system) => {
    await markVoided(system, id, { voidedBy: caller.id, voidReason: reason });
    await notifyMembers(
      system,
      partyIds.map((memberId) => ({
        memberId,
        kind: 'recordVoided',
        actorId: caller.id,
        title: `{actor} voided your ${label} of ${formatDate(record.occurredOn)}`,
        body: reason,
        deduplicationKey: `recordVoided.${id}`,
      })),
    );
  });
  return getActivityRecord(context, id);
}

async function getActivityRecord({ transaction }: RequestContext, id: string): Promise<ActivityRecord> {
  const [record] = await repository.listRecords(transaction, [id]);
  if (!record) throw createNotFoundError('record');
  return record;
}

/**
 * Activity is indexed by member, so a chapter's records have to be sorted. A busy chapter fills its page
 * from a few days of them, and only a quiet one reads its whole history.
 */
async function listPageIds({ transaction, caller }: RequestContext, query: ActivityRecordListQuery): Promise<string[]> {
  const latestDate = query.cursor?.date ?? caller.today;
  for (const dayCount of SEARCH_WINDOW_DAYS) {
    const ids = await repository.listRecordIds(transaction, query, addToDate(latestDate, { days: -dayCount }));
    if (ids.length === PAGE_QUERY_LIMIT) return ids;
  }
  return repository.listRecordIds(transaction, query);
}
